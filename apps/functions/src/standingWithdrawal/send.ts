import {
  earmarked,
  refuse,
  STANDING_MINIMUM,
  turnAfter,
  type Kopecks,
  type Refusal,
  type StandingTurn,
  type StandingWait,
  type StandingWithdrawal,
} from '@lepta/domain';
import { commitEach } from '../core/jobs/commitEach';
import { notify } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import type { Sweep } from '../core/sweeps';
import { stopStanding } from '../transfers/stopWithdrawing';
import { prepareWithdrawal, stopCauseOf, withdrawalAccount } from '../wallet/prepareWithdrawal';

const TURNS_KEPT = 12;

/** Dates that were missed make one turn. A turn that sent nothing is kept only while it is the latest. */
function endTurn(work: Work, order: StandingWithdrawal, turn: Omit<StandingTurn, 'date'>): void {
  const earlier = order.turns.filter(({ payoutId }) => payoutId);
  work.update('standingWithdrawals', order.id, {
    nextOn: turnAfter(order, work.today),
    turns: [{ ...turn, date: work.today }, ...earlier].slice(0, TURNS_KEPT),
  });
}

function wait(work: Work, order: StandingWithdrawal, amount: Kopecks, because: StandingWait): void {
  const [last] = order.turns;
  const isNews = last?.outcome !== because || last.amount !== amount;
  endTurn(work, order, { amount, outcome: because, payoutId: null });
  if (isNews && (amount > 0 || because === 'cash-out'))
    notify(work, order.id, {
      kind: 'standing-withdrawal-waits',
      because,
      nextOn: turnAfter(order, work.today),
    });
}

const stopFor = (work: Work, userId: string, refusal: Refusal): Promise<void> =>
  stopStanding(work, userId, stopCauseOf(refusal) ?? refuse(refusal));

/** Every outcome writes the order that it read, so of two runs at once only one commits. */
async function takeTurn(work: Work, userId: string): Promise<void> {
  const order = await work.need('standingWithdrawals', userId);
  if (!order.nextOn || order.nextOn > work.today) return;
  await work.load([
    ['users', userId],
    ['profiles', userId],
    ['wallets', userId],
  ]);
  const user = await work.need('users', userId);
  const { refusal } = await withdrawalAccount(work, user, order.account);
  if (refusal) return stopFor(work, userId, refusal);

  const wallet = await work.need('wallets', userId);
  const amount = earmarked(wallet);
  if (wallet.cashOutId) return wait(work, order, amount, 'cash-out');
  if (amount < STANDING_MINIMUM) return wait(work, order, amount, 'too-small');

  const withdrawal = await prepareWithdrawal(work, user, amount, {
    origin: 'standing',
    account: order.account,
  });
  if (withdrawal.refusal) return stopFor(work, userId, withdrawal.refusal);
  endTurn(work, order, { amount, outcome: 'sent', payoutId: await withdrawal.queue() });
  work.update('wallets', userId, { gathered: { principal: 0, income: 0 } });
  notify(work, userId, { kind: 'standing-withdrawal-sent', amount });
}

export const sendStandingWithdrawals: Sweep = {
  schedule: 'everyHour',
  hours: [8],
  run: (context) =>
    commitEach(
      context,
      context.store.collection('standingWithdrawals').where('nextOn', '<=', context.today).orderBy('nextOn'),
      (work, { id }) => takeTurn(work, id),
    ),
};
