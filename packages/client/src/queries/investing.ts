import {
  isFiltered,
  LOAN_LIMITS,
  RATINGS,
  reservationId,
  type LoanFilter,
  type LoanSort,
} from '@lepta/domain';
import type { DocumentSpec, Filter, ListSpec, Order } from '../specs';
import { NEWEST_FIRST } from './clauses';

/** A filter that is left open takes its widest bounds, so one index serves every combination. */
const conditionsOf = ({ ratings, minRate, maxRate, maxTermMonths }: LoanFilter): Filter<'loans'>[] => [
  ['rating', 'in', ratings.length > 0 ? ratings : RATINGS],
  ['rate', '>=', minRate ?? LOAN_LIMITS.rate.min],
  ['rate', '<=', maxRate ?? LOAN_LIMITS.rate.max],
  ['termMonths', '<=', maxTermMonths ?? LOAN_LIMITS.termMonths.max],
];

const ORDERS: Record<LoanSort, Order<'loans'>> = {
  closing: ['fundraisingEndsAt', 'asc'],
  newest: ['publishedAt', 'desc'],
  rate: ['rate', 'desc'],
  term: ['termMonths', 'asc'],
};

export const openLoans = (filter: LoanFilter, sort: LoanSort = 'closing'): ListSpec<'loans'> => ({
  collection: 'loans',
  where: [['status', '==', 'fundraising'], ...(isFiltered(filter) ? conditionsOf(filter) : [])],
  orderBy: [ORDERS[sort]],
});

export const reservationIn = (loanId: string, investorId: string): DocumentSpec<'reservations'> => ({
  collection: 'reservations',
  id: reservationId(loanId, investorId),
});

export const basketById = (id: string): DocumentSpec<'baskets'> => ({ collection: 'baskets', id });

export const autoPurchasesOf = (investorId: string): ListSpec<'reservations'> => ({
  collection: 'reservations',
  where: [
    ['investorId', '==', investorId],
    ['source', '==', 'auto'],
  ],
  orderBy: NEWEST_FIRST,
  limit: 5,
});
