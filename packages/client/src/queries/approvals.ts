import type { Day, SecondedCommand } from '@lepta/domain';
import type { DocumentSpec, ListSpec } from '../specs';
import { NEWEST_FIRST, OLDEST_FIRST, PENDING } from './clauses';

export const proposalById = (id: string): DocumentSpec<'approvals'> => ({ collection: 'approvals', id });

export const pendingProposals = (commands: readonly SecondedCommand[]): ListSpec<'approvals'> => ({
  collection: 'approvals',
  where: [...PENDING, ['command', 'in', commands]],
  orderBy: OLDEST_FIRST,
});

export const decidedProposals = (commands: readonly SecondedCommand[]): ListSpec<'approvals'> => ({
  collection: 'approvals',
  where: [
    ['command', 'in', commands],
    ['decidedAt', '>', 0],
  ],
  orderBy: [['decidedAt', 'desc']],
});

export const proposalsAbout = (
  subjectId: string,
  commands: readonly SecondedCommand[],
): ListSpec<'approvals'> => ({
  collection: 'approvals',
  where: [
    ['subjectId', '==', subjectId],
    ['command', 'in', commands],
  ],
  orderBy: NEWEST_FIRST,
});

export const restructuringOf = (loanId: string): DocumentSpec<'restructurings'> => ({
  collection: 'restructurings',
  id: loanId,
});

export const restructuringRequests = (): ListSpec<'restructurings'> => ({
  collection: 'restructurings',
  where: [['status', '==', 'asked']],
  orderBy: [['updatedAt', 'asc']],
});

/** Those that the borrower can still accept. */
export const restructuringOffers = (today: Day): ListSpec<'restructurings'> => ({
  collection: 'restructurings',
  where: [
    ['status', '==', 'offered'],
    ['lastDay', '>=', today],
  ],
});
