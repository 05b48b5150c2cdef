import { CASH_OUT, confirmedAccount, refuse } from '@lepta/domain';
import { estimateAutoBuying } from '../autoBuy/estimate';
import { requireNeed } from '../core/commands/authorise';
import type { Handler } from '../core/commands/handlers';
import { countHourly } from '../core/commands/rateLimit';
import { codeFor } from '../core/messaging/codeMessages';
import type { Context } from '../core/services';
import { newId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { cancelHeld } from '../investing/reservations';
import { endCashOut, queueCashOut } from '../transfers/cashOuts';
import { withdrawalAccount } from '../wallet/prepareWithdrawal';
import { tally, tallyLots } from './holdings';
import { withdrawSomeOffers } from './offers';
import { obstaclesOf, planOf } from './plan';
import { sendWhatIsDue } from './sending';

/** A plan reads the whole portfolio. Asking for a code has a count of its own, so trying figures never blocks it. */
const countPlan = ({ store }: Context, name: string, userId: string): Promise<void> =>
  countHourly(store, name, userId, CASH_OUT.plansAnHour, 'too-many-cash-out-plans');

async function requireIdleWallet(work: Work, userId: string): Promise<void> {
  const { cashOutId, basketId } = await work.need('wallets', userId);
  if (cashOutId) refuse({ reason: 'cash-out-running' });
  // A plan would miss the held money and what it is about to buy.
  if (basketId) refuse({ reason: 'basket-filling' });
}

export const planCashOut: Handler<'planCashOut'> = async (context, order, { id }) => {
  await countPlan(context, 'cash-out-plans', id);
  const { lots, ...plan } = await context.store.atOneInstant(async (work) => {
    await requireIdleWallet(work, id);
    const planned = await planOf(work, id, order);
    return {
      ...planned.figures,
      lots: planned.lots,
      blocked: await obstaclesOf(work, id, planned),
      debt: (await work.need('wallets', id)).debt ?? 0,
      pausesAutoInvest: (await work.get('autoInvestSettings', id))?.enabled ?? false,
    };
  });
  const listings = lots.map((lot) => ({ ...lot, principal: lot.sale.principal }));
  const buyers = await estimateAutoBuying(context, listings, plan);
  return { ...plan, buyers, waiting: tallyLots(lots.filter(({ waits }) => waits)) };
};

export const startCashOut: Handler<'startCashOut'> = {
  beforeQuote: (context, user) => countPlan(context, 'cash-out-quotes', user.id),
  // A transaction would lock every position and its loan's schedule.
  commit: ({ store }, _order, { redeem }) => store.guarded(redeem),
  async decide(work, order, user) {
    const userId = user.id;
    await requireIdleWallet(work, userId);
    const payable = await withdrawalAccount(work, user);
    if (payable.refusal) refuse(payable.refusal);
    const { account } = payable;
    const { figures, cancelled, lots } = await planOf(work, userId, order);
    if (figures.total === 0) refuse({ reason: 'nothing-to-cash-out' });
    if (lots.length > 0) requireNeed('legal-texts', user);

    return {
      quote: { ...figures, account },
      purpose: codeFor.cashOut(order),
      async apply() {
        const id = newId();
        const { debt = 0 } = await work.need('wallets', userId);
        work.create('cashOuts', {
          ...{ id, userId, ...figures },
          account: confirmedAccount(account),
          status: 'running',
          endedBecause: null,
          mostToRaise: order.amount && order.amount + debt,
          pricePercent: CASH_OUT.startPercent,
          listed: tally([]),
          waiting: tally([]),
          sold: { principal: 0, proceeds: 0, loss: 0 },
          transfers: [],
          withdrawnOtherwise: 0,
          review: null,
          createdAt: work.now,
          endedAt: null,
        });
        work.update('wallets', userId, { cashOutId: id });
        if ((await work.get('autoInvestSettings', userId))?.enabled)
          work.update('autoInvestSettings', userId, { enabled: false, paused: true });
        for (const reservation of cancelled) cancelHeld(work, reservation);
        const running = await sendWhatIsDue(work, id);
        if (running) queueCashOut(work, running);
        return { cashOutId: id };
      },
    };
  },
};

/** Its job takes off whatever offers one commit cannot. */
export const stopCashOut: Handler<'stopCashOut'> = ({ store }, { cashOutId }, caller) =>
  store.guarded(async (work) => {
    const cashOut = await work.need('cashOuts', cashOutId);
    if (cashOut.userId !== caller.id) refuse({ reason: 'not-found' });
    if (cashOut.status === 'running') await endCashOut(work, cashOut, 'stopped');
    await withdrawSomeOffers(work, cashOutId);
    return null;
  });
