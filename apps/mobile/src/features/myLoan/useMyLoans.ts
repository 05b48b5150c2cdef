import { loanFilesOfBorrower, loansOfBorrower, restructuringsOfBorrower, useList } from '@lepta/client';
import {
  LOAN_STATUSES,
  loansInNeed,
  openQuestions,
  type Loan,
  type LoanInNeed,
  type Question,
} from '@lepta/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMe, useToday } from '@/hooks';

/** Newest first. Every borrower's screen reads this one list, so they all work offline once one has opened. */
export const useMyLoans = (): UseQueryResult<Loan[]> => useList(loansOfBorrower(useMe().id, LOAN_STATUSES));

export function useLoansInNeed(loans: readonly Loan[]): LoanInNeed[] {
  const { id } = useMe();
  const files = useList(loanFilesOfBorrower(id)).data ?? [];
  const talks = useList(restructuringsOfBorrower(id)).data ?? [];
  return loansInNeed(loans, { files, talks, today: useToday() });
}

export function useQuestions(loan: Loan | undefined): Record<'open' | 'past', Question[]> {
  const file = useList(loanFilesOfBorrower(useMe().id)).data?.find(({ id }) => id === loan?.id);
  const open = loan && file ? openQuestions(loan, file) : [];
  return { open, past: file?.questions.filter((question) => !open.includes(question)) ?? [] };
}
