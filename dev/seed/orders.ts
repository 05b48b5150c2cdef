import { rubles, type Kopecks, type Strategy } from '@lepta/domain';
import { switchOnAutoInvest } from '../driver/investing';
import { settlePayout } from '../driver/money';
import type { Actor } from '../driver/platform';
import { paidIn } from '../driver/statements';
import { pause, type Cast } from './cast';
import { catchUpWithBank } from './statements';
import { afford, freeHundreds } from './wallets';

/** Those who pay par want a high yield, so most offers near par stay on the market. */
const MARKET_TERMS: Strategy['market'][] = [
  { maxPrice: 100, minYield: 38 },
  { maxPrice: 98, minYield: 32 },
  { maxPrice: 97, minYield: 20 },
  { maxPrice: 96, minYield: 0 },
];

/** No new loan pays this rate, so those that are raising stay as they are. */
const MARKET_ONLY: Partial<Strategy> = { minRate: 40, amountPerLoan: rubles(5_000) };

/** Those who pick loans by hand leave the market to auto-invest. The others already hold nearly every loan. */
export async function someBuyOnMarket(cast: Cast): Promise<void> {
  const { platform, crowd } = cast;
  const buyers = crowd.filter(({ strategy }) => !strategy);
  for (const [index, buyer] of buyers.entries()) {
    const market = MARKET_TERMS[index % MARKET_TERMS.length];
    await switchOnAutoInvest(platform, buyer, { ...MARKET_ONLY, market });
  }
  const transfers = buyers.map((buyer) =>
    paidIn(buyer, rubles(50_000), `${buyer.reference} Пополнение счёта инвестора`),
  );
  await catchUpWithBank(cast, transfers);
}

/** Loans get round sums, so that the crowd can still fill them to the ruble. */
export async function investSum(cast: Cast, investor: Actor, amount: Kopecks): Promise<void> {
  await afford(cast, investor, amount);
  const plan = await cast.platform.call(investor, 'planBasket', {
    amount,
    choice: { ratings: [], minRate: null, maxRate: null, maxTermMonths: null },
  });
  const legs = plan.legs.map((leg) => {
    const round = leg.cost - (leg.cost % rubles(100));
    return leg.offer ? leg : { ...leg, principal: round, cost: round };
  });
  await cast.platform.confirm(investor, 'buyBasket', { legs });
}

/** The wallet covers it, so no loan loses a reservation. The bank pays on the same day. */
export async function cashOutFreeMoney(cast: Cast, investor: Actor): Promise<void> {
  const { platform, treasurer } = cast;
  const order = { amount: await freeHundreds(cast, investor), floorPercent: 95 };
  const { cashOutId } = await platform.confirm(investor, 'startCashOut', order);
  pause(cast, 25);
  for (const { payoutId } of (await platform.store.need('cashOuts', cashOutId)).transfers)
    await settlePayout(platform, treasurer, payoutId);
}

/** A standing withdrawal's date comes, and the bank pays on the same day. */
export async function sendGathered(cast: Cast, { id }: Actor): Promise<void> {
  const { platform, treasurer } = cast;
  await platform.sweep('sendStandingWithdrawals');
  const payoutId = (await platform.store.need('standingWithdrawals', id)).turns[0]?.payoutId;
  if (!payoutId || (await platform.store.need('payouts', payoutId)).status !== 'queued') return;
  pause(cast, 25);
  await settlePayout(platform, treasurer, payoutId);
}
