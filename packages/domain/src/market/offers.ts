import { moscowDay, type Day, type Instant } from '../calendar';
import type { Percent } from '../money';
import type { Claim, Position } from '../portfolio/model';
import type { MarketRefusal } from './contract';
import { TERM_BANDS, type MarketOffer } from './model';
import { monthsLeft, nextDueDateOf, quotePurchase, type Asking } from './pricing';

/** The fields of an open offer that follow its position and the calendar. */
export const offerFigures = (
  claim: Claim,
  pricePercent: Percent,
  today: Day,
): Pick<MarketOffer, 'paidInstallments' | 'principalOutstanding' | 'termBand' | 'yieldToMaturity'> => ({
  paidInstallments: claim.paidInstallments,
  principalOutstanding: claim.principalOutstanding,
  termBand: TERM_BANDS.find((months) => monthsLeft(claim) <= months) ?? 36,
  yieldToMaturity: quotePurchase(claim, pricePercent, today).yieldToMaturity,
});

export function newOffer(id: string, position: Position, asking: Asking, now: Instant): MarketOffer {
  const { loanId, companyName, rating, macroRating, terms, lo, hi } = position;
  return {
    id,
    positionId: position.id,
    sellerId: position.investorId,
    ...{ loanId, companyName, rating, macroRating, terms, lo, hi },
    ...asking,
    ...offerFigures(position, asking.pricePercent, moscowDay(now)),
    status: 'open',
    withdrawnBecause: null,
    proceeds: null,
    createdAt: now,
    closedAt: null,
  };
}

/** Nothing trades from a due date until that installment is paid. */
export const isInstallmentDue = (claim: Claim, today: Day): boolean => nextDueDateOf(claim) <= today;

export function listingRefusal(position: Position, today: Day): MarketRefusal | null {
  const { companyName, group, principalOutstanding, offer } = position;
  if (group !== 'active' || principalOutstanding === 0) return { reason: 'position-not-active', companyName };
  if (offer) return { reason: 'already-listed', companyName };
  return isInstallmentDue(position, today) ? { reason: 'installment-unpaid', companyName } : null;
}
