import {
  addDays,
  installmentId,
  monthsPassedBy,
  REMIND_BEFORE_DAYS,
  rowsOf,
  stateOn,
  type StoredInstallment,
} from '@lepta/domain';
import { commitEach } from '../core/jobs/commitEach';
import { notifyAndSend } from '../core/messaging/notify';
import { derivedId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import type { Sweep } from '../core/sweeps';
import { readLoanRecords } from '../portfolio/schedules';

async function remind(work: Work, { loanId, dueDate }: StoredInstallment): Promise<void> {
  const records = await readLoanRecords(work, loanId);
  const { borrowerId, companyName, issuedAt } = records.loan;
  // By the month of the loan, since a rescheduling renumbers the rows but keeps the day of the month.
  const noticeId = derivedId('reminder', installmentId(loanId, monthsPassedBy(issuedAt, dueDate)));
  const rows = rowsOf(stateOn(records, work.today), records.calendar);
  const row = rows.find((each) => each.status === 'scheduled' && each.dueDate === dueDate);
  if (!row?.toPay || (await work.get('notifications', noticeId))) return;
  const besideArrears = rows.some(({ status }) => status === 'late');
  const due = { dueDate: row.payBy, amount: row.toPay, besideArrears };
  notifyAndSend(work, borrowerId, { kind: 'installment-due', loanId, companyName, ...due }, noticeId);
}

/** By day, since it sends messages. An installment that money waiting covers needs no reminder. */
export const remindBorrowers: Sweep = {
  schedule: 'everyHour',
  hours: [10],
  run(context) {
    const soon = context.store
      .collection('repayments')
      .where('status', '==', 'scheduled')
      .where('dueDate', '<=', addDays(context.today, REMIND_BEFORE_DAYS));
    return commitEach(context, soon.orderBy('dueDate'), remind);
  },
};
