import {
  checkWithdrawal,
  confirmedAccount,
  faultOf,
  savedAccount,
  SMALL_WITHDRAWALS,
  spendable,
  type BankDetails,
  type ConfirmedAccount,
  type Kopecks,
  type Refusal,
  type StopCause,
  type User,
  type WithdrawalOrigin,
} from '@lepta/domain';
import { holdRefusal, standingRefusal } from '../core/commands/authorise';
import { perDay, roomRefusal, takeTurn } from '../core/commands/rateLimit';
import type { Work } from '../core/store/work';
import { isBankClosed } from '../directory/lookUp';
import { settleTax } from '../tax/settle';
import { ownerOf } from '../transfers/owners';
import { queuePayout } from '../transfers/queuePayout';

type Checked<Passed> = { refusal: Refusal } | ({ refusal: null } & Passed);

const isConfirmed = (account: BankDetails, { bankName, accountTail }: ConfirmedAccount): boolean =>
  account.bankName === bankName && confirmedAccount(account).accountTail === accountTail;

/** The account that an investor can be paid to now. If one was `confirmed` earlier, no other will do. */
export async function withdrawalAccount(
  work: Work,
  user: User,
  confirmed?: ConfirmedAccount,
): Promise<Checked<{ account: BankDetails }>> {
  const refusal = standingRefusal(user) ?? holdRefusal(user, work.now);
  if (refusal) return { refusal };
  const profile = await work.need('profiles', user.id);
  const account = savedAccount(profile);
  if (!account || (confirmed && !isConfirmed(account, confirmed)))
    return { refusal: { reason: 'no-bank-account' } };
  if (profile.bankAccountRefused) return { refusal: { reason: 'bank-account-refused' } };
  if (faultOf(user.kind, account)) return { refusal: { reason: 'saved-account-unfit' } };
  if (await isBankClosed(work, account.bik)) return { refusal: { reason: 'bank-closed' } };
  return { refusal: null, account };
}

/** Makes every check of a withdrawal, and drafts nothing until `queue` is called, which returns the payout's id. */
export async function prepareWithdrawal(
  work: Work,
  user: User,
  amount: Kopecks,
  automatic?: { origin: WithdrawalOrigin; account: ConfirmedAccount },
): Promise<Checked<{ account: BankDetails; queue(): Promise<string> }>> {
  const userId = user.id;
  const wallet = await work.need('wallets', userId);
  const isSmall = amount < SMALL_WITHDRAWALS.below && amount < spendable(wallet);
  const ceilings = isSmall ? [perDay(work, 'small-withdrawals', userId, SMALL_WITHDRAWALS.aDay)] : [];
  const refusal =
    holdRefusal(user, work.now) ??
    checkWithdrawal(wallet, amount) ??
    (await roomRefusal(work, ceilings, 'too-many-small-withdrawals'));
  if (refusal) return { refusal };
  const payable = await withdrawalAccount(work, user, automatic?.account);
  if (payable.refusal) return payable;

  return {
    ...payable,
    async queue() {
      const { name, inn } = await ownerOf(work, userId);
      await takeTurn(work, ceilings);
      await settleTax(work, userId);
      return queuePayout(work, {
        kind: 'withdrawal',
        amount,
        payee: { ...payable.account, name, inn },
        userId,
        accountChangedAt: (await work.need('profiles', userId)).bankAccountChangedAt,
        origin: automatic?.origin,
      });
    },
  };
}

const STOP_CAUSES: Partial<Record<Refusal['reason'], StopCause>> = {
  'identity-not-approved': 'frozen',
  'account-frozen': 'frozen',
  'money-held': 'new-sign-in',
  'no-bank-account': 'new-bank-account',
  'bank-account-refused': 'account-refused',
  'saved-account-unfit': 'account-refused',
  'bank-closed': 'account-refused',
};

/** Why a refusal ends a cash-out or a standing withdrawal. Null if it is only about this sum. */
export const stopCauseOf = ({ reason }: Refusal): StopCause | null => STOP_CAUSES[reason] ?? null;
