import {
  addDays,
  dayNumber,
  daysBetween,
  earlierDay,
  lastDayOfMonth,
  laterDay,
  monthOf,
  shiftMonth,
  yearOf,
  type Day,
} from '../calendar';
import { basisPoints, sum, type Kopecks, type Percent } from '../money';
import { portfolioRate } from '../portfolio/figures';
import { effectiveRate } from '../portfolio/rate';
import type { Flow } from '../portfolio/xirr';
import type { Wallet } from '../wallet/model';
import { BUILT_IN_CALENDAR, type WorkingCalendar } from '../workingDays';
import { historyOf, opposite, type AccountHistory } from './history';
import {
  DAYS_FOR_A_RATE,
  GAIN_PARTS,
  type AccountTotals,
  type ActualReturn,
  type GainPart,
  type Gains,
  type ReturnDifference,
  type ReturnPeriod,
} from './model';

const byPart = (figure: (part: GainPart) => number): Record<GainPart, number> =>
  Object.fromEntries(GAIN_PARTS.map((part) => [part, figure(part)])) as Record<GainPart, number>;

/** Money that had all gone again before anything was lent, as a reversed deposit has, starts no history. */
function firstDeposit({ putIn, fromPositions }: AccountHistory): Day | undefined {
  let [first, balance] = [0, 0];
  for (const [index, { date, amount }] of putIn.entries()) {
    if (fromPositions.some((flow) => flow.date <= date)) break;
    balance += amount;
    if (balance === 0) first = index + 1;
  }
  return putIn[first]?.date;
}

function firstDayOf(period: ReturnPeriod, first: Day, today: Day): Day {
  const days = {
    thisYear: `${yearOf(today)}-01-01`,
    last12Months: `${shiftMonth(monthOf(today), -11)}-01`,
    allTime: first,
  };
  return laterDay(first, days[period]);
}

/** Kopecks times the years that they stayed until `end`, growing at `rate`. The gain is this times the rate. */
function kopeckYears(flows: readonly Flow[], end: Day, rate: Percent): number {
  const growth = rate / 100;
  const weight = (years: number): number => (growth === 0 ? years : ((1 + growth) ** years - 1) / growth);
  const last = dayNumber(end);
  return sum(flows.map(({ date, amount }) => amount * weight((last - dayNumber(date)) / 365)));
}

/** The average cash over the average value, in which each month's gain counts from that month's middle. */
function idleShareOf(history: AccountHistory, flows: readonly Flow[], since: Day, end: Day): Percent {
  const gainBy = (date: Day): Kopecks => sum(Object.values(history.gainsBy(date)));
  const value = [...flows];
  let counted = gainBy(lastDayOfMonth(shiftMonth(monthOf(addDays(since, 1)), -1)));
  for (let from = since; from < end;) {
    const through = earlierDay(lastDayOfMonth(monthOf(addDays(from, 1))), history.today);
    const amount = gainBy(through) - counted;
    value.push({ date: addDays(from, daysBetween(from, earlierDay(through, end)) / 2), amount });
    counted += amount;
    from = through;
  }
  const tax = { date: since, amount: -(history.furtherTaxBy(since) + history.furtherTaxBy(end)) / 2 };
  const cash = [tax, ...history.putIn, ...history.fromPositions].map(({ date, amount }) => ({
    date: laterDay(date, since),
    amount,
  }));
  const [unlent, all] = [kopeckYears(cash, end, 0), kopeckYears(value, end, 0)];
  return all > 0 ? Math.round(10_000 * Math.min(1, Math.max(0, unlent / all))) / 100 : 0;
}

/** Idle cash costs what it would have earned at the forecast. Interest takes what the other parts leave. */
function differenceOf(
  { forecast, rate, idleShare }: Record<'forecast' | 'rate' | 'idleShare', Percent>,
  gains: Gains,
  capital: number,
): ReturnDifference {
  const hundredths = byPart((part) =>
    part === 'interest' ? 0 : Math.round((10_000 * gains[part]) / capital),
  );
  const idleCash = -Math.round(forecast * idleShare);
  hundredths.interest = basisPoints(rate) - basisPoints(forecast) - idleCash - sum(Object.values(hundredths));
  const points = { ...byPart((part) => hundredths[part] / 100 || 0), idleCash: idleCash / 100 || 0 };
  return { forecast, points };
}

/**
 * What the whole account made in a period: the XIRR of its opening value, deposits, withdrawals and today's
 * value. Null if it had no money then. A caller that has solved `portfolioRate` passes it as `knownForecast`.
 */
export function actualReturn(
  wallet: Wallet,
  totals: AccountTotals,
  period: ReturnPeriod,
  asOf: Day,
  calendar: WorkingCalendar = BUILT_IN_CALENDAR,
  knownForecast?: Percent | null,
): ActualReturn | null {
  const history = historyOf(wallet, totals, asOf, calendar);
  const { today } = history;
  const first = firstDeposit(history);
  if (!first) return null;
  const start = firstDayOf(period, first, today);
  const eve = addDays(start, -1);
  const [before, after] = [start > first ? history.gainsBy(eve) : byPart(() => 0), history.gainsBy(today)];
  const opening = start > first ? history.valueOn(eve) : 0;
  const moves = history.putIn.filter(({ date }) => date >= start);
  const gains = byPart((part) => after[part] - before[part]);
  const [gain, putIn] = [sum(Object.values(gains)), sum(moves.map(({ amount }) => amount))];
  const value = opening + putIn + gain;
  const flows = opening === 0 ? moves : [{ date: eve, amount: opening }, ...moves];
  if (flows.length === 0 && gain === 0) return null;

  const since = flows[0]?.date ?? today;
  const last = flows.at(-1);
  // An account that was emptied has no history after that.
  const end = value === 0 && last && last.amount < 0 ? last.date : today;
  const days = daysBetween(since, end);
  const rate =
    days < DAYS_FOR_A_RATE ? null : effectiveRate([...opposite(flows), { date: end, amount: value }]);

  const capital = kopeckYears(flows, end, rate ?? 0);
  const idleShare = idleShareOf(history, flows, since, end);
  const forecast = rate === null || capital <= 0 ? null : (knownForecast ?? portfolioRate(totals));
  const difference =
    rate === null || forecast === null ? null : differenceOf({ forecast, rate, idleShare }, gains, capital);
  const from = laterDay(start, flows[0]?.date ?? start);
  return { from, days, opening, putIn, value, gain, gains, rate, idleShare, difference };
}
