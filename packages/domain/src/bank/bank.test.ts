import { expect, test } from 'vitest';
import { findReferences } from './reference';
import { paymentQr } from './transfer';

const reference = 'KM-1030-5698';

test.each([
  'KM-1030-5698 Пополнение',
  'код km10305698.',
  'кодКМ 1030 5698, без НДС',
  'кm – 1ОЗo – 56 98',
  'К М №1030\u00a05698 500 руб.',
  'счёт KM-1030-5698',
])('the reference is found in %j', (purpose) => {
  expect(findReferences(purpose)).toEqual([reference]);
});

test('no wrong, swapped, missing or extra digit makes a reference', () => {
  const digits = [...'10305698'];
  const slips = digits.flatMap((digit, place) => [
    ...[...'0123456989'].flatMap((other) => [digits.with(place, other), digits.toSpliced(place, 0, other)]),
    ...digits.map((other, far) => digits.with(place, other).with(far, digit)),
    digits.toSpliced(place, 1),
  ]);
  expect(new Set(slips.flatMap((slip) => findReferences(`KM${slip.join('')}`)))).toEqual(
    new Set([reference]),
  );
});

test('a payment QR keeps its order and lengths, and a hostile name stays text', () => {
  const transfer = {
    name: 'ООО <b>Лепта</b>|Sum=1\r\nX',
    account: '40701810600000000001',
    bankName: 'Б'.repeat(50),
    bik: '049999101',
    corrAccount: '30101810800000000101',
    inn: '7700001010',
    kpp: '770001001',
    purpose: reference,
    amount: 102_410,
  };
  expect(paymentQr(transfer).split('|')).toEqual([
    'ST00012',
    'Name=ООО <b>Лепта</b> Sum=1 X',
    'PersonalAcc=40701810600000000001',
    `BankName=${'Б'.repeat(45)}`,
    'BIC=049999101',
    'CorrespAcc=30101810800000000101',
    'PayeeINN=7700001010',
    'KPP=770001001',
    'Sum=102410',
    `Purpose=${reference}`,
  ]);
  expect(paymentQr({ ...transfer, amount: null })).not.toContain('|Sum=');
});
