import assert from 'node:assert';
import {
  isIssued,
  isPublished,
  loanAccountOf,
  loanQueue,
  openPosition,
  recordsAtIssue,
  reservedOf,
  type Day,
  type Kopecks,
  type Payout,
  type Reservation,
} from '@lepta/domain';
import { walkPage } from '../core/jobs/chunks';
import { enqueue, type JobHandler } from '../core/jobs/handler';
import { post, postUnlessZero } from '../core/ledger/post';
import { notify } from '../core/messaging/notify';
import { derivedId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { addPosition } from '../portfolio/positions';
import { readCalendar, scheduleOf } from '../portfolio/schedules';
import { draftRevision } from './revise';

/**
 * Issues a loan whose payout the bank has settled, and returns the id of the settlement's row. The loan's
 * account stands overdrawn until the job has gathered the reservations into it.
 */
export async function issueLoan(work: Work, payout: Payout, bankDate: Day): Promise<string> {
  assert(payout.loanId, 'Not a payout to a borrower');
  const funded = await work.need('loans', payout.loanId);
  assert(isPublished(funded) && funded.status === 'funded' && funded.payoutId === payout.id);
  const { records } = await draftRevision(
    work,
    recordsAtIssue(funded, bankDate, await readCalendar(work)),
    {},
    bankDate,
  );
  const { loan } = records;
  const { id: loanId, borrowerId, companyName } = loan;
  notify(work, borrowerId, { kind: 'loan-issued', loanId, companyName });
  enqueue(work, loanQueue(loanId), { kind: 'issue', loanId }, loan.investorsCount);

  const row = { from: loanAccountOf(loanId), loanId, companyName };
  postUnlessZero(work, { ...row, type: 'origination', amount: loan.amount - payout.amount, to: 'operator' });
  return post(work, { ...row, type: 'settlement', amount: payout.amount, to: 'bank' });
}

function lend(work: Work, reservation: Reservation, rowId: string): void {
  const { id, investorId, loanId, companyName, macroRating, amount } = reservation;
  work.update('reservations', id, { status: 'issued' });
  work.add('wallets', investorId, { reservedByMacro: { [macroRating]: -amount } });
  const accounts = { from: reservedOf(investorId), to: loanAccountOf(loanId) };
  post(work, { id: rowId, type: 'issue', amount, ...accounts, loanId, positionId: id, companyName });
}

/** Turns reservations into positions, whose slices lie end to end in id order. */
export const issue: JobHandler<{ loanId: string }> = async (context, job) => {
  const loan = await context.store.need('loans', job.task.loanId);
  assert(isIssued(loan));
  const schedule = await scheduleOf(context.store, { loanId: loan.id, scheduleVersion: 1 });
  // The cursor also holds where its page's first slice starts.
  const [start = '0', after = null] = job.cursor?.split(':') ?? [];
  const starts = new Map<string, Kopecks>();
  let end = Number(start);

  const { cursor, processed } = await walkPage(context, {
    collection: 'reservations',
    where: (all) => all.where('loanId', '==', loan.id).where('status', 'in', ['held', 'issued']),
    cursor: after,
    inOrder({ id, amount }) {
      starts.set(id, end);
      end += amount;
    },
    apply(work, reservations) {
      for (const reservation of reservations.filter(({ status }) => status === 'held')) {
        const lo = starts.get(reservation.id);
        assert(lo !== undefined);
        lend(work, reservation, derivedId(job.id, lo));
        addPosition(work, { position: openPosition(loan, reservation, lo, work.now), schedule });
      }
    },
  });
  return { cursor: cursor && `${end}:${cursor}`, processed };
};
