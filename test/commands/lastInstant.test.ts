import { MINUTE } from '@lepta/domain';
import { expect } from 'vitest';
import { acceptTerms, applyForLoan, offerTerms } from '../../dev/driver/loans';
import { addApplicant, addBorrower, addStaff, kycAnswers, setUpOperator } from '../../dev/driver/people';
import { refusalOf, test } from '../support/platform';

const CHANGED = { reason: 'record-changed' };

test('an identity check that was sent again is not approved on sight of the first', async ({ platform }) => {
  const staff = await addStaff(platform);
  const client = await addApplicant(platform, 'investor');
  const asSeenNow = async () => {
    const { id: userId, kycSubmittedAt } = await platform.store.need('users', client.id);
    return { userId, seen: { kycSubmittedAt } };
  };
  const first = await asSeenNow();
  await platform.call(staff, 'rejectKyc', { ...first, cause: 'A wrong passport' });
  platform.now += MINUTE;
  await platform.call(client, 'submitKyc', kycAnswers('investor'));

  expect(await refusalOf(platform.call(staff, 'approveKyc', first))).toEqual(CHANGED);
  expect(await refusalOf(platform.call(staff, 'approveKyc', await asSeenNow()))).toBeNull();
});

test('terms are neither replaced nor published unseen', async ({ platform }) => {
  const staff = await addStaff(platform);
  const borrower = await addBorrower(platform, staff);
  const loanId = await applyForLoan(platform, borrower);
  await offerTerms(platform, staff, loanId, { rate: 24 });
  await acceptTerms(platform, borrower, loanId);

  const late = offerTerms(platform, staff, loanId, { rate: 30, seen: { rate: null } });
  expect(await refusalOf(late)).toEqual(CHANGED);
  const publishAt = (rate: number) => platform.call(staff, 'publishLoan', { loanId, seen: { rate } });
  expect(await refusalOf(publishAt(30))).toEqual(CHANGED);
  await publishAt(24);
  expect(await platform.store.need('loans', loanId)).toMatchObject({ status: 'fundraising', rate: 24 });
});

test('of two saves of one tariff at once, the second is refused', async ({ platform }) => {
  const admin = await addStaff(platform);
  const { tariff } = await setUpOperator(platform, admin);
  const save = (sellerFeePercent: number) =>
    refusalOf(platform.call(admin, 'saveTariff', { ...tariff, sellerFeePercent, seen: { tariff } }));

  expect((await Promise.all([save(7), save(8)])).filter(Boolean)).toEqual([CHANGED]);
});

test('a command that cannot check what was seen says so', async ({ platform }) => {
  const { id: userId } = await addApplicant(platform, 'investor');
  const freezing = platform.call(await addStaff(platform), 'freezeClient', {
    userId,
    cause: 'An order',
    seen: {},
  });
  expect(await refusalOf(freezing)).toMatchObject({ reason: 'invalid-input', field: 'seen' });
});

test('an overtaken proposal is told from one that stands, and only by those who may decide it', async ({
  platform,
}) => {
  const [admin, colleague] = [await addStaff(platform), await addStaff(platform)];
  const member = await addStaff(platform, ['treasury', 'compliance']);
  const { approvalId } = await platform.call(admin, 'setStaffRoles', {
    staffId: member.id,
    roles: ['credit'],
  });
  const check = (staff: typeof admin) => platform.call(staff, 'checkProposal', { approvalId });
  expect(await check(colleague)).toEqual({ overtaken: false });
  expect(await refusalOf(check(member))).toEqual({ reason: 'forbidden' });

  await platform.call(colleague, 'setStaffRoles', { staffId: member.id, roles: ['treasury'] });
  expect(await check(colleague)).toEqual({ overtaken: true });
});
