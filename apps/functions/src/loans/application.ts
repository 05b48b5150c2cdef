import { LOAN_LIMITS, newLoan, refuse, type Loan, type LoanStatus } from '@lepta/domain';
import { assignReference } from '../transfers/references';
import { analyseApplication } from '../cashFlow/records';
import type { Handler } from '../core/commands/handlers';
import { rateLimit, takeTurn } from '../core/commands/rateLimit';
import { cancelLoan } from '../investing/cancel';
import { newId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { draftId } from './draft';
import { requireAnonymous } from './publicText';

const OPEN: readonly LoanStatus[] = ['draft', 'review'];

/** Another borrower's loan is refused as if it did not exist. */
export async function ownLoan(work: Work, loanId: string, borrowerId: string): Promise<Loan> {
  const loan = await work.need('loans', loanId);
  return loan.borrowerId === borrowerId ? loan : refuse({ reason: 'not-found' });
}

export const underReview = (loan: Loan): Loan =>
  loan.status === 'review' ? loan : refuse({ reason: 'application-closed' });

/** The first application takes over the draft, so while that is open the borrower has no other. */
export async function openApplication(work: Work, borrowerId: string): Promise<Loan | undefined> {
  const first = await work.get('loans', draftId(borrowerId));
  if (first && OPEN.includes(first.status)) return first;
  const own = work.collection('loans').where('borrowerId', '==', borrowerId);
  return (await work.list(own.where('status', 'in', OPEN).limit(1)))[0];
}

export const applyForLoan: Handler<'applyForLoan'> = async (work, { declared, ...request }, caller) => {
  await work.load([
    ['companies', caller.id],
    ['profiles', caller.id],
    ['loans', draftId(caller.id)],
    ['borrowerStatements', caller.id],
  ]);
  if (
    !(await takeTurn(work, [rateLimit('applications', caller.id, work.today, LOAN_LIMITS.applicationsADay)]))
  )
    refuse({ reason: 'too-many-applications' });

  const open = await openApplication(work, caller.id);
  if (open?.status === 'review') refuse({ reason: 'application-open' });

  const company = await work.need('companies', caller.id);
  requireAnonymous(request.purpose, company);
  const representative = await work.need('profiles', caller.id);
  const loanId = open?.id ?? newId();
  work.set('loans', { ...newLoan(loanId, company, request, work.now), status: 'review' });
  work.create('loanFiles', {
    id: loanId,
    borrowerId: caller.id,
    companyInn: company.inn,
    representativeInn: representative.inn,
    reference: await assignReference(work, 'loan', loanId),
    asked: { amount: request.amount, termMonths: request.termMonths },
    declared: declared ?? null,
    questions: [],
    payoutAccount: null,
    payoutFailure: null,
    payoutFailedOn: null,
    cancelReason: null,
  });
  await analyseApplication(work, caller.id, loanId);
  return { loanId };
};

export const withdrawApplication: Handler<'withdrawApplication'> = async (work, { loanId }, caller) => {
  await cancelLoan(work, underReview(await ownLoan(work, loanId, caller.id)), 'withdrawn');
  return null;
};
