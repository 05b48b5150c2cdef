import { bankMovement, isInFlight, type HouseAccount } from '@lepta/domain';
import { Tally, type AuditCheck } from '../core/ledger/differences';

const EXPLAINED: readonly HouseAccount[] = ['bank', 'unmatched', 'payouts'];

/** Each of these house accounts must come to the payments and payouts that stand behind it. */
export const auditBank: AuditCheck = async (store, compare) => {
  const rebuilt = new Tally<HouseAccount>();
  for await (const payment of store.readThrough(store.collection('bankPayments'))) {
    rebuilt.add('bank', -bankMovement(payment));
    if (payment.status === 'unmatched') rebuilt.add('unmatched', payment.amount);
  }
  for await (const payout of store.readThrough(store.collection('payouts'))) {
    if (isInFlight(payout) && payout.kind !== 'loan') rebuilt.add('payouts', payout.amount);
  }
  for (const account of EXPLAINED) {
    const stored = await store.get('houseAccounts', account);
    compare(
      `houseAccounts/${account} by the bank's records`,
      stored?.balance ?? 0,
      rebuilt.get(account) ?? 0,
    );
  }
};
