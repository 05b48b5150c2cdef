import {
  accumulate,
  activePrincipal,
  contributionOf,
  holderId,
  installmentStatus,
  isIssued,
  repaymentId,
  sum,
  type Totals,
} from '@lepta/domain';
import { Tally, type AuditCheck } from '../ledger/differences';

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

/** A loan's account holds exactly the money waiting, and its installments show how far it has been paid. */
export const auditLoanAccounts: AuditCheck = async (store, compare) => {
  const rebuilt: Record<string, unknown> = {};
  for await (const loan of store.readThrough(store.collection('loans'))) {
    if (!isIssued(loan)) continue;
    rebuilt[`loanAccounts/${loan.id}`] = loan.servicing.waiting;
    for (let number = 1; number <= loan.termMonths; number++)
      rebuilt[`repayments/${repaymentId(loan.id, number)}`] = installmentStatus(loan, number);
  }

  const stored: Record<string, unknown> = {};
  for await (const { id, balance } of store.readThrough(store.collection('loanAccounts')))
    stored[`loanAccounts/${id}`] = balance;
  for await (const { id, status } of store.readThrough(store.collection('repayments')))
    stored[`repayments/${id}`] = status;
  compare('servicing', stored, rebuilt);
};
