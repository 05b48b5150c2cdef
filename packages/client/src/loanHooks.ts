import { BUILT_IN_CALENDAR, type IssuedLoan, type LoanRecords, type WorkingCalendar } from '@lepta/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { journalOf, schedulesOf, workingDays } from './queries';
import { useDocument, useList } from './readHooks';

/** The working days, with the years that staff have entered once those have been read. */
export const useCalendar = (): WorkingCalendar => useDocument(workingDays()).data ?? BUILT_IN_CALENDAR;

type RecordsQuery = Pick<UseQueryResult<LoanRecords>, 'data' | 'isError' | 'isPaused'> & {
  refetch(): unknown;
};

/** All that a loan's state follows from, for its borrower or staff. Pass it to `stateOn` or `reviseLoan`. */
export function useLoanRecords(loan: IssuedLoan | null): RecordsQuery {
  const journal = useDocument(loan && journalOf(loan.id));
  const schedules = useList(loan && schedulesOf(loan));
  const calendar = useCalendar();
  const data = useMemo(
    () =>
      loan && journal.data && schedules.data
        ? { loan, journal: journal.data, schedules: schedules.data, calendar }
        : undefined,
    [loan, journal.data, schedules.data, calendar],
  );
  return {
    data,
    isError: journal.isError || schedules.isError,
    isPaused: journal.isPaused || schedules.isPaused,
    refetch: () => Promise.all([journal.refetch(), schedules.refetch()]),
  };
}
