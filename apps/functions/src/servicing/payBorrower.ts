import assert from 'node:assert';
import { refuse, type Kopecks, type Loan } from '@lepta/domain';
import { borrowerName } from '../core/borrowerName';
import type { Work } from '../core/store/work';
import { isPayable } from '../transfers/ownAccount';
import { queuePayout } from '../transfers/queuePayout';

export async function requirePayoutAccount(work: Work, loan: Loan): Promise<void> {
  const { payoutAccount } = await work.need('loanFiles', loan.id);
  if (payoutAccount && !(await isPayable(work, loan.borrowerId, payoutAccount)))
    refuse({ reason: 'payee-account-unfit', payee: await borrowerName(work, loan) });
}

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
  const payee = { ...payoutAccount, name: await borrowerName(work, loan), inn: companyInn };
  return queuePayout(work, {
    kind,
    amount,
    payee,
    accountChangedAt,
    userId: loan.borrowerId,
    loanId: loan.id,
  });
}
