import { expect, test } from 'vitest';
import { bankDetailsInput, isAccountOf, ownAccountInput } from './bank';

const bank = {
  bik: '049999123',
  account: '40817810800000000001',
  bankName: 'АО «Демобанк»',
  corrAccount: '30101810600000000123',
};
const treasury = {
  bik: '019999101',
  account: '03212643000000019900',
  bankName: 'УФК по Заозерской области',
  corrAccount: '40102810945370000099',
};

const problemsOf = (details: object) =>
  bankDetailsInput.safeParse(details).error?.issues.map(({ message }) => message) ?? [];

test.each([
  ['an account at a bank', bank, []],
  ['a bank’s transit account', { ...bank, account: '30233810900000700002' }, []],
  ['a treasury account', treasury, []],
  ['a treasury office whose BIK looks like a bank’s', { ...treasury, bik: '049999101' }, []],
  [
    'the correspondent account of a neighbour',
    { ...bank, corrAccount: '30101810900000000124' },
    ['corr-account'],
  ],
  [
    'a bank under the single treasury account',
    { ...bank, corrAccount: treasury.corrAccount },
    ['corr-account'],
  ],
  ['a treasury account at a bank', { ...bank, account: treasury.account }, ['corr-account']],
  [
    'a mistyped single treasury account',
    { ...treasury, corrAccount: '40102810945370000098' },
    ['corr-account'],
  ],
])('bank details with %s', (_, details, problems) => {
  expect(problemsOf(details)).toEqual(problems);
});

test.each([
  ['person', ['40817', '40820', '42301', '42601']],
  ['company', ['40502', '40602', '40702']],
] as const)('a %s holds accounts that start with %s', (holder, own) => {
  const all = [
    '03212',
    '30232',
    '40502',
    '40602',
    '40702',
    '40802',
    '40817',
    '40820',
    '42301',
    '42601',
    '47422',
  ];
  expect(all.filter((start) => isAccountOf(holder, start.padEnd(20, '0')))).toEqual(own);
});

test('a pooled or treasury account is nobody’s own', () => {
  for (const details of [{ ...bank, account: '30233810900000700002' }, treasury])
    expect(ownAccountInput('person').safeParse(details).error?.issues).toMatchObject([
      { path: ['account'], message: 'person-account' },
    ]);
});
