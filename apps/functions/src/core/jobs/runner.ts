import assert from 'node:assert';
import { JOB_STALLS_AFTER, type Job } from '@lepta/domain';
import pMap from 'p-map';
import { openContext } from '../context';
import { describeError } from '../describeError';
import type { Context, Services } from '../services';
import type { Work } from '../store/work';
import type { JobHandler, JobOf, Progress } from './handler';

export type JobHandlers = Record<string, JobHandler<{ kind: string }>>;

const QUEUES_AT_ONCE = 4;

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
  return headOf(work, job.queue);
}

/** Runs a queue from its head until it is empty. */
async function drain(services: Services, handlers: JobHandlers, head: Job): Promise<void> {
  let next: Job | null = head;
  while (next) {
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

/** Answers a job's trigger. A job that is not first in its queue is run by the worker ahead of it. */
export async function runJob(services: Services, handlers: JobHandlers, jobId: string): Promise<void> {
  const work = (await openContext(services)).store.scratch();
  const job = await work.get('jobs', jobId);
  if (job && (await headOf(work, job.queue))?.id === jobId) await drain(services, handlers, job);
}

/** Resumes each queue whose first job has been still for `idleFor`, and returns how many it found. */
export async function resumeQueues(
  { store, services, now }: Context,
  handlers: JobHandlers,
  idleFor: number = JOB_STALLS_AFTER,
): Promise<number> {
  let resumed = 0;
  await pMap(
    store.scan(store.collection('jobQueues')),
    async ({ id }) => {
      const head = await headOf(store.scratch(), id);
      if (!head || now - head.touchedAt < idleFor) return;
      resumed++;
      await drain(services, handlers, head);
    },
    { concurrency: QUEUES_AT_ONCE, stopOnError: false },
  );
  return resumed;
}
