import { isDeepStrictEqual } from 'node:util';
import type { SetAsideItem, Task } from '@lepta/domain';
import { borrowerName } from '../borrowerName';
import { describeError } from '../describeError';
import { alertAdmins } from '../messaging/alerts';
import type { Context } from '../services';
import { derivedId } from '../store/ids';
import type { Work } from '../store/work';
import type { JobOf } from './handler';

/** What a job knows of an item that it cannot deal with. Any of it may come from the damaged record. */
export interface ItemFacts extends Pick<SetAsideItem, 'collection' | 'recordId'> {
  userId?: string;
  loanId?: string;
  name?: string;
  held?(): SetAsideItem['held'];
  /** What a retry is given as its cursor. */
  cursor?: string;
}

const ALERT = {
  subject: { ru: 'есть отложенные записи', en: 'items have been set aside' },
  text: {
    ru: 'Фоновое задание встретило повреждённую запись, отложило её и продолжило работу. Её деньги ждут повтора. Список и причины — в разделе «Обзор». О других таких записях сегодня писем не будет.',
    en: 'A job met a damaged record and carried on. The item is set aside, with its money held until it is retried. The Overview lists each item and its cause. No more of these messages will be sent today.',
  },
};

const itemId = (queue: string, recordId: string): string => derivedId(queue, recordId);

const textOrNull = (value: unknown): string | null => (typeof value === 'string' && value ? value : null);

function heldBy({ held }: ItemFacts): SetAsideItem['held'] {
  try {
    const parts = held?.() ?? {};
    return Object.values(parts).every((part) => Number.isSafeInteger(part) && part >= 0) ? parts : null;
  } catch {
    return null;
  }
}

/** Drafts the note that a job has passed an item over. A record has one note in a queue, whatever it misses. */
export async function draftSetAside(
  work: Work,
  job: JobOf<unknown>,
  facts: ItemFacts,
  fault: unknown,
): Promise<void> {
  const recordId = String(facts.recordId);
  const id = itemId(job.queue, recordId);
  const miss = { jobId: job.id, kind: (job.task as Task).kind, cursor: facts.cursor ?? null };
  const held = heldBy(facts);

  const earlier = await work.get('setAside', id);
  if (earlier) {
    const changes = {
      missed: earlier.missed.some(({ kind }) => kind === miss.kind)
        ? earlier.missed
        : [...earlier.missed, miss],
      held: earlier.held && held && { ...earlier.held, ...held },
    };
    if (!isDeepStrictEqual(earlier, { ...earlier, ...changes })) work.update('setAside', id, changes);
    return;
  }

  const [loanId, name] = [textOrNull(facts.loanId), textOrNull(facts.name)];
  work.create('setAside', {
    id,
    queue: job.queue,
    collection: facts.collection,
    recordId,
    userId: textOrNull(facts.userId),
    loanId,
    // The record that holds a proprietor's name may be the damaged one.
    name:
      loanId && name ? await borrowerName(work, { id: loanId, companyName: name }).catch(() => name) : name,
    missed: [miss],
    held,
    cause: describeError(fault),
    status: 'waiting',
    retriedAt: null,
    createdAt: work.now,
  });
  work.add('jobQueues', job.queue, { setAside: 1 });
  await alertAdmins(work, `set-aside ${work.today}`, ALERT);
}

/** Sets an item aside so that its job can go on. In a retry the fault is thrown instead, and the item stays. */
export async function setAside(
  { store, services }: Context,
  job: JobOf<unknown>,
  facts: ItemFacts,
  fault: unknown,
): Promise<void> {
  if (job.retrying) throw fault;
  const record = `${facts.collection}/${facts.recordId}`;
  services.log.error('Item set aside', { jobId: job.id, record, cause: (fault as Error).stack });
  await store.guarded((work) => draftSetAside(work, job, facts, fault));
}

/** It reads no more than the queue's document, unless that queue has set something aside. */
export async function isSetAside(work: Work, queue: string, recordId: string): Promise<boolean> {
  if (!(await work.get('jobQueues', queue))?.setAside) return false;
  return (await work.get('setAside', itemId(queue, recordId))) !== null;
}
