import { isInFlight, moscowDay, type LineOutcome, type Payout, type StatementLine } from '@lepta/domain';
import { post } from '../../core/ledger/post';
import type { Work } from '../../core/store/work';
import { endPayout } from '../payouts/ending';
import { payTaxAgain, reinstate, takeRefundBack } from '../payouts/paidAfterAll';
import { confirmRecord, recordLine } from '../records';
import { referencesOf } from '../../transfers/references';
import { settle } from '../payouts/settlement';

/** The payouts that a line could be paying. An order that was typed into the bank by hand may lack its reference. */
async function payoutsLike(work: Work, line: StatementLine): Promise<Payout[]> {
  const { amount, counterparty, date } = line;
  const named = referencesOf(work, line).filter(({ kind }) => kind === 'payout');
  const payouts =
    named.length > 0
      ? await Promise.all(named.map(({ targetId }) => work.need('payouts', targetId)))
      : await work.list(
          work
            .collection('payouts')
            .where('payee.account', '==', counterparty.account)
            .where('amount', '==', amount),
        );
  return payouts
    .filter((payout) => payout.amount === amount && payout.payee.account === counterparty.account)
    .filter((payout) => named.length > 0 || moscowDay(payout.createdAt) <= date)
    .sort((a, b) => a.createdAt - b.createdAt);
}

/** A line that pays nothing in flight falls on the operator, less what a failed payout that it pays gives back. */
async function importCharge(work: Work, line: StatementLine, failed?: Payout): Promise<LineOutcome> {
  const { id, amount, date } = line;
  const rowId = post(work, { type: 'charge', amount, from: 'operator', to: 'bank' });
  const paid =
    failed && (await endPayout(work, failed, { status: 'settled', settledOn: date, failure: null }));
  const isCovered = paid && (await takeRefundBack(work, paid)) === amount;
  const status = isCovered ? 'settled' : 'charged';
  recordLine(work, line, { id, status, lineId: id, rowId, payoutId: failed?.id ?? null });
  return isCovered ? 'payout' : 'charge';
}

export async function importOutgoing(work: Work, line: StatementLine): Promise<LineOutcome> {
  const { id, date } = line;
  const payouts = await payoutsLike(work, line);
  await work.load(payouts.map((payout) => ['bankPayments', payout.id]));
  const records = payouts.flatMap((payout) => work.peek('bankPayments', payout.id) ?? []);
  if (records.some(({ lineId }) => lineId === id)) return 'known';

  const byHand = records.filter(({ status, lineId }) => status === 'settled' && !lineId);
  const inFlight = payouts.find(isInFlight);
  const record = byHand.find((each) => each.date === date) ?? (inFlight ? null : byHand[0]);
  if (record) {
    confirmRecord(work, record.id, line);
    return 'known';
  }

  // Only a reference is proof enough to take money back from a client. A bank's form for tax may drop it.
  const failed = payouts.find(
    ({ kind, status, reference }) =>
      status === 'failed' && (kind === 'tax' || line.references.includes(reference)),
  );
  const payout = inFlight ?? (failed && (await reinstate(work, failed)) ? failed : null);
  const repeated = payout ? null : payouts.at(-1);
  if (repeated?.taxPeriodId) {
    const rowId = await payTaxAgain(work, repeated.taxPeriodId, repeated);
    recordLine(work, line, { id, status: 'settled', lineId: id, rowId, payoutId: repeated.id });
    return 'payout';
  }
  if (!payout) return importCharge(work, line, failed);
  const orderedOn = moscowDay(payout.createdAt);
  await settle(work, payout, date < orderedOn ? orderedOn : date);
  confirmRecord(work, payout.id, line);
  return 'payout';
}
