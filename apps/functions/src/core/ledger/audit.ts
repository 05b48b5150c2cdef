import { ACCOUNT_KINDS, type AccountKind } from '@lepta/domain';
import { balancesOf } from './balances';
import { Tally, type AuditCheck } from './differences';

export const auditLedger: AuditCheck = async (store, compare) => {
  const rebuilt = new Tally();
  for await (const { id, from, to, amount } of store.readThrough(store.collection('transactions'))) {
    compare(`transactions/${id} is positive kopecks`, Number.isSafeInteger(amount) && amount > 0, true);
    rebuilt.add(from, -amount);
    rebuilt.add(to, amount);
  }

  const stored = new Tally();
  for (const [kind, { mayBeNegative }] of Object.entries(ACCOUNT_KINDS)) {
    for await (const [account, balance] of balancesOf(store, kind as AccountKind)) {
      stored.add(account, balance);
      if (!mayBeNegative) compare(`${account} overdraft`, Math.min(balance, 0), 0);
    }
  }

  compare('balance', Object.fromEntries(stored), Object.fromEntries(rebuilt));
  compare('market clearing', stored.get('market'), 0);
};
