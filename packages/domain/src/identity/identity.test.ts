import { expect, test } from 'vitest';
import { isAdult } from './kyc';
import { contactIn, searchKey, searchKeysOf } from './search';

test.for([
  ['2009-03-01', '2027-03-01', true],
  ['2009-03-02', '2027-03-01', false],
  ['2008-02-29', '2026-02-28', true],
  ['9999-01-01', '2027-03-01', false],
] as const)('born %s, on %s adult: %s', ([birthDate, today, adult]) => {
  expect(isAdult(birthDate, today)).toBe(adult);
});

const keys = searchKeysOf(
  { fullName: 'Семёнова Анастасия Константиновна', inn: '770000000100' },
  { name: 'ООО «Тёплый хлеб»', inn: '7700000016' },
);

test.for([
  'семен',
  'Анастасия Семёнова',
  'СЕМЕНОВА  Анастасия Константиновна',
  'ооо "теплый',
  'хлеб',
  '7700 000016',
  '770000000100',
])('a client is found by %j', (text) => {
  expect(keys).toContain(searchKey(text));
});

test.for(['Семёнова Анна', '770000'])('and not by %j', (text) => {
  expect(keys).not.toContain(searchKey(text));
});

test('a search names a contact as people type it', () => {
  expect(['8 (900) 000-56-78', 'Vera@Example.com', 'км 1000 0004', 'Вера'].map(contactIn)).toEqual([
    ['phone', '+79000005678'],
    ['email', 'vera@example.com'],
    ['reference', 'KM-1000-0004'],
    null,
  ]);
});
