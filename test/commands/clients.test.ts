import { MINUTE, rubles } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { deposit, saveAccount } from '../../dev/driver/money';
import { addInvestor, addStaff, changeOwnSignIn, setUpOperator } from '../../dev/driver/people';
import { credentialsOf, type Platform } from '../../dev/driver/platform';
import { refusalOf, test } from '../support/platform';

const LOST = '+79000001111';
const NEW = '+79000002222';
const amount = rubles(500);

async function arrange(platform: Platform) {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const investor = await addInvestor(platform, staff, { identifier: LOST });
  await deposit(platform, staff, investor, amount);
  await saveAccount(platform, investor);
  const about = { userId: investor.id, cause: 'Обращение клиента' };
  const changeTo = (identifier: string) =>
    callSeconded(platform, staff, 'changeIdentifier', { ...about, identifier });
  return { staff, investor, about, changeTo };
}

test('freezing stops even a withdrawal whose code is already sent', async ({ platform }) => {
  const { staff, investor, about } = await arrange(platform);
  const withdrawal = await platform.begin(investor, 'withdraw', { amount });

  await platform.call(staff, 'freezeClient', about);
  expect(await refusalOf(withdrawal.confirm())).toEqual({ reason: 'account-frozen' });
  await platform.call(staff, 'unfreezeClient', about);
  expect(await refusalOf(withdrawal.confirm())).toBeNull();
});

describe('changing the sign-in identifier', () => {
  test('ends every sign-in and voids the codes on the lost phone', async ({ platform }) => {
    const { investor, changeTo } = await arrange(platform);
    const { requestId, code, confirm } = await platform.begin(investor, 'withdraw', { amount });
    await platform.call(null, 'requestCode', { identifier: LOST });
    await changeTo('8 900 000-22-22');

    expect(await refusalOf(confirm())).toEqual({ reason: 'signed-out' });
    const oldSignIn = platform.call(null, 'verifyCode', { identifier: LOST, code: platform.lastCode(LOST) });
    expect(await refusalOf(oldSignIn)).toEqual({ reason: 'code-expired' });
    expect((await platform.signIn(LOST)).id).not.toBe(investor.id);

    const owner = await platform.signIn(NEW);
    expect(await platform.store.get('users', owner.id)).toMatchObject({ id: investor.id, phone: NEW });
    const replay = platform.backend.call('withdraw', credentialsOf(owner), { amount, requestId, code });
    expect(await refusalOf(replay)).toMatchObject({ reason: 'wrong-code' });
  });

  test('takes the new phone from the empty account that trying it had made', async ({ platform }) => {
    const { investor, changeTo } = await arrange(platform);
    const empty = await platform.signIn(NEW);
    await changeTo(NEW);

    expect((await platform.signIn(NEW)).id).toBe(investor.id);
    expect((await platform.store.need('users', empty.id)).closedAt).not.toBeNull();
  });

  test('never takes another client’s or a colleague’s', async ({ platform }) => {
    const { staff, changeTo } = await arrange(platform);
    const other = await addInvestor(platform, staff);
    for (const identifier of [other.identifier, staff.identifier, LOST])
      expect(await refusalOf(changeTo(identifier))).toEqual({ reason: 'identifier-taken' });
  });
});

describe('a client’s own change of sign-in', () => {
  test('takes a code to each contact, and keeps the old e-mail and the contact phone', async ({
    platform,
  }) => {
    const client = await addInvestor(platform, await addStaff(platform));
    const { email, phone } = await platform.store.need('users', client.id);
    await changeOwnSignIn(platform, client, NEW);

    expect((await platform.signIn(NEW)).id).toBe(client.id);
    expect((await platform.signIn(email)).id).not.toBe(client.id);
    expect(await platform.store.need('users', client.id)).toMatchObject({
      identifier: NEW,
      phone: NEW,
      email,
      formerContacts: [email, phone],
    });
    expect(await refusalOf(platform.begin(client, 'withdraw', { amount }))).toMatchObject({
      reason: 'money-held',
    });
  });

  test('needs a fresh leave from the old contact, and names a taken one only after its code', async ({
    platform,
  }) => {
    const { identifier } = await addStaff(platform);
    const client = await platform.signIn(LOST);
    const secondStep = (to: string) =>
      platform.begin({ ...client, identifier: to }, 'confirmNewIdentifier', { identifier: to });
    const notAllowed = { reason: 'identifier-not-allowed' };

    expect(await refusalOf(secondStep(identifier))).toEqual(notAllowed);
    await platform.confirm(client, 'allowNewIdentifier', { identifier });
    expect(await refusalOf(secondStep(NEW))).toEqual(notAllowed);
    expect(await refusalOf((await secondStep(identifier)).confirm())).toEqual({ reason: 'identifier-taken' });
    platform.now += 15 * MINUTE;
    expect(await refusalOf(secondStep(identifier))).toEqual(notAllowed);
  });
});
