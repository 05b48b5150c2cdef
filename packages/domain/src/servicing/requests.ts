import { daysBetween, moscowDay, type Day } from '../calendar';
import { sum, type Kopecks } from '../money';
import { isOnSchedule } from './debt';
import { eventsOfKind, inDateOrder, lastDayOf, type PrepaymentEvent } from './events';
import { outlookOf } from './outlook';
import { fundingOf } from './prepayment';
import { stateOn, type LoanRecords } from './records';
import { isOnOffer, type Restructuring } from './restructuring';
import type { LoanState } from './state';

/** For how long a borrower is shown that a request or an offer came to nothing. */
const NEWS_DAYS = 14;

const isRecent = (date: Day, today: Day): boolean => daysBetween(date, today) <= NEWS_DAYS;

/** Against paying the rest of the schedule on time. */
export const interestSavedByPayoff = ({ unpaid, interest }: LoanState): Kopecks =>
  Math.max(0, sum(unpaid.map((each) => each.interest)) - interest);

export interface PrepaymentBill {
  toSend: Kopecks;
  /** Installments that are due, and any late charge: the money pays these first. */
  owedBefore: Kopecks;
  interestSaved: Kopecks;
  after: LoanState;
}

/** What an open request asks for today. Null once a payment has overtaken it, so that its sum cannot be applied. */
export function prepaymentBill(records: LoanRecords, state: LoanState): PrepaymentBill | null {
  const { prepayment, waiting, today } = state;
  const funding = prepayment && fundingOf(records, prepayment, today);
  if (!funding || funding.after.repaidAt) return null;
  return {
    ...funding,
    owedBefore: funding.toSend + waiting - prepayment.amount,
    interestSaved: outlookOf(state).totalInterest - outlookOf(funding.after).totalInterest,
  };
}

/** The latest request, if it has lately run out with no money to apply. */
export function lapsedPrepayment(records: LoanRecords, state: LoanState): PrepaymentEvent | null {
  const latest = inDateOrder(eventsOfKind(records.journal.events, 'prepayment')).at(-1);
  if (!latest || latest.withdrawnOn || !isOnSchedule(state)) return null;
  const lastDay = lastDayOf(latest);
  return lastDay < state.today && isRecent(lastDay, state.today)
    ? stateOn(records, lastDay).prepayment
    : null;
}

/** Whether all that is owed is what a payoff fell short by, and none of that has fallen due since. */
export function isShortOfPayoff({ schedule, unpaid, today }: LoanState): boolean {
  const [first] = schedule.installments;
  return schedule.plan.cause === 'short-payoff' && unpaid.length > 0 && !!first && today < first.dueDate;
}

export type TalksStage = 'asked' | 'offered' | 'declined' | 'lapsed';

/** Where talks about a restructuring stand for the borrower. Null when there is nothing to tell. */
export function stageOfTalks(talks: Restructuring, state: LoanState): TalksStage | null {
  const { status, lastDay, updatedAt } = talks;
  if (!isOnSchedule(state)) return null;
  if (status === 'asked') return 'asked';
  if (isOnOffer(talks, state.today)) return 'offered';
  if (status === 'offered' && lastDay && isRecent(lastDay, state.today)) return 'lapsed';
  return status === 'declined' && isRecent(moscowDay(updatedAt), state.today) ? 'declined' : null;
}
