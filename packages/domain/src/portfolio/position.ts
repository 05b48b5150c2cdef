import { addMonths, type Day, type Instant } from '../calendar';
import type { Reservation } from '../investing/model';
import type { IssuedLoan } from '../loans/model';
import { sum, type Kopecks } from '../money';
import {
  principalShare,
  principalToGive,
  standingOf,
  type PrincipalGiven,
  type Standing,
} from '../servicing/holders';
import type { LoanStep } from '../servicing/model';
import { totalOf, type Installment } from '../servicing/schedule';
import { shareOf, type Slice } from '../servicing/slices';
import type { Schedule } from '../servicing/versions';
import { lateThrough, type WorkingCalendar } from '../workingDays';
import type { Claim, PartSale, Position, Receipt, Sale } from './model';
import { positionKeywords } from './search';

type LoanPart = Pick<
  Position,
  'loanId' | 'businessId' | 'companyName' | 'keywords' | 'rating' | 'macroRating' | 'rate' | 'terms'
>;

/** The fields that every position in a loan copies from it. They never change after issue. */
export function loanPartOf(loan: IssuedLoan): LoanPart {
  const { id, amount, companyName, rating, macroRating, rate, termMonths, issuedAt, scheduleType } = loan;
  return {
    loanId: id,
    businessId: loan.businessId,
    companyName,
    keywords: positionKeywords(companyName),
    rating,
    macroRating,
    rate,
    terms: { amount, rate, termMonths, issuedAt, scheduleType },
  };
}

const standingAtIssue = ({ issuedAt, termMonths }: IssuedLoan): Standing => ({
  scheduleVersion: 1,
  paidInstallments: 0,
  monthsLeft: termMonths,
  nextDueDate: addMonths(issuedAt, 1),
  ahead: { principal: 0, interest: 0 },
  restructured: false,
});

/** The position that a reservation becomes at issue, under the same id. Its slice starts at `lo`. */
export function openPosition(
  loan: IssuedLoan,
  reservation: Pick<Reservation, 'id' | 'investorId' | 'heldByCompany' | 'amount' | 'source'>,
  lo: Kopecks,
  now: Instant,
): Position {
  const { id, investorId, heldByCompany, amount, source } = reservation;
  return {
    id,
    investorId,
    ...(heldByCompany && { heldByCompany }),
    ...loanPartOf(loan),
    lo,
    hi: lo + amount,
    ...standingAtIssue(loan),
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
  const outstanding = position.hi - position.lo - principalShare(step, position, amount);
  const charge = shareOf(step.charge, position, amount);
  return {
    date,
    principal: position.principalOutstanding - outstanding,
    interest: sum(step.interest.map((each) => shareOf(each, position, amount))),
    ...(charge > 0 && { charge }),
  };
}

/** The position after it has taken a step, and `receipt` with it. */
export const takeStep = (position: Position, step: LoanStep, receipt: Receipt): Position => ({
  ...position,
  step: step.number,
  status: step.status === 'overdue' ? 'active' : step.status,
  group: step.status,
  ...standingOf(step),
  principalOutstanding: position.principalOutstanding - receipt.principal,
  received: totalOf(receipt) === 0 ? position.received : [...position.received, receipt],
  defaultedAt: step.defaultedAt,
  offer:
    step.status === 'active' && step.scheduleVersion === position.scheduleVersion ? position.offer : null,
});

/** All the principal that the borrower had repaid when a claim took its last step. */
export const principalRepaid = (
  { terms, paidInstallments }: Claim,
  { plan, installments }: Schedule,
): Kopecks =>
  terms.amount -
  plan.principal +
  sum(installments.slice(0, paidInstallments).map(({ principal }) => principal));

/** A claim's share of each unpaid installment, less what its slice has been given ahead of the borrower. */
export function installmentsOf(claim: Claim, schedule: Schedule): Installment[] {
  const { amount } = claim.terms;
  let repaid = principalRepaid(claim, schedule);
  let given: PrincipalGiven = { principalPaid: repaid + claim.ahead.principal, remnants: [] };
  let mine = principalShare(given, claim, amount);
  let interestAhead = claim.ahead.interest;
  return schedule.installments.slice(claim.paidInstallments).map(({ dueDate, principal, interest }) => {
    const earlier = mine;
    repaid += principal;
    given = principalToGive(given, repaid, amount);
    mine = principalShare(given, claim, amount);
    const prepaid = Math.min(interest, interestAhead);
    interestAhead -= prepaid;
    return { dueDate, principal: mine - earlier, interest: shareOf(interest - prepaid, claim, amount) };
  });
}

/** Those that will bring it anything. */
export const installmentsToReceive = (claim: Claim, schedule: Schedule): Installment[] =>
  installmentsOf(claim, schedule).filter((installment) => totalOf(installment) > 0);

/** Whether a correction has left the loan's holders with more than the borrower has paid. */
export const isPaidAhead = ({ ahead }: Standing): boolean => ahead.principal > 0 || ahead.interest > 0;

export interface PositionPayment extends Receipt {
  status: 'received' | 'scheduled' | 'late';
}

/** What a position has received, then what its schedule still holds for it. */
export function positionPayments(
  position: Position,
  schedule: Schedule,
  today: Day,
  calendar: WorkingCalendar,
): PositionPayment[] {
  const lastLate = lateThrough(today, calendar);
  const unpaid = position.status === 'active' ? installmentsToReceive(position, schedule) : [];
  return [
    ...position.received.map((receipt): PositionPayment => ({ ...receipt, status: 'received' })),
    ...unpaid.map(({ dueDate, ...parts }): PositionPayment => ({
      date: dueDate,
      ...parts,
      status: dueDate <= lastLate ? 'late' : 'scheduled',
    })),
  ];
}

export const proceedsOf = ({ price, interest, fee }: Omit<Sale, 'date'>): Kopecks => price + interest - fee;

/** Every sale of a position, oldest first. */
export const salesOf = ({ partSales = [], sale }: Position): Sale[] =>
  sale ? [...partSales, sale] : partSales;

export function totalOfSales(sales: readonly Omit<Sale, 'date'>[]): Omit<Sale, 'date'> {
  const total = (part: Exclude<keyof Sale, 'date'>): Kopecks => sum(sales.map((sale) => sale[part]));
  return {
    principal: total('principal'),
    price: total('price'),
    interest: total('interest'),
    fee: total('fee'),
  };
}

export const principalSold = (position: Position): Kopecks =>
  sum(salesOf(position).map(({ principal }) => principal));

/** Whether it was sold or repaid on the day of its purchase, so that its money never stayed overnight. */
export const hasEndedSameDay = ({ status, sale, received, purchasedAt }: Position): boolean =>
  (status === 'repaid' ? received.findLast(({ principal }) => principal > 0) : sale)?.date === purchasedAt;

export const sellPosition = (position: Position, sale: Sale): Position => ({
  ...position,
  status: 'sold',
  group: 'sold',
  principalOutstanding: 0,
  offer: null,
  sale,
});

/** The seller's side of the sale of a part: the slice now ends at `cut`. */
export function sellPart(position: Position, sale: Sale, cut: Kopecks, schedules: number): Position {
  const { partSales = [], received, hi } = position;
  const next: PartSale = { ...sale, hi, receipts: received.length, schedules };
  const last = partSales.at(-1);
  const joins = last?.date === next.date && last.receipts === next.receipts && last.schedules === schedules;
  return {
    ...position,
    hi: cut,
    principalOutstanding: position.principalOutstanding - sale.principal,
    partSales: joins
      ? [...partSales.slice(0, -1), { ...last, ...totalOfSales([last, sale]) }]
      : [...partSales, next],
  };
}

/** The slice that a position held when a version of its loan's schedule was made, or else when it was bought. */
export const sliceAtVersion = ({ lo, hi, partSales = [] }: Position, version: number): Slice => ({
  lo,
  hi: partSales.find(({ schedules }) => schedules >= version)?.hi ?? hi,
});

/** The buyer's side of a sale: the slice from `cut` on, with a history of its own. */
export function buyPosition(
  position: Position,
  sale: Sale,
  buyer: Pick<Position, 'id' | 'investorId' | 'createdAt'>,
  cut: Kopecks = position.lo,
): Position {
  const bought: Position = {
    ...position,
    ...buyer,
    lo: cut,
    principalOutstanding: sale.principal,
    source: 'secondary',
    purchasedAt: sale.date,
    purchasePrice: sale.price + sale.interest,
    principalBought: sale.principal,
    interestBought: sale.interest,
    received: [],
    offer: null,
  };
  delete bought.partSales;
  delete bought.automatic;
  delete bought.accruedByMonth;
  delete bought.writtenDownByMonth;
  delete bought.heldByCompany;
  return bought;
}
