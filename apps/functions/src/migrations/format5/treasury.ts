import { paymentKeys, payoutKeys, withdrawalDetails } from '@lepta/domain';
import { overEach, type Pass } from '../../core/formats/migration';

export const treasuryPasses: Pass[] = [
  overEach('bankPayments', (work, payment) => {
    if (!payment.searchKeys) work.update('bankPayments', payment.id, { searchKeys: paymentKeys(payment) });
  }),
  overEach('payouts', (work, payout) => {
    if (payout.searchKeys) return;
    work.update('payouts', payout.id, { searchKeys: payoutKeys(payout) });
    if (payout.kind !== 'withdrawal' || !payout.rowId) return;
    // The reason on record was written for staff.
    const withdrawal = withdrawalDetails(payout, payout.status === 'failed' ? 'other' : null);
    work.update('transactions', payout.rowId, { withdrawal });
  }),
  overEach('payoutBatches', async (work, { id, unpaid }) => {
    if (unpaid !== undefined) return;
    const payouts = work.collection('payouts').where('batchId', '==', id).where('status', '==', 'batched');
    work.update('payoutBatches', id, { unpaid: (await work.list(payouts)).length });
  }),
  // The rows are the preview's. Those that the import's totals contradict go, and one under way lists its own.
  overEach('statementImports', (work, { id, status, sample, outcomes }) => {
    const kept = status === 'importing' ? [] : sample.filter(({ outcome }) => outcomes[outcome]);
    if (kept.length < sample.length) work.update('statementImports', id, { sample: kept });
  }),
];
