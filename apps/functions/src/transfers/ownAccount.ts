import { isDeepStrictEqual } from 'node:util';
import {
  banksOf,
  blamesAccount,
  faultOf,
  isAccountOf,
  isSavedAccount,
  refuse,
  TAX_SETTINGS_ID,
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

async function hasFailedTransfer(work: Work, userId: string, account: BankDetails): Promise<boolean> {
  const profile = await work.need('profiles', userId);
  // The owner of a closed wallet cannot save an account again, so staff may try theirs once more.
  if (isSavedAccount(profile, account))
    return !!profile.bankAccountRefused && !(await work.need('users', userId)).closedAt;

  // Of an account that has been replaced, only its withdrawals tell.
  const failed = work.collection('payouts').where('userId', '==', userId).where('status', '==', 'failed');
  for (const { payee, rowId } of await work.list(failed)) {
    const row = rowId && payee.account === account.account ? await work.need('transactions', rowId) : null;
    if (row?.withdrawal?.failure && blamesAccount(row.withdrawal.failure)) return true;
  }
  return false;
}

/** Reads at once what the checks of these payouts' accounts need. */
export async function loadPayees(work: Work, payouts: readonly Payout[]): Promise<void> {
  await work.load(
    payouts.flatMap(({ userId, payee }) =>
      userId
        ? ([
            ['users', userId],
            ['profiles', userId],
            ['banks', payee.bik],
          ] as const)
        : [],
    ),
  );
}

export async function refuseUnfitAccounts(work: Work, payouts: readonly Payout[]): Promise<void> {
  await loadPayees(work, payouts);
  for (const { userId, payee } of payouts)
    if (userId && (!(await isPayable(work, userId, payee)) || (await hasFailedTransfer(work, userId, payee))))
      refuse({ reason: 'payee-account-unfit', payee: payee.name });
  for (const { kind, payee } of payouts)
    if (
      kind === 'tax' &&
      !isDeepStrictEqual(payee, (await work.need('taxSettings', TAX_SETTINGS_ID)).treasury)
    )
      refuse({ reason: 'treasury-changed' });
}
