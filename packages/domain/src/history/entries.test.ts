import { expect, test } from 'vitest';
import { WALLET_ROW_TYPES } from '../ledger';
import { HISTORY_KINDS, historyEntries, unfoldedTypes } from './entries';

const totals = { received: { '2027-02-01': 100, '2027-03-05': 300, '2027-03-01': 200, '2027-03-03': 0 } };
const rows = [
  { id: 'c', day: '2027-03-06' },
  { id: 'b', day: '2027-03-01' },
  { id: 'a', day: '2027-03-01' },
];

const idsOf = (loaded, filter = {}) =>
  historyEntries(loaded, totals, { kind: 'all', period: null, ...filter }).map(({ id }) => id);

test("puts each day's receipts at the head of that day", () => {
  expect(idsOf({ rows, hasMore: false })).toEqual(['c', '2027-03-05', '2027-03-01', 'b', 'a', '2027-02-01']);
});

test.each([1, 2, 3])('after a page of %i, the next page only adds to the end', (size) => {
  const shown = idsOf({ rows: rows.slice(0, size), hasMore: true });
  expect(shown.at(-1)).toBe(rows[size - 1].id);
  expect(idsOf({ rows, hasMore: false }).slice(0, shown.length)).toEqual(shown);
});

test('a period takes in both its days', () => {
  const period = { from: '2027-02-01', to: '2027-03-01' };
  expect(idsOf({ rows: [], hasMore: false }, { kind: 'receipts', period })).toEqual([
    '2027-03-01',
    '2027-02-01',
  ]);
});

test("a day's receipts are one entry after tax, and a settling row stands alone", () => {
  const taxed = { received: { '2027-03-05': 300 }, withheld: { '2027-03-05': 13 } };
  expect(historyEntries({ rows: [], hasMore: false }, taxed, { kind: 'all', period: null })).toEqual([
    { id: '2027-03-05', type: 'receipts', day: '2027-03-05', amount: 287, tax: 13 },
  ]);
  expect(unfoldedTypes('receipts')).toEqual(['taxTopUp', 'taxRefund']);
});

test('another kind leaves receipts out', () => {
  expect(idsOf({ rows, hasMore: false }, { kind: 'deposits' })).toEqual(['c', 'b', 'a']);
});

test('every type of row falls under exactly one kind', () => {
  const { all, ...kinds } = HISTORY_KINDS;
  expect(Object.values(kinds).flat().sort()).toEqual([...WALLET_ROW_TYPES].sort());
});
