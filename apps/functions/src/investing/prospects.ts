import { innClaimId, reservationId, type Prospect, type PublishedLoan } from '@lepta/domain';
import type { Work } from '../store/work';

function claimIds(work: Work, loanId: string): string[] {
  const file = work.peek('loanFiles', loanId);
  return file ? [file.companyInn, file.representativeInn].map((inn) => innClaimId('investor', inn)) : [];
}

/** Reads ahead whatever `isOwnLoan` needs for these loans. */
export async function loadOwners(work: Work, loanIds: readonly string[]): Promise<void> {
  await work.load(loanIds.map((id) => ['loanFiles', id]));
  await work.load(loanIds.flatMap((loanId) => claimIds(work, loanId)).map((id) => ['innClaims', id]));
}

/** Whether the investor has the INN of the borrowing company, or of its representative. */
export async function isOwnLoan(work: Work, loanId: string, investorId: string): Promise<boolean> {
  await loadOwners(work, [loanId]);
  return claimIds(work, loanId).some((id) => work.peek('innClaims', id)?.userId === investorId);
}

export const prospectOf = async (work: Work, loan: PublishedLoan, investorId: string): Promise<Prospect> => ({
  loan,
  own: await isOwnLoan(work, loan.id, investorId),
  reservation: await work.get('reservations', reservationId(loan.id, investorId)),
});
