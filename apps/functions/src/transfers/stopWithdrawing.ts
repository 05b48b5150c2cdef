import type { StopCause } from '@lepta/domain';
import { notifyAndSend } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import { endCashOutOf } from './cashOuts';

/** What has gathered stays in the wallet, free for any use. */
export async function stopStanding(work: Work, userId: string, because: StopCause | 'owner'): Promise<void> {
  if ((await work.get('standingWithdrawals', userId))?.status !== 'running') return;
  work.update('standingWithdrawals', userId, { status: 'stopped', stoppedBecause: because, nextOn: null });
  work.update('wallets', userId, { standing: null });
  if (because !== 'owner') notifyAndSend(work, userId, { kind: 'standing-withdrawal-stopped', because });
}

/** Stops whatever sends an investor's money to the bank without a new code, and tells them why. */
export async function stopWithdrawing(work: Work, userId: string, because: StopCause): Promise<void> {
  await stopStanding(work, userId, because);
  await endCashOutOf(work, userId, because);
}
