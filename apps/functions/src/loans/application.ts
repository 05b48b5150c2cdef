import { LOAN_LIMITS, newLoan, refuse, type Loan } from '@lepta/domain';
import { assignReference } from '../bank/references';
import { standingRefusal } from '../commands/authorise';
import type { Handler } from '../commands/handlers';
import { rateLimit, takeTurn } from '../commands/rateLimit';
import { newId } from '../store/ids';
import type { Work } from '../store/work';

/** Another borrower's loan is refused as if it did not exist. */
export async function ownLoan(work: Work, loanId: string, borrowerId: string): Promise<Loan> {
  const loan = await work.need('loans', loanId);
  return loan.borrowerId === borrowerId ? loan : refuse({ reason: 'not-found' });
}

export const underReview = (loan: Loan): Loan =>
  loan.status === 'review' ? loan : refuse({ reason: 'application-closed' });

export const applyForLoan: Handler<'applyForLoan'> = async (work, request, caller) => {
  // Read within the transaction, so that an account being closed cannot gain an application.
  const user = await work.need('users', caller.id);
  const refusal = standingRefusal(user);
  if (refusal) refuse(refusal);
  if (!(await takeTurn(work, [rateLimit('applications', user.id, work.today, LOAN_LIMITS.applicationsADay)])))
    refuse({ reason: 'too-many-applications' });

  const [open] = await work.list(
    work
      .collection('loans')
      .where('borrowerId', '==', user.id)
      .where('status', 'in', ['draft', 'review'])
      .limit(1),
  );
  if (open?.status === 'review') refuse({ reason: 'application-open' });

  const [company, representative] = await Promise.all([
    work.need('companies', user.id),
    work.need('profiles', user.id),
  ]);
  const loanId = open?.id ?? newId();
  work.set('loans', { ...newLoan(loanId, company, request, work.now), status: 'review' });
  work.create('loanFiles', {
    id: loanId,
    borrowerId: user.id,
    companyInn: company.inn,
    representativeInn: representative.inn,
    reference: await assignReference(work, 'loan', loanId),
    payoutAccount: null,
    payoutFailure: null,
  });
  return { loanId };
};

export const withdrawApplication: Handler<'withdrawApplication'> = async (work, { loanId }, caller) => {
  underReview(await ownLoan(work, loanId, caller.id));
  work.update('loans', loanId, { status: 'cancelled', cancelledBecause: 'withdrawn' });
  return null;
};
