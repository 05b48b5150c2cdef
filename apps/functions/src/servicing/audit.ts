import { installmentStatus, isIssued, installmentId } from '@lepta/domain';
import type { AuditCheck } from '../core/ledger/differences';

/** A loan's account holds exactly the money waiting, and its installments show how far it has been paid. */
export const auditLoanAccounts: AuditCheck = async (store, compare) => {
  const rebuilt: Record<string, unknown> = {};
  for await (const loan of store.readThrough(store.collection('loans'))) {
    if (!isIssued(loan)) continue;
    rebuilt[`loanAccounts/${loan.id}`] = loan.servicing.waiting;
    for (let number = 1; number <= loan.termMonths; number++)
      rebuilt[`repayments/${installmentId(loan.id, number)}`] = installmentStatus(loan, number);
  }

  const stored: Record<string, unknown> = {};
  for await (const { id, balance } of store.readThrough(store.collection('loanAccounts')))
    stored[`loanAccounts/${id}`] = balance;
  for await (const { id, status } of store.readThrough(store.collection('repayments')))
    stored[`repayments/${id}`] = status;
  compare('servicing', stored, rebuilt);
};
