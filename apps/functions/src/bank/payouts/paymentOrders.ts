import {
  bankText,
  dottedDate,
  payoutPurpose,
  plainRubles,
  type Day,
  type Kopecks,
  type Payee,
  type Payout,
} from '@lepta/domain';
import iconv from 'iconv-lite';
import { SIGNATURE } from '../exchangeFile';

export interface PaymentOrder {
  number: string;
  date: Day;
  amount: Kopecks;
  payer: Payee & { kpp?: string };
  payee: Payee;
  purpose: string;
}

function partyLines(side: string, party: PaymentOrder['payer']): string[] {
  const name = bankText(party.name, 160);
  return [
    `Счет=${party.account}`,
    `=${party.inn ? `ИНН ${party.inn} ${name}` : name}`,
    `ИНН=${party.inn}`,
    `КПП=${party.kpp ?? ''}`,
    `1=${name}`,
    `РасчСчет=${party.account}`,
    `Банк1=${bankText(party.bankName, 160)}`,
    `БИК=${party.bik}`,
    `Корсчет=${party.corrAccount}`,
  ].map((line) => side + line);
}

export const orderLines = (order: PaymentOrder): string[] => [
  'СекцияДокумент=Платежное поручение',
  `Номер=${order.number}`,
  `Дата=${dottedDate(order.date)}`,
  `Сумма=${plainRubles(order.amount)}`,
  ...partyLines('Плательщик', order.payer),
  ...partyLines('Получатель', order.payee),
  'ВидОплаты=01',
  'Очередность=5',
  `НазначениеПлатежа=${bankText(order.purpose, 210)}`,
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
): Buffer {
  const orders = payouts.flatMap((payout) =>
    orderLines({
      ...payout,
      number: String(payout.orderNumber),
      date,
      payer,
      purpose: payoutPurpose(payout),
    }),
  );
  return writeExchangeFile(payer.account, date, date, orders);
}
