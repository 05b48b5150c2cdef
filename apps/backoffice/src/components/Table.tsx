import { type Format, Icon, useFormat } from '@lepta/ui';
import { clsx } from 'clsx';
import type { MouseEvent, ReactNode } from 'react';
import type { Sort } from '../hooks/useUrlState';
import type { Place } from '../navigation/routes';
import { Link } from './Link';
import { moveFocus } from './moveFocus';

export interface Column<Item> {
  title: string;
  /** What the cell and the CSV hold. A column of buttons has none, and is not exported. */
  value?: (item: Item) => string | number | null;
  /** Gives the CSV a value that other records hold, by reading those of all the rows at once. */
  lookUp?: (items: Item[]) => Promise<(item: Item) => string>;
  /** Draws the cell in the value's place. */
  cell?: (item: Item) => ReactNode;
  /** `money` takes kopecks. Figures stand at the right, and neither they nor `code` wrap. */
  kind?: 'money' | 'number' | 'code';
  sortBy?: string;
  /** It keeps its place in the CSV, but is not drawn. */
  hidden?: boolean;
}

export interface TableProps<Item> {
  label: string;
  columns: readonly Column<Item>[];
  items: readonly Item[];
  /** A row opens either a page, or whatever `onOpen` shows. */
  linkTo?: (item: Item) => Place;
  onOpen?: (item: Item) => void;
  sort?: Sort;
  /** Lower rows, for figures that are only read. */
  dense?: boolean;
  /** On a phone each row is a card. Otherwise the table scrolls sideways, as a dense one does by default. */
  cards?: boolean;
}

const classOf = ({ kind }: Pick<Column<never>, 'kind'>): string =>
  clsx({ numeric: kind === 'money' || kind === 'number', nowrap: kind === 'code' });

function contentOf<Item>({ value, cell, kind }: Column<Item>, item: Item, format: Format): ReactNode {
  if (cell) return cell(item);
  const held = value?.(item) ?? '—';
  return typeof held === 'number' ? format[kind === 'money' ? 'money' : 'number'](held) : held;
}

/** React also brings here the clicks in a dialog that a cell has opened. */
function openRow({ target, currentTarget: row }: MouseEvent<HTMLElement>): void {
  const clicked = target as HTMLElement;
  if (row.contains(clicked) && !clicked.closest('a, button') && !String(getSelection()))
    row.querySelector<HTMLElement>('[data-row]')?.click();
}

function ColumnHeader<Item>({ column, sort }: { column: Column<Item>; sort?: Sort }): ReactNode {
  const { title, sortBy } = column;
  const direction = sort && sort.order[0] === sortBy ? sort.order[1] : undefined;
  return (
    <th scope="col" className={classOf(column)} aria-sort={direction && `${direction}ending`}>
      {sort && sortBy ? (
        <button type="button" className="control" onClick={() => sort.toggle(sortBy)}>
          {title}
          <Icon
            size={16}
            name={direction ? (direction === 'asc' ? 'arrow-up' : 'arrow-down') : 'unfold-more-horizontal'}
            color={direction ? 'primary' : 'faint'}
          />
        </button>
      ) : (
        title
      )}
    </th>
  );
}

export function Table<Item extends object>({
  label,
  columns: all,
  items,
  linkTo,
  onOpen,
  sort,
  dense,
  cards = !dense,
}: TableProps<Item>): ReactNode {
  const format = useFormat();
  const columns = all.filter(({ hidden }) => !hidden);

  function opener(item: Item, children: ReactNode): ReactNode {
    const control = { className: 'control', 'data-row': true, children };
    if (linkTo) return <Link {...control} to={linkTo(item)} />;
    return onOpen ? <button {...control} type="button" onClick={() => onOpen(item)} /> : children;
  }

  return (
    <div className="table-frame" role="group" aria-label={label} tabIndex={0}>
      <table className={clsx('table', { dense, cards })} aria-label={label}>
        <thead>
          <tr>
            {columns.map((column) => (
              <ColumnHeader key={column.title} column={column} sort={sort} />
            ))}
          </tr>
        </thead>
        <tbody onKeyDown={moveFocus}>
          {items.map((item, index) => (
            <tr
              key={'id' in item ? String(item.id) : index}
              className={clsx({ opens: linkTo ?? onOpen })}
              onClick={openRow}
            >
              {columns.map((column, place) =>
                place === 0 ? (
                  <th key={column.title} scope="row" className={classOf(column)}>
                    {opener(item, contentOf(column, item, format))}
                  </th>
                ) : (
                  <td key={column.title} data-title={column.title} className={classOf(column)}>
                    {contentOf(column, item, format)}
                  </td>
                ),
              )}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
