import { dottedDate } from '../format';
import { foldText } from '../inputs';
import type { Kopecks } from '../money';
import type { Operator } from '../staff/model';
import type { Payee, Payout } from './model';
import { payerName } from './payer';

/** What a client gives their bank in order to pay the operator. */
export interface Transfer extends Payee {
  kpp: string;
  purpose: string;
  amount: Kopecks | null;
}

/** Banks take a purpose in Russian, whatever the client's language. */
const PURPOSES = { investor: 'Пополнение счёта инвестора', loan: 'Платёж по договору займа' };
const PAYOUT_PURPOSES: Record<Payout['kind'], string> = {
  withdrawal: 'Вывод средств инвестора',
  loan: 'Выдача займа',
  excess: 'Возврат переплаты по займу',
  return: 'Возврат невыясненного платежа',
  tax: 'НДФЛ, удержанный налоговым агентом',
  fees: 'Перечисление вознаграждения оператора платформы',
};

/** The reference comes first, since banks cut a long purpose short. */
const paymentPurpose = (reference: string, what: string): string => `${reference} ${what}. НДС не облагается`;

/** What is left for it of a purpose's 210 characters. */
const LONGEST_PAYER = 80;

/** A return may land on an account that many share, whose holder finds the payer by what the purpose quotes. */
export function payoutPurpose({ reference, kind, payee, returnedPayment }: Payout): string {
  // The single tax payment names itself first.
  if (kind === 'tax') return `ЕНП. ${reference} ${PAYOUT_PURPOSES.tax}`;
  if (!returnedPayment) return paymentPurpose(reference, PAYOUT_PURPOSES[kind]);
  const { number, date } = returnedPayment;
  const payer = bankText(payerName(payee), LONGEST_PAYER);
  const parts = [
    number ? `${PAYOUT_PURPOSES[kind]} № ${number}` : PAYOUT_PURPOSES[kind],
    `поступившего ${dottedDate(date)}`,
    payer && `плательщик ${payer}`,
  ];
  return paymentPurpose(reference, parts.filter(Boolean).join(', '));
}

/** Null until the operator has a bank account. */
export const transferTo = (
  { bank, legalName, inn, kpp }: Operator,
  kind: keyof typeof PURPOSES,
  reference: string,
  amount: Kopecks | null = null,
): Transfer | null =>
  bank && {
    ...bank,
    name: legalName,
    inn,
    kpp,
    purpose: paymentPurpose(reference, PURPOSES[kind]),
    amount,
  };

/** Banks' formats have no escaping, so a text goes into them as one line of a bounded length. */
export function bankText(text: string, longest: number): string {
  const line = foldText(text, longest);
  return line.length > longest ? Array.from(line).slice(0, longest).join('') : line;
}

const qrText = (text: string, longest: number): string => bankText(text.replaceAll('|', ' '), longest);

/** The text of a payment QR by GOST R 56042, in UTF-8. */
export function paymentQr(transfer: Transfer): string {
  const fields = {
    Name: qrText(transfer.name, 160),
    PersonalAcc: transfer.account,
    BankName: qrText(transfer.bankName, 45),
    BIC: transfer.bik,
    CorrespAcc: transfer.corrAccount,
    PayeeINN: transfer.inn,
    KPP: transfer.kpp,
    Sum: transfer.amount,
    Purpose: qrText(transfer.purpose, 160),
  };
  const filled = Object.entries(fields).flatMap(([key, value]) => (value ? `${key}=${value}` : []));
  return ['ST00012', ...filled].join('|');
}

/** A sum as bank forms and files take it: `1024.10`. */
export const plainRubles = (amount: Kopecks): string => (amount / 100).toFixed(2);
