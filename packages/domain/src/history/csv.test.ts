import { expect, test } from 'vitest';
import { MAX_AMOUNT } from '../money';
import { csvRubles, toCsv } from './csv';

test('writes a table as Russian Excel reads it', () => {
  expect(
    toCsv([
      ['Сумма', 'Ставка', 'Заёмщик'],
      [csvRubles(-102_410), 24.5, null],
    ]),
  ).toBe('\ufeffСумма;Ставка;Заёмщик\r\n-1024,10;24,5;');
});

test.each([
  [5, '0,05'],
  [-1, '-0,01'],
  [0, '0,00'],
  [MAX_AMOUNT - 1, '9999999999,99'],
])('writes %i kopecks as %s', (amount, text) => {
  expect(csvRubles(amount)).toBe(text);
});

test.each(['=1+1', '+79000001234', '-2+3', '@SUM(A1)', ' =1+1', '\t=1', '=1\n+1', '-1\n=2'])(
  'keeps %j from running as a formula',
  (name) => {
    expect(toCsv([[name]])).toBe(`\ufeff"'${name}"`);
  },
);

test('keeps a name with separators, quotes and line breaks in one cell', () => {
  expect(toCsv([['ООО "Луч";\n<b>|', 1]])).toBe('\ufeff"ООО ""Луч"";\n<b>|";1');
});
