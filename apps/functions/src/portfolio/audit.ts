import { accumulate, activePrincipal, contributionOf, holderId, sum, type Totals } from '@lepta/domain';
import { Tally, type AuditCheck } from '../core/ledger/differences';

/** Rebuilds from the positions: summaries, portfolio values, holders, and what each loan owes and has paid. */
export const auditPositions: AuditCheck = async (store, compare) => {
  const summaries = new Map<string, Totals>();
  const rebuilt = new Tally();
  for await (const position of store.readThrough(store.collection('positions'))) {
    const { id, investorId, loanId, macroRating, principalOutstanding, received, sale } = position;
    summaries.set(investorId, accumulate(summaries.get(investorId) ?? {}, contributionOf(position)));
    rebuilt.add(`wallets/${investorId}.principalByMacro.${macroRating}`, activePrincipal(position));
    rebuilt.set(`holders/${holderId(loanId, investorId)}`, 1);
    rebuilt.add(`loans/${loanId}.amount`, sale ? 0 : position.hi - position.lo);
    rebuilt.add(`loans/${loanId}.principalOutstanding`, principalOutstanding);
    rebuilt.add(`loans/${loanId}.interestPaid`, sum(received.map(({ interest }) => interest)));
    const returned = sum(received.map(({ principal }) => principal)) + (sale?.principal ?? 0);
    compare(
      `positions/${id}.principalOutstanding`,
      principalOutstanding,
      position.principalBought - returned,
    );
  }

  for await (const { id, ...totals } of store.readThrough(store.collection('summaries'))) {
    compare(`summaries/${id}`, totals, summaries.get(id));
    summaries.delete(id);
  }
  compare('summaries', {}, Object.fromEntries(summaries));

  const stored = new Tally();
  for await (const { id, principalByMacro } of store.readThrough(store.collection('wallets'))) {
    for (const [macroRating, principal] of Object.entries(principalByMacro))
      stored.add(`wallets/${id}.principalByMacro.${macroRating}`, principal);
  }
  for await (const { id } of store.readThrough(store.collection('holders'))) stored.add(`holders/${id}`, 1);
  for await (const { id, amount, principalOutstanding, servicing } of store.readThrough(
    store.collection('loans'),
  )) {
    stored.add(`loans/${id}.amount`, servicing ? amount : 0);
    stored.add(`loans/${id}.principalOutstanding`, principalOutstanding);
    stored.add(`loans/${id}.interestPaid`, servicing?.interestPaid ?? 0);
  }
  compare('holdings', Object.fromEntries(stored), Object.fromEntries(rebuilt));
};
