import { moscowDay, type Day, type Instant } from '../calendar';
import { sum, type Kopecks } from '../money';
import type { ServicingRefusal } from './contract';
import { dueNow, isOnSchedule } from './debt';
import { lastDayOf, type LoanEvent, type PrepaymentEvent } from './events';
import { interestBetween } from './interest';
import { outlookOf, type Outlook } from './outlook';
import { stateOn, type LoanRecords } from './records';
import { totalOf, type Installment } from './schedule';
import { leastPrepaidPrincipal } from './spending';
import type { LoanState } from './state';

type Asked = Pick<PrepaymentEvent, 'amount' | 'reduce'>;

/** What the borrower agrees to. Its figures hold if the money arrives today. */
export interface PrepaymentQuote extends Asked, Outlook {
  /** With any installments that are due, less money waiting. */
  toSend: Kopecks;
  lastDay: Day;
  interestSaved: Kopecks;
}

const fallenDue = ({ unpaid, today }: LoanState): Installment[] =>
  unpaid.filter(({ dueDate }) => dueDate <= today);

/** The least sum is enough even on the request's last day. More than the most would close the loan. */
export function prepaymentRange(
  { loan }: LoanRecords,
  state: LoanState,
): { minimum: Kopecks; maximum: Kopecks } {
  const due = fallenDue(state);
  const principal = state.principalOutstanding - sum(due.map((each) => each.principal));
  const interest = state.interest - sum(due.map((each) => each.interest));
  // The kopeck allows for rounding two parts of a period apart.
  const toCome = 1 + interestBetween(principal, loan.rate, state.today, lastDayOf({ date: state.today }));
  return {
    minimum: leastPrepaidPrincipal(loan.amount) + interest + toCome,
    maximum: principal + interest - 1,
  };
}

/**
 * What must reach the account today for a request to be applied, and the loan afterwards. Null if the account
 * would then hold exactly the next installment, which is kept for that installment.
 */
export function fundingOf(
  records: LoanRecords,
  request: PrepaymentEvent,
  today: Day,
): { toSend: Kopecks; after: LoanState } | null {
  const state = stateOn(records, today);
  const asked: LoanEvent[] = records.journal.events.includes(request) ? [] : [request];
  const lacking = Math.max(0, request.amount + sum(fallenDue(state).map(totalOf)) - state.waiting);
  // A day's payments come before its restructuring, so they meet the arrears that it ended.
  const events = records.journal.events.filter(({ kind, date }) => kind !== 'restructuring' || date < today);
  const arrears = dueNow(stateOn({ ...records, journal: { ...records.journal, events } }, today));
  // On a day when an installment is paid, the late charge is taken before the prepayment.
  for (const toSend of [lacking, lacking + state.lateCharge, request.amount + arrears + state.lateCharge]) {
    const after = stateOn(records, today, [...asked, { kind: 'payment', date: today, amount: toSend }]);
    if (!after.prepayment) return { toSend, after };
  }
  return null;
}

interface PlannedPrepayment {
  event: PrepaymentEvent;
  quote: PrepaymentQuote;
  after: LoanState;
}

export function planPrepayment(
  records: LoanRecords,
  { amount, reduce }: Asked,
  now: Instant,
): PlannedPrepayment | ServicingRefusal {
  const date = moscowDay(now);
  const state = stateOn(records, date);
  if (!isOnSchedule(state)) return { reason: 'loan-not-on-schedule' };
  if (state.prepayment) return { reason: 'prepayment-open' };
  // A day's money is spent before its restructuring, which would set the term again.
  if (reduce === 'term' && state.restructuredAt === date) return { reason: 'term-set-today' };
  const range = prepaymentRange(records, state);
  if (range.minimum > range.maximum) return { reason: 'too-little-to-prepay' };
  if (amount < range.minimum || amount > range.maximum)
    return { reason: 'prepayment-out-of-range', ...range };

  const event: PrepaymentEvent = { kind: 'prepayment', date, enteredAt: now, amount, reduce };
  const funding = fundingOf(records, event, date);
  if (!funding) return { reason: 'prepayment-equals-installment' };
  const { toSend, after } = funding;
  const outlook = outlookOf(after);
  const interestSaved = outlookOf(state).totalInterest - outlook.totalInterest;
  return {
    event,
    after,
    quote: { amount, reduce, toSend, lastDay: lastDayOf(event), interestSaved, ...outlook },
  };
}
