import { addDays, earlierDay, moscowDay, type Day, type Instant } from '../calendar';
import { billFor } from '../loans/bill';
import type { LoanRecords } from '../servicing/records';
import type { LoanState } from '../servicing/state';
import { payByDay, type WorkingCalendar } from '../workingDays';
import type { CallOutcome, CaseWork, CollectionCase } from './model';
import { isPastPayBy, judgePromise, wasCured } from './promises';

const CALL_AGAIN_AFTER_DAYS: Record<CallOutcome, number> = { reached: 3, 'no-answer': 1 };

/** When to call again, if staff name no day and no promise is open. It is a working day. */
export const usualNextCall = (outcome: CallOutcome, today: Day, calendar: WorkingCalendar): Day =>
  payByDay(addDays(today, CALL_AGAIN_AFTER_DAYS[outcome]), calendar);

export function collectionStage(state: LoanState): CollectionCase['stage'] {
  if (state.status === 'default') return state.collectionEndedAt ? 'closed' : 'default';
  return isPastPayBy(state) ? 'late' : 'closed';
}

function nextActionOf(
  { payBy, today }: LoanState,
  call: CaseWork['lastCall'],
  promise: CollectionCase['promise'],
): [CollectionCase['nextAction'], Day] {
  if (!call) return ['first-call', payBy ? addDays(payBy, 1) : today];
  if (!promise?.current) return ['call-again', call.nextOn];
  const dayAfter = addDays(promise.by, 1);
  if (promise.status === 'broken' && !promise.chased) return ['broken-promise', dayAfter];
  if (promise.status !== 'open') return ['call-again', call.nextOn];
  return [call.nextOn < dayAfter ? 'call-again' : 'check-payment', earlierDay(call.nextOn, dayAfter)];
}

/** A loan's case, from its events and what staff have done. Calls about earlier arrears set no next action. */
export function caseOf(records: LoanRecords, state: LoanState, done: CaseWork | null): CollectionCase {
  const { assignee = null, lastCall = null, promise: made = null } = done ?? {};
  const { today, payBy } = state;
  const isCurrent = (at: Instant): boolean => !wasCured(records, moscowDay(at), today);
  const promise = made && {
    ...judgePromise(made, records, today),
    chased: made.chased,
    current: isCurrent(made.madeAt),
  };
  const stage = collectionStage(state);
  const call = lastCall && isCurrent(lastCall.at) ? lastCall : null;
  const [nextAction, nextActionOn] = nextActionOf(state, call, promise);
  return {
    id: records.loan.id,
    borrowerId: records.loan.borrowerId,
    stage,
    asOf: today,
    owed: billFor(state, 'arrears', records.calendar).toPay,
    payBy,
    assignee,
    lastCall,
    promise,
    nextAction,
    nextActionOn,
    urgent: nextAction === 'broken-promise',
  };
}
