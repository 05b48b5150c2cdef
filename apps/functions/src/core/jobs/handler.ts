import type { Job, SetAsideItem, Task } from '@lepta/domain';
import type { Context } from '../services';
import { newId } from '../store/ids';
import type { Work } from '../store/work';

export interface Progress {
  /** Where the next step starts, or null when the job is finished. */
  cursor: string | null;
  processed: number;
}

export type JobOf<Kind> = Omit<Job, 'task'> & {
  task: Kind;
  /** Set when a finished job is run again for one item, which must then get all that it has missed. */
  retrying?: SetAsideItem;
};

/**
 * Does one bounded step, from `job.cursor`. A step may be repeated, run twice at once, or run by a stale
 * worker after later jobs have finished, and must then change nothing.
 */
export type JobHandler<Kind> = (context: Context, job: JobOf<Kind>) => Promise<Progress>;

/** Drafts a job at the end of a queue. `total` is how many items it expects, if known. */
export function enqueue(work: Work, queue: string, task: Task, total: number | null = null): void {
  const id = newId();
  // Unread, so that commands which share a queue never wait for each other.
  work.add('jobQueues', queue, { pending: [id] });
  work.create('jobs', {
    id,
    queue,
    task,
    status: 'pending',
    cursor: null,
    processed: 0,
    total,
    lastError: null,
    createdAt: work.now,
    touchedAt: work.now,
  });
}

export const isQueueBusy = async (work: Work, queue: string): Promise<boolean> =>
  Boolean((await work.get('jobQueues', queue))?.pending?.length);
