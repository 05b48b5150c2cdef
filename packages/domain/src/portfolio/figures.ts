import { monthOf, type Day, type Month } from '../calendar';
import { MACRO_RATINGS, type MacroRating } from '../loans/model';
import { sum, type Kopecks, type Percent } from '../money';
import type { Schedule } from '../servicing/versions';
import type { DefaultFigures } from '../stats/risk';
import type { Wallet } from '../wallet/model';
import { BUILT_IN_CALENDAR, lateThrough, type WorkingCalendar } from '../workingDays';
import { contributionOf } from './contribution';
import { earningsOf } from './earnings';
import { POSITION_GROUPS, type Earnings, type Position, type PositionGroup, type Totals } from './model';
import { effectiveRate } from './rate';
import type { Flow } from './xirr';

type Holdings = Pick<Wallet, 'principalByMacro'>;

export function flowsIn(days: Record<Day, Kopecks> = {}): Flow[] {
  const flows: Flow[] = [];
  for (const date in days) {
    const amount = days[date];
    if (amount) flows.push({ date, amount });
  }
  return flows;
}

/** The outstanding principal of active positions. */
export const portfolioValue = (wallet: Holdings): Kopecks => sum(Object.values(wallet.principalByMacro));

export interface MacroShare {
  macroRating: MacroRating;
  principal: Kopecks;
  share: Percent;
}

/** The macro ratings that are held, from A to D. */
export function macroShares(wallet: Holdings): MacroShare[] {
  const total = portfolioValue(wallet);
  return MACRO_RATINGS.flatMap((macroRating) => {
    const principal = wallet.principalByMacro[macroRating];
    return principal === 0 ? [] : { macroRating, principal, share: (100 * principal) / total };
  });
}

/** The effective rate over everything paid, received and scheduled. There is none until money has stayed overnight. */
export function portfolioRate(totals: Totals): Percent | null {
  const { traded, received, expected, groups, endedSameDay } = totals;
  if (endedSameDay === sum(positionGroups(totals).map(({ count }) => count))) return null;
  const flows = [...flowsIn(traded), ...flowsIn(received), ...flowsIn(expected)];
  // What is paid on one day and never comes back is a total loss only in a default.
  const spansDays = flows.some(({ date }) => date !== flows[0]?.date);
  return spansDays || groups?.default?.count ? effectiveRate(flows) : null;
}

/** A sold position ends with its net proceeds; a defaulted one keeps only what it received. */
export const positionRate = (position: Position, schedule: Schedule): Percent | null =>
  portfolioRate(contributionOf(position, schedule));

/** Installments of active positions that have passed their pay-by day unpaid. */
export function overdueAmount(
  { expected }: Totals,
  today: Day,
  calendar: WorkingCalendar = BUILT_IN_CALENDAR,
): Kopecks {
  const lastLate = lateThrough(today, calendar);
  return sum(flowsIn(expected).map(({ date, amount }) => (date <= lastLate ? amount : 0)));
}

/** Unpaid installments that are not late, by due date, soonest first. */
export function upcomingReceipts({ expected }: Totals, today: Day, calendar: WorkingCalendar): Flow[] {
  const lastLate = lateThrough(today, calendar);
  return flowsIn(expected)
    .filter(({ date }) => date > lastLate)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}

export interface Result extends Earnings {
  /** Interest, late charges and the trading result, less fees. */
  income: Kopecks;
  /** Income less losses. */
  net: Kopecks;
}

/** The result so far, or within a `period`: a year, `2027`, or a month, `2027-03`. */
export function resultOf({ earned = {} }: Totals, period: string = ''): Result {
  const months = Object.entries(earned).filter(([month]) => month.startsWith(period));
  const total = (line: keyof Earnings): Kopecks => sum(months.map(([, each]) => each[line] ?? 0));
  const [interest, lateCharges, trading, fees, losses] = [
    total('interest'),
    total('lateCharges'),
    total('trading'),
    total('fees'),
    total('losses'),
  ];
  const income = interest + lateCharges + trading - fees;
  return { interest, lateCharges, trading, fees, losses, income, net: income - losses };
}

export const positionResult = (position: Position): Result => resultOf({ earned: earningsOf(position) });

export interface PortfolioFigures {
  value: Kopecks;
  rate: Percent | null;
  overdue: Kopecks;
  incomeThisMonth: Kopecks;
}

export const portfolioFigures = (
  wallet: Holdings,
  totals: Totals,
  today: Day,
  calendar?: WorkingCalendar,
): PortfolioFigures => ({
  value: portfolioValue(wallet),
  rate: portfolioRate(totals),
  overdue: overdueAmount(totals, today, calendar),
  incomeThisMonth: resultOf(totals, monthOf(today)).income,
});

export interface MonthPayments {
  month: Month;
  received: Kopecks;
  /** Unpaid after its pay-by day. */
  overdue: Kopecks;
  expected: Kopecks;
}

export const noPaymentsIn = (month: Month): MonthPayments => ({
  month,
  received: 0,
  overdue: 0,
  expected: 0,
});

/** The months that have any payment, oldest first. */
export function paymentsByMonth(totals: Totals, today: Day, calendar: WorkingCalendar): MonthPayments[] {
  const lastLate = lateThrough(today, calendar);
  const months: Record<Month, MonthPayments> = {};
  const at = (date: Day): MonthPayments => (months[monthOf(date)] ??= noPaymentsIn(monthOf(date)));
  for (const { date, amount } of flowsIn(totals.received)) at(date).received += amount;
  for (const { date, amount } of flowsIn(totals.expected))
    at(date)[date <= lastLate ? 'overdue' : 'expected'] += amount;
  return Object.values(months).sort((a, b) => (a.month < b.month ? -1 : 1));
}

/** Receipts credited on each day, less their tax, newest first. */
export const receiptsByDay = ({ received, withheld = {} }: Totals): (Flow & { tax: Kopecks })[] =>
  flowsIn(received)
    .map(({ date, amount }) => ({ date, amount: amount - (withheld[date] ?? 0), tax: withheld[date] ?? 0 }))
    .sort((a, b) => (a.date > b.date ? -1 : 1));

/** Year of issue → defaulted and overdue principal over principal lent, in percent like the platform's. */
export function ownDefaultRates({
  cohorts = {},
  groups,
}: Totals): Record<string, Omit<DefaultFigures, 'young'>> {
  // A summary that an earlier release saved does not say in which years its overdue principal is.
  const known = !groups?.overdue?.principal || Object.values(cohorts).some(({ overdue }) => overdue);
  return Object.fromEntries(
    Object.entries(cohorts).flatMap(([year, { lent, defaulted = 0, overdue = 0 }]) =>
      lent
        ? [[year, { defaulted: (100 * defaulted) / lent, overdue: known ? (100 * overdue) / lent : null }]]
        : [],
    ),
  );
}

export interface GroupTotal {
  group: PositionGroup;
  count: number;
  principal: Kopecks;
}

/** The groups that hold any position, in the order that they are shown. */
export const positionGroups = ({ groups = {} }: Totals): GroupTotal[] =>
  POSITION_GROUPS.flatMap((group) => {
    const { count = 0, principal = 0 } = groups[group] ?? {};
    return count === 0 ? [] : { group, count, principal };
  });
