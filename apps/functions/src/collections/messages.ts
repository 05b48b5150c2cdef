import {
  addDays,
  billFor,
  collectionStage,
  daysBetween,
  DEFAULT_AFTER_DAYS,
  eventsOfKind,
  lateThrough,
  moscowDay,
  moscowHour,
  startOfMoscowDay,
  stateOn,
  type Day,
  type Instant,
  type LoanRecords,
  type Notice,
} from '@lepta/domain';
import { importedNewestFirst } from '../bank/statements/latest';
import { commitEach } from '../core/jobs/commitEach';
import { notifyAndSend } from '../core/messaging/notify';
import type { Context } from '../core/services';
import { derivedId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import type { Sweep } from '../core/sweeps';
import { readCalendar, readLoanRecords } from '../portfolio/schedules';

const LAST_WARNING_DAY = DEFAULT_AFTER_DAYS - 7;
const MESSAGE_DAYS = [1, 3, 7, 30, 60, LAST_WARNING_DAY];
const DEFAULT_NAMED_FROM_DAY = 30;
const LAST_HOUR = 19;

/** Word of arrears goes out from 09:00 to 20:00 in Moscow. */
export const isDaytime = (now: Instant): boolean => moscowHour(now) >= 9 && moscowHour(now) <= LAST_HOUR;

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

/** Whether staff import statements, and have yet to import one that shows all of the last working day. */
async function awaitsStatement({ store, today }: Context): Promise<boolean> {
  const bank = (await store.get('settings', 'operator'))?.bank;
  const [latest] = bank ? await store.list(importedNewestFirst(store, bank.account).limit(1)) : [];
  const day = lateThrough(today, await readCalendar(store.scratch()));
  return latest !== undefined && (latest.to < day || moscowDay(latest.createdAt) <= day);
}

/**
 * It waits for the statement until its last hour, so that a borrower who has paid is not chased. If it is made up
 * only at night, it leaves its messages to the next day's run.
 */
export const chaseArrears: Sweep = {
  schedule: 'everyHour',
  hours: [10, 13, 16, LAST_HOUR],
  async run(context) {
    const { store, now } = context;
    if (!isDaytime(now) || (moscowHour(now) < LAST_HOUR && (await awaitsStatement(context)))) return;
    await commitEach(context, store.collection('collectionCases').where('stage', '==', 'late'), chase);
  },
};
