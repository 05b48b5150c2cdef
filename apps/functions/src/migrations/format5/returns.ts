import { isInFlight } from '@lepta/domain';
import { overEach, type Pass } from '../../core/formats/migration';

/** A return that the bank does not have yet quotes its payment. Any other keeps the purpose that it went with. */
export const quoteReturnedPayments: Pass = overEach('payouts', async (work, payout) => {
  const { id, returnedPaymentId, returnedPayment, batchId } = payout;
  if (!returnedPaymentId || returnedPayment || !isInFlight(payout)) return;
  if (batchId && (await work.need('payoutBatches', batchId)).exportedAt) return;
  const { number, date } = await work.need('bankPayments', returnedPaymentId);
  work.update('payouts', id, { returnedPayment: { number, date } });
});
