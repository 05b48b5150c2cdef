import type { Day } from '@lepta/domain';
import type { DocumentSpec, Filter, ListSpec } from '../specs';
import { NEWEST_FIRST } from './clauses';

const OPEN: Filter<'collectionCases'> = ['stage', 'in', ['late', 'default']];

/** Broken promises first, then by the day of the next action, then the largest sums. */
export const openCases = (assigneeId: string | null): ListSpec<'collectionCases'> => ({
  collection: 'collectionCases',
  where: assigneeId ? [['assignee.id', '==', assigneeId], OPEN] : [OPEN],
  orderBy: [
    ['urgent', 'desc'],
    ['nextActionOn', 'asc'],
    ['owed', 'desc'],
  ],
});

export const casesDueBy = (day: Day): ListSpec<'collectionCases'> => ({
  collection: 'collectionCases',
  where: [OPEN, ['nextActionOn', '<=', day]],
});

export const caseOfLoan = (loanId: string): DocumentSpec<'collectionCases'> => ({
  collection: 'collectionCases',
  id: loanId,
});

export const caseEntriesOf = (loanId: string): ListSpec<'caseEntries'> => ({
  collection: 'caseEntries',
  where: [['loanId', '==', loanId]],
  orderBy: NEWEST_FIRST,
});
