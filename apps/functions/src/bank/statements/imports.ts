import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import {
  DAY,
  earlierDay,
  laterDay,
  refuse,
  signedSum,
  sum,
  BANK_FILE_LIMITS,
  type StatementImport,
} from '@lepta/domain';
import pMap from 'p-map';
import type { Handler } from '../../core/commands/handlers';
import { inChunks } from '../../core/jobs/chunks';
import { enqueue } from '../../core/jobs/handler';
import { recordAction } from '../../core/commands/auditTrail';
import { newId } from '../../core/store/ids';
import type { Store } from '../../core/store/store';
import type { Work } from '../../core/store/work';
import type { Sweep } from '../../core/sweeps';
import { importedNewestFirst } from '../../transfers/importedStatements';
import { latestStatement } from './latest';
import { previewLines } from './heldLines';
import { sampleOf, totalsOf } from './outcomes';
import { readOwnStatement } from './ownAccounts';
import { refuseSplitDay } from './splitDay';
import type { Statement } from '../statement';
import { linesOf } from './lines';
import { discardParts, PART_SIZE, partId } from './parts';

/** Statements are imported one at a time, in the order that they were confirmed. */
export const IMPORT_QUEUE = 'statements';

const unpack = (gzipBase64: string): Promise<Buffer> =>
  promisify(gunzip)(Buffer.from(gzipBase64, 'base64'), { maxOutputLength: BANK_FILE_LIMITS.bytes }).catch(
    (error: unknown) =>
      refuse({ reason: error instanceof RangeError ? 'statement-too-large' : 'not-a-statement' }),
  );

/** Whether the latest statement ends before this one begins, at another balance than it opens with. */
async function leavesGap(store: Store, account: string, { from, opening }: Statement): Promise<boolean> {
  const [last] = await store.list(importedNewestFirst(store, account).limit(1));
  if (!last || last.to >= from) return false;
  return (await latestStatement(store, account))?.closing !== opening;
}

export const uploadStatement: Handler<'uploadStatement'> = async (
  context,
  { fileName, gzipBase64 },
  caller,
) => {
  const { store, today } = context;
  const statement = await readOwnStatement(store.scratch(), await unpack(gzipBase64));
  const { account, from, opening, closing, warnings } = statement;
  const lines = linesOf(statement, account);
  const lastDate = lines.at(-1)?.date ?? from;
  if (lastDate > today) refuse({ reason: 'bank-date-in-future' });

  // The closing balance stands after the last payment, and no later than today, whatever period was asked for.
  const to = earlierDay(laterDay(statement.to, lastDate), today);
  const lastLines = lines.filter(({ date }) => date === to);
  const lastDay = { day: to, opening: closing - sum(lastLines.map(signedSum)), lines: lastLines };

  const { concurrency } = context.services.tuning;
  const parts = inChunks(lines, PART_SIZE);
  const [gap, previewed] = await Promise.all([
    leavesGap(store, account, statement),
    pMap(parts, (part) => previewLines(store, part), { concurrency }),
    refuseSplitDay(store, { day: from, opening, lines }, lastDay, closing),
  ]);
  if (gap) warnings.push('gap');
  const preview = previewed.flat();

  const importId = newId();
  await store.guarded((work) =>
    work.set('statementImports', {
      id: importId,
      fileName,
      account,
      from,
      to,
      opening,
      lastDayOpening: lastDay.opening,
      closing,
      warnings,
      status: 'reading',
      count: lines.length,
      imported: 0,
      outcomes: totalsOf(preview),
      sample: sampleOf(preview),
      uploadedByName: caller.staffName,
      createdAt: work.now,
    }),
  );
  await pMap(
    parts,
    (part, index) =>
      store.guarded((work) =>
        work.set('statementParts', { id: partId(importId, index), importId, lines: part }),
      ),
    { concurrency },
  );
  await store.guarded((work) => {
    work.update('statementImports', importId, { status: 'preview' });
    return recordAction(work, caller, {
      command: 'uploadStatement',
      input: { fileName },
      result: { importId },
    });
  });
  return { importId };
};

async function needPreview(work: Work, importId: string): Promise<StatementImport> {
  const upload = await work.need('statementImports', importId);
  return upload.status === 'preview' ? upload : refuse({ reason: 'statement-already-confirmed' });
}

export const confirmStatement: Handler<'confirmStatement'> = async (work, { importId }) => {
  const { count } = await needPreview(work, importId);
  work.update('statementImports', importId, { status: 'importing', outcomes: {}, sample: [] });
  enqueue(work, IMPORT_QUEUE, { kind: 'import-statement', importId }, count);
  return null;
};

function discard(work: Work, upload: StatementImport): void {
  work.delete('statementImports', upload.id);
  discardParts(work, upload);
}

export const discardStatement: Handler<'discardStatement'> = async (work, { importId }) => {
  discard(work, await needPreview(work, importId));
  return null;
};

export const discardStalePreviews: Sweep = {
  schedule: 'everyHour',
  hours: [4],
  async run({ store, now }) {
    const unconfirmed = store.collection('statementImports').where('status', 'in', ['reading', 'preview']);
    for await (const { id, status, createdAt } of store.scan(unconfirmed)) {
      if (now - createdAt < DAY) continue;
      await store.guarded(async (work) => {
        const upload = await work.get('statementImports', id);
        if (upload?.status === status) discard(work, upload);
      });
    }
  },
};
