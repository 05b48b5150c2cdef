import { addDays, addMonths, type Day } from '../calendar';
import { sum, type Kopecks } from '../money';
import { SMALL_WITHDRAWALS } from '../wallet/withdrawal';
import { partSent } from './gathered';
import type { ExpectedReceipt, StandingTerms, StandingWithdrawal } from './model';

/** Less than this waits for the next date. */
export const STANDING_MINIMUM = SMALL_WITHDRAWALS.below;

/** So many dates are forecast. Six weeks take in an installment of every loan, even after holidays. */
export const FORECAST_TURNS = { week: 6, month: 4 };

type Timetable = Pick<StandingWithdrawal, 'every' | 'startedOn'>;

/** Counted from the start, so that an order of the 31st returns to it after a shorter month. */
export function turnAfter({ every, startedOn }: Timetable, day: Day): Day {
  for (let count = 1; ; count++) {
    const date = every === 'week' ? addDays(startedOn, 7 * count) : addMonths(startedOn, count);
    if (date > day) return date;
  }
}

/** The dates of an order confirmed today. One that runs keeps its own, unless its period changes. */
export function timetableFor(
  every: StandingTerms['every'],
  current: StandingWithdrawal | null,
  today: Day,
): Timetable & { nextOn: Day } {
  return current?.nextOn && current.every === every
    ? { every, startedOn: current.startedOn, nextOn: current.nextOn }
    : { every, startedOn: today, nextOn: turnAfter({ every, startedOn: today }, today) };
}

/** What each of the next dates would send, if every borrower paid on the last day allowed. */
export function forecastTurns(
  order: Timetable & Pick<StandingTerms, 'sends'> & { nextOn: Day },
  gathered: Kopecks,
  receipts: readonly ExpectedReceipt[],
): { date: Day; amount: Kopecks }[] {
  const turns: { date: Day; amount: Kopecks }[] = [];
  for (let date = order.nextOn; turns.length < FORECAST_TURNS[order.every]; date = turnAfter(order, date)) {
    const arrived = receipts.filter(({ payBy }) => payBy < date).map((each) => partSent(order.sends, each));
    const waiting = gathered + sum(arrived) - sum(turns.map(({ amount }) => amount));
    turns.push({ date, amount: waiting < STANDING_MINIMUM ? 0 : waiting });
  }
  return turns;
}
