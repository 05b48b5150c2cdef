import assert from 'node:assert';
import { refuse, taxPaymentOf, type Kopecks, type Payout, type TaxPeriod } from '@lepta/domain';
import { post } from '../../core/ledger/post';
import type { Work } from '../../core/store/work';

/** Sets a period's payment from its payouts, as this unit of work leaves them. */
export async function recountTaxPayouts(work: Work, periodId: string): Promise<void> {
  await work.need('taxPeriods', periodId);
  const all = await work.list(work.collection('payouts').where('taxPeriodId', '==', periodId));
  work.update('taxPeriods', periodId, taxPaymentOf(all));
}

/** The operator's funds add to what a period sends to the Treasury. The tax of the next to close repays them. */
export function addAdvance(work: Work, { id, advance = 0, payable }: TaxPeriod, amount: Kopecks): void {
  post(work, { type: 'taxTransfer', amount, from: 'operator', to: 'taxDue' });
  work.update('taxPeriods', id, { advance: advance + amount, payable: payable + amount });
}

/** A payout that counts as its period's tax paid. */
export const isPaidTax = ({ kind, status, sentBack }: Payout): boolean =>
  kind === 'tax' && status === 'settled' && !sentBack;

async function needTaxPayout(work: Work, payoutId: string): Promise<Payout & { taxPeriodId: string }> {
  const { taxPeriodId, ...payout } = await work.need('payouts', payoutId);
  assert(taxPeriodId, `Payout ${payoutId} pays no tax`);
  return { ...payout, taxPeriodId };
}

/** Notes that the Treasury has sent a payout back, so that its period is to be paid again, or that it has not. */
export async function markSentBack(work: Work, payoutId: string, sentBack: boolean): Promise<void> {
  const { taxPeriodId } = await needTaxPayout(work, payoutId);
  work.update('payouts', payoutId, { sentBack });
  await recountTaxPayouts(work, taxPeriodId);
}

/** What came back of a payout cannot be taken off its period once it is in another. */
export async function refusePaidAgain(work: Work, payoutId: string): Promise<void> {
  const { taxPeriodId, amount } = await needTaxPayout(work, payoutId);
  const { payable, sent } = await work.need('taxPeriods', taxPeriodId);
  if (sent + amount > payable) refuse({ reason: 'tax-paid-again' });
}
