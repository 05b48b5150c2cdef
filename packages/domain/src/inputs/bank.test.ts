import { expect, test } from 'vitest';
import { bankDetailsInput } from './bank';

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
