import assert from 'node:assert';
import { listingRefusal, quotePurchase, rubles, sum, type Percent, type Position } from '@lepta/domain';
import { scheduleOf } from '../../apps/functions/src/portfolio/schedules';
import { buyOffer, listPosition } from '../driver/market';
import type { Actor } from '../driver/platform';
import { pause, type Cast } from './cast';
import { afford } from './wallets';

const positionsOf = ({ platform: { store } }: Cast, { id }: Actor): Promise<Position[]> =>
  store.list(store.collection('positions').where('investorId', '==', id).orderBy('companyName'));

/** What a seller can list. Those that leave the buyer furthest from the per-loan maximum come first. */
async function sellable(cast: Cast, seller: Actor, buyer: Actor): Promise<Position[]> {
  const held = await positionsOf(cast, buyer);
  const heldAfter = (offered: Position): number =>
    sum(
      [offered, ...held.filter(({ loanId }) => loanId === offered.loanId)].map(
        (position) => position.principalOutstanding,
      ),
    );
  return (await positionsOf(cast, seller))
    .filter((position) => position.source !== 'secondary' && !listingRefusal(position, cast.platform.today))
    .sort((one, other) => heldAfter(one) - heldAfter(other));
}

/** Lists a position at each price, chosen to suit a buyer, and gives the offers' ids. */
export async function offer(cast: Cast, seller: Actor, buyer: Actor, prices: Percent[]): Promise<string[]> {
  const positions = await sellable(cast, seller, buyer);
  const offerIds: string[] = [];
  for (const [index, price] of prices.entries()) {
    const position = positions[index];
    assert(position, `${seller.identifier} has too few positions to sell`);
    offerIds.push(await listPosition(cast.platform, seller, position.id, price));
    pause(cast, 2);
  }
  return offerIds;
}

export async function trade(cast: Cast, seller: Actor, buyer: Actor, price: Percent): Promise<void> {
  const { platform } = cast;
  for (const offerId of await offer(cast, seller, buyer, [price])) {
    const listed = await platform.store.need('marketOffers', offerId);
    await afford(
      cast,
      buyer,
      quotePurchase(listed, await scheduleOf(platform.store, listed), price, platform.today).total,
    );
    pause(cast, 15);
    await buyOffer(platform, buyer, offerId);
  }
}

/** Sells a part of a position. The rest stays on the market. */
export async function sellPart(cast: Cast, seller: Actor, buyer: Actor, price: Percent): Promise<void> {
  const part = rubles(1_000);
  const position = (await sellable(cast, seller, buyer)).find((each) => each.principalOutstanding > 2 * part);
  assert(position, `${seller.identifier} has no position to sell a part of`);
  const offerId = await listPosition(cast.platform, seller, position.id, price);
  await afford(cast, buyer, 2 * part);
  pause(cast, 15);
  await buyOffer(cast.platform, buyer, offerId, part);
}

/** Lists a position, and thinks better of it. */
export async function offerAndWithdraw(cast: Cast, seller: Actor, price: Percent): Promise<void> {
  for (const offerId of await offer(cast, seller, cast.trader, [price]))
    await cast.platform.call(seller, 'withdrawOffer', { offerId });
}
