import assert from 'node:assert';
import { hasStalled, JOB_STALLS_AFTER, loanQueue, waitsForTurn, type Job } from '@lepta/domain';
import pMap from 'p-map';
import { openContext } from '../context';
import { describeError } from '../describeError';
import type { Context, Services } from '../services';
import type { Store } from '../store/store';
import type { Work } from '../store/work';
import type { JobHandler, JobOf, Progress } from './handler';
import { inTurn } from './turn';

export type JobHandlers = Record<string, JobHandler<{ kind: string }>>;

const QUEUES_AT_ONCE = 4;
/** Enough for one loan to be read while another is written. Each holds the locks of one chunk at a time. */
export const LOANS_AT_ONCE = 3;

const isLoanQueue = (queue: string): boolean => queue.startsWith(loanQueue(''));

async function headOf(work: Work, queue: string): Promise<Job | null> {
  const id = (await work.get('jobQueues', queue))?.pending?.[0];
  return id ? work.get('jobs', id) : null;
}

/** Records a step and returns what to run next. Of two workers on one job, the slower stops here. */
async function advance(work: Work, job: Job, { cursor, processed }: Progress): Promise<Job | null> {
  const current = await work.need('jobs', job.id);
  if (current.status === 'done' || current.cursor !== job.cursor) return null;

  const status = cursor === null ? 'done' : 'pending';
  work.update('jobs', job.id, {
    status,
    cursor,
    processed: current.processed + processed,
    lastError: null,
    touchedAt: work.now,
  });
  if (status === 'pending') return work.get('jobs', job.id);

  const queue = await work.get('jobQueues', job.queue);
  const pending = queue?.pending?.filter((id) => id !== job.id) ?? [];
  if (pending.length > 0 || queue?.setAside) work.update('jobQueues', job.queue, { pending });
  else work.delete('jobQueues', job.queue);
  const next = await headOf(work, job.queue);
  // After a long wait in line it would pass for stalled during its first step.
  if (next && hasStalled(next, work.now + JOB_STALLS_AFTER / 2))
    work.update('jobs', next.id, { touchedAt: work.now });
  return next;
}

/** Runs a queue from its head until it is empty. */
async function drain(
  services: Services,
  handlers: JobHandlers,
  head: Job,
  beforeStep?: () => Promise<void>,
): Promise<void> {
  let next: Job | null = head;
  while (next) {
    await beforeStep?.();
    const job: Job = next;
    const { kind } = (job as JobOf<{ kind: string }>).task;
    const context = await openContext(services);
    try {
      const handler = handlers[kind];
      assert(handler, `No handler for ${kind}`);
      const progress = await handler(context, job);
      next = await context.store.guarded((work) => advance(work, job, progress));
    } catch (error) {
      services.log.error('Job step failed', { jobId: job.id, kind, cause: describeError(error) });
      await context.store.guarded((work) => work.update('jobs', job.id, { lastError: describeError(error) }));
      throw error;
    }
  }
}

/**
 * Runs the queues that wait for the turn, or leaves them to the worker that has the turn. That one looks again after giving it up,
 * so it misses no job whose trigger it turned away. A queue that fails holds up no other.
 */
async function drainLoans(services: Services, handlers: JobHandlers): Promise<void> {
  const { store } = await openContext(services);
  const tried = new Set<string>();
  const failures: unknown[] = [];

  async function waiting(): Promise<string[]> {
    const queues = await store.list(store.collection('jobQueues'));
    const heads = queues.flatMap(({ id, pending }) => (isLoanQueue(id) ? (pending?.[0] ?? []) : []));
    return heads.filter((jobId) => !tried.has(jobId));
  }
  async function drainWaiting(keep: () => Promise<void>): Promise<void> {
    async function run(jobId: string): Promise<void> {
      tried.add(jobId);
      const job = await store.get('jobs', jobId);
      if (job?.status === 'pending' && waitsForTurn(job)) await drain(services, handlers, job, keep);
    }
    await pMap(await waiting(), (jobId) => run(jobId).catch((error) => failures.push(error)), {
      concurrency: LOANS_AT_ONCE,
    });
  }
  while ((await inTurn(services, drainWaiting)) && (await waiting()).length > 0);
  if (failures.length > 0) throw failures[0];
}

const start = (services: Services, handlers: JobHandlers, head: Job): Promise<void> =>
  waitsForTurn(head) ? drainLoans(services, handlers) : drain(services, handlers, head);

/** Answers a job's trigger. A job that is not first in its queue is run by the worker ahead of it. */
export async function runJob(services: Services, handlers: JobHandlers, jobId: string): Promise<void> {
  const work = (await openContext(services)).store.scratch();
  const job = await work.get('jobs', jobId);
  if (job && (await headOf(work, job.queue))?.id === jobId) await start(services, handlers, job);
}

/** Hands over the first job of each queue, and returns how many there were. */
async function eachHead(store: Store, run: (head: Job) => Promise<void>): Promise<number> {
  let found = 0;
  await pMap(
    store.scan(store.collection('jobQueues')),
    async ({ id }) => {
      const head = await headOf(store.scratch(), id);
      if (!head) return;
      found++;
      await run(head);
    },
    { concurrency: QUEUES_AT_ONCE, stopOnError: false },
  );
  return found;
}

/** Resumes each queue whose first job has stalled. */
export async function resumeQueues({ store, services, now }: Context, handlers: JobHandlers): Promise<void> {
  await eachHead(store, async (head) => {
    if (hasStalled(head, now)) await start(services, handlers, head);
  });
}

/** Runs every job, and those that they start. It waits for no trigger and no turn. */
export async function finishQueues(services: Services, handlers: JobHandlers): Promise<void> {
  const run = (head: Job): Promise<void> => drain(services, handlers, head);
  while ((await eachHead((await openContext(services)).store, run)) > 0);
}
