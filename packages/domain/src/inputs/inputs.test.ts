import { describe, expect, test } from 'vitest';
import type { z } from 'zod';
import * as inputs from '.';

/** The stored value, or the first problem after a `!`. */
const read = (schema: z.ZodType, typed: unknown) => {
  const { data, error } = schema.safeParse(typed);
  return error ? `!${error.issues[0]!.message}` : data;
};

const reads = (name: string, schema: z.ZodType, cases: [unknown, unknown][]) =>
  describe(name, () =>
    test.for(cases)('%j → %j', ([typed, stored]) => expect(read(schema, typed)).toEqual(stored)),
  );

reads('rubles', inputs.rublesInput, [
  ['2\u00a0500,7 ₽', 250_070],
  ['4\u202f096.15 руб.', 409_615],
  ['25 000 000 рублей', 2_500_000_000],
  ['8,20', 820],
  [',5', 50],
  [',', '!not-a-number'],
  ['100 RUR', 10_000],
  ['1,250.40', 125_040],
  ['1.250,40', 125_040],
  ['2,000,000', 200_000_000],
  ['25,000', '!ambiguous-number'],
  ['25.000', '!ambiguous-number'],
  ['7,1234', '!too-many-decimals'],
  ['2,500,7', '!not-a-number'],
  ['10 00', '!not-a-number'],
  ['1e3', '!not-a-number'],
  ['0', '!not-positive'],
  ['−5', '!not-positive'],
  ['9'.repeat(18), '!too-large'],
  ['  ', '!required'],
]);

reads('a number pasted with its labels', inputs.passportInput, [['Серия: 45 00 номер 000123', '4500000123']]);

reads('rubles or zero', inputs.rublesOrZeroInput, [
  ['-0', 0],
  ['-1', '!negative'],
]);

reads('a profit or loss', inputs.signedRublesInput, [['− 1 200,5', -120_050]]);

reads('a percentage', inputs.percentInput(50, 150), [
  ['98,5', 98.5],
  ['98.55 %', 98.55],
  ['49,99', '!out-of-range:50:150'],
]);

reads('a whole number', inputs.wholeInput(3, 36), [
  [' 12 ', 12],
  ['3,5', '!not-whole'],
]);

reads('a date', inputs.dateInput, [
  ['5.3.1990', '1990-03-05'],
  ['05,03,1990', '1990-03-05'],
  ['05031990', '1990-03-05'],
  ['1990-03-05', '1990-03-05'],
  ['29.02.2027', '!date'],
  ['05.03.90', '!date'],
  ['05.03.0990', '!date'],
]);

reads('an identifier', inputs.identifierInput, [
  ['8 (900) 000\u201156\u201178', '+79000005678'],
  ['\u202a+7 900 000-56-78\u202c', '+79000005678'],
  [' Vera@Example.COM\n', 'vera@example.com'],
  ['+9000005678', '!identifier'],
  ['a@example.com; b@example.com', '!identifier'],
]);

reads('text', inputs.textInput(12), [
  [' ООО\r\n\u0000Ро\u200bга\u2028 ', 'ООО Рога'],
  ['\u200b', '!required'],
  ['тринадцать букв', '!too-long:12'],
]);

reads('a name', inputs.fullNameInput, [
  ['Римская\u2011Корсакова  Жанна', 'Римская-Корсакова Жанна'],
  ['Жанна', '!full-name'],
  ['\u0043ем\u00ebнов П\u0065\u0308тр', 'Семёнов Пётр'],
  ['Д\u02bcАрк Я\u0301на', 'Д’Арк Яна'],
  ['Moore Анна', 'Moore Анна'],
  ['Иваnов Пётр', '!mixed-alphabets'],
  ['Шәрипов Айдар', `!unwritable:${0x4d9}`],
  ['Սարյան Արամ', `!unwritable:${0x54d}`],
  ['Müller Anna', `!unwritable:${0xfc}`],
]);

reads('a company’s name', inputs.nameInput, [
  ['ООО «Р\u006fмашка — IT-цех № 1»', 'ООО «Ромашка — IT-цех № 1»'],
  ['ООО «Хлеб 🍞»', `!unwritable:${0x1f35e}`],
  ['\u0301', '!required'],
]);

reads('text for a contract', inputs.printedTextInput(60), [
  ['Кафе «Чәк\u2011чәк», 40 м² × 900 ₽', 'Кафе «Чәк-чәк», 40 м² × 900 ₽'],
  ['Печь 🔥', `!unprintable:${0x1f525}`],
]);

reads('a passport', inputs.passportInput, [
  ['03 00 № 000456', '0300000456'],
  ['0300 00045', '!digits:10'],
  ['0'.repeat(10), '!passport'],
]);

reads('a person’s INN', inputs.personInnInput, [
  ['7700 0000 0156', '770000000156'],
  ['770000000171', '!inn'],
  ['7700000016', '!digits:12'],
]);

reads('a company’s INN', inputs.companyInnInput, [
  ['7700000016', '7700000016'],
  ['7700000061', '!inn'],
  ['0'.repeat(10), '!inn'],
]);

reads('an OGRN', inputs.ogrnInput, [
  ['1207700000012', '1207700000012'],
  ['1207700000019', '!ogrn'],
  ['0000000000011', '!ogrn'],
  ['5207700000019', '5207700000019'],
  ['2207700000011', '!record-number'],
]);

reads('an OGRNIP', inputs.ogrnipInput, [
  ['321770000004127', '321770000004127'],
  ['ОГРНИП: 3 21 77 000000412 7', '321770000004127'],
  ['ОГРН ИП 321770000004127', '321770000004127'],
  ['321770000004128', '!ogrnip'],
  [`42177000000412${inputs.ogrnipControlDigit('42177000000412')}`, '!not-ogrnip'],
  ['0'.repeat(15), '!ogrnip'],
  ['1207700000012', '!digits:15'],
]);

const bik = '049999123';

reads('a bank account', inputs.bankAccountInput, [
  [
    { bik, account: '40817 810 800000000001' },
    { bik, account: '40817810800000000001' },
  ],
  [{ bik: '049999125', account: '40817810800000000001' }, '!account'],
  [{ bik, account: '40817840000000000001' }, '!not-rubles'],
  [{ bik, account: '2200 0000 0000 0004' }, '!card-number'],
]);

test('bank details report a wrong control key while other fields are still empty', () => {
  const { error } = inputs.bankDetailsInput.safeParse({
    bik,
    account: '',
    bankName: '',
    corrAccount: '30101810000000000124',
  });
  expect(error!.issues).toContainEqual(
    expect.objectContaining({ path: ['corrAccount'], message: 'corr-account' }),
  );
});

test('a bank’s name that no order can hold is refused, but does not stop a stored account', () => {
  const details = {
    bik,
    account: '40817810800000000001',
    bankName: 'Ак Барс Бәнк',
    corrAccount: '30101810600000000123',
  };
  expect(read(inputs.bankDetailsInput, details)).toBe(`!unwritable:${0x4d9}`);
  expect(inputs.faultOf('person', details)).toBeUndefined();
  expect(inputs.faultOf('company', details)).toBe('company-account');
});

test('a message that is no problem key reads as invalid', () => {
  expect(inputs.readProblem('out-of-range:0.5:20')).toEqual({ key: 'out-of-range', figures: [0.5, 20] });
  expect(inputs.readProblem('Too big: expected 3')).toEqual({ key: 'invalid', figures: [] });
});
