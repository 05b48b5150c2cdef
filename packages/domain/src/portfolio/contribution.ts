import { yearOf, type Day } from '../calendar';
import type { Kopecks } from '../money';
import { totalOf } from '../servicing/schedule';
import type { Schedule } from '../servicing/versions';
import { addInto, type Sums } from '../sums';
import { earningsOf } from './earnings';
import type { LedgerTotals, Position, Totals } from './model';
import { hasEndedSameDay, installmentsOf, principalSold, proceedsOf, salesOf } from './position';
import { valueChangesOf } from './valuation';

export function byDay(flows: (readonly [Day, Kopecks])[]): Record<Day, Kopecks> {
  const days: Record<Day, Kopecks> = {};
  for (const [date, amount] of flows) days[date] = (days[date] ?? 0) + amount;
  return days;
}

/**
 * What one position adds to its owner's summary. Every event applies the difference between this after and
 * before, and each figure of a portfolio can be read from it for the position alone.
 */
export function contributionOf(position: Position, schedule: Schedule): Totals {
  const { status, principalOutstanding } = position;
  const expected = status === 'active' ? installmentsOf(position, schedule) : [];
  const proceeds = salesOf(position).map((sale) => [sale.date, proceedsOf(sale)] as const);
  return {
    traded: byDay([[position.purchasedAt, -position.purchasePrice], ...proceeds]),
    received: byDay(position.received.map((receipt) => [receipt.date, totalOf(receipt)])),
    withheld: byDay(position.received.flatMap(({ date, tax }) => (tax ? [[date, tax] as const] : []))),
    expected: byDay(expected.map((installment) => [installment.dueDate, totalOf(installment)])),
    earned: earningsOf(position),
    valued: valueChangesOf(position, schedule),
    cohorts: {
      [yearOf(position.terms.issuedAt)]: {
        lent: position.principalBought - principalSold(position),
        overdue: position.group === 'overdue' ? principalOutstanding : 0,
        defaulted: status === 'default' ? principalOutstanding : 0,
      },
    },
    groups: { [position.group]: { count: 1, principal: principalOutstanding } },
    principalByBusiness: { [position.businessId]: principalOutstanding },
    endedSameDay: Number(hasEndedSameDay(position)),
  };
}

/** What a position adds to the portfolio value. */
export const activePrincipal = (position: Position | null): Kopecks =>
  position?.status === 'active' ? position.principalOutstanding : 0;

/** Adds `totals` to `target` in place, and leaves no zeros behind. */
export const accumulate = (target: Totals & LedgerTotals, totals: Totals & LedgerTotals): Totals =>
  addInto(target as Sums, totals as Sums, 'drop');

function withChange(changes: Sums | undefined, key: string, change: Sums[string]): Sums | undefined {
  if (change !== undefined && change !== 0) (changes ??= {})[key] = change;
  return changes;
}

function minus(after: Sums[string], before: Sums[string]): Sums[string] {
  if (typeof after !== 'object' && typeof before !== 'object') return (after ?? 0) - (before ?? 0);
  const [now = {}, then = {}] = [after, before] as (Sums | undefined)[];
  let changes: Sums | undefined;
  for (const key in now) changes = withChange(changes, key, minus(now[key], then[key]));
  for (const key in then) if (!(key in now)) changes = withChange(changes, key, minus(undefined, then[key]));
  return changes;
}

/** Only the figures that differ, and by how much. */
export const changeOfTotals = (after: Totals, before: Totals): Totals =>
  (minus(after as Sums, before as Sums) ?? {}) as Totals;
