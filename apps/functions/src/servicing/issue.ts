import assert from 'node:assert';
import {
  isIssued,
  isPublished,
  loanAccountOf,
  loanQueue,
  openPosition,
  recordsAtIssue,
  reservedOf,
  sum,
  type Day,
  type Kopecks,
  type Payout,
  type Reservation,
  type Slice,
} from '@lepta/domain';
import { borrowerName } from '../core/borrowerName';
import { enqueue, type JobHandler } from '../core/jobs/handler';
import { walkJob } from '../core/jobs/walkJob';
import { post, postUnlessZero } from '../core/ledger/post';
import { notify } from '../core/messaging/notify';
import { derivedId } from '../core/store/ids';
import type { Store } from '../core/store/store';
import type { Work } from '../core/store/work';
import { describeReservation } from '../investing/heldReservations';
import { endReservation, isSound } from '../investing/reservations';
import { addPosition } from '../portfolio/positions';
import { readCalendar, scheduleOf } from '../portfolio/schedules';
import { catchUp } from './distribution';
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
  const { id, investorId, loanId, companyName, amount } = reservation;
  endReservation(work, reservation, 'issued');
  const accounts = { from: reservedOf(investorId), to: loanAccountOf(loanId) };
  post(work, { id: rowId, type: 'issue', amount, ...accounts, loanId, positionId: id, companyName });
}

/** What the ledger shows to have been reserved, for a reservation whose own word cannot be taken. */
async function reservedByLedger(store: Store, loanId: string, reservationId: string): Promise<Kopecks> {
  const investorId = reservationId.replace(`_${loanId}`, '');
  const ofLoan = store.collection('transactions').where('loanId', '==', loanId);
  const [own, ofBaskets] = await Promise.all([
    store.list(ofLoan.where('userId', '==', investorId)),
    store.list(ofLoan.where('userId', '==', null).where('type', '==', 'invest')),
  ]);
  const rows = [...own, ...ofBaskets.filter(({ to }) => to === reservedOf(investorId))];
  const total = (wanted: string): Kopecks =>
    sum(rows.filter(({ type }) => type === wanted).map(({ amount }) => amount));
  return total('invest') - total('refund');
}

/** Turns reservations into positions, whose slices lie end to end in id order. One set aside keeps its slice. */
export const issue: JobHandler<{ loanId: string }> = async (context, job) => {
  const stored = await context.store.need('loans', job.task.loanId);
  const loan = { ...stored, companyName: await borrowerName(context.store, stored) };
  assert(isIssued(loan));
  const schedule = await scheduleOf(context.store, { loanId: loan.id, scheduleVersion: 1 });
  // The cursor also holds where its page's first slice starts.
  const [start = '0', after = null] = job.cursor?.split(':') ?? [];
  const slices = new Map<string, Slice>();
  let end = Number(start);

  const { cursor, processed } = await walkJob(
    context,
    { ...job, cursor: after },
    {
      collection: 'reservations',
      where: (all) => all.where('loanId', '==', loan.id).where('status', 'in', ['held', 'issued']),
      async inOrder(reservation, id) {
        const lo = end;
        end += isSound(reservation) ? reservation.amount : await reservedByLedger(context.store, loan.id, id);
        slices.set(id, { lo, hi: end });
      },
      describe: (reservation, id) => ({
        ...describeReservation(reservation),
        cursor: `${slices.get(id)?.lo}`,
      }),
      async apply(work, reservations) {
        for (const reservation of reservations.filter(({ status }) => status === 'held')) {
          const slice = slices.get(reservation.id);
          assert(slice && isSound(reservation), 'The reservation contradicts itself');
          assert(slice.lo + reservation.amount === slice.hi, 'The reservation does not fill its slice');
          lend(work, reservation, derivedId(job.id, slice.lo));
          addPosition(work, { position: openPosition(loan, reservation, slice.lo, work.now), schedule });
        }
        if (job.retrying) await catchUp(work, loan.id, job.retrying.recordId);
      },
    },
  );
  return { cursor: cursor && `${end}:${cursor}`, processed };
};
