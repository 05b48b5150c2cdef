import assert from 'node:assert';
import type { Kopecks, Percent } from '@lepta/domain';
import type { Actor, Platform } from './platform';

/** Gives the offer's id. */
export async function listPosition(
  platform: Platform,
  seller: Actor,
  positionId: string,
  pricePercent: Percent,
): Promise<string> {
  const { offerIds } = await platform.confirm(seller, 'listOffer', {
    positionIds: [positionId],
    pricePercent,
  });
  assert(offerIds[0]);
  return offerIds[0];
}

/** Buys an offer, or this much of its principal. Gives the id of the buyer's position. */
export const buyOffer = async (
  platform: Platform,
  buyer: Actor,
  offerId: string,
  principal?: Kopecks,
): Promise<string> =>
  (await platform.confirm(buyer, 'buyOffer', { offerId, ...(principal && { principal }) })).positionId;
