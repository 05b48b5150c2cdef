.year {
  display: grid;
  gap: 20px 32px;
  grid-template-columns: repeat(auto-fill, minmax(224px, 1fr));
}

.month {
  display: grid;
  align-content: start;
  gap: 2px;
  grid-template-columns: repeat(7, 1fr);
}
.month h3 {
  margin: 0 0 4px;
  font: 14px/22px var(--font-semibold);
  text-transform: capitalize;
  grid-column: 1 / -1;
}
.month span {
  color: var(--faint);
  font: 12px/18px var(--font-medium);
  text-align: center;
}

.day {
  height: 32px;
  padding: 0;
  border: 2px solid transparent;
  border-radius: 8px;
  background: none;
  color: var(--faint);
  font: 14px var(--font-regular);
  font-variant-numeric: tabular-nums;
}
.day:enabled {
  color: var(--text);
  cursor: pointer;
}
.day:enabled:hover {
  background: var(--tint);
}
.day[aria-pressed='true'] {
  color: var(--error);
  font-family: var(--font-bold);
}
.day[aria-pressed='true']:enabled {
  background: var(--errorTint);
}
.day.changed {
  border: 2px dashed var(--text);
}
.month .day:focus-visible {
  outline-offset: 0;
}
