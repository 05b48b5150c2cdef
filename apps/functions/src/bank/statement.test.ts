import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { readExchangeFile } from './exchangeFile';
import { writePaymentOrders } from './payouts/paymentOrders';
import { readStatement } from './statement';

const OWN = '40701810000000000009';

const period = (day, opening, received, paid, closing) => `СекцияРасчСчет
ДатаНачала=${day}.02.2027
ДатаКонца=${day}.02.2027
РасчСчет=${OWN}
НачальныйОстаток=${opening}
ВсегоПоступило=${received}
ВсегоСписано=${paid}
КонечныйОстаток=${closing}
КонецРасчСчет`;

const TEXT = `1CClientBankExchange
Кодировка=Windows
${period('09', '1124.1', 0, 24, '1100.10')}
${period('08', 100, '1024.10', 0, '1124.1')}
СекцияДокумент=Платежное поручение
Номер=5
Дата=07.02.2027
Сумма=1024.1
ДатаПоступило=08.02.2027
Плательщик=ИНН 770000000082 Ёлкина Яна
ПлательщикИНН=770000000082
ПлательщикСчет=40817810000000000002
ПлательщикБИК=049999123
ПолучательРасчСчет=${OWN}
НазначениеПлатежа=Счёт № 1, а=б
КонецДокумента
СекцияДокумент=Банковский ордер
Номер=6
Дата=09.02.2027
Сумма=24
ПлательщикСчет=${OWN}
Получатель1=Банк
НазначениеПлатежа1=Комиссия
НазначениеПлатежа2=за февраль
КонецДокумента
КонецФайла
`;

const read = (text, encoding = 'windows-1251') => readStatement(iconv.encode(text, encoding), OWN);

function refusalFor(text) {
  try {
    read(text);
  } catch (error) {
    return error.refusal;
  }
}

test('a statement gives its balances and payments', () => {
  expect(read(TEXT)).toMatchObject({
    from: '2027-02-08',
    to: '2027-02-09',
    opening: 10_000,
    closing: 110_010,
    warnings: [],
    payments: [
      {
        direction: 'in',
        date: '2027-02-08',
        amountKopecks: 102_410,
        payer: { name: 'Ёлкина Яна' },
        purpose: 'Счёт № 1, а=б',
      },
      {
        direction: 'out',
        date: '2027-02-09',
        amountKopecks: 2400,
        payee: { name: 'Банк' },
        purpose: 'Комиссия за февраль',
      },
    ],
  });
});

test.each([
  ['in CP866', TEXT, 'cp866'],
  ['in UTF-8', TEXT, 'utf8'],
  ['in UTF-8 with a mark', `\ufeff${TEXT}`, 'utf8'],
  ['in UTF-16', TEXT, 'utf16'],
  ['with CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['with CR', TEXT.replaceAll('\n', '\r')],
  ['with blank lines and spaces', `\n${TEXT.replace(/^(.*?)=/gm, '\t$1 = ').replaceAll('\n', ' \n\n')}`],
  ['with a sum as people write it', TEXT.replace('Сумма=1024.1', 'Сумма=1 024,10')],
  ['with keys in another case', TEXT.replaceAll('ПлательщикСчет', 'ПЛАТЕЛЬЩИКСЧЕТ')],
  ['with a line break in a name', TEXT.replace('Ёлкина Яна', 'Ёлкина\nЯна')],
])('it reads the same %s', (_, text, encoding) => {
  expect(read(text, encoding)).toEqual(read(TEXT));
});

test('a date tells the direction where neither account is the statement’s', () => {
  expect(read(TEXT.replace(`ПлательщикСчет=${OWN}`, 'ДатаСписано=09.02.2027')).payments[1].direction).toBe(
    'out',
  );
});

test('a value of very many lines is cut, and a field that is not read takes its own lines', () => {
  const purposeWith = (lines) => read(TEXT.replace('а=б', `а=б${lines}`)).payments[0].purpose;
  expect(purposeWith('\nя'.repeat(100_000))).toBe(`Счёт № 1, а=б${' я'.repeat(210)}`.slice(0, 420));
  expect(purposeWith('\nОчередность=5\nя')).toBe('Счёт № 1, а=б');
});

test('a missing end marker is a warning while the totals agree', () => {
  expect(read(TEXT.replace('КонецФайла', '')).warnings).toEqual(['no-end-marker']);
});

test('a file that is cut off anywhere in its payments is refused', () => {
  for (let length = TEXT.indexOf('СекцияДокумент'); length < TEXT.indexOf('\nКонецФайла'); length++)
    expect(refusalFor(TEXT.slice(0, length))).toMatchObject({ reason: 'statement-cut-off' });
});

test.each([
  [{ reason: 'not-a-statement' }, ''],
  [{ reason: 'not-a-statement' }, 'Дата;Сумма\n01.02.2027;5'],
  [{ reason: 'statement-of-another-account', account: '7' }, TEXT.replaceAll(OWN, '7')],
  [{ reason: 'statement-foreign-payment', line: 33 }, TEXT.replace(`ПлательщикСчет=${OWN}`, '')],
  [
    { reason: 'statement-bad-value', line: 21, field: 'Сумма', value: '1,024' },
    TEXT.replace('Сумма=1024.1', 'Сумма=1,024'),
  ],
  [
    { reason: 'statement-totals-disagree', field: 'ВсегоСписано', stated: 2400, counted: 2500 },
    TEXT.replace('Сумма=24', 'Сумма=25'),
  ],
  [
    { reason: 'statement-totals-disagree', field: 'КонечныйОстаток', stated: 0, counted: 110_010 },
    TEXT.replace('1100.10', '0'),
  ],
  [{ reason: 'statement-too-large' }, TEXT + 'СекцияДокумент\nКонецДокумента\n'.repeat(30_000)],
])('it is refused with %j', (refusal, text) => {
  expect(refusalFor(text)).toEqual(refusal);
});

test('a hostile name stays text in a payment order', () => {
  const party = { name: 'ООО', inn: '', account: OWN, bik: '', bankName: '', corrAccount: '' };
  const payee = { ...party, name: '<b>А|Б</b>\r\nСумма=9\u2028КонецДокумента', bankName: 'Банк\nСумма=8' };
  const file = writePaymentOrders(
    [{ payee, amount: 100, orderNumber: 1, kind: 'return', reference: '' }],
    party,
    '2027-02-09',
  );

  const { documents } = readExchangeFile(file);
  expect(documents.map((order) => [order.text('Сумма'), order.text('Получатель1')])).toEqual([
    ['1.00', '<b>А|Б</b> Сумма=9 КонецДокумента'],
  ]);
});
