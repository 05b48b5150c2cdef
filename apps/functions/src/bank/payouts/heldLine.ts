import { refuse, type Payout } from '@lepta/domain';
import type { Work } from '../../core/store/work';

/** While a line that may have paid a payout is set aside, failing, settling or exporting it could pay it twice. */
export async function refuseHeldPayouts(work: Work, payouts: readonly Payout[]): Promise<void> {
  const held = await work.list(
    work.collection('bankPayments').where('cause', '==', 'damaged-record').where('status', '==', 'charged'),
  );
  for (const { amount, payee } of payouts)
    if (held.some((line) => line.amount === amount && line.counterparty.account === payee.account))
      refuse({ reason: 'payout-line-set-aside', payee: payee.name });
}
