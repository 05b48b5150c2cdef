import { isDeepStrictEqual } from 'node:util';
import {
  fundraisingDeadline,
  isNameWithheld,
  isRated,
  macroOf,
  refuse,
  SOLE_DEBT_LIMIT,
  stageOf,
  sum,
  type Loan,
} from '@lepta/domain';
import { autoInvestInLoan } from '../autoInvest/triggers';
import { describeBusiness } from '../businesses/describe';
import { recordLoan } from '../businesses/record';
import type { Handler } from '../core/commands/handlers';
import { notify, notifyAndSend } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import { cancelByStaff } from '../investing/cancel';
import { otherDebts, requireEligibleBorrower } from '../servicing/eligibility';
import { underReview } from './application';
import { requireAnonymous } from './publicText';

function tellBorrower(
  work: Work,
  loan: Loan,
  kind: 'terms-offered' | 'application-rejected' | 'loan-published',
): void {
  const about = { loanId: loan.id, companyName: loan.companyName };
  if (kind === 'loan-published') notify(work, loan.borrowerId, { kind, ...about });
  else notifyAndSend(work, loan.borrowerId, { kind, ...about });
}

export const offerTerms: Handler<'offerTerms'> = async (work, { loanId, ...offer }) => {
  const loan = underReview(await work.need('loans', loanId));
  const { asked } = await work.need('loanFiles', loanId);
  const terms = {
    ...offer,
    amount: offer.amount ?? loan.amount,
    termMonths: offer.termMonths ?? loan.termMonths,
  };
  if (terms.amount > asked.amount) refuse({ reason: 'more-than-asked', asked: asked.amount });
  if (isNameWithheld(loan))
    requireAnonymous(terms.collateralNote, await work.need('companies', loan.companyId));
  const others = await otherDebts(work, loanId);
  const owed = sum([...others.values()]);
  const debt = owed + terms.amount;
  const isUnchanged = isDeepStrictEqual({ ...loan, ...terms }, loan);
  return {
    subject: { id: loanId, name: loan.companyName },
    // A repayment of another loan leaves the proposal standing. A further loan does not.
    basis: [loan.termsOfferedAt, loan.termsAcceptedAt, [...others.keys()].sort()],
    before: {
      debt: owed,
      amount: loan.amount,
      termMonths: loan.termMonths,
      rating: loan.rating,
      rate: loan.rate,
    },
    after: {
      debt,
      amount: terms.amount,
      termMonths: terms.termMonths,
      rating: terms.rating,
      rate: terms.rate,
    },
    alone: isUnchanged || debt <= SOLE_DEBT_LIMIT,
    apply() {
      // Saving the same terms again must not undo the borrower's acceptance.
      if (isUnchanged) return null;
      work.update('loans', loanId, {
        ...terms,
        macroRating: macroOf(terms.rating),
        termsOfferedAt: work.now,
        termsAcceptedAt: null,
        fee: 0,
        lateChargeRate: 0,
      });
      tellBorrower(work, loan, 'terms-offered');
      return null;
    },
  };
};

export const rejectApplication: Handler<'rejectApplication'> = async (work, { loanId, cause }) => {
  const loan = underReview(await work.need('loans', loanId));
  work.update('loans', loanId, { status: 'rejected', rejectReason: cause });
  tellBorrower(work, loan, 'application-rejected');
  return null;
};

export const publishLoan: Handler<'publishLoan'> = async (work, { loanId, lastDay }) => {
  const loan = underReview(await work.need('loans', loanId));
  if (!isRated(loan) || stageOf(loan) !== 'accepted') refuse({ reason: 'terms-not-accepted' });
  await requireEligibleBorrower(work, loan);
  const raising = { publishedAt: work.now, fundraisingEndsAt: fundraisingDeadline(work.now, lastDay) };
  work.update('loans', loanId, { status: 'fundraising', ...raising });
  await describeBusiness(work, { ...loan, ...raising });
  await recordLoan(work, loanId);
  tellBorrower(work, loan, 'loan-published');
  autoInvestInLoan(work, loanId);
  return null;
};

export const stopFundraising: Handler<'stopFundraising'> = async (work, { loanId, reason }) => {
  const loan = await work.need('loans', loanId);
  if (loan.status !== 'fundraising') refuse({ reason: 'loan-not-raising' });
  await cancelByStaff(work, loan, reason);
  return null;
};
