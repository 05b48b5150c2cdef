import {
  accountTail,
  canChangePayoutAccount,
  isRated,
  quoteTerms,
  refuse,
  stageOf,
  tariffOf,
} from '@lepta/domain';
import { clientAccount } from '../transfers/ownAccount';
import { requireNoHold } from '../core/commands/authorise';
import type { Handler } from '../core/commands/handlers';
import { codeFor } from '../core/messaging/codeMessages';
import { notifyAndSend } from '../core/messaging/notify';
import { LOAN_CLAUSES } from '../papers/contractClauses';
import { signContract } from '../papers/contractSigning';
import { ownLoan, underReview } from './application';

export const acceptTerms: Handler<'acceptTerms'> = {
  async decide(work, { loanId, account: named }, user) {
    requireNoHold(user, work.now);
    const loan = underReview(await ownLoan(work, loanId, user.id));
    if (!isRated(loan)) refuse({ reason: 'terms-not-offered' });
    if (stageOf(loan) === 'accepted') refuse({ reason: 'terms-already-accepted' });
    const account = await clientAccount(work, user, named);
    const terms = quoteTerms(loan, tariffOf(await work.get('settings', 'operator')));
    return {
      quote: { ...terms, account },
      purpose: codeFor.loanTerms(loan),
      async apply() {
        await signContract(work, { id: loanId, signerId: user.id, clauses: LOAN_CLAUSES });
        work.update('loans', loanId, {
          termsAcceptedAt: work.now,
          fee: terms.fee,
          lateChargeRate: terms.lateChargeRate,
        });
        work.update('loanFiles', loanId, { payoutAccount: account });
        return null;
      },
    };
  },
};

export const changePayoutAccount: Handler<'changePayoutAccount'> = {
  async decide(work, { loanId, account: named }, user) {
    requireNoHold(user, work.now);
    const loan = await ownLoan(work, loanId, user.id);
    if (!canChangePayoutAccount(loan)) refuse({ reason: 'payout-account-locked' });
    const account = await clientAccount(work, user, named);
    return {
      quote: { account },
      purpose: codeFor.payoutAccount(account),
      apply() {
        work.update('loanFiles', loanId, {
          payoutAccount: account,
          payoutAccountChangedAt: work.now,
          payoutFailure: null,
        });
        notifyAndSend(work, user.id, {
          kind: 'bank-account-changed',
          accountTail: accountTail(account.account),
        });
        return null;
      },
    };
  },
};
