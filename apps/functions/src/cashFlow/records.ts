import { gunzipSync, gzipSync } from 'node:zlib';
import { firstDayAskedFor, type StatementFile } from '@lepta/domain';
import type { Work } from '../core/store/work';
import { analyse } from './analyse';
import type { Digest } from './digest';

export function storeDigest(work: Work, fileId: string, digest: Digest): void {
  work.set('statementDigests', { id: fileId, packed: gzipSync(JSON.stringify(digest)).toString('base64') });
}

async function digestsOf(work: Work, files: readonly StatementFile[]): Promise<Digest[]> {
  const stored = await Promise.all(files.map(({ id }) => work.need('statementDigests', id)));
  return stored.map(
    ({ packed }) => JSON.parse(gunzipSync(Buffer.from(packed, 'base64')).toString()) as Digest,
  );
}

const storedFiles = async (work: Work, borrowerId: string): Promise<StatementFile[]> =>
  (await work.get('borrowerStatements', borrowerId))?.files ?? [];

/** A borrower's files, without those that have grown too old to count. */
export const currentFiles = async (work: Work, borrowerId: string): Promise<StatementFile[]> =>
  (await storedFiles(work, borrowerId)).filter(({ to }) => to >= firstDayAskedFor(work.today));

/** Makes these the borrower's only files, and their analysis that of the application, if one is under review. */
export async function keepFiles(
  work: Work,
  borrowerId: string,
  files: StatementFile[],
  loanId?: string,
): Promise<void> {
  const stored = await storedFiles(work, borrowerId);
  // Those that go are read too, since a commit counts an unread document at the largest size.
  await work.load(stored.map(({ id }) => ['statementDigests', id]));
  for (const { id } of stored) if (!files.some((file) => file.id === id)) work.delete('statementDigests', id);

  if (files.length > 0) {
    const cashFlow = analyse(await digestsOf(work, files), work.today);
    const months = cashFlow.months.map(({ month, coverage }) => ({ month, coverage }));
    work.set('borrowerStatements', { id: borrowerId, files, months });
    if (loanId)
      work.set('statementAnalyses', { ...cashFlow, id: loanId, borrowerId, files, analysedAt: work.now });
  } else if (stored.length > 0) {
    work.delete('borrowerStatements', borrowerId);
    if (loanId) work.delete('statementAnalyses', loanId);
  }
}

/** Gives a new application the analysis of the statements that are already in. */
export const analyseApplication = async (work: Work, borrowerId: string, loanId: string): Promise<void> =>
  keepFiles(work, borrowerId, await currentFiles(work, borrowerId), loanId);
