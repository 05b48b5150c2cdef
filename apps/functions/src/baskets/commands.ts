import {
  availableOf,
  checkPurchase,
  costOfLegs,
  gatheredWithin,
  heldOf,
  heldUntil,
  isPublished,
  MIN_INVESTMENT,
  percentOf,
  refuse,
  sum,
  type BasketLeg,
  type BasketQuote,
  type Gathered,
  type Kopecks,
  type LegOrder,
  type Wallet,
} from '@lepta/domain';
import { borrowerName } from '../core/borrowerName';
import { requireNoHold } from '../core/commands/authorise';
import type { Handler } from '../core/commands/handlers';
import { countHourly } from '../core/commands/rateLimit';
import { enqueue } from '../core/jobs/handler';
import { post } from '../core/ledger/post';
import { codeFor } from '../core/messaging/codeMessages';
import { newId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { freeExcessTax } from '../tax/settle';
import { planOf, termsOf } from './plan';
import { readSupply } from './supply';

export const PLANS_AN_HOUR = 200;

export const planBasket: Handler<'planBasket'> = async ({ store, now, today }, wish, { id, user }) => {
  if (!user) refuse({ reason: 'forbidden' });
  if (wish.amount < MIN_INVESTMENT) refuse({ reason: 'below-minimum', minimum: MIN_INVESTMENT });
  await countHourly(store, 'basket-plans', id, PLANS_AN_HOUR, 'too-many-plans');
  const wallet = await store.need('wallets', id);
  const investor = { investorType: user.investorType, wallet, heldUntil: heldUntil(user, now) };
  return planOf(wish, investor, await readSupply(store.scratch(), id, termsOf(wish)), today);
};

function quoteOf(legs: readonly LegOrder[]): BasketQuote {
  const premiums = legs.flatMap(({ offer, principal }) =>
    offer ? Math.max(0, percentOf(principal, offer.pricePercent) - principal) : [],
  );
  const offers = premiums.length;
  return { total: costOfLegs(legs), loans: legs.length - offers, offers, premium: sum(premiums) };
}

async function describeLeg(work: Work, order: LegOrder): Promise<BasketLeg> {
  const loan = await work.get('loans', order.loanId);
  if (!loan || !isPublished(loan)) refuse({ reason: 'not-found' });
  return { ...order, companyName: await borrowerName(work, loan), rating: loan.rating, outcome: null };
}

function gatheredIn(total: Kopecks, { available, gathered }: Wallet): Gathered {
  const { principal = 0, income = 0 } = gathered ?? {};
  const left = gatheredWithin(available - total, gathered);
  return { principal: principal - (left.principal ?? 0), income: income - (left.income ?? 0) };
}

async function openBasket(work: Work, investorId: string, legs: BasketLeg[]): Promise<string> {
  const [id, total] = [newId(), costOfLegs(legs)];
  await freeExcessTax(work, investorId, total);
  const wallet = await work.need('wallets', investorId);
  work.create('baskets', {
    id,
    investorId,
    status: 'filling',
    legs,
    total,
    spent: 0,
    returned: 0,
    ...(wallet.standing && { gathered: gatheredIn(total, wallet) }),
    createdAt: work.now,
    finishedAt: null,
  });
  post(work, { id, type: 'hold', amount: total, from: availableOf(investorId), to: heldOf(investorId) });
  work.update('wallets', investorId, { basketId: id });
  enqueue(work, `basket-${investorId}`, { kind: 'fill-basket', basketId: id }, legs.length);
  return id;
}

export const buyBasket: Handler<'buyBasket'> = {
  async decide(work, { legs: orders }, user) {
    const { id, investorType } = user;
    const quote = quoteOf(orders);
    const wallet = await work.need('wallets', id);
    if (wallet.basketId) refuse({ reason: 'basket-filling' });
    // It would sell what the basket buys, at a loss.
    if (wallet.cashOutId) refuse({ reason: 'cashing-out' });
    if (quote.offers > 0) requireNoHold(user, work.now);
    const whole = { cost: quote.total, principal: 0, held: 0 };
    const refusal = checkPurchase({ investorType, wallet }, whole, work.today);
    if (refusal) refuse(refusal);

    await work.load(orders.map(({ loanId }) => ['loans', loanId]));
    const legs = await Promise.all(orders.map((order) => describeLeg(work, order)));
    return {
      quote,
      purpose: codeFor.basket({ amount: quote.total }),
      apply: async () => ({ basketId: await openBasket(work, wallet.id, legs) }),
    };
  },
  // A transaction would lock every loan only to read its name.
  commit: ({ store }, _input, { redeem }) => store.guarded(redeem),
};
