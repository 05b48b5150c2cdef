import { refuse, savedAccount, spendable, type Kopecks, type Wallet } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { commitEach } from '../core/jobs/commitEach';
import { notifyAndSend } from '../core/messaging/notify';
import type { Sweep } from '../core/sweeps';
import { settleTax } from '../tax/settle';
import { isPayable } from '../transfers/ownAccount';
import { ownerOf } from '../transfers/owners';
import { queuePayout } from '../transfers/queuePayout';

const leftBehindIn = (wallet: Wallet): Kopecks => (wallet.closed ? spendable(wallet) : 0);

/** It only queues the payout, which then needs two people like any other. */
export const payClosedWallet: Handler<'payClosedWallet'> = async (work, { userId }) => {
  const amount = leftBehindIn(await work.need('wallets', userId));
  if (amount === 0) refuse({ reason: 'nothing-left-behind' });
  const { name, inn } = await ownerOf(work, userId);
  const profile = await work.need('profiles', userId);
  const account = savedAccount(profile);
  if (!account || !(await isPayable(work, userId, account))) refuse({ reason: 'owner-left-no-account' });

  await settleTax(work, userId);
  work.update('wallets', userId, { ownerToldOf: 0 });
  const payoutId = await queuePayout(work, {
    kind: 'withdrawal',
    amount,
    payee: { ...account, name, inn },
    userId,
    accountChangedAt: profile.bankAccountChangedAt,
  });
  return { payoutId };
};

/** Tells the owner of a closed wallet what it holds, once for each sum. */
export const tellOfMoneyLeftBehind: Sweep = {
  schedule: 'everyHour',
  hours: [10],
  run: (context) =>
    commitEach(
      context,
      context.store
        .collection('wallets')
        .where('closed', '==', true)
        .where('available', '>', 0)
        .orderBy('available'),
      async (work, { id }) => {
        const wallet = await work.need('wallets', id);
        if (wallet.closed) await settleTax(work, id);
        const amount = leftBehindIn(wallet);
        if (amount === 0 || amount === wallet.ownerToldOf) return;
        work.update('wallets', id, { ownerToldOf: amount });
        notifyAndSend(work, id, { kind: 'money-left-behind', amount });
      },
    ),
};
