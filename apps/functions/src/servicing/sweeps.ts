import {
  addDays,
  advanceLoan,
  DAY,
  ISSUE_WITHIN_DAYS,
  isIssued,
  isOnSchedule,
  REMIND_BEFORE_DAYS,
  unpaidInstallments,
} from '@lepta/domain';
import { cancelLoan } from '../investing/cancel';
import { commitEach } from '../core/jobs/commitEach';
import { notify } from '../core/messaging/notify';
import { derivedId } from '../core/store/ids';
import type { Sweep } from '../core/sweeps';
import { recordChange } from './changes';

/** Pays waiting money on its due date, and marks installments late and loans overdue or in default. */
export const serviceLoans: Sweep = {
  schedule: 'everyHour',
  hours: [0, 6, 12, 18],
  run(context) {
    const { store, today } = context;
    const due = store
      .collection('loans')
      .where('status', 'in', ['active', 'overdue'])
      .where('nextDueDate', '<=', today);
    return commitEach(context, due.orderBy('nextDueDate'), async (work, { id }) => {
      const loan = await work.need('loans', id);
      if (isIssued(loan) && isOnSchedule(loan)) await recordChange(work, loan, advanceLoan(loan, today));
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
      const loan = await work.need('loans', loanId);
      const amount = isIssued(loan) && unpaidInstallments(loan).find((each) => each.number === number)?.toPay;
      const { borrowerId, companyName } = loan;
      if (amount)
        notify(work, borrowerId, { kind: 'installment-due', loanId, companyName, dueDate, amount }, noticeId);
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
      if (loan.status === 'funded' && !loan.payoutId) cancelLoan(work, loan, 'not-issued');
    });
  },
};
