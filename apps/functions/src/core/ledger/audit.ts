import { availableOf, loanAccountOf, reservedOf } from '@lepta/domain';
import { Tally, type AuditCheck } from './differences';

/** The bank is the outside world, and the operator bears charges and errors. */
const MAY_BE_NEGATIVE = ['bank', 'operator'];

export const auditLedger: AuditCheck = async (store, compare) => {
  const rebuilt = new Tally();
  for await (const { id, from, to, amount } of store.readThrough(store.collection('transactions'))) {
    compare(`transactions/${id} is positive kopecks`, Number.isSafeInteger(amount) && amount > 0, true);
    rebuilt.add(from, -amount);
    rebuilt.add(to, amount);
  }

  const stored = new Tally();
  for await (const { id, balance } of store.readThrough(store.collection('houseAccounts')))
    stored.add(id, balance);
  for await (const { id, balance } of store.readThrough(store.collection('loanAccounts')))
    stored.add(loanAccountOf(id), balance);
  for await (const { id, available, reserved } of store.readThrough(store.collection('wallets'))) {
    stored.add(availableOf(id), available);
    stored.add(reservedOf(id), reserved);
  }

  compare('balance', Object.fromEntries(stored), Object.fromEntries(rebuilt));
  compare('market clearing', stored.get('market'), 0);
  for (const [account, balance] of stored) {
    if (!MAY_BE_NEGATIVE.includes(account)) compare(`${account} overdraft`, Math.min(balance, 0), 0);
  }
};
