import { HOUSE_BOOKS, JOB_STALLS_AFTER, loanQueue, rubles, standingOfJob, sum, TURN_ID } from '@lepta/domain';
import { expect, vi } from 'vitest';
import { enqueue } from '../../apps/functions/src/core/jobs/handler';
import { LOANS_AT_ONCE } from '../../apps/functions/src/core/jobs/runner';
import { addStaff } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { withTriggers } from '../../dev/driver/triggers';
import { arrangeBusyDay, trade } from '../support/busyDay';
import { test } from '../support/platform';
import { arrangeFundedLoan } from '../support/servicing';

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

test('a cancelled loan is refunded while payouts wait for the turn', async ({ platform }) => {
  const { store, backend } = platform;
  const staff = await addStaff(platform);
  const loan = await arrangeFundedLoan(platform, staff, [rubles(500_000)]);
  await backend.finishJobs();
  await platform.call(staff, 'cancelFundedLoan', { loanId: loan.id, reason: 'Forged accounts' });
  const queue = loanQueue(loan.id);
  const other = { kind: 'payout', loanId: 'other', step: 1 };
  await store.guarded((work) => {
    work.set('jobQueues', { id: TURN_ID, pending: [], turn: { workerId: 'busy', keptAt: work.now } });
    enqueue(work, loanQueue('other'), other);
  });

  for (const id of [loanQueue('other'), queue])
    await backend.runJob((await store.need('jobQueues', id)).pending[0]);
  expect((await queuesOf(platform)).map(({ id }) => id)).toEqual([loanQueue('other'), TURN_ID]);
  await store.guarded((work) => work.delete('jobQueues', loanQueue('other')));
});

test('a job that waited long in line does not pass for stalled as it begins', async ({ platform }) => {
  const { store } = platform;
  const task = { kind: 'audit-again', ...HOUSE_BOOKS };
  await store.guarded((work) => [task, task].forEach((each) => enqueue(work, 'line', each)));
  const [first, second] = (await store.need('jobQueues', 'line')).pending;
  platform.now += JOB_STALLS_AFTER;
  const hasMoved = async () => (await store.need('jobs', first)).status === 'done';
  const dying = interfering(platform, async () => (await hasMoved()) && Promise.reject(new Error('Killed')));
  await expect(dying.runJob(first)).rejects.toThrow('Killed');
  const job = await store.need('jobs', second);
  expect(standingOfJob(job, job, undefined, platform.now)).toBe('running');
});
