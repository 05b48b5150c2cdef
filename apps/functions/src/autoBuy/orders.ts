import {
  holderId,
  MIN_INVESTMENT,
  principalOwedBy,
  refuse,
  reservationId,
  salesOf,
  sum,
  type Kopecks,
  type MarketOffer,
} from '@lepta/domain';
import type { Work } from '../core/store/work';
import { loadPurchases, preparePurchase } from '../market/purchase';
import { draftTrade } from '../market/trade';
import { archiveKeys, readWholeSummary } from '../portfolio/archive';
import { meansKeys, type Buyers } from './buyers';
import { bidFor, cleanOffer, recordKeys, type CleanOffer } from './decide';

/** Remnants that auto-invest bought do not use up the ticket, while they and the borrower's debt are under the minimum. */
async function hasHeld(work: Work, loanId: string, buyerId: string, owed: Kopecks): Promise<boolean> {
  if (!(await work.get('holders', holderId(loanId, buyerId)))) return false;
  if (owed === 0 || owed >= MIN_INVESTMENT) return true;
  const held = await work.list(
    work.collection('positions').where('loanId', '==', loanId).where('investorId', '==', buyerId),
  );
  const bought = sum(held.map(({ principalBought }) => principalBought));
  const isUntouched = held.every((each) => each.automatic && !each.offer && salesOf(each).length === 0);
  return bought === 0 || bought >= MIN_INVESTMENT || !isUntouched;
}

/** Drafts one investor's purchase, if there is to be one. It returns false if nobody can buy the offer now. */
async function placeOrder(work: Work, offerId: string, buyerId: string): Promise<boolean> {
  const clean = await cleanOffer(work, await work.need('marketOffers', offerId));
  if (!clean) return false;
  const { loanId, businessId } = clean.offer;
  const settings = await work.get('autoInvestSettings', buyerId);
  if (!settings?.market) return true;
  const owed = principalOwedBy(await readWholeSummary(work, buyerId), businessId);
  const bidder = {
    settings,
    user: await work.need('users', buyerId),
    wallet: await work.need('wallets', buyerId),
    reservation: await work.get('reservations', reservationId(loanId, buyerId)),
    owed,
    hasHeld: await hasHeld(work, loanId, buyerId, owed),
  };
  const principal = bidFor(clean, bidder, work.today);
  if (principal === 0) return true;

  const purchase = await preparePurchase(work, { offerId, buyer: bidder.user, principal });
  if ('refusal' in purchase) {
    const { reason } = purchase.refusal;
    if (reason === 'not-found') refuse(purchase.refusal);
    const mustWait = reason === 'payout-running' || reason === 'installment-unpaid';
    if (mustWait && !clean.offer.awaitsMatch) work.update('marketOffers', offerId, { awaitsMatch: true });
    return !mustWait && reason !== 'offer-unavailable' && reason !== 'position-set-aside';
  }
  if (purchase.quote.yieldToMaturity < settings.market.minYield) return true;

  work.guard('autoInvestSettings', buyerId);
  await draftTrade(work, purchase, { automatic: true });
  return true;
}

/** Offers it to each in turn, deciding afresh. It returns the principal that others could still buy. */
export async function placeOrders(
  work: Work,
  offer: MarketOffer,
  buyerIds: readonly string[],
): Promise<Kopecks> {
  const ownKeys = buyerIds.flatMap((id) => [
    ['autoInvestSettings', id] as const,
    ['reservations', reservationId(offer.loanId, id)] as const,
    ...meansKeys(id),
  ]);
  // The position is read before the borrower's record, so a loan that goes late in between fails the commit.
  await loadPurchases(
    work,
    buyerIds.map((buyerId) => ({ offer, buyerId })),
  );
  await work.load([...recordKeys(offer), ...ownKeys]);
  await work.load(archiveKeys(work, buyerIds));
  for (const buyerId of buyerIds) if (!(await placeOrder(work, offer.id, buyerId))) return 0;
  const { status, principalOutstanding } = await work.need('marketOffers', offer.id);
  return status === 'open' ? principalOutstanding : 0;
}

/** Hands `place` groups that are just large enough to take what is left, until it says that nothing is. */
export async function sellInGroups(
  clean: CleanOffer,
  buyers: Buyers,
  largestGroup: number,
  place: (buyerIds: string[]) => Promise<Kopecks>,
): Promise<void> {
  let unclaimed = clean.offer.principalOutstanding;
  const group: string[] = [];
  for await (const { buyerId, principal } of buyers.bids(clean)) {
    group.push(buyerId);
    unclaimed -= principal;
    if (unclaimed > 0 && group.length < largestGroup) continue;
    unclaimed = await place(group.splice(0));
    if (unclaimed === 0) return;
  }
  if (group.length > 0) await place(group);
}
