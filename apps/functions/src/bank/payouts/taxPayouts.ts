import assert from 'node:assert';
import { refuse, taxLeftBy, taxPaymentOf, type Kopecks, type Payout, type TaxPeriod } from '@lepta/domain';
import { postUnlessZero } from '../../core/ledger/post';
import type { Work } from '../../core/store/work';
import { owedToOperator } from '../../tax/closing';

/** Sets a period's payment from its payouts, as this unit of work leaves them. */
export async function recountTaxPayouts(work: Work, periodId: string): Promise<void> {
  await work.need('taxPeriods', periodId);
  const all = await work.list(work.collection('payouts').where('taxPeriodId', '==', periodId));
  work.update('taxPeriods', periodId, taxPaymentOf(all));
}

/**
 * The operator's funds add to what a period sends to the Treasury, or with a sum below zero take it back. The tax
 * of the next to close repays them.
 */
export function addAdvance(work: Work, { id, advance = 0, payable }: TaxPeriod, amount: Kopecks): void {
  const [from, to] = amount > 0 ? (['operator', 'taxDue'] as const) : (['taxDue', 'operator'] as const);
  postUnlessZero(work, { type: 'taxTransfer', amount: Math.abs(amount), from, to });
  if (amount !== 0) work.update('taxPeriods', id, { advance: advance + amount, payable: payable + amount });
}

/** A payout that counts as its period's tax paid. */
export const isPaidTax = (payout: Payout): boolean =>
  payout.kind === 'tax' && payout.status === 'settled' && taxLeftBy(payout) > 0;

async function needPeriodOf(work: Work, payoutId: string): Promise<TaxPeriod> {
  const { taxPeriodId } = await work.need('payouts', payoutId);
  assert(taxPeriodId, `Payout ${payoutId} pays no tax`);
  return work.need('taxPeriods', taxPeriodId);
}

async function addSentBack(work: Work, payoutId: string, amount: Kopecks): Promise<void> {
  const { sentBack = 0 } = await work.need('payouts', payoutId);
  work.update('payouts', payoutId, { sentBack: sentBack + amount });
  await recountTaxPayouts(work, (await needPeriodOf(work, payoutId)).id);
}

/** What the Treasury sends back repays its period's advance, unless tax has done so. The rest is to be paid again. */
export async function takeTaxBack(work: Work, payoutId: string, amount: Kopecks): Promise<void> {
  const period = await needPeriodOf(work, payoutId);
  addAdvance(work, period, -Math.min(amount, period.advance ?? 0, await owedToOperator(work)));
  await addSentBack(work, payoutId, amount);
}

/** Undoes a return of tax. What the period then pays beyond its due is an advance, unless an order can still be failed. */
export async function prepareUndoingReturn(
  work: Work,
  payoutId: string,
  amount: Kopecks,
): Promise<{ advance: Kopecks; draft(): Promise<void> }> {
  const period = await needPeriodOf(work, payoutId);
  const advance = Math.max(0, period.sent + amount - period.payable);
  if (advance > 0 && period.sent > period.paid) refuse({ reason: 'tax-paid-again' });
  return {
    advance,
    async draft() {
      addAdvance(work, period, advance);
      await addSentBack(work, payoutId, -amount);
    },
  };
}
