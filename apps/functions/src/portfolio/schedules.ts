import {
  BUILT_IN_CALENDAR,
  isIssued,
  refuse,
  scheduleId,
  type Claim,
  type LoanRecords,
  type StoredSchedule,
  type WorkingCalendar,
} from '@lepta/domain';
import type { Reader } from '../core/store/store';
import type { Work } from '../core/store/work';

type OnSchedule = Pick<Claim, 'loanId' | 'scheduleVersion'>;

export const scheduleKey = (claim: OnSchedule): ['schedules', string] => [
  'schedules',
  scheduleId(claim.loanId, claim.scheduleVersion),
];

/** The version that a position or an offer stands on. */
export const scheduleOf = (reader: Reader, claim: OnSchedule): Promise<StoredSchedule> =>
  reader.need(...scheduleKey(claim));

export const readCalendar = async (reader: Pick<Reader, 'get'>): Promise<WorkingCalendar> =>
  (await reader.get('calendar', 'workingDays')) ?? BUILT_IN_CALENDAR;

export async function readLoanRecords(work: Work, loanId: string): Promise<LoanRecords> {
  await work.load([
    ['loans', loanId],
    ['loanJournals', loanId],
    ['schedules', scheduleId(loanId, 1)],
    ['calendar', 'workingDays'],
  ]);
  const loan = await work.need('loans', loanId);
  if (!isIssued(loan)) refuse({ reason: 'not-found' });
  const versions = Array.from({ length: loan.servicing.schedules }, (_, index) => ({
    loanId,
    scheduleVersion: index + 1,
  }));
  await work.load(versions.map(scheduleKey));
  return {
    loan,
    journal: await work.need('loanJournals', loanId),
    schedules: await Promise.all(versions.map((version) => scheduleOf(work, version))),
    calendar: await readCalendar(work),
  };
}

/** Another borrower's loan is refused as if it did not exist. */
export async function readOwnRecords(work: Work, loanId: string, borrowerId: string): Promise<LoanRecords> {
  const records = await readLoanRecords(work, loanId);
  return records.loan.borrowerId === borrowerId ? records : refuse({ reason: 'not-found' });
}
