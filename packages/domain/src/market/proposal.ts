import type { Day } from '../calendar';
import {
  checkPurchase,
  perLoanMaximum,
  remainingYearlyLimit,
  type Buyer,
  type LimitRefusal,
} from '../investing/limits';
import type { Kopecks } from '../money';
import type { Schedule } from '../servicing/versions';
import { spendable } from '../wallet/debt';
import type { MarketOffer } from './model';
import { partRange } from './parts';
import { costOfPart, largestPart } from './pricing';

export interface ProposedPurchase {
  /** 0 if the limits allow nothing. */
  principal: Kopecks;
  /** The limit that any more would break. Null if the whole offer fits. */
  boundBy: LimitRefusal | null;
}

/** The most of an offer that a buyer's limits allow, who holds `held` of its loan already. */
export function proposePurchase(
  buyer: Buyer & { held: Kopecks },
  offer: MarketOffer,
  schedule: Schedule,
  today: Day,
): ProposedPurchase {
  const { wallet, held } = buyer;
  const cost = Math.min(spendable(wallet), remainingYearlyLimit(buyer, today) ?? Infinity);
  const principal = largestPart(offer, schedule, { cost, principal: perLoanMaximum(wallet) - held }, today);
  const range = partRange(offer, schedule);
  const next =
    range && principal < range.max ? Math.max(range.min, principal + 1) : offer.principalOutstanding;
  const more = { cost: costOfPart(offer, schedule, next, today), principal: next, held };
  return { principal, boundBy: checkPurchase(buyer, more, today) };
}
