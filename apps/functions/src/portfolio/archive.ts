import assert from 'node:assert';
import { archived, isWorthArchiving, wholeSummary, type Summary } from '@lepta/domain';
import pMap from 'p-map';
import { describeError } from '../core/describeError';
import { isRecordFault } from '../core/jobs/faults';
import type { Context } from '../core/services';
import { Contention } from '../core/store/store';
import type { Work } from '../core/store/work';

/** Of the summaries that `work` has read, those that have an archive. */
export const archiveKeys = (work: Work, ids: readonly string[]): ['summaryArchives', string][] =>
  ids.filter((id) => work.peek('summaries', id)?.archivedAt).map((id) => ['summaryArchives', id]);

/** As `readWholeSummary`, from what `work` has read already. */
export function peekWholeSummary(work: Work, id: string): Summary | null {
  const summary = work.peek('summaries', id);
  if (!summary?.archivedAt) return summary ?? null;
  const archive = work.peek('summaryArchives', id);
  if (archive && archive.archivedAt > summary.archivedAt) throw new Contention('Archived between two reads');
  const whole = wholeSummary(summary, archive);
  assert(whole, `summaries/${id} has lost its archive`);
  return whole;
}

/** For figures by day or by borrower. The others are whole in `summaries` itself. */
export async function readWholeSummary(work: Work, id: string): Promise<Summary | null> {
  await work.get('summaries', id);
  await work.load(archiveKeys(work, [id]));
  return peekWholeSummary(work, id);
}

/** Writing the summary that was read makes the commit fail if a payment has added to it since. */
export async function archiveIfLong(work: Work, id: string): Promise<void> {
  const stored = await work.get('summaries', id);
  const whole = stored && isWorthArchiving(stored) && (await readWholeSummary(work, id));
  if (!whole) return;
  const { summary, archive } = archived(whole, Math.max(work.now, (stored.archivedAt ?? 0) + 1));
  work.update('summaries', id, summary);
  work.set('summaryArchives', archive);
}

/** One that is damaged, or too busy, waits for another night. */
export async function archiveSummaries({ store, services }: Context, ids: readonly string[]): Promise<void> {
  const archive = (id: string): Promise<void> =>
    store
      .guarded((work) => archiveIfLong(work, id))
      .catch((error) => {
        if (!(error instanceof Contention || isRecordFault(error))) throw error;
        services.log.error('A summary could not be archived', { uid: id, cause: describeError(error) });
      });
  await pMap(ids, archive, { concurrency: services.tuning.concurrency });
}
