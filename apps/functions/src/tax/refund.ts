import { taxOf, type Kopecks, type Wallet } from '@lepta/domain';
import { requireOperatorFunds } from '../core/ledger/balances';
import { postUnlessZero } from '../core/ledger/post';
import type { Work } from '../core/store/work';
import { unregisteredTax } from './closeWallet';

/**
 * Checks that the operator's funds cover a refund of closed periods' tax, and gives what sets it aside. The person
 * can spend it at once, so nothing else may take that money before their wallet is next settled.
 */
export async function prepareRefund(work: Work, wallet: Wallet, refund: Kopecks): Promise<() => void> {
  const setAside = (wallet.tax ?? 0) - unregisteredTax(wallet);
  const amount = Math.max(0, refund - setAside);
  await requireOperatorFunds(work, amount);
  return () => postUnlessZero(work, { type: 'taxTransfer', amount, from: 'operator', to: taxOf(wallet.id) });
}
