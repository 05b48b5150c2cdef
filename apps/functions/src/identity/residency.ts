import {
  isResidencyFixed,
  isTaxResident,
  nameOfClient,
  refundOfClosedTax,
  refuse,
  taxOnBase,
  withResidency,
  yearOf,
  type Wallet,
} from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { notifyAndSend } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import { prepareRefund } from '../tax/refund';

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

/** A new wallet takes the identity check's answer. Opening another account undoes no fixed status. */
export async function takeAnsweredResidency(
  work: Work,
  userId: string,
  closedUserId: string | null,
): Promise<void> {
  const year = yearOf(work.today);
  if (closedUserId && (await work.need('wallets', closedUserId)).foundNonResidentIn === year)
    work.update('wallets', userId, { foundNonResidentIn: year });
  const wallet = await work.need('wallets', userId);
  const resident = isResidencyFixed(wallet, year) ? false : (await work.need('profiles', userId)).taxResident;
  if (resident !== undefined) draftResidency(work, wallet, resident);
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
  const base = wallet.taxYears?.[year]?.base ?? 0;
  const refund = taxResident ? refundOfClosedTax(wallet, year) : 0;
  const setRefundAside = refund > 0 ? await prepareRefund(work, wallet, refund) : null;
  return {
    subject: { id: userId, name: nameOfClient(await work.need('users', userId)) },
    basis: [year, refund, wallet.foundNonResidentIn],
    before: { yearsTax: taxOnBase(wallet, year, base), refund: 0 },
    after: { yearsTax: taxOnBase(withResidency(wallet, year, taxResident), year, base), refund },
    alone: refund === 0,
    apply() {
      setRefundAside?.();
      draftResidency(work, wallet, taxResident);
      work.update('wallets', userId, { foundNonResidentIn: taxResident ? null : year });
      if (changes)
        notifyAndSend(work, userId, { kind: 'tax-residency-changed', year, resident: taxResident });
      return null;
    },
  };
};
