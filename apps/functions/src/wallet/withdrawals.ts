import {
  accountTail,
  checkWithdrawal,
  faultOf,
  refuse,
  savedAccount,
  SMALL_WITHDRAWALS,
} from '@lepta/domain';
import { refuseClosedBank } from '../directory/lookUp';
import { clientAccount } from '../transfers/ownAccount';
import { ownerOf } from '../transfers/owners';
import { queuePayout } from '../transfers/queuePayout';
import { requireNoHold } from '../core/commands/authorise';
import type { Handler } from '../core/commands/handlers';
import { perDay, requireRoom, takeTurn } from '../core/commands/rateLimit';
import { codeFor } from '../core/messaging/codeMessages';
import { notifyAndSend } from '../core/messaging/notify';

export const saveBankAccount: Handler<'saveBankAccount'> = {
  async decide(work, named, user) {
    requireNoHold(user, work.now);
    const details = await clientAccount(work, user, named);
    return {
      quote: details,
      purpose: codeFor.bankAccount(details),
      apply() {
        work.update('profiles', user.id, {
          bankBik: details.bik,
          bankAccount: details.account,
          bankName: details.bankName,
          bankCorrAccount: details.corrAccount,
          bankAccountChangedAt: work.now,
          bankAccountRefused: null,
        });
        notifyAndSend(work, user.id, {
          kind: 'bank-account-changed',
          accountTail: accountTail(details.account),
        });
        return null;
      },
    };
  },
};

export const withdraw: Handler<'withdraw'> = {
  async decide(work, { amount }, user) {
    requireNoHold(user, work.now);
    const userId = user.id;
    const { name, inn } = await ownerOf(work, userId);
    const profile = await work.need('profiles', userId);
    const wallet = await work.need('wallets', userId);
    const refusal = checkWithdrawal(wallet, amount);
    if (refusal) refuse(refusal);
    const isSmall = amount < SMALL_WITHDRAWALS.below && amount < wallet.available;
    const ceilings = isSmall ? [perDay(work, 'small-withdrawals', userId, SMALL_WITHDRAWALS.aDay)] : [];
    await requireRoom(work, ceilings, 'too-many-small-withdrawals');
    const account = savedAccount(profile) ?? refuse({ reason: 'no-bank-account' });
    if (profile.bankAccountRefused) refuse({ reason: 'bank-account-refused' });
    if (faultOf(user.kind, account)) refuse({ reason: 'saved-account-unfit' });
    await refuseClosedBank(work, account.bik);
    return {
      quote: { ...account, amount },
      purpose: codeFor.withdrawal({ amount, account: account.account }),
      async apply() {
        await takeTurn(work, ceilings);
        const payoutId = await queuePayout(work, {
          kind: 'withdrawal',
          amount,
          payee: { ...account, name, inn },
          userId,
          accountChangedAt: profile.bankAccountChangedAt,
        });
        return { payoutId };
      },
    };
  },
};
