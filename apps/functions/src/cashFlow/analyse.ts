import {
  addDays,
  BUILT_IN_CALENDAR,
  daysBetween,
  firstDayAskedFor,
  isWorkingDay,
  monthOf,
  rubles,
  sum,
  wholeMonths,
  type CashFlow,
  type Day,
  type Kopecks,
  type Month,
  type MonthFigures,
} from '@lepta/domain';
import { Tally } from '../core/ledger/differences';
import type { Digest, Flow, FlowKind } from './digest';
import { groupBy } from '../core/groupBy';
import { mergeDigests, type BusinessDay } from './merge';

const LARGEST_CUSTOMERS = 3;
/** Almost no money is a hundredth of a month's outflow, in whole steps, and at least one step. */
const LOW_BALANCE = { ofOutflow: 0.01, step: rubles(10_000) };

const received = (flows: readonly Flow[], ...kinds: FlowKind[]): Kopecks =>
  sum(flows.map(({ kind, amount }) => (amount > 0 && kinds.includes(kind) ? amount : 0)));

const paid = (flows: readonly Flow[], ...kinds: FlowKind[]): Kopecks =>
  sum(flows.map(({ kind, amount }) => (amount < 0 && kinds.includes(kind) ? -amount : 0)));

function figuresOf(month: Month, days: Day[], shown: Map<Day, BusinessDay>, today: Day): MonthFigures {
  const flows = days.flatMap((day) => shown.get(day)?.flows ?? []);
  // A statement often begins on the first working day.
  const isWhole =
    month < monthOf(today) &&
    days.every((day) => typeof shown.get(day)?.closing === 'number' || !isWorkingDay(day, BUILT_IN_CALENDAR));
  return {
    month,
    coverage: isWhole ? 'whole' : days.some((day) => shown.has(day)) ? 'part' : 'missing',
    inflow: received(flows, 'operating'),
    outflow: paid(flows, 'operating', 'tax'),
    taxes: paid(flows, 'tax'),
    loanPayments: paid(flows, 'debt', 'lepta'),
    leptaPayments: paid(flows, 'lepta'),
  };
}

function largestCustomers(flows: readonly Flow[], digests: readonly Digest[]): CashFlow['customers'] {
  const totals = new Tally();
  for (const { customer, amount } of flows) if (customer) totals.add(customer, amount);
  const all = received(flows, 'operating');
  return [...totals]
    .sort(([one, a], [other, b]) => b - a || one.localeCompare(other))
    .slice(0, LARGEST_CUSTOMERS)
    .map(([customer, inflow]) => {
      const [name = ''] = digests.flatMap(({ customers }) => customers[customer] ?? []).sort();
      return { name, inflow, share: inflow / all };
    });
}

function lowBalance(days: readonly BusinessDay[], months: MonthFigures[]): CashFlow['lowBalance'] {
  const { ofOutflow, step } = LOW_BALANCE;
  const outflows = wholeMonths({ months }).map(({ outflow }) => outflow);
  const under = step * Math.max(1, Math.round((ofOutflow * sum(outflows)) / (outflows.length || 1) / step));
  const closings = days.flatMap(({ closing }) => closing ?? []);
  return { days: closings.filter((closing) => closing < under).length, of: closings.length, under };
}

/** What a borrower's statements show of the twelve months before today's, and of today's. */
export function analyse(digests: readonly Digest[], today: Day): CashFlow {
  const from = firstDayAskedFor(today);
  const days = Array.from({ length: daysBetween(from, today) + 1 }, (_, index) => addDays(from, index));
  const shown = mergeDigests(digests, days);
  const flows = [...shown.values()].flatMap((day) => day.flows);
  const months = [...groupBy(days, monthOf)]
    .map(([month, itsDays]) => figuresOf(month, itsDays, shown, today))
    .filter(({ month, coverage }) => month < monthOf(today) || coverage !== 'missing');
  const accounts = digests.flatMap((digest) => digest.accounts).filter(({ to }) => to >= from);
  return {
    months,
    accounts: new Set(accounts.map(({ id }) => id)).size,
    customers: largestCustomers(flows, digests),
    lowBalance: lowBalance([...shown.values()], months),
    leftOut: {
      ownTransfers: received(flows, 'own'),
      loans: received(flows, 'loan'),
      refunds: received(flows, 'refund'),
    },
  };
}
