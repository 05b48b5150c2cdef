import { expect, test } from 'vitest';
import { isAdult } from './kyc';

test.for([
  ['2009-03-01', '2027-03-01', true],
  ['2009-03-02', '2027-03-01', false],
  ['2008-02-29', '2026-02-28', true],
  ['9999-01-01', '2027-03-01', false],
] as const)('born %s, on %s adult: %s', ([birthDate, today, adult]) => {
  expect(isAdult(birthDate, today)).toBe(adult);
});
