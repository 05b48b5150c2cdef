import { type Day, type Instant } from '../calendar';
import type { Reservation } from '../investing/model';
import type { IssuedLoan } from '../loans/model';
import { sum, type Kopecks } from '../money';
import type { LoanStep } from '../servicing/model';
import { buildSchedule, totalOf, type Installment } from '../servicing/schedule';
import { shareOf } from '../servicing/slices';
import type { Claim, Position, Receipt, Sale } from './model';
import { positionKeywords } from './search';

type LoanPart = Pick<
  Position,
  'loanId' | 'companyName' | 'keywords' | 'rating' | 'macroRating' | 'rate' | 'terms'
>;

/** The fields that every position in a loan copies from it. They never change after issue. */
export function loanPartOf(loan: IssuedLoan): LoanPart {
  const { id, amount, companyName, rating, macroRating, rate, termMonths, issuedAt, scheduleType } = loan;
  return {
    loanId: id,
    companyName,
    keywords: positionKeywords(companyName),
    rating,
    macroRating,
    rate,
    terms: { amount, rate, termMonths, issuedAt, scheduleType },
  };
}

/** The position that a reservation becomes at issue, under the same id. Its slice starts at `lo`. */
export function openPosition(
  loan: IssuedLoan,
  { id, investorId, amount, source }: Pick<Reservation, 'id' | 'investorId' | 'amount' | 'source'>,
  lo: Kopecks,
  now: Instant,
): Position {
  return {
    id,
    investorId,
    ...loanPartOf(loan),
    lo,
    hi: lo + amount,
    paidInstallments: 0,
    principalOutstanding: amount,
    purchasePrice: amount,
    principalBought: amount,
    interestBought: 0,
    purchasedAt: loan.issuedAt,
    source,
    status: 'active',
    group: 'active',
    step: 0,
    received: [],
    defaultedAt: null,
    offer: null,
    sale: null,
    createdAt: now,
  };
}

/** A position's share of what a loan's step pays out. */
export function receiptOf(position: Position, step: LoanStep, date: Day): Receipt {
  const { amount } = position.terms;
  const outstanding = position.hi - position.lo - shareOf(step.principalPaid, position, amount);
  return {
    date,
    principal: position.principalOutstanding - outstanding,
    interest: sum(step.interest.map((each) => shareOf(each, position, amount))),
  };
}

/** The position after it has taken a step, and `receipt` with it. */
export const takeStep = (position: Position, step: LoanStep, receipt: Receipt): Position => ({
  ...position,
  step: step.number,
  status: step.status === 'overdue' ? 'active' : step.status,
  group: step.status,
  paidInstallments: step.paidInstallments,
  principalOutstanding: position.principalOutstanding - receipt.principal,
  received: totalOf(receipt) === 0 ? position.received : [...position.received, receipt],
  defaultedAt: step.defaultedAt,
  offer: step.status === 'active' ? position.offer : null,
});

/** A claim's share of each unpaid installment. Pass the loan's schedule when working through many. */
export function installmentsOf(
  claim: Claim,
  schedule: Installment[] = buildSchedule(claim.terms),
): Installment[] {
  const share = (total: Kopecks): Kopecks => shareOf(total, claim, claim.terms.amount);
  let paid = sum(schedule.slice(0, claim.paidInstallments).map(({ principal }) => principal));
  let mine = share(paid);
  return schedule.slice(claim.paidInstallments).map(({ dueDate, principal, interest }) => {
    const earlier = mine;
    paid += principal;
    mine = share(paid);
    return { dueDate, principal: mine - earlier, interest: share(interest) };
  });
}

export interface PositionPayment extends Receipt {
  status: 'received' | 'scheduled' | 'late' | 'written_off';
}

/** What a position has received, then what it is still to receive or lost at default. */
export function positionPayments(position: Position, today: Day): PositionPayment[] {
  const unpaid =
    position.status === 'active' || position.status === 'default' ? installmentsOf(position) : [];
  return [
    ...position.received.map((receipt): PositionPayment => ({ ...receipt, status: 'received' })),
    ...unpaid.map(({ dueDate, ...parts }): PositionPayment => {
      const timing = dueDate < today ? 'late' : 'scheduled';
      return { date: dueDate, ...parts, status: position.status === 'default' ? 'written_off' : timing };
    }),
  ];
}

export const proceedsOf = ({ price, interest, fee }: Omit<Sale, 'date'>): Kopecks => price + interest - fee;

export const sellPosition = (position: Position, sale: Sale): Position => ({
  ...position,
  status: 'sold',
  group: 'sold',
  principalOutstanding: 0,
  offer: null,
  sale,
});

/** The buyer's side of a sale: the same slice, with a history of its own. */
export const buyPosition = (
  position: Position,
  sale: Sale,
  buyer: Pick<Position, 'id' | 'investorId' | 'createdAt'>,
): Position => ({
  ...position,
  ...buyer,
  source: 'secondary',
  purchasedAt: sale.date,
  purchasePrice: sale.price + sale.interest,
  principalBought: sale.principal,
  interestBought: sale.interest,
  received: [],
  offer: null,
});
