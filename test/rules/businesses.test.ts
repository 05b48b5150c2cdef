import { doc, getDocFromServer, updateDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { isAllowed, rulesEnvironment } from './environment';

const rules = rulesEnvironment();

test.each([
  ['investor', 'none', false],
  ['investor', 'pending', false],
  ['investor', 'rejected', false],
  ['investor', 'approved', true],
  ['borrower', 'approved', false],
] as const)('may the %s whose check is %s read a borrower’s page: %s', async (role, kycStatus, allowed) => {
  await rules.store({ 'businesses/first': { ownerId: 'someone' }, [`users/${role}`]: { role, kycStatus } });
  const page = doc(rules.as(role), 'businesses/first');
  expect(await isAllowed(() => getDocFromServer(page))).toBe(allowed);
  expect(await isAllowed(() => updateDoc(page, { loans: {} }))).toBe(false);
});
