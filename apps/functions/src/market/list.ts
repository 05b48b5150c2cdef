import {
  cutFor,
  listingRefusal,
  loanQueue,
  newOffer,
  offeredClaim,
  quoteSale,
  refuse,
  tariffOf,
  type Asking,
  type Kopecks,
  type ScheduledPosition,
} from '@lepta/domain';
import { requireNoHold } from '../core/commands/authorise';
import type { Handler } from '../core/commands/handlers';
import { codeFor } from '../core/messaging/codeMessages';
import { newId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { scheduleKey, scheduleOf } from '../portfolio/schedules';
import { matchOffers } from './matching';
import { requireSettledLoan } from './offers';

async function sellablePositions(work: Work, ids: string[], sellerId: string): Promise<ScheduledPosition[]> {
  await work.load(ids.map((id) => ['positions', id]));
  const positions = await Promise.all(ids.map((id) => work.need('positions', id)));
  if (positions.some(({ investorId }) => investorId !== sellerId)) refuse({ reason: 'not-found' });
  await work.load(
    positions.flatMap((each) => [['jobQueues', loanQueue(each.loanId)] as const, scheduleKey(each)]),
  );
  for (const position of positions) {
    await requireSettledLoan(work, position);
    const refusal = listingRefusal(position, work.today);
    if (refusal) refuse(refusal);
  }
  return Promise.all(
    positions.map(async (position) => ({ position, schedule: await scheduleOf(work, position) })),
  );
}

export interface Listing extends ScheduledPosition {
  /** How much of it, if not all. It must be within `partRange`. */
  principal?: Kopecks;
}

/** Puts positions on the market, and returns their offers' ids. The caller has checked that each may be sold. */
export function draftListing(
  work: Work,
  positions: readonly Listing[],
  asking: Asking,
  cashOutId?: string,
): string[] {
  const offerIds = positions.map(({ position, schedule, principal = position.principalOutstanding }) => {
    const id = newId();
    const offer = {
      id,
      pricePercent: asking.pricePercent,
      ...(principal < position.principalOutstanding && { lo: cutFor(position, schedule, principal) }),
    };
    const listed = { position: offeredClaim({ ...position, offer }, schedule), schedule };
    work.create('marketOffers', {
      ...newOffer(id, listed, asking, work.now),
      ...(cashOutId && { cashOutId }),
    });
    work.update('positions', position.id, { offer });
    return id;
  });
  matchOffers(work, offerIds);
  return offerIds;
}

export const listOffer: Handler<'listOffer'> = {
  async decide(work, { positionIds, pricePercent }, seller) {
    requireNoHold(seller, work.now);
    const positions = await sellablePositions(work, positionIds, seller.id);
    const asking = {
      pricePercent,
      feePercent: tariffOf(await work.get('settings', 'operator')).sellerFeePercent,
    };
    const quote = quoteSale(positions, asking, work.today);
    return {
      quote,
      purpose: codeFor.sale({ amount: quote.price }),
      apply: () => ({ offerIds: draftListing(work, positions, asking) }),
    };
  },
};
