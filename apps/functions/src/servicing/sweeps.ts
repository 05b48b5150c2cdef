import { DAY, ISSUE_WITHIN_DAYS, payoutDeadline } from '@lepta/domain';
import { cancelLoan } from '../investing/cancel';
import { commitEach } from '../core/jobs/commitEach';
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
      if (deadline !== null && deadline <= now) await cancelLoan(work, loan, 'not-issued');
    });
  },
};
