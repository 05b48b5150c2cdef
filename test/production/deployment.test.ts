import { CALLABLES, isOlderVersion, OLDEST_APP } from '@lepta/domain';
import { expect, test, vi } from 'vitest';
import backoffice from '../../apps/backoffice/package.json' with { type: 'json' };
import phone from '../../apps/mobile/app.json' with { type: 'json' };
import config from '../../firestore.indexes.json' with { type: 'json' };

vi.stubEnv('GCLOUD_PROJECT', 'demo-lepta');
const { functions } = await import('../../apps/functions/src/firebase/main');

/** What the Firebase CLI reads from each function to deploy it. */
const endpoints = Object.fromEntries(
  Object.entries(functions).map(([name, each]) => [name, each.__endpoint]),
);

test('every function states its region and size, and is given the secrets', () => {
  for (const [name, endpoint] of Object.entries(endpoints)) {
    expect(endpoint, name).toMatchObject({
      region: ['europe-west1'],
      cpu: 1,
      availableMemoryMb: expect.any(Number),
      concurrency: expect.any(Number),
      maxInstances: expect.any(Number),
      secretEnvironmentVariables: [{ key: 'CODE_SECRET' }, { key: 'SMTP_URL' }, { key: 'SMS_GATEWAY' }],
    });
    expect(endpoint.timeoutSeconds, name).toBeLessThanOrEqual(540);
  }
});

test('only commands can be called, and every other function is retried', () => {
  const { runJob, ...others } = endpoints;
  expect(runJob.eventTrigger).toMatchObject({
    retry: true,
    eventFilterPathPatterns: { document: 'jobs/{id}' },
  });
  expect(Object.keys(others).filter((name) => others[name].callableTrigger)).toEqual(CALLABLES);

  const sweeps = Object.keys(others).filter((name) => !CALLABLES.includes(name));
  expect(sweeps).toContain('everyTwoMinutes');
  for (const name of sweeps)
    expect(others[name].scheduleTrigger, name).toMatchObject({
      timeZone: 'Europe/Moscow',
      retryConfig: { retryCount: 3 },
    });
});

test('at most 20 functions are deployed, those that outside programs call among them', () => {
  expect(Object.keys(endpoints).length).toBeLessThanOrEqual(20);
  expect(Object.keys(endpoints)).toEqual(
    expect.arrayContaining(
      'requestCode verifyCode invest placeAutoInvest buyOffer listOffer withdraw submitKyc applyForLoan client staff'.split(
        ' ',
      ),
    ),
  );
});

test('the server serves the apps of its own release', () => {
  for (const { version } of [phone.expo, backoffice]) expect(isOlderVersion(version, OLDEST_APP)).toBe(false);
});

test('codes and rate counters have a TTL policy', () => {
  const expiring = config.fieldOverrides.filter(({ ttl }) => ttl);
  expect(expiring.map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`)).toEqual([
    'requests.expireAt',
    'signInCodes.expireAt',
    'rateCounters.expireAt',
  ]);
});
