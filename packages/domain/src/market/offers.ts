import { moscowDay, type Day, type Instant } from '../calendar';
import { publicName } from '../identity/proprietor';
import type { Percent } from '../money';
import type { Claim, Position } from '../portfolio/model';
import { standingOf, type Standing } from '../servicing/holders';
import type { Schedule } from '../servicing/versions';
import type { MarketRefusal } from './contract';
import { TERM_BANDS, type MarketOffer } from './model';
import { quotePurchase, type Asking, type ScheduledPosition } from './pricing';

/** The fields of an open offer that follow its position and the calendar. */
export const offerFigures = (
  claim: Claim,
  schedule: Schedule,
  pricePercent: Percent,
  today: Day,
): Standing & Pick<MarketOffer, 'principalOutstanding' | 'termBand' | 'yieldToMaturity'> => ({
  ...standingOf(claim),
  principalOutstanding: claim.principalOutstanding,
  termBand: TERM_BANDS.find((months) => claim.monthsLeft <= months) ?? 36,
  yieldToMaturity: quotePurchase(claim, schedule, pricePercent, today).yieldToMaturity,
});

export function newOffer(
  id: string,
  { position, schedule }: ScheduledPosition,
  asking: Asking,
  now: Instant,
): MarketOffer {
  const { loanId, businessId, companyName, rating, macroRating, terms, lo, hi } = position;
  return {
    id,
    positionId: position.id,
    sellerId: position.investorId,
    ...{ loanId, businessId, rating, macroRating, terms, lo, hi },
    companyName: publicName(companyName),
    ...asking,
    ...offerFigures(position, schedule, asking.pricePercent, moscowDay(now)),
    status: 'open',
    withdrawnBecause: null,
    proceeds: null,
    createdAt: now,
    closedAt: null,
  };
}

/** Nothing trades from a due date until that installment is paid. */
export const isInstallmentDue = ({ nextDueDate }: Claim, today: Day): boolean =>
  nextDueDate !== null && nextDueDate <= today;

export function listingRefusal(position: Position, today: Day): MarketRefusal | null {
  const { companyName, group, principalOutstanding, offer } = position;
  if (group !== 'active' || principalOutstanding === 0) return { reason: 'position-not-active', companyName };
  if (offer) return { reason: 'already-listed', companyName };
  return isInstallmentDue(position, today) ? { reason: 'installment-unpaid', companyName } : null;
}
