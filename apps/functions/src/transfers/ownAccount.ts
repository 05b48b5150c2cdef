import {
  banksOf,
  faultOf,
  isAccountOf,
  refuse,
  type BankDetails,
  type HolderKind,
  type NamedAccount,
  type Payout,
  type User,
} from '@lepta/domain';
import type { Reader } from '../core/store/store';
import type { Work } from '../core/store/work';
import { completeDetails, isBankClosed, refuseClosedBank } from '../directory/lookUp';

/** The whole details of an account that someone names as their own. */
export async function ownAccount(
  reader: Reader,
  holder: HolderKind,
  named: NamedAccount,
): Promise<BankDetails> {
  if (!isAccountOf(holder, named.account)) refuse({ reason: 'not-own-account', holder });
  await refuseClosedBank(reader, named.bik);
  return completeDetails(reader, named);
}

/** The same for a client. People paste the details that they last copied, which are those for paying the platform. */
export async function clientAccount(reader: Reader, client: User, named: NamedAccount): Promise<BankDetails> {
  const operator = await reader.get('settings', 'operator');
  if (banksOf(operator).some(({ account }) => account === named.account))
    refuse({ reason: 'operator-account' });
  return ownAccount(reader, client.kind, named);
}

/** A client's account may have been saved under looser rules, or its bank may have closed since. */
export async function isPayable(reader: Reader, userId: string, account: BankDetails): Promise<boolean> {
  const { kind } = await reader.need('users', userId);
  return !faultOf(kind, account) && !(await isBankClosed(reader, account.bik));
}

export async function refuseUnfitAccounts(work: Work, payouts: readonly Payout[]): Promise<void> {
  await work.load(payouts.map(({ payee }) => ['banks', payee.bik]));
  for (const { userId, payee } of payouts)
    if (userId && !(await isPayable(work, userId, payee)))
      refuse({ reason: 'payee-account-unfit', payee: payee.name });
}
