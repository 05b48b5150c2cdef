import { refuse, type MarketOffer } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { enqueue, type JobHandler } from '../core/jobs/handler';
import { walkJob } from '../core/jobs/walkJob';
import type { Work } from '../core/store/work';
import { describeOffer, markWithdrawn, type Withdrawal } from './offers';
import { outcomeFor, ownOffers } from './together';

/** Takes an offer off the market. One that has closed already is left as it is. */
export function draftWithdrawal(work: Work, offer: MarketOffer, because: Withdrawal): void {
  if (offer.status !== 'open') return;
  markWithdrawn(work, offer.id, because);
  work.update('positions', offer.positionId, { offer: null });
}

function withdrawByHand(work: Work, offer: MarketOffer): void {
  if (offer.status === 'open' && offer.cashOutId) work.update('marketOffers', offer.id, { cashOutId: null });
  draftWithdrawal(work, offer, 'seller');
}

export const withdrawOffer: Handler<'withdrawOffer'> = ({ store }, { offerId }, caller) =>
  store.guarded(async (work) => {
    const offer = await work.need('marketOffers', offerId);
    if (offer.sellerId !== caller.id) refuse({ reason: 'not-found' });
    if (offer.status === 'sold') refuse({ reason: 'offer-sold' });
    withdrawByHand(work, offer);
    return null;
  });

export const withdrawOffers: Handler<'withdrawOffers'> = async (work, { offerIds }, caller) => {
  const offers = await ownOffers(work, offerIds, caller.id);
  const outcome = outcomeFor(offers);
  for (const offer of offers) withdrawByHand(work, offer);
  return outcome;
};

/** Takes a client's offers off the market, on a freeze or a new sign-in. They cannot be bought meanwhile. */
export function withdrawOffersOf(work: Work, sellerId: string, because?: 'new-sign-in'): void {
  enqueue(work, `seller-${sellerId}`, { kind: 'withdraw-offers', sellerId, ...(because && { because }) });
}

export const withdrawSellersOffers: JobHandler<{ sellerId: string; because?: Withdrawal }> = (context, job) =>
  walkJob(context, job, {
    collection: 'marketOffers',
    where: (all) => all.where('sellerId', '==', job.task.sellerId).where('status', '==', 'open'),
    describe: describeOffer,
    apply(work, offers) {
      for (const offer of offers)
        if (offer.createdAt <= job.createdAt) draftWithdrawal(work, offer, job.task.because ?? 'frozen');
    },
  });
