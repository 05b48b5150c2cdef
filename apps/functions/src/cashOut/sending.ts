import assert from 'node:assert';
import {
  CASH_OUT,
  cashedOut,
  cashOutLastDay,
  spendable,
  sum,
  type CashOut,
  type CashOutEnd,
  type Kopecks,
} from '@lepta/domain';
import { notify } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import { endCashOut, endCashOutOf } from '../transfers/cashOuts';
import { prepareWithdrawal, stopCauseOf, withdrawalAccount } from '../wallet/prepareWithdrawal';

const leftToSend = (cashOut: CashOut): Kopecks =>
  Math.max(0, (cashOut.amount ?? Infinity) - cashedOut(cashOut));

/** An investor who withdraws the proceeds by hand has them, so nothing is sold a second time in their place. */
async function countOtherWithdrawals(work: Work, cashOut: CashOut): Promise<CashOut> {
  const { id, userId, transfers, createdAt } = cashOut;
  const rows = await work.list(
    work
      .collection('transactions')
      .where('userId', '==', userId)
      .where('type', '==', 'withdrawal')
      .where('createdAt', '>', createdAt)
      .orderBy('createdAt', 'desc'),
  );
  const own = new Set(transfers.map(({ rowId }) => rowId));
  const others = rows.filter((row) => row.to === 'payouts' && !own.has(row.id) && !row.withdrawal?.failure);
  const withdrawnOtherwise = sum(others.map(({ amount }) => amount));
  if (withdrawnOtherwise !== cashOut.withdrawnOtherwise) work.update('cashOuts', id, { withdrawnOtherwise });
  return { ...cashOut, withdrawnOtherwise };
}

/** Sends as much of the sum as the wallet holds, unless that is under `least`. */
async function send(work: Work, cashOut: CashOut, least: Kopecks): Promise<CashOut> {
  const { id, userId, account } = cashOut;
  const amount = Math.min(leftToSend(cashOut), spendable(await work.need('wallets', userId)));
  if (amount === 0 || amount < least) return cashOut;
  const user = await work.need('users', userId);
  const withdrawal = await prepareWithdrawal(work, user, amount, { origin: 'cash-out', account });
  if (withdrawal.refusal) return cashOut;

  const payoutId = await withdrawal.queue();
  const { rowId } = await work.need('payouts', payoutId);
  assert(rowId);
  const transfers = [...cashOut.transfers, { payoutId, rowId, amount, day: work.today, returned: false }];
  work.update('cashOuts', id, { transfers });
  return { ...cashOut, transfers };
}

/** Sends what has gathered, however little, and ends. */
export async function finish(work: Work, cashOut: CashOut, because: CashOutEnd): Promise<void> {
  const after = await send(work, await countOtherWithdrawals(work, cashOut), 0);
  await endCashOut(work, after, leftToSend(after) === 0 ? 'reached' : because);
}

/** Sends money that is worth a transfer, and ends a cash-out that is over. Returns it if it still runs. */
export async function sendWhatIsDue(work: Work, id: string): Promise<CashOut | null> {
  const stored = await work.need('cashOuts', id);
  if (stored.status !== 'running') return null;
  const { userId, account, transfers } = stored;
  // The wallet is read before the withdrawals, so one that is made in between fails a commit that sends.
  await work.load([
    ['users', userId],
    ['profiles', userId],
    ['wallets', userId],
  ]);
  const { refusal } = await withdrawalAccount(work, await work.need('users', userId), account);
  const cause = refusal && stopCauseOf(refusal);
  if (cause) {
    await endCashOutOf(work, userId, cause);
    return null;
  }
  if (work.today > cashOutLastDay(stored)) {
    await finish(work, stored, 'expired');
    return null;
  }

  const before = await countOtherWithdrawals(work, stored);
  const worthwhile = transfers.at(-1)?.day === work.today ? CASH_OUT.promptTransfer : CASH_OUT.dailyTransfer;
  const after = await send(work, before, Math.min(worthwhile, leftToSend(before)));
  if (leftToSend(after) === 0) {
    await endCashOut(work, after, 'reached');
    return null;
  }
  const amount = cashedOut(after) - cashedOut(before);
  if (amount > 0) notify(work, userId, { kind: 'cash-out-sent', cashOutId: id, amount });
  return after;
}
