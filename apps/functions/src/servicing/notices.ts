import type { LoanStatus, PositionGroup } from '@lepta/domain';

/** What the borrower and the holders are told when a loan moves between these statuses, if anything. */
export function arrearsNotice(
  before: LoanStatus | PositionGroup,
  after: LoanStatus,
): 'loan-overdue' | 'loan-defaulted' | null {
  if (after === before) return null;
  if (after === 'overdue') return 'loan-overdue';
  return after === 'default' ? 'loan-defaulted' : null;
}
