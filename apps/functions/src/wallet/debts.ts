import { availableOf, debtOf, type Kopecks } from '@lepta/domain';
import { commitEach } from '../core/jobs/commitEach';
import { post } from '../core/ledger/post';
import { notifyAndSend } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import type { Sweep } from '../core/sweeps';
import { settleTax } from '../tax/settle';
import { latestAccountOf } from '../transfers/latestAccount';

/** Gives the operator back as much of a client's debt as their wallet holds after tax. */
export async function collectDebt(work: Work, userId: string): Promise<void> {
  if (!(await work.need('wallets', userId)).debt) return;
  await settleTax(work, userId);
  const { available, debt = 0 } = await work.need('wallets', userId);
  const amount = Math.min(available, debt);
  if (amount === 0) return;
  const linkedId = post(work, { type: 'debt', amount, from: availableOf(userId), to: 'operator' });
  post(work, { type: 'correction', amount, from: debtOf(userId), to: 'debtors', linkedId });
  work.update('wallets', userId, { inDebt: amount < debt });
}

/** Records that a wallet's owner owes what the operator's funds have just covered for it, and tells them. */
export async function addDebt(
  work: Work,
  walletId: string,
  amount: Kopecks,
  linkedId: string | null,
): Promise<void> {
  if (amount === 0) return;
  const userId = await latestAccountOf(work, walletId);
  post(work, { type: 'correction', amount, from: 'debtors', to: debtOf(userId), linkedId });
  work.update('wallets', userId, { inDebt: true });
  notifyAndSend(work, userId, { kind: 'debt-arose', amount });
  await collectDebt(work, userId);
}

/** A debt that arose after an account was closed follows its owner to their new one. */
export async function carryDebt(work: Work, closedUserId: string, userId: string): Promise<void> {
  const { debt: amount } = await work.need('wallets', closedUserId);
  if (!amount) return;
  post(work, { type: 'correction', amount, from: debtOf(closedUserId), to: debtOf(userId) });
  work.update('wallets', closedUserId, { inDebt: false });
  work.update('wallets', userId, { inDebt: true });
}

/** Distributions, sales and imports credit a wallet without reading it. Until this runs, `spendable` holds the money. */
export const collectDebts: Sweep = {
  schedule: 'everyTwoMinutes',
  run: (context) =>
    commitEach(
      context,
      context.store
        .collection('wallets')
        .where('inDebt', '==', true)
        .where('available', '>', 0)
        .orderBy('available'),
      (work, { id }) => collectDebt(work, id),
    ),
};
