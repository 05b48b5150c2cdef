import { loanQueue, MAX_ITEMS_RETRIED, type Day, type LoanStatus, type MacroRating } from '@lepta/domain';
import type { DocumentSpec, ListSpec, Order } from '../specs';
import { anyOf, NEWEST_FIRST, OLDEST_FIRST, PENDING } from './clauses';

export const currentStats = (): DocumentSpec<'platform'> => ({ collection: 'platform', id: 'stats' });

export const loanById = (id: string): DocumentSpec<'loans'> => ({ collection: 'loans', id });

export const creditMemoOf = (loanId: string): DocumentSpec<'creditMemos'> => ({
  collection: 'creditMemos',
  id: loanId,
});

export const loanFileOf = (loanId: string): DocumentSpec<'loanFiles'> => ({
  collection: 'loanFiles',
  id: loanId,
});

export const loansOfBorrower = (borrowerId: string, statuses: readonly LoanStatus[]): ListSpec<'loans'> => ({
  collection: 'loans',
  where: [
    ['borrowerId', '==', borrowerId],
    ['status', 'in', statuses],
  ],
  orderBy: NEWEST_FIRST,
});

export const applicationsInReview = (): ListSpec<'loans'> => ({
  collection: 'loans',
  where: [['status', '==', 'review']],
  orderBy: OLDEST_FIRST,
});

export const loansByStatus = (statuses: readonly LoanStatus[]): ListSpec<'loans'> => ({
  collection: 'loans',
  where: [['status', 'in', statuses]],
});

export const loanBook = (statuses: readonly LoanStatus[], order: Order<'loans'>): ListSpec<'loans'> => ({
  ...loansByStatus(statuses),
  orderBy: [order],
});

export const loansOfBorrowers = (ids: string[]): ListSpec<'loans'> => ({
  collection: 'loans',
  where: [['borrowerId', 'in', anyOf(ids)]],
  orderBy: NEWEST_FIRST,
});

export const loanFilesWith = (reference: string): ListSpec<'loanFiles'> => ({
  collection: 'loanFiles',
  where: [['reference', '==', reference]],
});

export const liveLoansRated = (macroRating: MacroRating): ListSpec<'loans'> => ({
  collection: 'loans',
  where: [
    ['status', 'in', ['active', 'overdue']],
    ['macroRating', '==', macroRating],
  ],
});

/** Loans not yet in default whose oldest unpaid installment falls due within these days. */
export const loansDueBetween = (from: Day, to: Day): ListSpec<'loans'> => ({
  collection: 'loans',
  where: [
    ['status', 'in', ['active', 'overdue']],
    ['nextDueDate', '>=', from],
    ['nextDueDate', '<=', to],
  ],
});

export const holdersOfLoan = (loanId: string): ListSpec<'positions'> => ({
  collection: 'positions',
  where: [
    ['loanId', '==', loanId],
    ['sale', '==', null],
  ],
});

export const backersOfLoan = (loanId: string): ListSpec<'reservations'> => ({
  collection: 'reservations',
  where: [
    ['loanId', '==', loanId],
    ['status', 'in', ['held', 'refunded']],
  ],
});

export const pendingJobsOfLoan = (loanId: string): ListSpec<'jobs'> => ({
  collection: 'jobs',
  where: [
    ['queue', '==', loanQueue(loanId)],
    ['status', '==', 'pending'],
  ],
});

export const jobById = (id: string): DocumentSpec<'jobs'> => ({ collection: 'jobs', id });

export const jobQueueById = (id: string): DocumentSpec<'jobQueues'> => ({ collection: 'jobQueues', id });

/** Those that have stood still the longest come first. */
export const pendingJobs = (): ListSpec<'jobs'> => ({
  collection: 'jobs',
  where: PENDING,
  orderBy: [['touchedAt', 'asc']],
  limit: 10,
});

/** The oldest, as many as one retry takes. */
export const setAsideItems = (): ListSpec<'setAside'> => ({
  collection: 'setAside',
  orderBy: [['createdAt', 'asc']],
  limit: MAX_ITEMS_RETRIED,
});

export const houseAccounts = (): ListSpec<'houseAccounts'> => ({ collection: 'houseAccounts' });
