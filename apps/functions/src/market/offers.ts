import {
  loanQueue,
  offeredClaim,
  offerFigures,
  refuse,
  type MarketOffer,
  type Position,
  type ScheduledPosition,
} from '@lepta/domain';
import { isQueueBusy } from '../core/jobs/handler';
import { isSetAside, type ItemFacts } from '../core/jobs/setAside';
import type { Work } from '../core/store/work';

export type Withdrawal = NonNullable<MarketOffer['withdrawnBecause']>;

export const describeOffer = ({ sellerId, loanId, companyName }: MarketOffer): Partial<ItemFacts> => ({
  userId: sellerId,
  loanId,
  name: companyName,
});

export function markWithdrawn(work: Work, offerId: string, withdrawnBecause: Withdrawal): void {
  work.update('marketOffers', offerId, { status: 'withdrawn', withdrawnBecause, closedAt: work.now });
}

/** An offer survives its position's installments, and goes when the loan falls overdue, is rescheduled or ends. */
export function keepOfferInStep(
  work: Work,
  { offer }: Position,
  { position, schedule }: ScheduledPosition,
): void {
  if (!offer) return;
  if (position.offer)
    work.update(
      'marketOffers',
      offer.id,
      offerFigures(offeredClaim(position, schedule), schedule, offer.pricePercent, work.today),
    );
  else if (position.group === 'active') markWithdrawn(work, offer.id, 'rescheduled');
  else markWithdrawn(work, offer.id, position.group === 'repaid' ? 'repaid' : 'overdue');
}

/** While a loan has a job, its positions lag behind it, and one that changed hands could be missed. */
export async function requireSettledLoan(work: Work, { id, loanId, companyName }: Position): Promise<void> {
  if (await isQueueBusy(work, loanQueue(loanId))) refuse({ reason: 'payout-running', companyName });
  if (await isSetAside(work, loanQueue(loanId), id)) refuse({ reason: 'position-set-aside', companyName });
}
