import { yearOf, type Day } from '../calendar';
import type { IssuedLoan, PublishedLoan } from '../loans/model';
import type { WorkingCalendar } from '../workingDays';
import type { LoanEvent } from './events';
import { NOTHING_GIVEN } from './holders';
import type { LoanJournal, StoredSchedule } from './model';
import { replayLoan } from './replay';
import type { LoanState } from './state';

/** All that is stored of one loan and that its state follows from. */
export interface LoanRecords<Loan = IssuedLoan> {
  loan: Loan;
  journal: LoanJournal;
  schedules: StoredSchedule[];
  calendar: WorkingCalendar;
}

/** A loan that is issued, or is being issued and has no `servicing` yet. */
export type DatedLoan = PublishedLoan & Pick<IssuedLoan, 'issuedAt' | 'cohortYear'>;

/** The records of a loan on the day that its payout settled, before their first revision. */
export const recordsAtIssue = (
  loan: PublishedLoan,
  issuedAt: Day,
  calendar: WorkingCalendar,
): LoanRecords<DatedLoan> => ({
  loan: { ...loan, issuedAt, cohortYear: yearOf(issuedAt) },
  journal: {
    id: loan.id,
    borrowerId: loan.borrowerId,
    events: [],
    given: NOTHING_GIVEN,
    returned: 0,
    covered: 0,
    rows: 0,
    revisedOn: null,
  },
  schedules: [],
  calendar,
});

/** The loan's state on a day, as it would be with `more` events. */
export const stateOn = (
  { loan, journal, schedules, calendar }: LoanRecords<DatedLoan>,
  today: Day,
  more: readonly LoanEvent[] = [],
): LoanState => replayLoan(loan, [...journal.events, ...more], today, calendar, schedules);
