import { DAY, MINUTE, SECOND } from '@lepta/domain';
import { expect } from 'vitest';
import { credentialsOf, type Platform } from '../../dev/driver/platform';
import { otherThan, outcomesOf, refusalOf, test, times } from '../support/platform';

const identifier = '+79000001234';
const request = (platform: Platform, typed = identifier) =>
  platform.call(null, 'requestCode', { identifier: typed });
const verify = (platform: Platform, code: string) => platform.call(null, 'verifyCode', { identifier, code });

test('a phone signs in to one account however it is typed', async ({ platform }) => {
  const first = await platform.signIn(identifier);
  await request(platform, '8 (900) 000-12-34');
  const { token } = await verify(platform, platform.lastCode(identifier));

  expect(JSON.parse(token).id).toBe(first.id);
  expect(await platform.store.get('users', first.id)).toMatchObject({
    phone: identifier,
    role: null,
    kycStatus: 'none',
  });
});

test('an address on a Cyrillic domain signs in to one account in either form', async ({ platform }) => {
  const stored = 'ivan@xn--e1afmkfd.xn--80akhbyknj4f';
  const first = await platform.signIn(stored);
  expect(await request(platform, 'Ivan@Пример.Испытание')).toMatchObject({ sentTo: 'i•••@пример.испытание' });
  const code = platform.lastCode(stored);
  const { token } = await platform.call(null, 'verifyCode', { identifier: 'ivan@пример.испытание', code });

  expect(JSON.parse(token).id).toBe(first.id);
});

test('only a hash of the code is stored, and it works once', async ({ platform }) => {
  await request(platform);
  const code = platform.lastCode(identifier);
  const [stored] = await platform.store.list(platform.store.collection('signInCodes'));
  expect(Object.values(stored.code)).not.toContain(code);

  expect(await outcomesOf(times(4, () => verify(platform, code)))).toEqual({ done: 1, 'code-expired': 3 });
});

test('a code lasts five minutes', async ({ platform }) => {
  await request(platform);
  platform.now += 5 * MINUTE;
  expect(await refusalOf(verify(platform, platform.lastCode(identifier)))).toEqual({
    reason: 'code-expired',
  });
});

test('twenty wrong codes at once get five attempts', async ({ platform }) => {
  await request(platform);
  const code = platform.lastCode(identifier);

  expect(await outcomesOf(times(20, () => verify(platform, otherThan(code))))).toEqual({
    'wrong-code': 5,
    'too-many-attempts': 15,
  });
  expect(await refusalOf(verify(platform, code))).toEqual({ reason: 'too-many-attempts' });
});

test('a code is resent after 30 seconds, ten times a day', async ({ platform }) => {
  await request(platform);
  expect(await refusalOf(request(platform))).toEqual({ reason: 'resend-too-soon', retryInSeconds: 30 });
  for (let sent = 1; sent < 10; sent++) {
    platform.now += 30 * SECOND;
    await request(platform);
  }
  platform.now += 30 * SECOND;
  expect(await refusalOf(request(platform))).toEqual({ reason: 'too-many-codes' });
  platform.now += DAY;
  expect(await refusalOf(request(platform))).toBeNull();
});

test('used codes do not count', async ({ platform }) => {
  for (let round = 0; round < 12; round++) await platform.signIn(identifier);
  expect(platform.inbox).toHaveLength(12);
});

test('one address gets a hundred unused codes an hour', async ({ platform }) => {
  for (let index = 0; index < 100; index++) await request(platform, `person${index}@example.com`);
  expect(await refusalOf(request(platform))).toEqual({ reason: 'too-many-codes' });

  const elsewhere = { ...credentialsOf(null), address: '127.0.0.2' };
  expect(await refusalOf(platform.backend.call('requestCode', elsewhere, { identifier }))).toBeNull();
});

test('a code that could not be sent can be asked for again at once', async ({ platform }) => {
  const down = platform.instance({ sms: { send: () => Promise.reject(new Error('gateway is down')) } });
  expect(await refusalOf(down.call('requestCode', credentialsOf(null), { identifier }))).toEqual({
    reason: 'delivery-failed',
  });
  expect(await request(platform)).toMatchObject({ sentTo: '+7 ••• •••-12-34', resendInSeconds: 30 });
});

test('a malformed identifier is refused with its field', async ({ platform }) => {
  expect(await refusalOf(request(platform, 'ivan@example,com'))).toEqual({
    reason: 'invalid-input',
    field: 'identifier',
    problem: 'identifier',
  });
});
