import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND } from '@lepta/domain';
import { expect } from 'vitest';
import { strangerLimits } from '../../apps/functions/src/core/commands/codeLimits';
import { perHour } from '../../apps/functions/src/core/commands/rateLimit';
import { credentialsOf, START, type Platform } from '../../dev/driver/platform';
import { useUp } from '../support/ceilings';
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

const MIDNIGHT = Date.parse('2027-03-02T00:00:00+03:00');
const NEXT_HOUR = START + HOUR;
const tooMany = (retryAt: number) => ({ reason: 'too-many-codes', retryAt });

const requestFrom = (platform: Platform, address: string, input = {}) =>
  refusalOf(
    platform.backend.call('requestCode', { ...credentialsOf(null), address }, { identifier, ...input }),
  );

function deviceOf(platform: Platform) {
  const deviceKey = randomUUID();
  const ask = () => platform.call(null, 'requestCode', { identifier, deviceKey });
  const enter = (code = platform.lastCode(identifier)) =>
    platform.call(null, 'verifyCode', { identifier, code, deviceKey });
  return { ask, enter, signIn: () => ask().then(() => enter()) };
}

test('a code is resent after 30 seconds, ten times a day', async ({ platform }) => {
  await request(platform);
  expect(await refusalOf(request(platform))).toEqual({ reason: 'resend-too-soon', retryInSeconds: 30 });
  for (let sent = 1; sent < 10; sent++) {
    platform.now += 30 * SECOND;
    await request(platform);
  }
  platform.now += 30 * SECOND;
  expect(await refusalOf(request(platform))).toEqual(tooMany(MIDNIGHT));
  platform.now = MIDNIGHT;
  expect(await refusalOf(request(platform))).toBeNull();
});

test('used codes stop at fifty a day', async ({ platform }) => {
  for (let round = 0; round < 50; round++) await platform.signIn(identifier);
  expect(await refusalOf(request(platform))).toEqual(tooMany(MIDNIGHT));
});

test('a stranger can neither lock out a known device nor void its code', async ({ platform }) => {
  const [own, strange] = [deviceOf(platform), deviceOf(platform)];
  const { token } = await own.signIn();
  await own.ask();
  const code = platform.lastCode(identifier);

  for (let sent = 0; sent < 10; sent++) {
    if (sent > 0) platform.now += 30 * SECOND;
    await strange.ask();
  }
  await outcomesOf(times(5, () => strange.enter(otherThan(platform.lastCode(identifier)))));
  expect(await refusalOf(strange.enter())).toEqual({ reason: 'too-many-attempts' });
  expect(await own.enter(code)).toEqual({ token });

  platform.now += 30 * SECOND;
  expect(await refusalOf(strange.ask())).toEqual(tooMany(MIDNIGHT));
  await useUp(platform, (work) => strangerLimits(work, identifier, credentialsOf(null).address));
  expect(await own.signIn()).toEqual({ token });
});

test('a device is known only for the identifiers that it has signed in with', async ({ platform }) => {
  const other = { identifier: 'other@example.com', deviceKey: randomUUID() };
  await platform.call(null, 'requestCode', other);
  await platform.call(null, 'verifyCode', { ...other, code: platform.lastCode(other.identifier) });

  await request(platform);
  expect(await requestFrom(platform, '192.0.2.1', { deviceKey: other.deviceKey })).toMatchObject({
    reason: 'resend-too-soon',
  });
});

test('one /64 gets a hundred unused codes an hour', async ({ platform }) => {
  for (let index = 0; index < 100; index++)
    await requestFrom(platform, `2001:db8:0:1::${index}`, { identifier: `person${index}@example.com` });
  expect(platform.inbox).toHaveLength(100);
  expect(await requestFrom(platform, '2001:db8:0:1:ffff::1')).toEqual(tooMany(NEXT_HOUR));
  expect(await requestFrom(platform, '2001:db8:0:2::1')).toBeNull();
});

test('the platform’s ceiling stops new devices at any address', async ({ platform }) => {
  await useUp(platform, (work) => times(20, (index) => perHour(work, 'platform-codes', `${index}`, 250)));
  expect(await requestFrom(platform, '192.0.2.1')).toEqual(tooMany(NEXT_HOUR));
  platform.now = NEXT_HOUR;
  expect(await requestFrom(platform, '192.0.2.1')).toBeNull();
});

test('a code that could not be sent can be asked for again at once', async ({ platform }) => {
  const down = platform.instance({ sms: { send: () => Promise.reject(new Error('gateway is down')) } });
  expect(await refusalOf(down.call('requestCode', credentialsOf(null), { identifier }))).toEqual({
    reason: 'delivery-failed',
  });
  const counters = await platform.store.list(platform.store.collection('rateCounters'));
  expect(counters.map(({ count }) => count)).toEqual([0, 0, 0, 0, 0]);
  expect(await request(platform)).toMatchObject({ sentTo: '+7 ••• •••-12-34', resendInSeconds: 30 });
});

test('a malformed identifier is refused with its field', async ({ platform }) => {
  expect(await refusalOf(request(platform, 'ivan@example,com'))).toEqual({
    reason: 'invalid-input',
    field: 'identifier',
    problem: 'identifier',
  });
});
