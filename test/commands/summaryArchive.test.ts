import { rubles } from '@lepta/domain';
import { Store } from '@lepta/functions';
import { expect } from 'vitest';
import { archiveIfLong, readWholeSummary } from '../../apps/functions/src/portfolio/archive';
import { deposit } from '../../dev/driver/money';
import type { Actor, Platform } from '../../dev/driver/platform';
import { payDue } from '../../dev/driver/servicing';
import { archiveTonight, lengthen } from '../support/archive';
import { test } from '../support/liveLoan';
import { passTo, storedRows } from '../support/servicing';

const wholeOf = ({ store }: Platform, { id }: Actor) => readWholeSummary(store.scratch(), id);

test('the night empties a long summary into its archive, which a payment then leaves alone', async ({
  platform,
  desk: { investor, staff },
  loan,
}) => {
  const { store } = platform;
  const before = await store.need('summaries', investor.id);
  const archive = await archiveTonight(platform, investor);
  expect((await store.need('summaries', investor.id)).expected).toEqual({});
  expect(archive.packed).not.toContain('repaid');
  expect(await wholeOf(platform, investor)).toMatchObject({
    traded: before.traded,
    expected: before.expected,
  });

  const [{ dueDate }] = await storedRows(platform, loan.id);
  await passTo(platform, dueDate);
  await payDue(platform, staff, loan.id);
  await platform.backend.finishJobs();
  expect(await store.need('summaryArchives', investor.id)).toEqual(archive);
  const paid = await wholeOf(platform, investor);
  expect(paid.received).toEqual({ [dueDate]: before.expected[dueDate] });
  expect(paid.expected).not.toHaveProperty(dueDate);

  await archiveTonight(platform, investor);
  expect(await wholeOf(platform, investor)).toEqual(paid);
});

test('money that comes while a summary is being archived is kept', async ({
  platform,
  desk,
  loan: _loan,
}) => {
  const { investor, staff } = desk;
  const { connection } = platform.services;
  await lengthen(platform, investor);
  const before = (await wholeOf(platform, investor)).putIn[platform.today] ?? 0;
  let deposited;
  const commit = async (writes) => {
    await (deposited ??= deposit(platform, staff, investor, rubles(100)));
    return connection.commit(writes);
  };
  await new Store({ ...connection, commit }, platform.now).guarded((work) =>
    archiveIfLong(work, investor.id),
  );

  expect((await platform.store.need('summaries', investor.id)).putIn).toEqual({});
  expect((await wholeOf(platform, investor)).putIn[platform.today]).toBe(before + rubles(100));
});

test('the audit finds a lost archive, and a rebuild mends it', async ({ platform, desk, loan: _loan }) => {
  const { investor, colleague } = desk;
  await archiveTonight(platform, investor);
  const { expected } = await wholeOf(platform, investor);
  await platform.services.connection.firestore.doc(`summaryArchives/${investor.id}`).delete();
  expect(await platform.backend.audit()).toContainEqual(expect.objectContaining({ figure: 'summary' }));

  await platform.call(colleague, 'rebuildSummary', { userId: investor.id });
  await platform.backend.finishJobs();
  expect((await wholeOf(platform, investor)).expected).toEqual(expected);
});
