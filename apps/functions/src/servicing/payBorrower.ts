import assert from 'node:assert';
import type { Kopecks, Loan } from '@lepta/domain';
import type { Work } from '../core/store/work';
import { queuePayout } from '../transfers/queuePayout';

export async function payBorrower(
  work: Work,
  loan: Loan,
  kind: 'loan' | 'excess',
  amount: Kopecks,
): Promise<string> {
  const {
    payoutAccount,
    payoutAccountChangedAt: accountChangedAt,
    companyInn,
  } = await work.need('loanFiles', loan.id);
  assert(payoutAccount, 'A loan is published only once its borrower has named an account');
  const payee = { ...payoutAccount, name: loan.companyName, inn: companyInn };
  return queuePayout(work, {
    kind,
    amount,
    payee,
    accountChangedAt,
    userId: loan.borrowerId,
    loanId: loan.id,
  });
}
