import {
  CASH_OUT,
  newOffer,
  rubles,
  sum,
  type AutoInvestSettings,
  type BuyersEstimate,
  type Kopecks,
  type MarketOffer,
  type Percent,
} from '@lepta/domain';
import { isolatingFaults } from '../core/jobs/faults';
import type { Context } from '../core/services';
import { draftListing, type Listing } from '../market/list';
import { loadPurchases } from '../market/purchase';
import { draftRepricing } from '../market/reprice';
import { Buyers } from './buyers';
import { cleanOffer, recordKeys } from './decide';
import { placeOrders, sellInGroups } from './orders';
import { willingBuyers } from './ring';

/** What bounds its reads. Past any of these, it says that it is partial. */
const ESTIMATE_BOUNDS = { positions: 200, buyers: 300, orders: 1000, lookups: 3000 };

const ROUNDED_TO = rubles(100);

/** It is the same all day, so asking again tells a seller nothing more. */
async function sampleFor(context: Context, offers: MarketOffer[]): Promise<AutoInvestSettings[]> {
  const sample: AutoInvestSettings[] = [];
  for await (const page of willingBuyers(context, offers, `${offers[0]?.sellerId} ${context.today}`)) {
    sample.push(...page);
    if (sample.length >= ESTIMATE_BOUNDS.buyers) break;
  }
  return sample;
}

/**
 * What automatic buyers would pay one seller today, after the fee: at a cash-out's first price, and in all if the
 * rest then fell to the floor. It is the real match on a unit of work that is never committed, so each purchase sees
 * those before it. Only the two rounded totals leave it.
 */
export async function estimateAutoBuying(
  context: Context,
  positions: readonly Listing[],
  { floorPercent, feePercent }: Record<'floorPercent' | 'feePercent', Percent>,
): Promise<BuyersEstimate> {
  const largest = positions
    .toSorted((a, b) => b.position.principalOutstanding - a.position.principalOutstanding)
    .slice(0, ESTIMATE_BOUNDS.positions);
  const cheapest = largest.map((each) =>
    newOffer('', each, { pricePercent: floorPercent, feePercent }, context.now),
  );
  const sample = await sampleFor(context, cheapest);
  const isSampled = largest.length < positions.length || sample.length >= ESTIMATE_BOUNDS.buyers;
  if (sample.length === 0) return { atStart: 0, atFloor: 0, isPartial: isSampled };

  const work = context.store.scratch();
  const offerIds = draftListing(work, largest, { pricePercent: CASH_OUT.startPercent, feePercent });
  const offers = (): MarketOffer[] => offerIds.flatMap((id) => work.peek('marketOffers', id) ?? []);
  await loadPurchases(
    work,
    offers().map((offer) => ({ offer, buyerId: offer.sellerId })),
  );
  await work.load(offers().flatMap(recordKeys));

  const buyers = new Buyers(context, [sample].values());
  let ordersLeft = ESTIMATE_BOUNDS.orders;
  const isSpent = (): boolean => ordersLeft === 0 || buyers.lookups > ESTIMATE_BOUNDS.lookups;
  async function place(offer: MarketOffer, group: string[]): Promise<Kopecks> {
    let left = offer.principalOutstanding;
    const allowed = group.slice(0, ordersLeft);
    ordersLeft -= allowed.length;
    await isolatingFaults(
      allowed,
      async (buyerIds) => (left = await placeOrders(work, offer, buyerIds)),
      async (buyerId) => buyers.drop(buyerId),
    );
    buyers.remember(work, allowed);
    return ordersLeft > 0 ? left : 0;
  }
  async function sellAll(): Promise<Kopecks> {
    for (const offer of offers()) {
      if (isSpent()) break;
      const clean = await cleanOffer(work, offer);
      if (clean) await sellInGroups(clean, buyers, sample.length, (group) => place(offer, group));
    }
    return ROUNDED_TO * Math.floor(sum(offers().map(({ proceeds }) => proceeds ?? 0)) / ROUNDED_TO);
  }

  const atStart = await sellAll();
  await draftRepricing(work, offers(), floorPercent);
  const atFloor = await sellAll();
  return { atStart, atFloor, isPartial: isSampled || isSpent() };
}
