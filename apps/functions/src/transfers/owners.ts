import { isProprietor, refuse, type Payee, type WalletOwner } from '@lepta/domain';
import type { Reader } from '../core/store/store';
import type { Work } from '../core/store/work';

/** Whose money a wallet holds: the company's if the client represents one, or else the person's. */
export async function ownerOf(work: Work, userId: string): Promise<WalletOwner> {
  await work.load([
    ['profiles', userId],
    ['companies', userId],
  ]);
  const profile = await work.need('profiles', userId);
  const company = await work.get('companies', userId);
  return {
    name: company?.name ?? profile.fullName,
    inn: (company ?? profile).inn,
    isCompany: company !== null && !isProprietor(company),
  };
}

/** The operator as its bank knows it. */
export async function accountHolder(reader: Reader): Promise<Payee & { kpp: string }> {
  const operator = await reader.get('settings', 'operator');
  if (!operator?.bank) refuse({ reason: 'operator-has-no-account' });
  return { ...operator.bank, name: operator.legalName, inn: operator.inn, kpp: operator.kpp };
}
