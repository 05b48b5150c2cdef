import { ACCOUNT_KINDS, placeOf, type Account, type AccountKind, type AuditScope } from '@lepta/domain';
import type { DocumentData } from 'firebase-admin/firestore';
import type { AuditCheck, AuditChecks, Compare, Records } from './differences';

/** Under what an account of this kind is audited. */
export function scopeOf(kind: AccountKind): AuditScope {
  const { collection } = ACCOUNT_KINDS[kind];
  if (collection === 'houseAccounts') return 'house';
  return collection === 'loanAccounts' ? 'loan' : 'investor';
}

async function auditAccount(records: Records, compare: Compare, account: Account): Promise<void> {
  const { kind, id } = placeOf(account);
  const { collection, field, mayBeNegative } = ACCOUNT_KINDS[kind];
  const [holder, credits, debits, smallest] = await Promise.all([
    records.get(collection, id),
    records.total('transactions', { to: account }),
    records.total('transactions', { from: account }),
    records.smallestRow({ from: account }),
  ]);
  const balance = (holder as DocumentData | null)?.[field] ?? 0;
  compare('balance', `${collection}/${id}.${field}`, balance, credits - debits);
  if (balance < 0 && !mayBeNegative) compare('overdraft', account, balance, 0);
  if (kind === 'market') compare('clearing', account, balance, 0);
  if (smallest) {
    const isKopecks = Number.isSafeInteger(smallest.amount) && smallest.amount > 0;
    compare('row', `transactions/${smallest.id}.amount`, isKopecks, true);
  }
}

const accountsOf =
  (scope: AuditScope): AuditCheck =>
  async (records, compare, id) => {
    const kinds = (Object.keys(ACCOUNT_KINDS) as AccountKind[]).filter((kind) => scopeOf(kind) === scope);
    const accounts = kinds.map((kind) => (scope === 'house' ? kind : `${kind}:${id}`) as Account);
    await Promise.all(accounts.map((account) => auditAccount(records, compare, account)));
  };

/** Each account's balance must be what its rows come to. */
export const auditLedger: AuditChecks = {
  investor: accountsOf('investor'),
  loan: accountsOf('loan'),
  house: accountsOf('house'),
};
