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
import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { cancelLoan } from '../investing/cancel';
import { notify } from '../messaging/notify';
import type { Context } from '../services';
import { derivedId } from '../store/ids';
import type { Work } from '../store/work';
import type { Sweep } from '../subject';
import { recordChange } from './changes';

/** Gives each match a commit of its own, so that one failure stops no other. */
async function commitEach<Document>(
  { store, services }: Context,
  due: Query<Document>,
  decide: (work: Work, document: Document) => Promise<void>,
): Promise<void> {
  await pMap(store.scan(due), (document) => store.guarded((work) => decide(work, document)), {
    concurrency: services.tuning.concurrency,
    stopOnError: false,
  });
}

/** Pays waiting money on its due date, and marks installments late and loans overdue or in default. */
export const serviceLoans: Sweep = {
  schedule: '1 */6 * * *',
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
  schedule: '0 10 * * *',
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
  schedule: '10 * * * *',
  run(context) {
    const { store, now } = context;
    const stale = store
      .collection('loans')
      .where('status', '==', 'funded')
      .where('fundedAt', '<=', now - ISSUE_WITHIN_DAYS * DAY);
    return commitEach(context, stale.orderBy('fundedAt'), async (work, { id }) => {
      const loan = await work.need('loans', id);
      if (loan.status === 'funded' && !loan.payoutId) await cancelLoan(work, loan, 'not-issued');
    });
  },
};
