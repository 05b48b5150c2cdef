import { accountTail, isSavedAccount, refuse } from '@lepta/domain';
import { clientAccount } from '../transfers/ownAccount';
import { stopWithdrawing } from '../transfers/stopWithdrawing';
import { requireNoHold } from '../core/commands/authorise';
import type { Handler } from '../core/commands/handlers';
import { codeFor } from '../core/messaging/codeMessages';
import { notifyAndSend } from '../core/messaging/notify';
import { releaseRefunds } from '../transfers/cameBack';
import { prepareWithdrawal } from './prepareWithdrawal';

export const saveBankAccount: Handler<'saveBankAccount'> = {
  async decide(work, named, user) {
    requireNoHold(user, work.now);
    const details = await clientAccount(work, user, named);
    return {
      quote: details,
      purpose: codeFor.bankAccount(details),
      async apply() {
        if (!isSavedAccount(await work.need('profiles', user.id), details))
          await stopWithdrawing(work, user.id, 'new-bank-account');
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
  changesSummary: true,
  async decide(work, { amount }, user) {
    const withdrawal = await prepareWithdrawal(work, user, amount);
    if (withdrawal.refusal) refuse(withdrawal.refusal);
    const { account, queue } = withdrawal;
    return {
      quote: { ...account, amount },
      purpose: codeFor.withdrawal({ amount, account: account.account }),
      async apply() {
        await releaseRefunds(work, user.id, amount);
        return { payoutId: await queue() };
      },
    };
  },
};
