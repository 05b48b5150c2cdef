import { taxOf, taxYearsOf, type Wallet } from '@lepta/domain';
import { postUnlessZero } from '../core/ledger/post';
import type { Work } from '../core/store/work';

/** The accounts whose credits count in a wallet's years: its own, and its owner's closed ones. */
export const accountsOf = ({ id, formerIds = [] }: Wallet): string[] => [id, ...formerIds];

/** Moves a closed wallet's tax figures, with the tax that it has set aside, to its owner's new one. */
export async function carryTax(work: Work, closedUserId: string, userId: string): Promise<void> {
  const closed = await work.need('wallets', closedUserId);
  if (taxYearsOf(closed).length === 0) return;
  const { tax: amount = 0, taxYears } = closed;
  postUnlessZero(work, { type: 'taxTransfer', amount, from: taxOf(closedUserId), to: taxOf(userId) });
  work.add('wallets', userId, { taxYears });
  work.update('wallets', closedUserId, { taxYears: {} });
}

/** A new wallet takes the place of its owner's closed one in the register, and past years keep their residency. */
export function succeedForTax(work: Work, closed: Wallet, userId: string): void {
  const { id, formerIds = [], residentFrom, taxClosedThrough } = closed;
  work.update('wallets', userId, {
    formerIds: [...formerIds, id],
    ...(residentFrom && { residentFrom }),
    ...(taxClosedThrough && { taxClosedThrough }),
  });
}
