import {
  innRecordId,
  reservationId,
  type LoanFile,
  type Prospect,
  type PublishedLoan,
  type User,
} from '@lepta/domain';
import { ownerOf } from '../transfers/owners';
import type { Work } from '../core/store/work';

const claimKeys = ({ companyInn, representativeInn }: LoanFile): ['innClaims', string][] =>
  [companyInn, representativeInn].map((inn) => ['innClaims', innRecordId('investor', inn)]);

/** Fetches what `isOwnLoan` reads, for many loans at once. */
export async function loadOwnership(work: Work, loans: readonly { id: string }[]): Promise<void> {
  await work.load(loans.map(({ id }) => ['loanFiles', id]));
  await work.load(loans.flatMap(({ id }) => work.peek('loanFiles', id) ?? []).flatMap(claimKeys));
}

/** Whether the investor, or whoever represents it, has the INN of the borrowing company or of its representative. */
export async function isOwnLoan(work: Work, loanId: string, investor: User): Promise<boolean> {
  const file = await work.need('loanFiles', loanId);
  const keys = claimKeys(file);
  await work.load(keys);
  if (keys.some((key) => work.peek(...key)?.userId === investor.id)) return true;
  return (
    investor.kind === 'company' && (await work.need('profiles', investor.id)).inn === file.representativeInn
  );
}

/** Every loan that `isOwnLoan` holds for, found from an approved investor's side. */
export async function ownLoanIds(work: Work, investorId: string): Promise<string[]> {
  const owner = await ownerOf(work, investorId);
  const person = await work.need('profiles', investorId);
  const files = work.collection('loanFiles');
  const found = await Promise.all([
    work.list(files.where('representativeInn', '==', person.inn)),
    owner.isCompany ? work.list(files.where('companyInn', '==', owner.inn)) : [],
  ]);
  return found.flat().map(({ id }) => id);
}

export const prospectOf = async (work: Work, loan: PublishedLoan, investor: User): Promise<Prospect> => ({
  loan,
  own: await isOwnLoan(work, loan.id, investor),
  reservation: await work.get('reservations', reservationId(loan.id, investor.id)),
});
