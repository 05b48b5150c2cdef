import {
  cashedOut,
  cashOutPrice,
  sum,
  type Asking,
  type CashOut,
  type CashOutEnd,
  type Kopecks,
  type Wallet,
} from '@lepta/domain';
import type { Work } from '../core/store/work';
import { activePositions, asCandidates } from './holdings';
import { chooseLots, inSellingOrder, type Lot } from './lots';
import { openOffers, type Change } from './offers';

/** What counts towards the sum so far. */
export const gatheredBy = (cashOut: CashOut, { available, debt = 0 }: Wallet): Kopecks =>
  cashedOut(cashOut) + available - debt;

/** What should be on the market today. */
export interface Survey {
  round: number;
  gathered: Kopecks;
  sold: Kopecks;
  asking: Asking;
  positionsRead: number;
  lots: Lot[];
  changes: Change[];
  end: CashOutEnd | null;
}

async function holdsNothing(work: Work, { id, reserved }: Wallet): Promise<boolean> {
  const { active, overdue, default: lost } = (await work.get('summaries', id))?.groups ?? {};
  return reserved + sum([active, overdue, lost].map((group) => group?.principal ?? 0)) === 0;
}

export async function survey(work: Work, id: string): Promise<Survey> {
  const cashOut = await work.need('cashOuts', id);
  const { userId, amount, floorPercent, feePercent, worstCase, sold, createdAt } = cashOut;
  const [wallet, positions, offers] = await Promise.all([
    work.need('wallets', userId),
    activePositions(work, userId),
    work.list(openOffers(work, id)),
  ]);
  const mine = work.collection('marketOffers').where('sellerId', '==', userId);
  const closed = await work.list(
    mine
      .where('status', 'in', ['sold', 'withdrawn'])
      .where('closedAt', '>=', createdAt)
      .orderBy('closedAt', 'desc'),
  );
  const managed = new Set(offers.map(({ positionId }) => positionId));
  const keptByOwner = new Set(closed.flatMap((offer) => (offer.cashOutId ? [] : offer.positionId)));
  const free = positions.filter((each) =>
    each.offer ? managed.has(each.id) : each.createdAt <= createdAt && !keptByOwner.has(each.id),
  );
  const floor = { pricePercent: floorPercent, feePercent };
  const candidates = inSellingOrder(await asCandidates(work, userId, free), floor, work.today);

  const gathered = gatheredBy(cashOut, wallet);
  const short = (amount ?? Infinity) - gathered;
  const asking = { pricePercent: cashOutPrice(cashOut, work.today), feePercent };
  // Proceeds that the investor spends again are not raised twice over.
  const leftToRaise = (cashOut.mostToRaise ?? Infinity) - sold.proceeds;
  const lots = chooseLots(candidates, asking, work.today, {
    need: Math.min(short, leftToRaise),
    maxLoss: Math.max(0, worstCase.loss - sold.loss),
  });
  const wanted = new Map(lots.map(({ position, sale }) => [position.id, sale.principal]));
  const changes = candidates
    .map((candidate) => ({ ...candidate, principal: wanted.get(candidate.position.id) ?? 0 }))
    .filter(({ position: { offer }, listed, principal, waits }) =>
      offer ? listed !== principal || offer.pricePercent !== asking.pricePercent : principal > 0 && !waits,
    );

  let end: CashOutEnd | null = null;
  if (lots.length === 0 && short > 0) {
    if (candidates.length > 0) end = 'loss-limit';
    else end = amount === null && (await holdsNothing(work, wallet)) ? 'reached' : 'nothing-left';
  }
  const round = cashOut.review?.round ?? 0;
  return {
    round,
    gathered,
    sold: sold.principal,
    asking,
    positionsRead: positions.length,
    lots,
    changes,
    end,
  };
}
