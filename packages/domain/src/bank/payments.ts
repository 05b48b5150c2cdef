import type { Kopecks } from '../money';
import type { BankLine, BankPayment } from './model';

export const signedSum = ({ direction, amount }: BankLine): Kopecks =>
  direction === 'in' ? amount : -amount;

/** What a payment does to the bank's balance. One that was reversed never reached the bank. */
export const bankMovement = (payment: BankPayment): Kopecks =>
  payment.status === 'reversed' ? 0 : signedSum(payment);

/** Any credit can be taken back. So can a settlement that no statement has shown, unless it issued a loan. */
export const isReversible = ({ status, lineId, target }: BankPayment): boolean =>
  status === 'credited' || (status === 'settled' && !lineId && !target);
