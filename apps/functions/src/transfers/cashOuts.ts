import { cashedOut, type CashOut, type CashOutEnd, type Payout, type StopCause } from '@lepta/domain';
import { enqueue } from '../core/jobs/handler';
import { notifyAndSend } from '../core/messaging/notify';
import type { Work } from '../core/store/work';

export const cashOutQueue = (userId: string): string => `cash-out-${userId}`;

/** Drafts the job that brings a cash-out's offers in line with it. */
export const queueCashOut = (work: Work, { id, userId }: CashOut): void =>
  enqueue(work, cashOutQueue(userId), { kind: 'cash-out', cashOutId: id });

const RAN_ITS_COURSE: readonly CashOutEnd[] = ['reached', 'nothing-left', 'loss-limit', 'expired'];

/** Not for an investor who has left, nor after an interruption: it would spend what was raised for the bank. */
const resumesAutoInvest = ({ amount }: CashOut, because: CashOutEnd): boolean =>
  because === 'stopped' || (amount !== null && RAN_ITS_COURSE.includes(because));

function announceEnd(
  work: Work,
  cashOut: CashOut,
  because: Exclude<CashOutEnd, 'stopped'>,
  autoInvestOff = false,
): void {
  const { id: cashOutId, userId } = cashOut;
  notifyAndSend(work, userId, {
    kind: 'cash-out-ended',
    cashOutId,
    because,
    amount: cashedOut(cashOut),
    ...(autoInvestOff && { autoInvestOff }),
  });
}

export async function endCashOut(work: Work, cashOut: CashOut, because: CashOutEnd): Promise<void> {
  const { id, userId } = cashOut;
  const none = { count: 0, amount: 0 };
  work.update('cashOuts', id, {
    status: 'ended',
    endedBecause: because,
    endedAt: work.now,
    listed: none,
    waiting: none,
  });
  work.update('wallets', userId, { cashOutId: null });
  if ((await work.get('autoInvestSettings', userId))?.paused) {
    const enabled = resumesAutoInvest(cashOut, because);
    work.update('autoInvestSettings', userId, { enabled, paused: false });
  }
  queueCashOut(work, cashOut);
  if (because !== 'stopped') announceEnd(work, cashOut, because);
}

export async function endCashOutOf(work: Work, userId: string, cause: StopCause | 'stopped'): Promise<void> {
  const id = (await work.get('wallets', userId))?.cashOutId;
  const because = cause === 'account-refused' ? 'payout-failed' : cause;
  if (id) await endCashOut(work, await work.need('cashOuts', id), because);
}

/** It would lend the money that was meant for the bank. Says whether it was on, or only paused. */
async function switchOffAutoInvest(work: Work, userId: string): Promise<boolean> {
  const settings = await work.get('autoInvestSettings', userId);
  if (!settings?.enabled && !settings?.paused) return false;
  work.update('autoInvestSettings', userId, { enabled: false, paused: false });
  return true;
}

/** Keeps a cash-out true when one of its transfers comes back, or turns out to have been paid after all. */
export async function noteCashOutTransfer(work: Work, payout: Payout, returned: boolean): Promise<void> {
  if (payout.origin !== 'cash-out') return;
  const all = await work.list(work.collection('cashOuts').where('userId', '==', payout.userId));
  const cashOut = all.find(({ transfers }) =>
    transfers.some((each) => each.payoutId === payout.id && each.returned !== returned),
  );
  if (!cashOut) return;
  const { id, userId, amount, status, endedBecause } = cashOut;
  const transfers = cashOut.transfers.map((each) =>
    each.payoutId === payout.id ? { ...each, returned } : each,
  );
  const changed = { ...cashOut, transfers };
  work.update('cashOuts', id, { transfers });
  if (returned && status === 'running') {
    await endCashOut(work, changed, 'payout-failed');
  } else if (returned) {
    if (endedBecause === 'reached') work.update('cashOuts', id, { endedBecause: 'payout-failed' });
    announceEnd(work, changed, 'payout-failed', await switchOffAutoInvest(work, userId));
  } else if (endedBecause === 'payout-failed' && amount !== null && cashedOut(changed) >= amount) {
    work.update('cashOuts', id, { endedBecause: 'reached' });
    announceEnd(work, changed, 'reached');
  }
}
