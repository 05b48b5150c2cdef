import { addDays, DAY, ISSUE_WITHIN_DAYS, payoutDeadline, REMIND_BEFORE_DAYS, rowsOf, stateOn } from '@lepta/domain';
import { cancelLoan } from '../investing/cancel';
import { commitEach } from '../core/jobs/commitEach';
import { notifyAndSend } from '../core/messaging/notify';
import { derivedId } from '../core/store/ids';
import type { Sweep } from '../core/sweeps';
import { readCalendar, readLoanRecords } from '../portfolio/schedules';
import { draftRevision } from './revise';

/** Pays waiting money on its due date, and marks installments late and loans overdue or in default. */
export const serviceLoans: Sweep = {
  schedule: 'everyHour',
  hours: [0, 6, 12, 18],
  run(context) {
    const { store, today } = context;
    const due = store.collection('loans').where('servicing.reviseOn', '<=', today);
    return commitEach(context, due.orderBy('servicing.reviseOn'), async (work, { id }) => {
      await draftRevision(work, await readLoanRecords(work, id), {});
    });
  },
};

/** By day, since it sends messages. An installment that money waiting covers needs no reminder. */
export const remindBorrowers: Sweep = {
  schedule: 'everyHour',
  hours: [10],
  run(context) {
    const { store, today } = context;
    const soon = store
      .collection('repayments')
      .where('status', '==', 'scheduled')
      .where('dueDate', '>=', today)
      .where('dueDate', '<=', addDays(today, REMIND_BEFORE_DAYS));
    return commitEach(context, soon.orderBy('dueDate'), async (work, { id, loanId, number, dueDate }) => {
      const noticeId = derivedId('reminder', id);
      if (await work.get('notifications', noticeId)) return;
      const records = await readLoanRecords(work, loanId);
      const amount = rowsOf(stateOn(records, today), records.calendar).find(
        (each) => each.number === number,
      )?.toPay;
      const { borrowerId, companyName } = records.loan;
      if (amount)
        notifyAndSend(
          work,
          borrowerId,
          { kind: 'installment-due', loanId, companyName, dueDate, amount },
          noticeId,
        );
    });
  },
};

export const cancelUnissuedLoans: Sweep = {
  schedule: 'everyHour',
  run(context) {
    const { store, now } = context;
    const stale = store
      .collection('loans')
      .where('status', '==', 'funded')
      .where('fundedAt', '<=', now - ISSUE_WITHIN_DAYS * DAY);
    return commitEach(context, stale.orderBy('fundedAt'), async (work, { id }) => {
      const loan = await work.need('loans', id);
      if (loan.status !== 'funded' || loan.payoutId) return;
      const deadline = payoutDeadline(loan, await work.need('loanFiles', id), await readCalendar(work));
      if (deadline !== null && deadline <= now) cancelLoan(work, loan, 'not-issued');
    });
  },
};
