import { expect, test } from 'vitest';
import { NO_BANK_DETAILS, type BankPayment } from './model';
import { paymentKeys, payoutKeys, transferKey } from './search';

const party = { ...NO_BANK_DETAILS, inn: '027406211100', account: '40817810099910004312' };
const payment = {
  counterparty: { ...party, name: 'ПАО СБЕРБАНК//СЕМЁНОВ ПЁТР КОНСТАНТИНОВИЧ//МОСКВА//' },
  amount: 1_500_050,
  number: '17',
  purpose: 'Пополнение км 1000 0004',
  target: null,
  cause: null,
} as BankPayment;

test.each([
  'семенов',
  'Сем',
  'Семёнов П. К.',
  'Пётр Семёнов',
  'Пётр Константинович Семёнов',
  ' Семёнов  Пётр Константинович ',
  '027406211100',
  'ИНН: 027406211100',
  '4081 7810 0999 1000 4312',
  '15000.5',
  '+15\u00a0000,50\u00a0₽',
  '−15 000,50 руб.',
  '17',
  'п/п № 000017',
  'KM-1000-0004',
  'км10000004',
])('a payment is found by %s', (typed) => {
  expect(paymentKeys(payment)).toContain(transferKey(typed));
});

test.each(['Семёнова', 'Иван Семёнов', 'Пётр Константинович Орлов', '15000', '1', 'ООО'])(
  'a payment is not found by %s',
  (typed) => {
    expect(transferKey(typed)).not.toBe('');
    expect(paymentKeys(payment)).not.toContain(transferKey(typed));
  },
);

test('a payment is found by the client that it was credited to, and not by one that is only suggested', () => {
  const target = { kind: 'loan', id: 'one', name: 'ООО «Пекарня»' } as const;
  expect(paymentKeys({ ...payment, target })).toContain(transferKey('пекарня'));
  expect(paymentKeys({ ...payment, target, cause: 'no-reference' })).not.toContain(transferKey('пекарня'));
});

test.each(['ООО "Тёплый хлеб"', 'хлеб', '300', '300,00', '№ 42', 'мт 1000 0004'])(
  'a payout is found by %s',
  (typed) => {
    const payee = { ...party, name: 'Общество с ограниченной ответственностью «Тёплый хлеб»' };
    const keys = payoutKeys({ payee, amount: 30_000, reference: 'MT-1000-0004', orderNumber: 42 });
    expect(keys).toContain(transferKey(typed));
  },
);
