import { innClaimId, reservationId, type Prospect, type PublishedLoan } from '@lepta/domain';
import { ownerOf } from '../bank/owners';
import type { Work } from '../store/work';

/** Whether the investor has the INN of the borrowing company, or of its representative. */
export async function isOwnLoan(work: Work, loanId: string, investorId: string): Promise<boolean> {
  const file = await work.get('loanFiles', loanId);
  const claimIds = file
    ? [file.companyInn, file.representativeInn].map((inn) => innClaimId('investor', inn))
    : [];
  await work.load(claimIds.map((id) => ['innClaims', id]));
  return claimIds.some((id) => work.peek('innClaims', id)?.userId === investorId);
}

/** Every loan that `isOwnLoan` holds for, found from an approved investor's side. */
export async function ownLoanIds(work: Work, investorId: string): Promise<string[]> {
  const { inn, isCompany } = await ownerOf(work, investorId);
  const files = work.collection('loanFiles').where(isCompany ? 'companyInn' : 'representativeInn', '==', inn);
  return (await work.list(files)).map(({ id }) => id);
}

export const prospectOf = async (work: Work, loan: PublishedLoan, investorId: string): Promise<Prospect> => ({
  loan,
  own: await isOwnLoan(work, loan.id, investorId),
  reservation: await work.get('reservations', reservationId(loan.id, investorId)),
});
