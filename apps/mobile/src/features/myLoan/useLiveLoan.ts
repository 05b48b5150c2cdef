import { restructuringsOfBorrower, useList, useLoanRecords } from '@lepta/client';
import {
  DAY,
  laterDay,
  startOfMoscowDay,
  stateOn,
  type Instant,
  type IssuedLoan,
  type Loan,
  type LoanRecords,
  type LoanState,
  type Restructuring,
} from '@lepta/domain';
import type { Loadable } from '@lepta/ui';
import { useMemo } from 'react';
import { useToday } from '@/hooks';

/** An issued loan's records, with how it stands today. */
export interface LiveLoan extends LoanRecords {
  state: LoanState;
  /** The time at which a change is previewed: after all else that has been entered today. */
  dayEnd: Instant;
}

export interface LiveLoanProps {
  live: LiveLoan;
}

export function useLiveLoan(loan: IssuedLoan | null): Loadable<LiveLoan> {
  const { data: records, ...query } = useLoanRecords(loan);
  const phoneDay = useToday();
  const data = useMemo(() => {
    if (!records) return undefined;
    // A phone whose clock is behind would leave the newest payments out.
    const today = laterDay(phoneDay, records.journal.revisedOn ?? phoneDay);
    return { ...records, state: stateOn(records, today), dayEnd: startOfMoscowDay(today) + DAY - 1 };
  }, [records, phoneDay]);
  return { ...query, data };
}

/** The latest talks about a loan's restructuring, or null if there have been none. */
export function useTalks({ id, borrowerId }: Loan): Loadable<Restructuring | null> {
  const { data, isError, isPaused, refetch } = useList(restructuringsOfBorrower(borrowerId));
  return { data: data && (data.find((talks) => talks.id === id) ?? null), isError, isPaused, refetch };
}
