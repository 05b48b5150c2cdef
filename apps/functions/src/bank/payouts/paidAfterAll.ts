import {
  availableOf,
  formatRubles,
  isInFlight,
  loanAccountOf,
  withdrawalDetails,
  type Kopecks,
  type Payout,
} from '@lepta/domain';
import { post, postUnlessZero } from '../../core/ledger/post';
import { alertAdmins } from '../../core/messaging/alerts';
import type { Work } from '../../core/store/work';
import { countAsReturned } from '../../servicing/borrowerPayouts';
import { freeExcessTax } from '../../tax/settle';
import { releaseRefunds } from '../../transfers/cameBack';
import { addDebt } from '../../wallet/debts';
import { endPayout, markAccount, reportWithdrawal } from './ending';
import { fail, putBack } from './settlement';
import { chooseToStop } from './stopping';
import { addAdvance, recountTaxPayouts } from './taxPayouts';

/** Stopping an order here does not reach the bank, if it has been sent there. */
async function askToRecall(
  work: Work,
  { id, batchId, reference, orderNumber, amount }: Payout,
): Promise<void> {
  if (!batchId || !(await work.need('payoutBatches', batchId)).exportedAt) return;
  await alertAdmins(work, `recall ${id}`, {
    subject: { ru: 'отзовите платёжное поручение', en: 'Recall a payment order' },
    text: {
      ru: `Поручение № ${orderNumber} (${reference}) на ${formatRubles(amount, 'ru')} повторяет то, которое банк уже исполнил. Отзовите его в банке, иначе деньги уйдут дважды.`,
      en: `Order ${orderNumber} (${reference}) for ${formatRubles(amount, 'en')} repeats one that the bank has paid. Recall it at the bank, or the money goes out twice.`,
    },
  });
}

/** Stops the later withdrawals that would send the same money out again. */
async function stopLaterWithdrawal(work: Work, userId: string, paid: Payout): Promise<void> {
  const { stopped } = await chooseToStop(work, await work.need('wallets', userId), paid.amount);
  for (const later of stopped)
    await fail(work, later, `Деньги выведены по поручению ${paid.reference}`, 'paid-earlier');
}

/** Stops a later order that returns the same payment. True if the payment is then among the unmatched. */
async function stopLaterReturn(work: Work, paymentId: string, paid: Payout): Promise<boolean> {
  const { status, payoutId } = await work.need('bankPayments', paymentId);
  const later = status === 'returned' && payoutId ? await work.need('payouts', payoutId) : null;
  if (!later || !isInFlight(later)) return status === 'unmatched';
  await putBack(work, later, `Платёж возвращён по поручению ${paid.reference}`);
  await askToRecall(work, later);
  return true;
}

/** Stops the later orders that have taken the same excess off the loan's account. */
async function stopLaterExcess(work: Work, loanId: string, paid: Payout): Promise<void> {
  const orders = work.collection('payouts').where('loanId', '==', loanId).where('kind', '==', 'excess');
  for (const later of (await work.list(orders)).filter(isInFlight)) {
    if (((await work.need('loans', loanId)).servicing?.waiting ?? 0) >= paid.amount) return;
    await putBack(work, later, `Переплата возвращена по поручению ${paid.reference}`);
    await countAsReturned(work, loanId, -later.amount);
    await askToRecall(work, later);
  }
}

/** Makes a failed payout its loan's own again, if the loan still waits for one, and stops any later order. */
async function reinstateLoanPayout(work: Work, payout: Payout): Promise<boolean> {
  const loan = payout.loanId ? await work.need('loans', payout.loanId) : null;
  if (loan?.status !== 'funded') return false;
  if (loan.payoutId) {
    const failure = `Заём выдан по поручению ${payout.reference}`;
    const later = await work.need('payouts', loan.payoutId);
    await askToRecall(work, await endPayout(work, later, { status: 'failed', settledOn: null, failure }));
  }
  work.update('loans', loan.id, { payoutId: payout.id });
  work.update('loanFiles', loan.id, { payoutFailure: null });
  return true;
}

/** Stops the later orders that pay the same tax. Returns what it pays beyond that, which is an advance. */
async function stopLaterTax(work: Work, periodId: string, paid: Payout): Promise<Kopecks> {
  const period = await work.need('taxPeriods', periodId);
  const beyond = Math.max(0, period.paid + paid.amount - period.payable);
  addAdvance(work, period, beyond);
  let surplus = period.sent + paid.amount - beyond - period.payable;
  const orders = await work.list(work.collection('payouts').where('taxPeriodId', '==', periodId));
  for (const later of orders.filter(isInFlight)) {
    if (surplus <= 0) break;
    await putBack(work, later, `Налог уплачен по поручению ${paid.reference}`);
    await askToRecall(work, later);
    surplus -= later.amount;
  }
  return beyond;
}

/** Books a settled order of tax that the bank has paid once more, and returns the row of its leaving the bank. */
export async function payTaxAgain(work: Work, periodId: string, payout: Payout): Promise<string> {
  const { id, amount, paidAgain = 0, rowId: linkedId } = payout;
  await stopLaterTax(work, periodId, payout);
  work.update('payouts', id, { paidAgain: paidAgain + amount });
  await recountTaxPayouts(work, periodId);
  post(work, { type: 'payout', amount, from: 'taxDue', to: 'payouts', linkedId });
  return post(work, { type: 'settlement', amount, from: 'payouts', to: 'bank', linkedId });
}

/** Readies a failed payout to be settled, unless a client has its money or its loan no longer waits. */
export async function reinstate(work: Work, payout: Payout): Promise<boolean> {
  const { kind, amount, taxPeriodId, rowId: linkedId } = payout;
  if (!linkedId) return reinstateLoanPayout(work, payout);
  if (!taxPeriodId && kind !== 'fees') return false;
  if (taxPeriodId && (await stopLaterTax(work, taxPeriodId, payout)) === amount)
    work.update('payouts', payout.id, { paidTwice: true });
  const { from } = await work.need('transactions', linkedId);
  post(work, { type: 'payout', amount, from, to: 'payouts', linkedId });
  return true;
}

/** Moves what a payout's failure gave back to the operator, as far as it is still there, and returns how much. */
export async function takeRefundBack(work: Work, payout: Payout): Promise<Kopecks> {
  const { id: payoutId, kind, userId, loanId, returnedPaymentId, rowId: linkedId } = payout;
  const row = { type: 'correction', to: 'operator', loanId, linkedId } as const;
  let amount = 0;
  if (kind === 'withdrawal' && userId) {
    await stopLaterWithdrawal(work, userId, payout);
    await reportWithdrawal(work, payout, null);
    if (payout.refundKept) await releaseRefunds(work, userId, payout.amount);
    await freeExcessTax(work, userId, payout.amount);
    amount = Math.min(payout.amount, (await work.need('wallets', userId)).available);
    if (amount > 0) {
      const rowId = post(work, { ...row, type: 'withdrawal', amount, from: availableOf(userId) });
      work.update('transactions', rowId, { withdrawal: withdrawalDetails(payout) });
    }
    await markAccount(work, userId, payout.payee, null);
    await addDebt(work, userId, payout.amount - amount, linkedId);
  } else if (kind === 'excess' && loanId) {
    await stopLaterExcess(work, loanId, payout);
    // All of it has reached the borrower. The revision has the operator put back what the account did not hold.
    post(work, { ...row, type: 'payout', amount: payout.amount, from: loanAccountOf(loanId) });
    const { records, state } = await countAsReturned(work, loanId, payout.amount);
    const overpaid = Math.max(0, records.journal.returned - state.excess);
    amount = Math.max(0, payout.amount - overpaid);
  } else if (returnedPaymentId && (await stopLaterReturn(work, returnedPaymentId, payout))) {
    amount = payout.amount;
    postUnlessZero(work, { ...row, amount, from: 'unmatched' });
    work.update('bankPayments', returnedPaymentId, { status: 'returned', payoutId });
  }
  return amount;
}
