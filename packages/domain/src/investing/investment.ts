import { daysBetween, moscowDay, type Instant } from '../calendar';
import type { Loan, PublishedLoan } from '../loans/model';
import { rubles, type Kopecks } from '../money';
import { spendable } from '../wallet/debt';
import type { InvestingRefusal, Tighter } from './contract';
import {
  checkPurchase,
  MIN_INVESTMENT,
  perLoanMaximum,
  remainingYearlyLimit,
  type Buyer,
  type LimitRefusal,
} from './limits';
import type { Reservation } from './model';

/** A loan as it stands for one investor. */
export interface Prospect {
  loan: PublishedLoan;
  /** Whether the borrower is the investor's own company. */
  own: boolean;
  reservation: Reservation | null;
}

export type InvestmentRefusal = (Exclude<InvestingRefusal, { reason: 'no-reservation' }> | LimitRefusal) &
  Tighter;

/** Past its deadline a loan takes no money, whether or not the sweep has cancelled it. */
export const isRaising = (loan: Loan, now: Instant): boolean =>
  loan.status === 'fundraising' && now < (loan.fundraisingEndsAt ?? 0);

export const leftToRaise = (loan: Loan): Kopecks => loan.amount - loan.raised;

/** In whole percent, rounded down so that only a funded loan shows 100. */
export const percentRaised = (loan: Loan): number => Math.floor((100 * loan.raised) / loan.amount);

/** Whole days after today on which the loan still takes money. */
export const daysToRaise = (loan: PublishedLoan, now: Instant): number =>
  daysBetween(moscowDay(now), moscowDay(loan.fundraisingEndsAt - 1));

export const reservedAmount = (reservation: Reservation | null): Kopecks =>
  reservation?.status === 'held' ? reservation.amount : 0;

/** The most, up to `amount`, that fills the loan or leaves a remainder that somebody could invest. */
export function trimToRemainder(loan: Loan, amount: Kopecks): Kopecks {
  const left = leftToRaise(loan);
  return amount >= left ? left : Math.min(amount, left - MIN_INVESTMENT);
}

/** A remainder too small to split can only be taken whole. */
export const smallestInvestment = (loan: Loan): Kopecks =>
  leftToRaise(loan) < 2 * MIN_INVESTMENT ? leftToRaise(loan) : MIN_INVESTMENT;

function firstBrokenRule(
  buyer: Buyer,
  { loan, own, reservation }: Prospect,
  amount: Kopecks,
  now: Instant,
): InvestmentRefusal | null {
  if (!isRaising(loan, now)) return { reason: 'loan-not-open' };
  if (own) return { reason: 'own-loan' };
  if (amount < MIN_INVESTMENT) return { reason: 'below-minimum', minimum: smallestInvestment(loan) };

  const left = leftToRaise(loan);
  if (amount > left) return { reason: 'exceeds-remainder', maximum: left };
  const lower = trimToRemainder(loan, amount);
  if (lower < amount)
    return { reason: 'remainder-too-small', lower: lower < MIN_INVESTMENT ? null : lower, upper: left };

  return checkPurchase(
    buyer,
    { cost: amount, principal: amount, held: reservedAmount(reservation) },
    moscowDay(now),
  );
}

/** The largest amount that passes every rule, or 0 if none does. */
export function largestInvestment(buyer: Buyer, prospect: Prospect, now: Instant): Kopecks {
  const withinLimits = Math.min(
    remainingYearlyLimit(buyer, moscowDay(now)) ?? Infinity,
    spendable(buyer.wallet),
    perLoanMaximum(buyer.wallet) - reservedAmount(prospect.reservation),
  );
  const amount = trimToRemainder(prospect.loan, withinLimits);
  return firstBrokenRule(buyer, prospect, amount, now) ? 0 : amount;
}

/** The round sums worth offering: those that pass every rule. */
export const usualInvestments = (buyer: Buyer, prospect: Prospect, now: Instant): Kopecks[] =>
  [1_000, 5_000].map(rubles).filter((amount) => !firstBrokenRule(buyer, prospect, amount, now));

/** The amount that an investor would try next. */
function figureOf(refusal: InvestmentRefusal): Kopecks | null {
  switch (refusal.reason) {
    case 'below-minimum':
      return refusal.minimum;
    case 'exceeds-remainder':
      return refusal.maximum;
    case 'insufficient-balance':
      return refusal.available;
    case 'yearly-limit':
    case 'per-loan-maximum':
      return refusal.remaining;
    default:
      return null;
  }
}

/** The first rule that this investment breaks, if any. What the refusal suggests passes every rule. */
export function checkInvestment(
  buyer: Buyer,
  prospect: Prospect,
  amount: Kopecks,
  now: Instant,
): InvestmentRefusal | null {
  const refusal = firstBrokenRule(buyer, prospect, amount, now);
  if (!refusal) return null;
  const fails = (other: Kopecks | null): boolean => !!other && !!firstBrokenRule(buyer, prospect, other, now);
  const largest = largestInvestment(buyer, prospect, now);
  if (refusal.reason !== 'remainder-too-small')
    return fails(figureOf(refusal)) ? { ...refusal, largest } : refusal;

  if (!fails(refusal.upper)) return refusal;
  return largest === refusal.lower
    ? { ...refusal, upper: null }
    : { ...refusal, lower: null, upper: null, largest };
}
