import { banksOf, refuse, type BankDetails, type Operator, type Payout } from '@lepta/domain';
import { operatorFunds } from '../../core/ledger/balances';
import type { Work } from '../../core/store/work';

type Numbered = Pick<BankDetails, 'bik' | 'account'>;

const isSame = (one: Numbered, other: Numbered): boolean =>
  one.bik === other.bik && one.account === other.account;

/** A statement takes a transfer between the accounts that hold clients' money for no payout. */
export function refusePooledAccount(operator: Operator, account: Numbered): void {
  if (banksOf(operator).some((pooled) => isSame(pooled, account)))
    refuse({ reason: 'fee-account-is-pooled' });
}

export async function feeAccountOf(work: Work): Promise<BankDetails> {
  const operator = await work.need('settings', 'operator');
  const account = (await work.get('feeSettings', 'operator'))?.bank ?? refuse({ reason: 'no-fee-account' });
  refusePooledAccount(operator, account);
  return account;
}

/** A loss or a bank charge since fees were queued would have them paid out of clients' money. */
export async function refuseUncoveredFees(work: Work, payouts: readonly Payout[]): Promise<void> {
  for (const { kind, payee } of payouts) {
    if (kind !== 'fees') continue;
    const funds = await operatorFunds(work);
    if (funds < 0) refuse({ reason: 'operator-funds-short', short: -funds });
    if (!isSame(payee, await feeAccountOf(work))) refuse({ reason: 'fee-account-changed' });
  }
}
