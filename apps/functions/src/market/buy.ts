import assert from 'node:assert';
import {
  availableOf,
  buyPosition,
  checkPurchase,
  heldUntil,
  holderId,
  isFarFromPar,
  isInstallmentDue,
  isIssued,
  loanQueue,
  proceedsOf,
  quotePurchase,
  refuse,
  saleOf,
  sellPosition,
  standingOf,
  sum,
  yearOf,
  type Kopecks,
  type MarketOffer,
  type Position,
  type User,
} from '@lepta/domain';
import { requireNoHold, standingRefusal } from '../core/commands/authorise';
import type { Handler } from '../core/commands/handlers';
import { isOwnLoan } from '../investing/prospects';
import { post } from '../core/ledger/post';
import { codeFor } from '../core/messaging/codeMessages';
import { notify } from '../core/messaging/notify';
import { ASSIGNMENT_CLAUSES } from '../papers/contractClauses';
import { signContract } from '../papers/contractSigning';
import { addPosition, changePosition } from '../portfolio/positions';
import { scheduleKey, scheduleOf } from '../portfolio/schedules';
import { newId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { requireSettledLoan } from './offers';

async function positionOnOffer(work: Work, offer: MarketOffer, buyer: User): Promise<Position> {
  const { positionId, sellerId, loanId } = offer;
  if (offer.status !== 'open') refuse({ reason: 'offer-unavailable' });
  await work.load([
    ['users', sellerId],
    ['positions', positionId],
    ['jobQueues', loanQueue(loanId)],
    ['loanFiles', loanId],
    scheduleKey(offer),
  ]);
  const seller = await work.need('users', sellerId);
  if (standingRefusal(seller) || heldUntil(seller, work.now)) refuse({ reason: 'offer-unavailable' });
  const position = await work.need('positions', positionId);
  await requireSettledLoan(work, position);
  if (isInstallmentDue(position, work.today))
    refuse({ reason: 'installment-unpaid', companyName: position.companyName });
  if (sellerId === buyer.id) refuse({ reason: 'own-offer' });
  if (await isOwnLoan(work, loanId, buyer)) refuse({ reason: 'own-loan' });
  return position;
}

async function principalHeld(work: Work, loanId: string, investorId: string): Promise<Kopecks> {
  if (!(await work.get('holders', holderId(loanId, investorId)))) return 0;
  const held = work
    .collection('positions')
    .where('loanId', '==', loanId)
    .where('investorId', '==', investorId);
  return sum((await work.list(held.where('sale', '==', null))).map((each) => each.principalOutstanding));
}

async function signAssignment(work: Work, bought: Position): Promise<void> {
  const loan = await work.need('loans', bought.loanId);
  assert(isIssued(loan));
  const purchase = { standing: standingOf(bought), schedules: loan.servicing.schedules };
  await signContract(work, {
    id: bought.id,
    signerId: bought.investorId,
    clauses: ASSIGNMENT_CLAUSES,
    purchase,
  });
}

/** Drafts both sides of the trade, and returns the id of the buyer's position. */
async function trade(work: Work, offer: MarketOffer, position: Position, buyerId: string): Promise<string> {
  const { positionId, sellerId, loanId } = offer;
  const schedule = await scheduleOf(work, position);
  const sale = saleOf(position, schedule, offer, work.today);
  const bought = buyPosition(position, sale, { id: newId(), investorId: buyerId, createdAt: work.now });
  const amount = bought.purchasePrice;
  const proceeds = proceedsOf(sale);
  await signAssignment(work, bought);
  addPosition(work, { position: bought, schedule });
  changePosition(work, { position, schedule }, { position: sellPosition(position, sale), schedule });
  work.update('marketOffers', offer.id, { status: 'sold', proceeds, closedAt: work.now });
  work.add('wallets', buyerId, { investedByYear: { [yearOf(work.today)]: amount } });

  const about = { loanId, companyName: position.companyName, positionId };
  post(work, {
    ...about,
    positionId: bought.id,
    type: 'buy',
    amount,
    from: availableOf(buyerId),
    to: 'market',
  });
  post(work, { ...about, type: 'sell', amount, from: 'market', to: availableOf(sellerId) });
  if (sale.fee > 0) {
    // Only a debit needs the wallet read, so without a fee one seller's offers never wait for each other.
    await work.need('wallets', sellerId);
    post(work, { ...about, type: 'fee', amount: sale.fee, from: availableOf(sellerId), to: 'operator' });
  }
  if (isFarFromPar(offer.pricePercent))
    for (const id of [buyerId, sellerId]) work.update('wallets', id, { tradedOffParAt: work.now });
  notify(work, sellerId, { ...about, kind: 'offer-sold', amount: proceeds });
  return bought.id;
}

export const buyOffer: Handler<'buyOffer'> = {
  async decide(work, { offerId }, buyer) {
    requireNoHold(buyer, work.now);
    const { id: buyerId, investorType } = buyer;
    const offer = (await work.get('marketOffers', offerId)) ?? refuse({ reason: 'offer-unavailable' });
    const position = await positionOnOffer(work, offer, buyer);
    const quote = quotePurchase(position, await scheduleOf(work, position), offer.pricePercent, work.today);
    const [wallet, held] = await Promise.all([
      work.need('wallets', buyerId),
      principalHeld(work, offer.loanId, buyerId),
    ]);
    const refusal = checkPurchase(
      { investorType, wallet },
      { cost: quote.total, principal: quote.principal, held },
      work.today,
    );
    if (refusal) refuse(refusal);
    return {
      quote,
      purpose: codeFor.purchase({ amount: quote.total }),
      apply: async () => ({ positionId: await trade(work, offer, position, buyerId) }),
    };
  },
};
