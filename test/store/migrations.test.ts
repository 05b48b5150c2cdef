import { FORMAT, OLDEST_APP } from '@lepta/domain';
import { DEFAULT_TUNING, migrate, NewerFormat } from '@lepta/functions';
import { execa } from 'execa';
import { expect } from 'vitest';
import { overEach } from '../../apps/functions/src/core/formats/migration';
import { runMigrations } from '../../apps/functions/src/core/formats/runner';
import { addStaff } from '../../dev/driver/people';
import { credentialsOf } from '../../dev/driver/platform';
import { refusalOf, test, times } from '../support/platform';

const tuning = { ...DEFAULT_TUNING, pageSize: 3, chunkSize: 2, formatLease: 0 };
const current = { id: 'current', format: FORMAT, upgrading: false, oldestApp: OLDEST_APP };

const record = ({ services }) => services.connection.firestore.doc('release/current');
const recorded = async (platform) => (await record(platform).get()).data();
const askForCode = (backend) =>
  refusalOf(backend.call('requestCode', credentialsOf(null), { identifier: 'anna@example.com' }));

test('an empty database takes today’s format with its first command', async ({ platform }) => {
  expect(await askForCode(platform.backend)).toBeNull();
  expect(await recorded(platform)).toEqual(current);
});

test.for([{ format: FORMAT + 1 }, { upgrading: true }])(
  'a database that a later release has reached is left alone: %o',
  async (later, { platform }) => {
    await record(platform).set({ ...current, ...later });
    expect(await askForCode(platform.backend)).toEqual({ reason: 'upgrading' });
    await expect(migrate(platform.services)).rejects.toThrow(NewerFormat);
    expect(await recorded(platform)).toEqual({ ...current, ...later });
    await record(platform).set(current);
  },
);

test('a command that began before a migration commits nothing', async ({ platform }) => {
  const { connection } = platform.services;
  async function read(...request) {
    const found = await connection.read(...request);
    await record(platform).update({ upgrading: true });
    return found;
  }
  const overtaken = platform.instance({ tuning, connection: { ...connection, read } });
  expect(await askForCode(overtaken)).toEqual({ reason: 'upgrading' });
  await record(platform).set(current);
  expect(await platform.store.count(platform.store.collection('signInCodes'))).toBe(0);
  expect(platform.inbox).toEqual([]);
});

test('passes run in order and reach every document once, though two runs race', async ({ platform }) => {
  const { store, services } = platform;
  await store.guarded((work) => times(10, (index) => work.set('sweepMarks', { id: `m${index}`, round: '' })));
  await record(platform).update({ format: FORMAT - 2 });
  const append = (letter) =>
    overEach('sweepMarks', (work, { id, round }) => {
      if (!round.includes(letter)) work.update('sweepMarks', id, { round: round + letter });
    });
  const migrations = [
    { format: FORMAT - 2, passes: [append('x')] },
    { format: FORMAT - 1, passes: [append('a'), append('b')] },
    { format: FORMAT, passes: [append('c')] },
  ];
  const lines = [];
  const report = (line) => lines.push(line);
  await Promise.all(times(2, () => runMigrations({ ...services, tuning }, migrations, report)));

  const marks = await store.list(store.collection('sweepMarks'));
  expect(marks.map(({ round }) => round)).toEqual(times(10, () => 'abc'));
  expect(lines).toContain(`Format ${FORMAT}: 10 of 10 in sweepMarks`);
  expect(await recorded(platform)).toEqual(current);
});

test('a run stops at a document that it cannot upgrade, and has recorded the earlier migration', async ({
  platform,
}) => {
  const { store, services } = platform;
  await store.guarded((work) => work.set('sweepMarks', { id: 'mark', round: '' }));
  await record(platform).set({ ...current, format: FORMAT - 2 });
  const dying = overEach('sweepMarks', () => Promise.reject(new TypeError('Damaged')));
  const migrations = [
    { format: FORMAT - 1, passes: [] },
    { format: FORMAT, passes: [dying] },
  ];
  await expect(runMigrations({ ...services, tuning }, migrations, () => {})).rejects.toThrow();
  const left = await recorded(platform);
  await record(platform).set(current);
  expect(left).toEqual({ ...current, format: FORMAT - 1, upgrading: true });
});

test('a run that a later release has overtaken leaves its record alone', async ({ platform }) => {
  const { store, services } = platform;
  await store.guarded((work) => work.set('sweepMarks', { id: 'mark', round: '' }));
  await record(platform).set({ ...current, format: FORMAT - 1 });
  const later = { ...current, format: FORMAT + 1 };
  const overtaken = overEach('sweepMarks', async () => {
    await record(platform).set(later);
  });
  await runMigrations({ ...services, tuning }, [{ format: FORMAT, passes: [overtaken] }], () => {});
  const left = await recorded(platform);
  await record(platform).set(current);
  expect(left).toEqual(later);
});

test('npm run migrate publishes the oldest app when the format is unchanged', async ({ platform }) => {
  await addStaff(platform);
  await record(platform).update({ oldestApp: '0.0.1' });
  const { projectId } = platform.services.connection.firestore;
  const { stdout } = await execa('npm', ['run', 'migrate', '--', '--project', projectId]);
  expect(stdout).toContain(`The database is in format ${FORMAT}`);
  expect(await recorded(platform)).toEqual(current);
});
