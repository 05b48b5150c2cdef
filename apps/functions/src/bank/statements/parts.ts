import type { StatementImport } from '@lepta/domain';
import { enqueue, type JobHandler } from '../../core/jobs/handler';
import { derivedId } from '../../core/store/ids';
import type { Work } from '../../core/store/work';

/** With every text at its longest, so many lines still fit in one document. */
export const PART_SIZE = 200;

/** A delete counts the document that it removes towards the size of its commit. */
const PARTS_DELETED_AT_ONCE = 8;

export const partId = (importId: string, index: number): string => derivedId(importId, index);

export const partIds = ({ id, count }: StatementImport): string[] =>
  Array.from({ length: Math.ceil(count / PART_SIZE) }, (_, index) => partId(id, index));

/** Drafts the job that deletes a statement's lines, which can be too many for one commit. */
export function discardParts(work: Work, upload: StatementImport): void {
  const parts = partIds(upload).length;
  enqueue(work, `statement-${upload.id}`, { kind: 'discard-statement', importId: upload.id, parts }, parts);
}

export const deleteParts: JobHandler<{ importId: string; parts: number }> = ({ store }, { task, cursor }) =>
  store.guarded((work) => {
    const start = Number(cursor);
    const end = Math.min(start + PARTS_DELETED_AT_ONCE, task.parts);
    for (let index = start; index < end; index++) work.delete('statementParts', partId(task.importId, index));
    return { cursor: end < task.parts ? String(end) : null, processed: end - start };
  });
