import assert from 'node:assert';
import { listingRefusal, type Percent, type Position } from '@lepta/domain';
import { buyOffer, listPosition } from '../driver/market';
import type { Actor } from '../driver/platform';
import type { Cast } from './cast';

const TRADER_PRICES = [95, 97.5, 101, 99, 103.5, 94, 100, 98.2, 104];
const INVESTOR_PRICES = [101, 105, 99.5, 102];
const CROWD_PRICES = [96, 98, 100.5, 102.5];

/** Offers above and below par. The demo investor has bought one, sold one and withdrawn one. */
export async function openMarket({ platform, investor, trader, crowd: [seller] }: Cast): Promise<void> {
  const { store } = platform;
  const sellable = async (owner: Actor): Promise<Position[]> => {
    const positions = await store.list(
      store.collection('positions').where('investorId', '==', owner.id).orderBy('companyName'),
    );
    return positions.filter((position) => !listingRefusal(position, platform.today));
  };
  const list = async (seller: Actor, positions: Position[], prices: Percent[]): Promise<string[]> => {
    const offerIds: string[] = [];
    for (const [index, price] of prices.entries()) {
      const position = positions[index];
      assert(position);
      offerIds.push(await listPosition(platform, seller, position.id, price));
    }
    return offerIds;
  };

  const own = await sellable(investor);
  const isHeld = ({ loanId }: Position): number => Number(own.some((position) => position.loanId === loanId));
  const newToInvestorFirst = (await sellable(trader)).sort((a, b) => isHeld(a) - isHeld(b));
  const smallestFirst = own.toSorted((a, b) => a.principalOutstanding - b.principalOutstanding);

  const [bought] = await list(trader, newToInvestorFirst, TRADER_PRICES);
  const [sold, withdrawn] = await list(investor, smallestFirst, INVESTOR_PRICES);
  assert(bought && sold && withdrawn && seller);
  await buyOffer(platform, investor, bought);
  await buyOffer(platform, trader, sold);
  await platform.call(investor, 'withdrawOffer', { offerId: withdrawn });
  await list(seller, await sellable(seller), CROWD_PRICES);
}
