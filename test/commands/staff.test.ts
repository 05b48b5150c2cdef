import { HOUR, MINUTE } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { grantFirstAdmin } from '../../apps/functions/src/staff/members';
import { callSeconded } from '../../dev/driver/approvals';
import { bankDetails } from '../../dev/driver/fictional';
import { addApplicant, addStaff, setUpOperator } from '../../dev/driver/people';
import { credentialsOf } from '../../dev/driver/platform';
import { outcomesOf, refusalOf, test } from '../support/platform';

const VERA = { identifier: 'vera@example.com', name: 'Вера' };

describe('staff', () => {
  test('the script grants two admins at most, even after trying to sign in too soon', async ({
    platform,
  }) => {
    const early = await platform.signIn(VERA.identifier);
    await grantFirstAdmin(platform.store, VERA);
    const admin = await platform.signIn(VERA.identifier);

    expect(await platform.store.get('staff', admin.id)).toMatchObject({ roles: ['admin'] });
    expect(await platform.store.get('users', admin.id)).toBeNull();
    expect(await refusalOf(platform.call(early, 'chooseRole', { role: 'investor' }))).toEqual({
      reason: 'signed-out',
    });
    await grantFirstAdmin(platform.store, { ...VERA, identifier: 'second@example.com' });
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
    const { staffId } = await platform.call(admin, 'addStaff', { ...VERA, roles: ['admin'] });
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

  test('the only member adds a second admin alone, and is asked before a client’s account closes', async ({
    platform,
  }) => {
    const admin = await addStaff(platform);
    const client = await platform.signIn(VERA.identifier);
    const closedAt = async () => (await platform.store.need('users', client.id)).closedAt;
    const add = (more = {}) => platform.call(admin, 'addStaff', { ...VERA, roles: ['admin'], ...more });

    expect(await refusalOf(add({ roles: ['credit'] }))).toEqual({ reason: 'second-admin-first' });
    expect(await refusalOf(add())).toEqual({ reason: 'closes-client-account' });
    expect(await closedAt()).toBeNull();
    expect(await add({ closeClientAccount: true })).toEqual({ staffId: expect.any(String) });
    expect(await closedAt()).not.toBeNull();
  });

  test('an admin cannot enrol their own second approver, even with every colleague revoked', async ({
    platform,
  }) => {
    const [admin, colleague] = [await addStaff(platform), await addStaff(platform)];
    await platform.call(admin, 'setStaffRoles', { staffId: colleague.id, roles: [] });
    const newcomer = await platform.call(admin, 'addStaff', { ...VERA, roles: ['treasury'] });
    const wider = await platform.call(admin, 'setStaffRoles', { staffId: colleague.id, roles: ['treasury'] });
    const treasurers = () =>
      platform.store.list(platform.store.collection('staff').where('roles', 'array-contains', 'treasury'));

    for (const proposal of [newcomer, wider])
      expect(await refusalOf(platform.call(admin, 'approveProposal', proposal))).toEqual({
        reason: 'own-proposal',
      });
    expect(await treasurers()).toEqual([]);

    await grantFirstAdmin(platform.store, { identifier: colleague.identifier, name: 'Коллега' });
    const restored = await platform.signIn(colleague.identifier);
    expect(await platform.call(restored, 'approveProposal', wider)).toMatchObject({ status: 'lapsed' });
    await platform.call(restored, 'approveProposal', newcomer);
    expect(await treasurers()).toMatchObject([VERA]);
  });

  test('a session ends after 12 hours, and for good on revocation', async ({ platform }) => {
    const admin = await addStaff(platform);
    const vera = await addStaff(platform, ['compliance'], VERA);
    const { id: userId } = await platform.signIn('client@example.com');
    const input = { requestId: 'one', userId, cause: 'Проверка' };
    const refusal = (actor, sessionAge = 0) =>
      refusalOf(platform.backend.call('freezeClient', { ...credentialsOf(actor), sessionAge }, input));

    expect(await refusal(vera, 12 * HOUR - MINUTE)).toBeNull();
    expect(await refusal(vera, 12 * HOUR)).toEqual({ reason: 'signed-out' });

    await platform.call(admin, 'setStaffRoles', { staffId: vera.id, roles: [] });
    await callSeconded(platform, admin, 'setStaffRoles', { staffId: vera.id, roles: ['compliance'] });
    expect(await refusal(vera)).toEqual({ reason: 'signed-out' });
    expect(await refusal(await platform.signIn(VERA.identifier))).toBeNull();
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
    expect(await refusalOf(platform.call(admin, 'approveProposal', withdrawn))).toEqual({
      reason: 'own-proposal',
    });
    expect(await refusalOf(platform.call(approver, 'proposeBankDetails', bank))).toEqual({
      reason: 'already-proposed',
    });
    await platform.call(admin, 'declineProposal', withdrawn);
    expect(await refusalOf(platform.call(approver, 'approveProposal', withdrawn))).toEqual({
      reason: 'already-decided',
    });
    expect(await current()).toEqual(bank);

    await platform.call(
      approver,
      'approveProposal',
      await platform.call(admin, 'proposeBankDetails', changed),
    );
    expect(await current()).toEqual(changed);
  });
});
