import { describe, expect } from 'vitest';
import { grantFirstAdmin } from '../../apps/functions/src/staff/members';
import { bankDetails } from '../../dev/driver/fictional';
import { addApplicant, addStaff, setUpOperator } from '../../dev/driver/people';
import { outcomesOf, refusalOf, test } from '../support/platform';

const VERA = { identifier: 'vera@example.com', name: 'Вера' };

describe('staff', () => {
  test('the first admin is granted once, even after trying to sign in too soon', async ({ platform }) => {
    const early = await platform.signIn(VERA.identifier);
    await grantFirstAdmin(platform.store, VERA);
    const admin = await platform.signIn(VERA.identifier);

    expect(await platform.store.get('staff', admin.id)).toMatchObject({ roles: ['admin'] });
    expect(await platform.store.get('users', admin.id)).toBeNull();
    expect(await refusalOf(platform.call(early, 'chooseRole', { role: 'investor' }))).toEqual({
      reason: 'signed-out',
    });
    expect(
      await refusalOf(grantFirstAdmin(platform.store, { ...VERA, identifier: 'x@example.com' })),
    ).toEqual({
      reason: 'forbidden',
    });
  });

  test('a client’s or a colleague’s identifier cannot be enrolled', async ({ platform }) => {
    const admin = await addStaff(platform);
    const client = await addApplicant(platform, 'investor');
    const calls = [admin, client].map(({ identifier }) =>
      platform.call(admin, 'addStaff', { ...VERA, identifier, roles: ['credit'] }),
    );
    expect(await outcomesOf(calls)).toEqual({ 'identifier-taken': 2 });
  });

  test('revoking a role takes effect on the next call, and is in the audit trail', async ({ platform }) => {
    const admin = await addStaff(platform);
    const { staffId } = await platform.call(admin, 'addStaff', { ...VERA, roles: ['compliance'] });
    const vera = await platform.signIn(VERA.identifier);
    const { id: userId } = await addApplicant(platform, 'investor');
    await platform.call(admin, 'setStaffRoles', { staffId, roles: [] });

    expect(await refusalOf(platform.call(vera, 'approveKyc', { userId }))).toEqual({ reason: 'forbidden' });
    expect(
      await platform.store.list(platform.store.collection('auditTrail').orderBy('createdAt')),
    ).toMatchObject([
      { staffId: admin.id, command: 'addStaff', subjects: [staffId] },
      { staffId: admin.id, command: 'setStaffRoles', subjects: [staffId] },
    ]);
  });

  test('of two admins who step down at once, one stays', async ({ platform }) => {
    const admins = [await addStaff(platform), await addStaff(platform)];
    const calls = admins.map((admin) =>
      platform.call(admin, 'setStaffRoles', { staffId: admin.id, roles: ['credit'] }),
    );
    expect(await outcomesOf(calls)).toEqual({ done: 1, 'last-admin': 1 });
  });
});

describe('the operator', () => {
  test('keeps its tariff and bank details when its other details are saved', async ({ platform }) => {
    const admin = await addStaff(platform);
    const operator = await setUpOperator(platform, admin, { tariff: { sellerFeePercent: 0.5 } });
    await platform.call(admin, 'saveOperator', { ...operator, registerEntry: '№ 0' });

    expect(operator.tariff).toEqual({ originationFeePercent: 0, sellerFeePercent: 0.5, lateChargeRate: 0.1 });
    expect(await platform.store.get('settings', 'operator')).toEqual({ ...operator, registerEntry: '№ 0' });
  });

  test('changes bank details only with a second member of staff', async ({ platform }) => {
    const admin = await addStaff(platform);
    const approver = await addStaff(platform, ['treasury']);
    const { bank } = await setUpOperator(platform, admin, { approver });
    const current = async () => (await platform.store.need('settings', 'operator')).bank;
    const changed = bankDetails('company');

    const withdrawn = await platform.call(admin, 'proposeBankDetails', changed);
    expect(await refusalOf(platform.call(admin, 'approveBankDetails', withdrawn))).toEqual({
      reason: 'own-proposal',
    });
    expect(await refusalOf(platform.call(approver, 'proposeBankDetails', bank))).toEqual({
      reason: 'bank-change-pending',
    });
    await platform.call(admin, 'declineBankDetails', withdrawn);
    expect(await refusalOf(platform.call(approver, 'approveBankDetails', withdrawn))).toEqual({
      reason: 'already-decided',
    });
    expect(await current()).toEqual(bank);

    await platform.call(
      approver,
      'approveBankDetails',
      await platform.call(admin, 'proposeBankDetails', changed),
    );
    expect(await current()).toEqual(changed);
  });
});
