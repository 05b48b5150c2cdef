import {
  bankText,
  dottedDate,
  isTreasuryAccount,
  payoutPurpose,
  plainRubles,
  type Day,
  type Kopecks,
  type Payee,
  type Payout,
} from '@lepta/domain';
import iconv from 'iconv-lite';
import { writable } from '../../core/spelling';
import { SIGNATURE } from '../exchangeFile';

export interface PaymentOrder {
  number: string;
  date: Day;
  amount: Kopecks;
  payer: Payee;
  payee: Payee;
  purpose: string;
  isTax?: boolean;
  /** Where each bank is, by BIK. */
  cities?: Partial<Record<string, string>>;
}

/** Spelling can lengthen a text, so it is cut again. */
const orderText = (text: string, longest: number): string =>
  bankText(writable(bankText(text, longest)), longest);

/** The payer's status and the budget's code. */
const SINGLE_TAX_PAYMENT = { status: '01', kbk: '18201061201010000510' };
const NO_TAX = { status: '08', kbk: '0' };

/** An order to the Treasury must have these, where 0 stands for none. `ОКАТО` holds the OKTMO, and `Код` the UIN. */
const budgetLines = ({ status, kbk }: typeof NO_TAX): string[] => [
  `СтатусСоставителя=${status}`,
  `ПоказательКБК=${kbk}`,
  ...['ОКАТО', 'ПоказательОснования', 'ПоказательПериода', 'ПоказательНомера', 'ПоказательДаты', 'Код'].map(
    (key) => `${key}=0`,
  ),
];

function partyLines(side: string, party: PaymentOrder['payer'], cities: PaymentOrder['cities']): string[] {
  const name = orderText(party.name, 160);
  return [
    `Счет=${party.account}`,
    `=${party.inn ? `ИНН ${party.inn} ${name}` : name}`,
    `ИНН=${party.inn || 0}`,
    `КПП=${party.kpp ?? (isTreasuryAccount(party.account) ? 0 : '')}`,
    `1=${name}`,
    `РасчСчет=${party.account}`,
    `Банк1=${orderText(party.bankName, 160)}`,
    `Банк2=${orderText(cities?.[party.bik] ?? '', 160)}`,
    `БИК=${party.bik}`,
    `Корсчет=${party.corrAccount}`,
  ].map((line) => side + line);
}

export const orderLines = (order: PaymentOrder): string[] => [
  'СекцияДокумент=Платежное поручение',
  `Номер=${order.number}`,
  `Дата=${dottedDate(order.date)}`,
  `Сумма=${plainRubles(order.amount)}`,
  // The single tax payment finds its payer by the INN alone.
  ...partyLines('Плательщик', order.isTax ? { ...order.payer, kpp: '0' } : order.payer, order.cities),
  ...partyLines('Получатель', order.payee, order.cities),
  'ВидОплаты=01',
  ...(isTreasuryAccount(order.payee.account) ? budgetLines(order.isTax ? SINGLE_TAX_PAYMENT : NO_TAX) : []),
  'Очередность=5',
  `НазначениеПлатежа=${orderText(order.purpose, 210)}`,
  'КонецДокумента',
];

/** A 1CClientBankExchange file around the given sections, in Windows-1251 with CRLF. */
export function writeExchangeFile(account: string, from: Day, to: Day, sections: string[]): Buffer {
  const header = [
    SIGNATURE,
    'ВерсияФормата=1.03',
    'Кодировка=Windows',
    'Отправитель=Лепта',
    `ДатаСоздания=${dottedDate(to)}`,
    `ДатаНачала=${dottedDate(from)}`,
    `ДатаКонца=${dottedDate(to)}`,
    `РасчСчет=${account}`,
    'Документ=Платежное поручение',
  ];
  return Buffer.from(iconv.encode([...header, ...sections, 'КонецФайла', ''].join('\r\n'), 'windows-1251'));
}

export function writePaymentOrders(
  payouts: readonly Payout[],
  payer: PaymentOrder['payer'],
  date: Day,
  cities?: PaymentOrder['cities'],
): Buffer {
  const orders = payouts.flatMap((payout) =>
    orderLines({
      ...payout,
      number: String(payout.orderNumber),
      date,
      payer,
      cities,
      purpose: payoutPurpose(payout),
      isTax: payout.kind === 'tax',
    }),
  );
  return writeExchangeFile(payer.account, date, date, orders);
}
