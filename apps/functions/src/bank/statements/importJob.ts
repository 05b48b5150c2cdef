import type { ImportTask, PreviewLine, StatementLine } from '@lepta/domain';
import { isolatingFaults, isRecordFault } from '../../core/jobs/faults';
import type { JobHandler, JobOf, Progress } from '../../core/jobs/handler';
import { draftSetAside } from '../../core/jobs/setAside';
import type { Store } from '../../core/store/store';
import type { Work } from '../../core/store/work';
import { holdLine, importHeldLine } from './heldLines';
import { importLines } from './matching';
import { noteOutcomes } from './outcomes';
import { partId, partIds } from './parts';

/** A transaction, so that a hand entry made at the same moment is either seen here or refused there. */
const finishPart = (store: Store, { task: { importId }, cursor }: JobOf<ImportTask>): Promise<Progress> =>
  store.transact(async (work) => {
    const index = Number(cursor);
    const isLast = index + 1 >= partIds(await work.need('statementImports', importId)).length;
    const part = await work.get('statementParts', partId(importId, index));
    const lines = await importLines(work, part?.lines ?? []);
    if (part) work.delete('statementParts', part.id);
    await noteOutcomes(work, importId, lines);
    if (isLast) work.update('statementImports', importId, { status: 'done' });
    return { cursor: isLast ? null : String(index + 1), processed: lines.length };
  });

async function setLineAside(
  work: Work,
  job: JobOf<ImportTask>,
  line: StatementLine,
  fault: unknown,
): Promise<PreviewLine> {
  const facts = {
    collection: 'bankPayments',
    recordId: line.id,
    name: line.counterparty.name,
    held: () => ({ line: line.amount }),
    cursor: JSON.stringify(line),
  } as const;
  await draftSetAside(work, job, facts, fault);
  return holdLine(work, line);
}

/** Empties a part piece by piece, setting aside the lines at fault, and returns how many it had. */
async function importAroundFaults(store: Store, job: JobOf<ImportTask>): Promise<number> {
  const { importId } = job.task;
  const id = partId(importId, Number(job.cursor));

  /** Lines leave the part in the commit that books them, so a second worker passes them over. */
  const take = (wanted: readonly StatementLine[], book: typeof importLines): Promise<void> =>
    store.transact(async (work) => {
      const left = (await work.get('statementParts', id))?.lines ?? [];
      const taken = left.filter((line) => wanted.some((each) => each.id === line.id));
      if (taken.length === 0) return;
      await noteOutcomes(work, importId, await book(work, taken));
      work.update('statementParts', id, { lines: left.filter((line) => !taken.includes(line)) });
    });

  const lines = (await store.get('statementParts', id))?.lines ?? [];
  await isolatingFaults(
    lines,
    (some) => take(some, importLines),
    (line, fault) => take([line], async (work) => [await setLineAside(work, job, line, fault)]),
  );
  return lines.length;
}

export const importPart: JobHandler<ImportTask> = async ({ store }, job) => {
  if (job.retrying) {
    await store.transact((work) => importHeldLine(work, JSON.parse(String(job.cursor))));
    return { cursor: null, processed: 1 };
  }
  try {
    return await finishPart(store, job);
  } catch (error) {
    if (!isRecordFault(error)) throw error;
    const processed = await importAroundFaults(store, job);
    return { ...(await finishPart(store, job)), processed };
  }
};
