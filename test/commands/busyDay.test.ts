import { JOB_STALLS_AFTER, loanQueue, sum } from '@lepta/domain';
import { expect, vi } from 'vitest';
import { LOANS_AT_ONCE } from '../../apps/functions/src/core/jobs/runner';
import type { Platform } from '../../dev/driver/platform';
import { withTriggers } from '../../dev/driver/triggers';
import { arrangeBusyDay, trade } from '../support/busyDay';
import { test } from '../support/platform';

const arrange = (platform: Platform, loans: number) =>
  arrangeBusyDay(platform, { loans, holders: 12, holdersOfALoan: 10 });

const queuesOf = ({ store }: Platform) => store.list(store.collection('jobQueues'));

/** Imports the statement, and gives the payouts that then wait for their triggers. */
async function payoutsWaiting(platform: Platform, loans: number) {
  await (await arrange(platform, loans)).confirm(platform.backend);
  await platform.backend.runJob((await platform.store.need('jobQueues', 'statements')).pending[0]);
  return (await queuesOf(platform)).map(({ id, pending }) => ({ queue: id, jobId: pending[0] }));
}

/** An instance that calls `interfere` before each commit. */
function interfering(platform: Platform, interfere: (paths: string[], kinds: string[]) => unknown) {
  const { connection } = platform.services;
  async function commit(writes) {
    await interfere(
      writes.map(({ path }) => path),
      writes.map(({ kind }) => kind),
    );
    return connection.commit(writes);
  }
  return platform.instance({ connection: { ...connection, commit } });
}

test('a statement pays a few loans at a time, while their holders buy and withdraw', async ({ platform }) => {
  const loans = 2 * LOANS_AT_ONCE;
  const { confirm, trading, repaid } = await arrange(platform, loans);
  const { connection } = platform.services;
  let [begun, ended, mostAtOnce] = [0, 0, 0];
  const watched: typeof connection = {
    ...connection,
    stream(query) {
      mostAtOnce = Math.max(mostAtOnce, ++begun - ended);
      return connection.stream(query);
    },
    async commit(writes) {
      await connection.commit(writes);
      if (writes.some(({ path }) => path.startsWith('positions/'))) ended++;
    },
  };
  async function tradeMeanwhile() {
    for (let number = 0; number < 9; number++) await trade(platform, trading, number);
  }
  await Promise.all([withTriggers(platform, confirm, { connection: watched }), tradeMeanwhile()]);

  const { store } = platform;
  const rows = await store.list(
    store.collection('transactions').where('type', 'in', ['principal', 'interest']),
  );
  expect(sum(rows.map(({ amount }) => amount))).toBe(repaid);
  expect(begun).toBe(loans);
  expect(mostAtOnce).toBeLessThanOrEqual(LOANS_AT_ONCE);
  expect(await queuesOf(platform)).toEqual([]);
});

test('a purchase and a withdrawal lock the summary before the wallet, as a payout does', async ({
  platform,
  metered,
}) => {
  const { trading } = await arrange(platform, 1);
  const read = vi.spyOn(metered.connection, 'read');
  for (const number of [0, 2]) {
    await trade(platform, trading, number);
    const own = ['summaries', 'wallets'].map((name) => `${name}/${trading.investors[number].id}`);
    const locked = read.mock.calls.flatMap(([paths, transaction]) => (transaction ? paths : []));
    expect([...new Set(locked)].filter((path) => own.includes(path))).toEqual(own);
  }
});

test('a loan whose payout fails holds up no other', async ({ platform }) => {
  const [broken] = await payoutsWaiting(platform, LOANS_AT_ONCE + 1);
  const account = broken.queue.replace(loanQueue(''), 'loanAccounts/');
  const server = interfering(
    platform,
    (paths) => paths.includes(account) && Promise.reject(new Error('Outage')),
  );
  await expect(server.runJob(broken.jobId)).rejects.toThrow();
  expect(await queuesOf(platform)).toMatchObject([{ id: broken.queue }]);

  await platform.backend.runJob(broken.jobId);
  expect(await queuesOf(platform)).toEqual([]);
});

test('a payout whose trigger is turned away as the turn ends is still made', async ({ platform }) => {
  const [first, late] = await payoutsWaiting(platform, 2);
  await platform.store.guarded((work) => work.delete('jobQueues', late.queue));
  const arrive = vi.fn().mockImplementationOnce(async () => {
    await platform.store.guarded((work) =>
      work.create('jobQueues', { id: late.queue, pending: [late.jobId] }),
    );
    await platform.backend.runJob(late.jobId);
    expect(await platform.store.need('jobs', late.jobId)).toMatchObject({ status: 'pending' });
  });
  const isEndOfTurn = ([path], [kind]) => path === 'jobQueues/loans' && kind === 'delete';
  await interfering(platform, (paths, kinds) => isEndOfTurn(paths, kinds) && arrive()).runJob(first.jobId);
  expect(await platform.store.need('jobs', late.jobId)).toMatchObject({ status: 'done' });
});

test('the sweep takes the turn of a worker that has died', async ({ platform }) => {
  const [first] = await payoutsWaiting(platform, 2);
  let commits = 0;
  const dying = interfering(platform, () => commits++ > 0 && Promise.reject(new Error('Killed')));
  await expect(dying.runJob(first.jobId)).rejects.toThrow('Killed');
  await platform.backend.sweeps.resumeJobs.run();
  expect(await platform.store.need('jobs', first.jobId)).toMatchObject({ status: 'pending' });

  platform.now += JOB_STALLS_AFTER;
  await platform.backend.sweeps.resumeJobs.run();
  expect(await queuesOf(platform)).toEqual([]);
});
