import { expect, test } from 'vitest';
import { mergeFeed, receiptEntries, type FeedEntry } from './feed';

const days = [
  { date: '2027-03-10', amount: 300 },
  { date: '2027-03-05', amount: 200 },
  { date: '2027-02-10', amount: 100 },
];
const deposit = (at: string): FeedEntry => ({
  id: at,
  notice: { kind: 'deposit', amount: 1 },
  read: false,
  createdAt: Date.parse(at),
});

test('a day of receipts is read once the mark has reached that Moscow day', () => {
  const readUpTo = (at: string) =>
    receiptEntries(days, { repaymentsReadAt: Date.parse(at) }).map(({ read }) => read);
  expect(readUpTo('2027-03-04T20:59:59Z')).toEqual([false, false, true]);
  expect(readUpTo('2027-03-04T21:00:00Z')).toEqual([false, true, true]);
  expect(receiptEntries(days, {}).some(({ read }) => read)).toBe(false);
});

test('a day that was read is unread again once more has come in, and no other day is', () => {
  const readWhenItWas = (repaymentsReadSum: number) =>
    receiptEntries(days, { repaymentsReadAt: Date.parse('2027-03-10'), repaymentsReadSum }).map(
      ({ read }) => read,
    );
  expect(readWhenItWas(300)).toEqual([true, true, true]);
  expect(readWhenItWas(50)).toEqual([false, true, true]);
});

test('receipts older than the loaded notifications wait for the next page', () => {
  const stored = [deposit('2027-03-07'), deposit('2027-03-01')];
  const ids = (hasMore: boolean) => mergeFeed(stored, receiptEntries(days, {}), hasMore).map(({ id }) => id);
  expect(ids(true)).toEqual(['receipts-2027-03-10', '2027-03-07', 'receipts-2027-03-05', '2027-03-01']);
  expect(ids(false)).toEqual([...ids(true), 'receipts-2027-02-10']);
});
