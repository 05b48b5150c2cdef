import { rubles, sum, type Strategy } from '@lepta/domain';
import type { Actor, Platform } from '../../dev/driver/platform';
import { arrangeInvestors } from './investors';
import { FUNDS } from './market';
import { arrangeIssuedLoan, positionIdOf } from './servicing';

export const market = { maxPrice: 100, minYield: 0 };

/** They have 10,000 ₽ and a ticket of 1,000 ₽. */
export const addBuyers = (
  platform: Platform,
  count: number,
  changes: Partial<Strategy> = {},
  balance?: number,
) => arrangeInvestors(platform, count, { balance, autoInvest: { market, ...changes } });

export const positionsOf = ({ store }: Platform, { id }: Actor) =>
  store.list(store.collection('positions').where('investorId', '==', id));

/** The principal that each has bought on the market, in rubles. */
export const boughtBy = (platform: Platform, buyers: Actor[]) =>
  Promise.all(
    buyers.map(async (buyer) => {
      const bought = (await positionsOf(platform, buyer)).filter(({ source }) => source === 'secondary');
      return sum(bought.map(({ principalBought }) => principalBought)) / 100;
    }),
  );

export const runQueue = async ({ store, backend }: Platform, queue: string, instance = backend) =>
  instance.runJob((await store.need('jobQueues', queue)).pending[0]);

/** The seller's positions of so many rubles each, in loans of different borrowers. */
export async function holding(platform: Platform, { staff, seller }, amounts: number[]) {
  const ids = [];
  for (const amount of amounts)
    ids.push(
      positionIdOf(await arrangeIssuedLoan(platform, staff, [[seller, rubles(amount)], FUNDS]), seller),
    );
  return ids;
}
