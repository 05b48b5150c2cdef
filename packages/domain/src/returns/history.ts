import { earlierDay, lastDayOfMonth, laterDay, monthOf, shiftMonth, yearOf, type Day } from '../calendar';
import { proportion, sum, type Kopecks } from '../money';
import { flowsIn } from '../portfolio/figures';
import type { Earnings, Summary } from '../portfolio/model';
import { valueChangeBy } from '../portfolio/valuation';
import type { Flow } from '../portfolio/xirr';
import { taxOnBase, taxOwed, taxYearsOf } from '../tax/owed';
import { taxAtCredit } from '../tax/scale';
import type { Wallet } from '../wallet/model';
import { BUILT_IN_CALENDAR, type WorkingCalendar } from '../workingDays';
import type { Gains, MonthValue } from './model';

export type AccountTotals = Omit<Summary, 'id'>;

const totalBy = (flows: readonly Flow[], day: Day): Kopecks =>
  sum(flows.map(({ date, amount }) => (date <= day ? amount : 0)));

export const opposite = (flows: readonly Flow[]): Flow[] =>
  flows.map(({ date, amount }) => ({ date, amount: -amount }));

/** The tax on what was credited after a day, whenever it was settled. What those credits withheld tells their base. */
function taxAfter(date: Day, wallet: Wallet, withheld: readonly Flow[]): Kopecks {
  const years = taxYearsOf(wallet).map((year) => {
    const end = `${year}-12-31`;
    if (end <= date) return 0;
    const { base = 0, unwithheld = 0 } = wallet.taxYears?.[year] ?? {};
    const since = proportion(
      totalBy(withheld, end) - totalBy(withheld, date),
      10_000,
      taxAtCredit(10_000, end),
    );
    const baseThen = year > yearOf(date) ? 0 : Math.max(0, base - since);
    return taxOnBase(wallet, year, base) - unwithheld - taxOnBase(wallet, year, baseThen);
  });
  return sum(years);
}

/** An account's past, as far as its wallet and summary tell it. */
export interface AccountHistory {
  /** The later of the day given and the last one on record, since a phone's clock may be behind. */
  today: Day;
  /** Deposits less withdrawals, oldest first. */
  putIn: Flow[];
  /** Cash that positions have brought after tax, less cash paid for them. */
  fromPositions: Flow[];
  /** Since the account was opened, through today or the last day of a month. */
  gainsBy(date: Day): Gains;
  valueOn(date: Day): Kopecks;
}

export function historyOf(
  wallet: Wallet,
  totals: AccountTotals,
  asOf: Day,
  calendar: WorkingCalendar,
): AccountHistory {
  const putIn = flowsIn(totals.putIn).sort((a, b) => (a.date < b.date ? -1 : 1));
  const withheld = flowsIn(totals.withheld);
  const fromPositions = [...flowsIn(totals.traded), ...flowsIn(totals.received), ...opposite(withheld)];
  const today = [...putIn, ...fromPositions].map(({ date }) => date).reduce(laterDay, asOf);
  const tax = totalBy(withheld, today) + (totals.taxSettled ?? 0) + taxOwed(wallet);

  function gainsBy(date: Day): Gains {
    const { interest, trading, losses } = valueChangeBy(totals.valued ?? {}, date, calendar);
    const earned = Object.entries(totals.earned ?? {}).filter(([month]) => month <= monthOf(date));
    const total = (line: keyof Earnings): Kopecks => sum(earned.map(([, each]) => each[line] ?? 0));
    return {
      interest,
      trading,
      lateCharges: total('lateCharges'),
      losses: 0 - losses,
      fees: 0 - total('fees'),
      tax: 0 - (date < today ? Math.max(0, tax - taxAfter(date, wallet, withheld)) : tax),
    };
  }

  return {
    today,
    putIn,
    fromPositions,
    gainsBy,
    valueOn: (date) => totalBy(putIn, date) + sum(Object.values(gainsBy(date))),
  };
}

/** Each month since money first came, oldest first. */
export function valueByMonth(
  wallet: Wallet,
  totals: AccountTotals,
  asOf: Day,
  calendar: WorkingCalendar = BUILT_IN_CALENDAR,
): MonthValue[] {
  const { today, putIn, valueOn } = historyOf(wallet, totals, asOf, calendar);
  const months: MonthValue[] = [];
  if (!putIn[0]) return months;
  for (let month = monthOf(putIn[0].date); month <= monthOf(today); month = shiftMonth(month, 1)) {
    const date = earlierDay(lastDayOfMonth(month), today);
    months.push({ month, value: valueOn(date), putIn: totalBy(putIn, date) });
  }
  return months;
}
