import {
  installmentId,
  isIssued,
  recordsAtUpgrade,
  standingAfter,
  sum,
  tariffOf,
  type Claim,
  type Job,
  type Loan,
  type LoanBeforeEvents,
} from '@lepta/domain';
import { overEach, type Migration, type Pass } from '../../core/formats/migration';
import type { Work } from '../../core/store/work';
import { filesAndContracts } from './loans';

async function openJournal(work: Work, loan: Loan): Promise<void> {
  if (Object.hasOwn(loan, 'lateChargeRate')) return;
  if (!isIssued(loan)) return work.update('loans', loan.id, { lateChargeRate: 0 });

  const rowIds = Array.from({ length: loan.termMonths }, (_, index) => installmentId(loan.id, index + 1));
  await work.load(rowIds.map((id) => ['repayments', id]));
  const rows = rowIds.flatMap((id) => work.peek('repayments', id) ?? []);
  const payouts =
    loan.status === 'repaid'
      ? await work.list(work.collection('payouts').where('loanId', '==', loan.id))
      : [];
  const returns = payouts.filter(({ kind, status }) => kind === 'excess' && status !== 'failed');
  const returned = sum(returns.map(({ amount }) => amount));

  const records = recordsAtUpgrade(loan as unknown as LoanBeforeEvents, rows, returned, work.today);
  work.set('loans', records.loan);
  work.create('loanJournals', records.journal);
  for (const schedule of records.schedules) work.create('schedules', schedule);
}

const nameSchedule = (collection: 'positions' | 'marketOffers'): Pass =>
  overEach(collection, (work, claim: Claim & { id: string }) => {
    if (!Object.hasOwn(claim, 'scheduleVersion'))
      work.update(collection, claim.id, standingAfter(claim.paidInstallments, claim.terms));
  });

async function completeStep(work: Work, { id, task }: Job): Promise<void> {
  if (!('step' in task) || Object.hasOwn(task.step, 'scheduleVersion')) return;
  const loan = await work.need('loans', task.loanId);
  if (!isIssued(loan)) return;
  const standing = standingAfter(task.step.paidInstallments, loan);
  const step = { ...task.step, ...standing, earlierVersion: 1, remnants: [], charge: 0, news: null };
  work.update('jobs', id, { task: { ...task, step } });
}

/** Loans keep their events, and their schedules are on record. Those accepted so far have no late charge. */
export const format3: Migration = {
  format: 3,
  passes: [
    overEach('loans', openJournal),
    nameSchedule('positions'),
    nameSchedule('marketOffers'),
    overEach('jobs', completeStep),
    overEach('settings', (work, { id, tariff }) => {
      work.update('settings', id, { tariff: { ...tariffOf(null), ...tariff } });
    }),
    ...filesAndContracts,
  ],
};
