import { loanQueue, quotePurchase, saleOf, type AutoBuyTask, type MarketOffer } from '@lepta/domain';
import { setInvestorAside } from '../autoInvest/faults';
import { isRecordFault } from '../core/jobs/faults';
import type { JobOf } from '../core/jobs/handler';
import { setAside } from '../core/jobs/setAside';
import type { Context } from '../core/services';
import { describeOffer } from '../market/offers';
import { draftTrade } from '../market/trade';
import { scheduleOf } from '../portfolio/schedules';

/** Throws if the offer could be sold to nobody. It tries a trade with no buyer's documents in it, and commits nothing. */
export async function requireSoundOffer({ store, today }: Context, offerId: string): Promise<void> {
  const work = store.scratch();
  const offer = await work.need('marketOffers', offerId);
  if (offer.status !== 'open') return;
  const [position] = await Promise.all([
    work.need('positions', offer.positionId),
    work.need('loanFiles', offer.loanId),
    work.need('users', offer.sellerId),
    work.need('wallets', offer.sellerId),
    work.get('jobQueues', loanQueue(offer.loanId)),
    work.get('summaries', offer.sellerId),
  ]);
  const schedule = await scheduleOf(work, position);
  const quote = quotePurchase(offer, schedule, offer.pricePercent, today);
  const sale = saleOf(position, schedule, offer, today);
  await draftTrade(work, {
    offer,
    position,
    schedule,
    quote,
    sale,
    buyerId: offer.sellerId,
    from: 'operator',
  });
}

/** One record's retry does not fail for another's sake. */
const asFor = (job: JobOf<AutoBuyTask>, recordId: string): JobOf<AutoBuyTask> =>
  job.retrying?.recordId === recordId ? job : { ...job, retrying: undefined };

export const setBuyerAside = (
  context: Context,
  job: JobOf<AutoBuyTask>,
  buyerId: string,
  fault: unknown,
): Promise<void> => setInvestorAside(context, asFor(job, buyerId), buyerId, fault);

export async function setOfferAside(
  context: Context,
  job: JobOf<AutoBuyTask>,
  offer: MarketOffer,
  fault: unknown,
): Promise<void> {
  if (!isRecordFault(fault)) throw fault;
  const facts = { ...describeOffer(offer), collection: 'marketOffers', recordId: offer.id } as const;
  await setAside(context, asFor(job, offer.id), facts, fault);
}
