/* The parts that are real DOM. useCssTheme sets the variables from the kit's tokens. */

body {
  background: var(--page);
  color: var(--text);
}

/* A text field draws its own ring. */
:focus-visible:not(input, textarea) {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

.link {
  color: var(--primary);
  font: 14px/22px var(--font-semibold);
  text-decoration: none;
}
/* The primary colour is too faint on an error's tint. */
[role='alert'] .link {
  color: var(--error);
}
.link:hover {
  text-decoration: underline;
}

/* An entry of the sidebar or of a queue */
.item {
  display: grid;
  flex: none;
  align-items: center;
  box-sizing: border-box;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  text-align: left;
  text-decoration: none;
  cursor: pointer;
  grid-template-columns: 100%;
}
/* Every desk stays in view on a laptop. */
@media (min-width: 900px) {
  nav .item {
    min-height: clamp(34px, 3.9vh, 44px);
  }
}
.item:hover {
  background: var(--page);
}
.item[aria-current] {
  background: var(--tint);
}

.queue {
  display: flex;
  flex-direction: column;
  gap: 2px;
}
.queue.beside {
  max-height: calc(100vh - 220px);
  overflow-y: auto;
}

.table-frame {
  overflow-x: auto;
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--card);
}

.table {
  width: 100%;
  border-collapse: collapse;
  font: 14px/22px var(--font-regular);
  font-variant-numeric: tabular-nums;
}
.table :is(th, td) {
  box-sizing: border-box;
  height: 48px;
  padding: 4px 12px;
  font-weight: normal;
  text-align: left;
  overflow-wrap: break-word;
}
.table.dense :is(th, td) {
  height: 36px;
}
.table tr > :first-child {
  padding-left: 16px;
}
.table tr > :last-child {
  padding-right: 16px;
}
.table thead th {
  padding-block: 0;
  background: var(--raised);
  color: var(--faint);
  font: 12px/18px var(--font-semibold);
}
.table thead th[aria-sort] {
  color: var(--primary);
}
.table tbody tr {
  border-top: 1px solid var(--divider);
}
.table tbody th,
.table strong {
  font-family: var(--font-semibold);
  font-weight: normal;
}
.table .numeric,
.table .numeric * {
  text-align: right;
}
.table td.numeric,
.table .nowrap,
.table .nowrap * {
  white-space: nowrap;
}
.table .opens {
  cursor: pointer;
}
.table .opens:is(:hover, :focus-within) {
  background: var(--page);
}
.table .control {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  border-radius: 4px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: inherit;
  text-decoration: none;
  outline-offset: 2px;
  cursor: pointer;
}

/* On a phone each row is a card of labelled values. Dense figures stay a table, which scrolls sideways. */
@media (max-width: 639px) {
  .table.dense {
    font-size: 12px;
  }
  .table.dense :is(th, td) {
    padding-inline: 8px;
  }
  .table.dense td.numeric {
    white-space: normal;
  }

  .table.cards,
  .table.cards :is(thead, tbody, tr) {
    display: block;
  }
  .table.cards thead tr {
    display: flex;
    flex-wrap: wrap;
    background: var(--raised);
  }
  .table.cards thead th:not(:has(button)),
  .table.cards td:empty {
    display: none;
  }
  .table.cards tbody tr {
    padding: 8px 12px;
  }
  .table.cards tbody tr:first-child {
    border-top: 0;
  }
  .table.cards tbody :is(th, td) {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    column-gap: 12px;
    height: auto;
    padding: 2px 0;
    overflow-wrap: anywhere;
  }
  .table.cards td {
    justify-content: flex-end;
    text-align: right;
  }
  .table.cards td * {
    text-align: inherit;
  }
  .table.cards td::before {
    content: attr(data-title);
    margin-right: auto;
    color: var(--faint);
    font: 12px/18px var(--font-medium);
  }
  .table.cards :is(th, td) > * {
    max-width: 100%;
  }
}

.select {
  position: relative;
}
.select select {
  width: 100%;
  height: 48px;
  padding: 0 40px 0 14px;
  border: 1px solid var(--faint);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: 16px var(--font-medium);
  text-overflow: ellipsis;
  appearance: none;
}
.select select + * {
  position: absolute;
  top: 14px;
  right: 12px;
  pointer-events: none;
}
