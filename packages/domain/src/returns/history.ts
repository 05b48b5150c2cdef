import { earlierDay, lastDayOfMonth, laterDay, monthOf, shiftMonth, type Day } from '../calendar';
import { sum, type Kopecks } from '../money';
import { byDay } from '../portfolio/contribution';
import { flowsIn } from '../portfolio/figures';
import type { Earnings } from '../portfolio/model';
import { valueChangeBy } from '../portfolio/valuation';
import type { Flow } from '../portfolio/xirr';
import type { Wallet } from '../wallet/model';
import { BUILT_IN_CALENDAR, type WorkingCalendar } from '../workingDays';
import type { AccountTotals, Gains, MonthValue } from './model';
import { taxBy } from './tax';

const totalBy = (flows: readonly Flow[], day: Day): Kopecks =>
  sum(flows.map(({ date, amount }) => (date <= day ? amount : 0)));

export const opposite = (flows: readonly Flow[]): Flow[] =>
  flows.map(({ date, amount }) => ({ date, amount: -amount }));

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
  /** The tax that was due by a day beyond what receipts had withheld. */
  furtherTaxBy(date: Day): Kopecks;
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
  // Gains are asked for at every month's end, and years of daily receipts would be added up anew each time.
  const monthly = {
    ...totals,
    withheld: byDay(withheld.map(({ date, amount }) => [`${monthOf(date)}-01`, amount])),
  };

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
      tax: 0 - taxBy(wallet, monthly, date),
    };
  }

  return {
    today,
    putIn,
    fromPositions,
    gainsBy,
    furtherTaxBy: (date) => taxBy(wallet, totals, date) - totalBy(withheld, date),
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
