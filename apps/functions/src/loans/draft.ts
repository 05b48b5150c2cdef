import { LOAN_LIMITS, newLoan, type Company, type Kopecks } from '@lepta/domain';
import { derivedId } from '../core/store/ids';
import type { Work } from '../core/store/work';

export const draftId = (borrowerId: string): string => derivedId('draft', borrowerId);

/** Keeps the amount named in a borrower's identity check for the first application. A corrected check replaces it. */
export function openDraft(work: Work, company: Company, amount: Kopecks): void {
  const request = { amount, termMonths: LOAN_LIMITS.termMonths.usual, purpose: '' };
  work.set('loans', newLoan(draftId(company.ownerUserId), company, request, work.now));
}
