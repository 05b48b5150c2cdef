import type { LoanStatus, PositionGroup } from '@lepta/domain';

type ArrearsNotice = 'loan-overdue' | 'loan-defaulted' | null;

/** What holders are told when a loan moves between these statuses, if anything. */
export function arrearsNotice(before: LoanStatus | PositionGroup, after: LoanStatus): ArrearsNotice {
  if (after === before) return null;
  if (after === 'overdue') return 'loan-overdue';
  return after === 'default' ? 'loan-defaulted' : null;
}

/** That a loan is overdue is no news to its borrower, who is told of arrears from their first day. */
export function borrowerNotice(before: LoanStatus, after: LoanStatus): ArrearsNotice | 'loan-repaid' {
  if (after === 'overdue') return null;
  return after === 'repaid' && before !== 'repaid' ? 'loan-repaid' : arrearsNotice(before, after);
}
