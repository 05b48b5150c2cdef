import { buildSchedule, DAY, rubles, sum, totalOf } from '@lepta/domain';
import { expect } from 'vitest';
import { openContext } from '../../apps/functions/src/core/context';
import { servicing } from '../../apps/functions/src/servicing';
import { repay, settlePayout } from '../../dev/driver/money';
import { addStaff, setUpOperator } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { payOff } from '../../dev/driver/servicing';
import { test, times } from '../support/platform';
import { arrangeFundedLoan, arrangeIssuedLoan } from '../support/servicing';

const stakes = (count: number) => times(count, (index) => rubles(100) + ((index * 7919) % 50_000));

async function operator(platform: Platform) {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  return staff;
}

/** A worker that dies after a few commits, then two workers at once. */
async function killAndResume(platform: Platform, commits: number) {
  const { connection } = platform.services;
  const commit: typeof connection.commit = (writes) =>
    commits-- > 0 ? connection.commit(writes) : Promise.reject(new Error('Killed'));
  await expect(platform.instance({ connection: { ...connection, commit } }).finishJobs()).rejects.toThrow();
  await Promise.all(times(2, () => platform.instance().finishJobs()));
}

/** Runs a finished job from its start, as a stale worker would. */
async function replay({ store, services }: Platform, kind: 'issue' | 'payout') {
  for (const job of await store.list(store.collection('jobs'))) {
    if (job.task.kind === kind) await servicing().jobs[kind](await openContext(services), job as never);
  }
}

/** With the tax that was set aside from it. */
const credited = async ({ store }: Platform) =>
  sum((await store.list(store.collection('wallets'))).map(({ available, tax = 0 }) => available + tax));

async function installmentPosted(platform: Platform, holders: number) {
  const staff = await operator(platform);
  const loan = await arrangeIssuedLoan(platform, staff, stakes(holders));
  const amount = totalOf(buildSchedule(loan)[0]!);
  platform.now += 31 * DAY;
  await repay(platform, staff, loan.id, amount);
  return { staff, loan, amount };
}

test('a distribution killed part-way, resumed by two workers and replayed is exact', async ({
  platform,
  metered,
}) => {
  const { staff, loan, amount } = await installmentPosted(platform, 450);
  await killAndResume(platform, 2);
  expect(await credited(platform)).toBe(amount);

  const rest = await payOff(platform, staff, loan.id);
  expect((await metered.measure(() => replay(platform, 'payout'))).writes).toBe(0);
  expect(await credited(platform)).toBe(amount + rest);
});

test('a distribution reaches every holder when its pages come back short', async ({ platform }) => {
  const { amount } = await installmentPosted(platform, 50);
  const { connection } = platform.services;
  await platform
    .instance({ connection: { ...connection, stream: (query) => connection.stream(query.limit(19)) } })
    .finishJobs();
  expect(await credited(platform)).toBe(amount);
});

test('a distribution whose stream breaks stays pending, and is exact once resumed', async ({ platform }) => {
  const { amount } = await installmentPosted(platform, 250);
  const { connection } = platform.services;
  async function* stream(query) {
    yield* connection.stream(query.limit(130));
    throw new Error('Broken');
  }
  await expect(platform.instance({ connection: { ...connection, stream } }).finishJobs()).rejects.toThrow();
  await platform.backend.finishJobs();
  expect(await credited(platform)).toBe(amount);
});

test('a distribution takes one read and six writes a holder', async ({ platform, metered }) => {
  const holders = 200;
  await installmentPosted(platform, holders);
  const { reads, writes } = await metered.measure(() => platform.backend.finishJobs());
  expect(reads - holders).toBeLessThanOrEqual(11);
  // Beside them: the loan's account in each of two chunks, the job and its queue.
  expect(writes).toBe(6 * holders + 4);
});

test('an issue over several pages, killed and resumed, lays its slices end to end', async ({
  platform,
  metered,
}) => {
  const staff = await operator(platform);
  platform.services.tuning = { ...platform.services.tuning, pageSize: 800 };
  const loan = await arrangeFundedLoan(platform, staff, stakes(850));
  await platform.backend.finishJobs();
  await settlePayout(
    platform,
    staff,
    (await platform.call(staff, 'orderLoanPayout', { loanId: loan.id })).payoutId,
  );
  await killAndResume(platform, 6);
  expect((await metered.measure(() => replay(platform, 'issue'))).writes).toBe(0);

  const positions = (await platform.store.list(platform.store.collection('positions'))).sort(
    (a, b) => a.lo - b.lo,
  );
  expect([...positions.map(({ lo }) => lo), loan.amount]).toEqual([0, ...positions.map(({ hi }) => hi)]);
});
