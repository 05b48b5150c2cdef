import {
  isInstallmentDue,
  loanQueue,
  type Asking,
  type MarketOffer,
  type ScheduledPosition,
} from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import { isQueueBusy } from '../core/jobs/handler';
import type { Reader } from '../core/store/store';
import type { Work } from '../core/store/work';
import { draftListing, type Listing } from '../market/list';
import { draftRepricing } from '../market/reprice';
import { draftWithdrawal } from '../market/withdraw';
import type { Candidate } from './lots';

export const OFFERS_A_COMMIT = 100;

/** The principal of a position that should be on offer, where that or the price differs from what is. */
export type Change = Candidate & Required<Listing>;

export const openOffers = (reader: Reader, cashOutId: string): Query<MarketOffer> =>
  reader.collection('marketOffers').where('cashOutId', '==', cashOutId).where('status', '==', 'open');

/** Returns how many it has taken off the market. */
export async function withdrawSomeOffers(work: Work, cashOutId: string): Promise<number> {
  const offers = await work.list(openOffers(work, cashOutId).limit(OFFERS_A_COMMIT));
  for (const offer of offers) draftWithdrawal(work, offer, 'cash-out');
  return offers.length;
}

function isAsSeen(work: Work, { position: seen }: ScheduledPosition): boolean {
  const now = work.peek('positions', seen.id);
  return now?.step === seen.step && now.hi === seen.hi && !now.sale && now.offer?.id === seen.offer?.id;
}

/** Drafts the changes, and returns those that must wait: their position has moved on, or cannot be listed now. */
export async function draftChanges(
  work: Work,
  cashOutId: string,
  changes: readonly Change[],
  asking: Asking,
): Promise<Change[]> {
  await work.load(
    changes.flatMap(({ position: { id, loanId, offer }, listed, principal }) => [
      ['positions', id] as const,
      ...(offer ? [['marketOffers', offer.id] as const] : []),
      ...(listed === principal ? [] : [['jobQueues', loanQueue(loanId)] as const]),
    ]),
  );
  const [toList, putOff]: [Change[], Change[]] = [[], []];
  const toReprice: MarketOffer[] = [];
  for (const change of changes) {
    const { position, listed, principal } = change;
    const offer = position.offer && (await work.need('marketOffers', position.offer.id));
    if (!isAsSeen(work, change) || (offer && offer.cashOutId !== cashOutId)) putOff.push(change);
    else if (offer && listed === principal) toReprice.push(offer);
    else {
      if (offer) draftWithdrawal(work, offer, 'cash-out');
      if (principal === 0) continue;
      const waits =
        isInstallmentDue(position, work.today) || (await isQueueBusy(work, loanQueue(position.loanId)));
      (waits ? putOff : toList).push(change);
    }
  }
  if (toReprice.length > 0) await draftRepricing(work, toReprice, asking.pricePercent, cashOutId);
  if (toList.length > 0) draftListing(work, toList, asking, cashOutId);
  return putOff;
}
