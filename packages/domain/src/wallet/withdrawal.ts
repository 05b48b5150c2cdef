import type { BankDetails, Payout } from '../bank/model';
import type { PersonProfile } from '../identity/model';
import { rubles, type Kopecks } from '../money';
import type { ConfirmedAccount } from './automatic';
import type { WalletRefusal } from './contract';
import { spendable } from './debt';
import type { Wallet } from './model';
import type { WithdrawalDetails, WithdrawalFailure } from './withdrawalDetails';

/** Staff see a flag on a withdrawal that is asked for within so many days of a change of account. */
export const NEW_ACCOUNT_DAYS = 3;

/** Each payout costs the operator a bank fee. One that empties the wallet does not count as small. */
export const SMALL_WITHDRAWALS = { below: rubles(100), aDay: 3 };

export const accountTail = (account: string): string => account.slice(-4);

export const confirmedAccount = ({ bankName, account }: BankDetails): ConfirmedAccount => ({
  bankName,
  accountTail: accountTail(account),
});

export function savedAccount(profile: PersonProfile): BankDetails | null {
  const { bankBik: bik, bankAccount: account, bankName, bankCorrAccount: corrAccount } = profile;
  return bik && account && bankName && corrAccount ? { bik, account, bankName, corrAccount } : null;
}

export const isSavedAccount = (profile: PersonProfile, { bik, account }: BankDetails): boolean =>
  profile.bankBik === bik && profile.bankAccount === account;

export const withdrawalDetails = (
  { payee, reference, settledOn }: Pick<Payout, 'payee' | 'reference' | 'settledOn'>,
  failure: WithdrawalFailure | null = null,
): WithdrawalDetails => ({
  ...confirmedAccount(payee),
  reference,
  settledOn,
  failure,
});

export function checkWithdrawal(wallet: Wallet, amount: Kopecks): WalletRefusal | null {
  const available = spendable(wallet);
  return amount > available ? { reason: 'insufficient-balance', available } : null;
}
