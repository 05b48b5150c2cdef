import { OFFER_PRICE, RATINGS, STRATEGY_BOUNDS, type AutoBuyTask, type MarketOffer } from '@lepta/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { enabledAmong } from '../autoInvest/triggers';
import type { JobOf } from '../core/jobs/handler';
import type { Context } from '../core/services';
import { Buyers } from './buyers';
import { willingBuyers, type OfferTerms } from './ring';

const ANY_OFFER: OfferTerms[] = RATINGS.map((rating) => ({
  rating,
  pricePercent: OFFER_PRICE.min,
  yieldToMaturity: STRATEGY_BOUNDS.minYield.max,
}));

async function namedOffers(
  { store }: Context,
  offerIds: string[],
  { from }: AutoBuyTask,
): Promise<MarketOffer[]> {
  const ids = offerIds.slice(from ? offerIds.indexOf(from.id) : 0);
  const work = store.scratch();
  await work.load(ids.map((id) => ['marketOffers', id]));
  return ids.flatMap((id) => work.peek('marketOffers', id) ?? []).filter(({ status }) => status === 'open');
}

/** The best yield first, for as long as anybody might buy. */
async function* standingOffers(
  { store, services }: Context,
  { from }: AutoBuyTask,
  buyers: Buyers,
): AsyncGenerator<MarketOffer> {
  const open = store
    .collection('marketOffers')
    .where('status', '==', 'open')
    .where('yieldToMaturity', '>=', STRATEGY_BOUNDS.minYield.min)
    .orderBy('yieldToMaturity', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  const rest = from ? open.startAt(from.yieldToMaturity, from.id) : open;
  for await (const page of store.pages(rest, services.tuning.chunkSize)) {
    yield* page;
    if (!buyers.mightGoOn(page.at(-1)?.yieldToMaturity ?? 0)) return;
  }
}

/** The offers and the buyers that a job brings together. */
export async function scopeOf(
  context: Context,
  { id, task }: JobOf<AutoBuyTask>,
): Promise<{ offers: Iterable<MarketOffer> | AsyncIterable<MarketOffer>; buyers: Buyers }> {
  const named = task.offerIds && (await namedOffers(context, task.offerIds, task));
  const buyers = new Buyers(
    context,
    task.investorIds
      ? [await enabledAmong(context.store.scratch(), task.investorIds)].values()
      : willingBuyers(context, named ?? ANY_OFFER, id),
  );
  return { offers: named ?? standingOffers(context, task, buyers), buyers };
}
