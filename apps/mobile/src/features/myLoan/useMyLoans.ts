import { loansOfBorrower, useList } from '@lepta/client';
import { LOAN_STATUSES, type Loan } from '@lepta/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMe } from '@/hooks';

/** Newest first. Every borrower's screen reads this one list, so they all work offline once one has opened. */
export const useMyLoans = (): UseQueryResult<Loan[]> => useList(loansOfBorrower(useMe().id, LOAN_STATUSES));
