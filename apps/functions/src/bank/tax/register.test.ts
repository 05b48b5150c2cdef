import { toCsv } from '@lepta/domain';
import { expect, test } from 'vitest';
import { wordingIn } from '../../papers/paper';
import { takePart } from './register';
import { registerRows } from './registerCsv';

const payer = {
  borrowerId: 'one',
  name: '=ООО "А;Б"',
  inn: '0200000001',
  interest: 10_000,
  lateCharges: 50,
  tax: 1300,
};
const record = { name: '@Ёж', inn: '020000000101', resident: true, tax: 1300, shortfall: 0, payers: [payer] };

test('a year adds up by borrower, keeps names as text, and ends with the last shortfall', () => {
  const rows = registerRows(wordingIn('en'), [
    { ...record, periodId: '2027-12-23', resident: false, shortfall: 3400 },
    { ...record, periodId: '2027-04-01', shortfall: 100 },
  ]);
  expect(toCsv(rows).slice(1).split('\r\n')).toEqual([
    `"'@Ёж";INN 020000000101;Non-resident;"'=ООО ""А;Б""";INN 0200000001;200,00;1,00;201,00;26,00;0,00`,
    `"'@Ёж";INN 020000000101;Non-resident;;;0,00;0,00;0,00;0,00;34,00`,
  ]);
});

test.each([
  [1, 209],
  [100, 9],
])('with %i borrowers each, a part of 200,000 investors holds %i whole years', async (borrowers, size) => {
  let read = 0;
  async function* records() {
    for (; read < 200_000 * 24; read++)
      yield { ...record, inn: String(Math.floor(read / 24) + 1), payers: Array(borrowers).fill(payer) };
  }
  const { people, next } = await takePart(records());
  expect(people.map((own) => own.length)).toEqual(Array(size).fill(24));
  expect([next, read]).toEqual([String(size), (size + 1) * 24]);
});
