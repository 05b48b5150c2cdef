import { scheduleId, type Claim } from '@lepta/domain';
import type { DocumentSpec, ListSpec } from '../specs';

export const collectionNotesOf = (loanId: string): ListSpec<'collectionNotes'> => ({
  collection: 'collectionNotes',
  where: [['loanId', '==', loanId]],
  orderBy: [
    ['date', 'desc'],
    ['createdAt', 'desc'],
  ],
});

export const workingDays = (): DocumentSpec<'calendar'> => ({ collection: 'calendar', id: 'workingDays' });

export const journalOf = (loanId: string): DocumentSpec<'loanJournals'> => ({
  collection: 'loanJournals',
  id: loanId,
});

export type OnSchedule = Pick<Claim, 'loanId' | 'scheduleVersion'>;

/** The version that a position or an offer stands on. */
export const scheduleUnder = ({ loanId, scheduleVersion }: OnSchedule): DocumentSpec<'schedules'> => ({
  collection: 'schedules',
  id: scheduleId(loanId, scheduleVersion),
  fixed: true,
});

/** Every version. The borrower is named so that the rules let the borrower read them. */
export const schedulesOf = (loan: { id: string; borrowerId: string }): ListSpec<'schedules'> => ({
  collection: 'schedules',
  where: [
    ['borrowerId', '==', loan.borrowerId],
    ['loanId', '==', loan.id],
  ],
});
