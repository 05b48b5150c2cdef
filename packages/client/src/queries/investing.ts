import { isFiltered, LOAN_LIMITS, RATINGS, reservationId, type LoanFilter } from '@lepta/domain';
import type { DocumentSpec, Filter, ListSpec } from '../specs';
import { NEWEST_FIRST } from './clauses';

/** A filter that is left open takes its widest bounds, so one index serves every combination. */
const conditionsOf = ({ ratings, minRate, maxRate, maxTermMonths }: LoanFilter): Filter<'loans'>[] => [
  ['rating', 'in', ratings.length > 0 ? ratings : RATINGS],
  ['rate', '>=', minRate ?? LOAN_LIMITS.rate.min],
  ['rate', '<=', maxRate ?? LOAN_LIMITS.rate.max],
  ['termMonths', '<=', maxTermMonths ?? LOAN_LIMITS.termMonths.max],
];

export const openLoans = (filter: LoanFilter): ListSpec<'loans'> => ({
  collection: 'loans',
  where: [['status', '==', 'fundraising'], ...(isFiltered(filter) ? conditionsOf(filter) : [])],
  orderBy: [['fundraisingEndsAt', 'asc']],
});

export const reservationIn = (loanId: string, investorId: string): DocumentSpec<'reservations'> => ({
  collection: 'reservations',
  id: reservationId(loanId, investorId),
});

export const autoPurchasesOf = (investorId: string): ListSpec<'reservations'> => ({
  collection: 'reservations',
  where: [
    ['investorId', '==', investorId],
    ['source', '==', 'auto'],
  ],
  orderBy: NEWEST_FIRST,
  limit: 5,
});
