import { isResidencyFixed, isTaxResident, refuse, withResidency, yearOf, type Wallet } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { notifyAndSend } from '../core/messaging/notify';
import type { Work } from '../core/store/work';

async function personsWallet(work: Work, userId: string): Promise<Wallet> {
  const { kind, closedAt } = await work.need('users', userId);
  if (kind !== 'person') refuse({ reason: 'forbidden' });
  if (closedAt) refuse({ reason: 'client-closed' });
  return work.need('wallets', userId);
}

function draftResidency(work: Work, wallet: Wallet, resident: boolean): void {
  const { residentFrom } = withResidency(wallet, yearOf(work.today), resident);
  work.update('wallets', wallet.id, { residentFrom });
}

/** A new wallet takes the identity check's answer. Opening another account undoes no finding of compliance's. */
export async function takeAnsweredResidency(
  work: Work,
  userId: string,
  closedUserId: string | null,
): Promise<void> {
  const year = yearOf(work.today);
  const fixed = closedUserId && isResidencyFixed(await work.need('wallets', closedUserId), year);
  const resident = fixed ? false : (await work.need('profiles', userId)).taxResident;
  if (fixed) work.update('wallets', userId, { foundNonResidentIn: year });
  if (resident !== undefined) draftResidency(work, await work.need('wallets', userId), resident);
}

export const declareTaxResidency: Handler<'declareTaxResidency'> = async (work, { taxResident }, { id }) => {
  const wallet = await personsWallet(work, id);
  if (taxResident && isResidencyFixed(wallet, yearOf(work.today))) refuse({ reason: 'residency-fixed' });
  draftResidency(work, wallet, taxResident);
  return null;
};

/** The cause stays in the audit trail, out of the client's sight. */
export const setTaxResidency: Handler<'setTaxResidency'> = async (work, { userId, taxResident }) => {
  const year = yearOf(work.today);
  const wallet = await personsWallet(work, userId);
  const changes = isTaxResident(wallet, year) !== taxResident;
  draftResidency(work, wallet, taxResident);
  work.update('wallets', userId, { foundNonResidentIn: taxResident ? null : year });
  if (changes) notifyAndSend(work, userId, { kind: 'tax-residency-changed', year, resident: taxResident });
  return null;
};
