import {
  availableOf,
  gatheredLess,
  taxOf,
  taxOwed,
  taxOwedFor,
  taxYearsOf,
  type Kopecks,
} from '@lepta/domain';
import { post, postUnlessZero } from '../core/ledger/post';
import type { Work } from '../core/store/work';

/** Brings a person's tax account to a balance: the operator's funds lend what it lacks, and take back the rest. */
export async function balanceWithOperator(work: Work, userId: string, balance: Kopecks): Promise<void> {
  const lack = balance - ((await work.need('wallets', userId)).tax ?? 0);
  const [from, to] =
    lack > 0 ? (['operator', taxOf(userId)] as const) : ([taxOf(userId), 'operator'] as const);
  postUnlessZero(work, { type: 'taxTransfer', amount: Math.abs(lack), from, to });
}

async function settleYear(work: Work, userId: string, year: number): Promise<void> {
  const wallet = await work.need('wallets', userId);
  const taken = Math.min(taxOwedFor(wallet, year), wallet.available);
  if (taken === 0) return;
  work.add('wallets', userId, { taxYears: { [year]: { withheld: taken } } });
  if (wallet.standing) work.update('wallets', userId, { gathered: gatheredLess(taken, wallet.gathered) });
  if (taken > 0) {
    post(work, { type: 'taxTopUp', amount: taken, from: availableOf(userId), to: taxOf(userId) });
    return;
  }
  // What a closed period has taken is the Treasury's, and other people's tax is not this person's to have.
  if (-taken > (wallet.tax ?? 0)) await balanceWithOperator(work, userId, -taken);
  post(work, { type: 'taxRefund', amount: -taken, from: taxOf(userId), to: availableOf(userId) });
}

/** Brings what is withheld to the exact tax, as far as the wallet's money goes. What can be spent does not change. */
export async function settleTax(work: Work, userId: string): Promise<void> {
  const wallet = await work.need('wallets', userId);
  const years = taxYearsOf(wallet);
  const inExcess = years.filter((year) => taxOwedFor(wallet, year) < 0);
  const owing = years.filter((year) => !inExcess.includes(year));
  for (const year of [...inExcess, ...owing]) await settleYear(work, userId, year);
}

/** An excess can be spent before it has been returned, so a payment that needs it returns it first. */
export async function freeExcessTax(work: Work, userId: string, needed: Kopecks): Promise<void> {
  const wallet = await work.need('wallets', userId);
  if (wallet.available < needed && taxOwed(wallet) < 0) await settleTax(work, userId);
}
