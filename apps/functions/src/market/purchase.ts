import {
  availableOf,
  canBuyPart,
  cashOutLastDay,
  checkPurchase,
  heldUntil,
  holderId,
  isInstallmentDue,
  loanQueue,
  MIN_INVESTMENT,
  offeredClaim,
  quotePurchase,
  refuse,
  Refused,
  saleOf,
  sum,
  type Account,
  type Kopecks,
  type MarketOffer,
  type Position,
  type PurchaseQuote,
  type Refusal,
  type Sale,
  type ScheduledPosition,
  type User,
} from '@lepta/domain';
import { requireNeed, requireNoHold, standingRefusal } from '../core/commands/authorise';
import type { StoredName } from '../core/store/collections';
import type { Work } from '../core/store/work';
import { isOwnLoan } from '../investing/prospects';
import { scheduleKey, scheduleOf } from '../portfolio/schedules';
import { requireSettledLoan } from './offers';

export interface PurchaseOrder {
  offerId: string;
  buyer: User;
  /** How much of the offer's principal, if not whatever is left of it. */
  principal?: Kopecks | undefined;
  /** The account that pays and how much of it may be spent, if not the buyer's available money. */
  paying?: { account: Account; balance: Kopecks };
}

/** A purchase that has passed every check. Draft it before preparing another of the same offer or buyer. */
export interface PreparedPurchase extends ScheduledPosition {
  offer: MarketOffer;
  buyerId: string;
  from: Account;
  quote: PurchaseQuote;
  sale: Sale;
}

type Key = readonly [StoredName, string];

const offerKeys = (offer: MarketOffer): Key[] => [
  ['users', offer.sellerId],
  ['positions', offer.positionId],
  ['jobQueues', loanQueue(offer.loanId)],
  ['loanFiles', offer.loanId],
  scheduleKey(offer),
  ...(offer.cashOutId ? [['cashOuts', offer.cashOutId] as const] : []),
];

const buyerKeys = ({ loanId }: MarketOffer, buyerId: string): Key[] => [
  ['wallets', buyerId],
  ['holders', holderId(loanId, buyerId)],
];

/**
 * Comes before several purchases in one unit of work, and fetches in one round trip what they read. That includes
 * the summary of whoever trades more than once: unread, it would take more increments than a commit may hold.
 */
export async function loadPurchases(
  work: Work,
  purchases: readonly { offer: MarketOffer; buyerId: string }[],
): Promise<void> {
  const parties = purchases.flatMap(({ offer, buyerId }) => [offer.sellerId, buyerId]).sort();
  await work.load([
    ['settings', 'operator'],
    ...parties.filter((id, index) => id === parties[index - 1]).map((id): Key => ['summaries', id]),
    ...purchases.flatMap(({ offer, buyerId }): Key[] => [
      ['marketOffers', offer.id],
      ['loans', offer.loanId],
      ['profiles', buyerId],
      ['companies', buyerId],
      ...offerKeys(offer),
      ...buyerKeys(offer, buyerId),
      ...(offer.feePercent > 0 ? [['wallets', offer.sellerId] as const] : []),
    ]),
  ]);
}

/** Its offers stay open until a job takes them off. A trade writes the cash-out, so it cannot pass an ending. */
async function isCashOutOver(work: Work, { cashOutId }: MarketOffer): Promise<boolean> {
  if (!cashOutId) return false;
  const cashOut = await work.need('cashOuts', cashOutId);
  return cashOut.status !== 'running' || work.today > cashOutLastDay(cashOut);
}

async function positionOnOffer(work: Work, offer: MarketOffer, buyer: User): Promise<Position> {
  const { positionId, sellerId, loanId } = offer;
  const seller = await work.need('users', sellerId);
  if (standingRefusal(seller) || heldUntil(seller, work.now) || (await isCashOutOver(work, offer)))
    refuse({ reason: 'offer-unavailable' });
  const position = await work.need('positions', positionId);
  await requireSettledLoan(work, position);
  // Outside a transaction, the offer may have been read before it closed.
  if (position.offer?.id !== offer.id) refuse({ reason: 'offer-unavailable' });
  if (isInstallmentDue(position, work.today))
    refuse({ reason: 'installment-unpaid', companyName: position.companyName });
  if (sellerId === buyer.id) refuse({ reason: 'own-offer' });
  if (await isOwnLoan(work, loanId, buyer)) refuse({ reason: 'own-loan' });
  return position;
}

/** The principal of a loan that an investor holds, with what this unit of work has bought for them. */
export async function principalHeld(work: Work, loanId: string, investorId: string): Promise<Kopecks> {
  if (!(await work.get('holders', holderId(loanId, investorId)))) return 0;
  const ofLoan = work.collection('positions').where('loanId', '==', loanId);
  await work.list(ofLoan.where('investorId', '==', investorId).where('sale', '==', null));
  const held = work
    .seen()
    .flatMap(({ collection, after }) => (collection === 'positions' && after ? (after as Position) : []))
    .filter((position) => position.loanId === loanId && position.investorId === investorId);
  return sum(held.map(({ principalOutstanding }) => principalOutstanding));
}

async function checkOrder(work: Work, order: PurchaseOrder): Promise<PreparedPurchase> {
  const { offerId, buyer, principal, paying } = order;
  requireNeed('legal-texts', buyer);
  requireNoHold(buyer, work.now);
  const offer = await work.get('marketOffers', offerId);
  if (offer?.status !== 'open') refuse({ reason: 'offer-unavailable' });
  await work.load([...offerKeys(offer), ...buyerKeys(offer, buyer.id)]);
  const position = await positionOnOffer(work, offer, buyer);
  const schedule = await scheduleOf(work, position);
  const claim = offeredClaim(position, schedule);
  if (principal !== undefined && !canBuyPart(claim, schedule, principal))
    refuse(
      principal < Math.min(MIN_INVESTMENT, claim.principalOutstanding)
        ? { reason: 'below-minimum', minimum: MIN_INVESTMENT }
        : { reason: 'offer-unavailable' },
    );

  const quote = quotePurchase(claim, schedule, offer.pricePercent, work.today, principal);
  const wallet = await work.need('wallets', buyer.id);
  const refusal = checkPurchase(
    { investorType: buyer.investorType, wallet: paying ? { ...wallet, available: paying.balance } : wallet },
    {
      cost: quote.total,
      principal: quote.principal,
      held: await principalHeld(work, offer.loanId, buyer.id),
    },
    work.today,
  );
  if (refusal) refuse(refusal);
  const sale = saleOf(claim, schedule, offer, work.today, principal);
  const from = paying?.account ?? availableOf(buyer.id);
  return { offer, position, schedule, buyerId: buyer.id, from, quote, sale };
}

/** Every check on buying an offer, whole or in part. It drafts nothing: `draftTrade` does. */
export async function preparePurchase(
  work: Work,
  order: PurchaseOrder,
): Promise<PreparedPurchase | { refusal: Refusal }> {
  try {
    return await checkOrder(work, order);
  } catch (error) {
    if (error instanceof Refused) return { refusal: error.refusal };
    throw error;
  }
}
