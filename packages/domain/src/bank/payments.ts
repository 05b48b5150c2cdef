import { wordsOf } from '../inputs/text';
import type { Kopecks } from '../money';
import type { BankLine, BankPayment, Payee } from './model';

export const signedSum = ({ direction, amount }: BankLine): Kopecks =>
  direction === 'in' ? amount : -amount;

/** What a payment does to the bank's balance. One that was reversed never reached the bank. */
export const bankMovement = (payment: BankPayment): Kopecks =>
  payment.status === 'reversed' ? 0 : signedSum(payment);

/** Any credit can be taken back. So can a settlement that no statement has shown, unless it issued a loan. */
export const isReversible = ({ status, lineId, target }: BankPayment): boolean =>
  status === 'credited' || (status === 'settled' && !lineId && !target);

export interface WalletOwner {
  name: string;
  inn: string;
  isCompany: boolean;
}

const PERSON_INN = /^(?!0+$)\d{12}$/;
const ORGANISATION_ACCOUNT = /^40[5-7]/;

/** A person's transfer may come under the bank's INN, or none, with their full name in the payer's. */
export function isPaidByOwner(payer: Pick<Payee, 'name' | 'inn' | 'account'>, owner: WalletOwner): boolean {
  if (payer.inn === owner.inn) return true;
  if (owner.isCompany || PERSON_INN.test(payer.inn) || ORGANISATION_ACCOUNT.test(payer.account)) return false;
  const named = wordsOf(payer.name);
  return wordsOf(owner.name).every((word) => named.includes(word));
}
