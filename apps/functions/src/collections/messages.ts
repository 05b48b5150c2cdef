import {
  addDays,
  billFor,
  collectionStage,
  daysBetween,
  DEFAULT_AFTER_DAYS,
  eventsOfKind,
  startOfMoscowDay,
  stateOn,
  type Day,
  type LoanRecords,
  type Notice,
} from '@lepta/domain';
import { commitEach } from '../core/jobs/commitEach';
import { notifyAndSend } from '../core/messaging/notify';
import { derivedId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import type { Sweep } from '../core/sweeps';
import { readLoanRecords } from '../portfolio/schedules';
import { isTimeToChase, LAST_HOUR } from './timing';

const LAST_WARNING_DAY = DEFAULT_AFTER_DAYS - 7;
const MESSAGE_DAYS = [1, 3, 7, 30, 60, LAST_WARNING_DAY];
const DEFAULT_NAMED_FROM_DAY = 30;

interface ArrearsMessage {
  /** The same for one installment until its next day of messages. */
  id: string;
  notice: Extract<Notice, { kind: 'arrears-reminder' }>;
}

/** The latest message that the arrears have earned, with today's figures. Earlier ones that were missed lapse. */
export function arrearsMessage(records: LoanRecords, today: Day): ArrearsMessage | null {
  const state = stateOn(records, today);
  const [oldest] = state.unpaid;
  if (collectionStage(state) !== 'late' || !state.payBy || !oldest) return null;
  const days = daysBetween(state.payBy, today);
  const step = Math.max(...MESSAGE_DAYS.filter((each) => each <= days));

  // A payment that falls short is answered with what is still owed, which stands for the message.
  const stepBegan = startOfMoscowDay(addDays(state.payBy, step));
  const payments = eventsOfKind(records.journal.events, 'payment');
  if (step < LAST_WARNING_DAY && payments.some(({ enteredAt = 0 }) => enteredAt >= stepBegan)) return null;

  const { id: loanId, companyName } = records.loan;
  return {
    id: derivedId('arrears', loanId, oldest.dueDate, step),
    notice: {
      kind: 'arrears-reminder',
      loanId,
      companyName,
      date: today,
      days,
      amount: billFor(state, 'arrears', records.calendar).toPay,
      defaultOn: days >= DEFAULT_NAMED_FROM_DAY ? addDays(state.payBy, DEFAULT_AFTER_DAYS) : null,
    },
  };
}

async function chase(work: Work, { id: loanId }: { id: string }): Promise<void> {
  const records = await readLoanRecords(work, loanId);
  const message = arrearsMessage(records, work.today);
  if (message && !(await work.get('notifications', message.id)))
    notifyAndSend(work, records.loan.borrowerId, message.notice, message.id);
}

/** It runs several times, so that messages follow soon after the statement that they wait for. */
export const chaseArrears: Sweep = {
  schedule: 'everyHour',
  hours: [10, 13, 16, LAST_HOUR],
  async run(context) {
    const late = context.store.collection('collectionCases').where('stage', '==', 'late');
    if (await isTimeToChase(context)) await commitEach(context, late, chase);
  },
};
