import assert from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { FORMAT } from '@lepta/domain';
import { walkPage } from '../jobs/chunks';
import type { Services } from '../services';
import type { MigrationProgress } from '../store/collections';
import { Store, type Reader } from '../store/store';
import type { Migration, Pass } from './migration';
import { storedRelease, THIS_RELEASE } from './release';

export type MigrationServices = Pick<Services, 'connection' | 'clock' | 'tuning'>;
export type Report = (line: string) => void;

/** A later release has migrated the database, and there is no way back. */
export class NewerFormat extends Error {}

interface Run {
  store: Store;
  services: MigrationServices;
  report: Report;
}

const progressOf = async (reader: Reader, id: string): Promise<MigrationProgress> =>
  (await reader.get('migrations', id)) ?? { id, pass: 0, cursor: null, processed: 0 };

/** Upgrades one page and records that. Of two runs at once, the slower records nothing. */
async function takeStep(run: Run, { collection, upgrade }: Pass, from: MigrationProgress): Promise<number> {
  const page = await walkPage(run, {
    collection,
    where: (all) => all,
    cursor: from.cursor,
    async apply(work, documents) {
      for (const document of documents) await upgrade(work, document as Parameters<Pass['upgrade']>[1]);
    },
  });
  const processed = from.processed + page.processed;
  const next = page.cursor
    ? { ...from, cursor: page.cursor, processed }
    : { ...from, pass: from.pass + 1, cursor: null, processed: 0 };
  await run.store.guarded(async (work) => {
    if (isDeepStrictEqual(await progressOf(work, from.id), from)) work.set('migrations', next);
  });
  return processed;
}

async function finish(run: Run, { format, passes }: Migration): Promise<void> {
  const { store, report } = run;
  const id = String(format);
  for (const [index, pass] of passes.entries()) {
    const total = await store.count(store.collection(pass.collection));
    let progress = await progressOf(store, id);
    while (progress.pass === index) {
      const processed = await takeStep(run, pass, progress);
      report(`Format ${format}: ${processed} of ${total} in ${pass.collection}`);
      progress = await progressOf(store, id);
    }
  }
}

/** The record never goes back, so an earlier release cannot take a later one's half-changed data for its own. */
const recordFormat = (store: Store, format: number): Promise<void> =>
  store.guarded(async (work) => {
    const release = await storedRelease(work);
    if (release.format >= format) return;
    work.set('release', format === FORMAT ? THIS_RELEASE : { ...release, format });
  });

/** Brings the database to today's format, going on from where an earlier run stopped. It is safe to repeat. */
export async function runMigrations(
  services: MigrationServices,
  migrations: Migration[],
  report: Report,
): Promise<void> {
  assert(migrations.at(-1)?.format === FORMAT, `No migration leads to format ${FORMAT}`);
  const store = new Store(services.connection, await services.clock());
  const found = await store.guarded(async (work) => {
    const release = await storedRelease(work);
    if (release.format > FORMAT || (release.upgrading && release.format === FORMAT))
      throw new NewerFormat(
        `A later release has upgraded the database past format ${FORMAT}. Use that release.`,
      );
    if (release.format < FORMAT) work.set('release', { ...release, upgrading: true });
    else if (release.oldestApp !== THIS_RELEASE.oldestApp) work.set('release', THIS_RELEASE);
    return release.format;
  });
  if (found === FORMAT) return;

  report(`Upgrading the database from format ${found} to ${FORMAT}. The server refuses commands meanwhile.`);
  // Every server's lease runs out, and so does a commit that it began under one.
  await sleep(2 * services.tuning.formatLease);
  for (const migration of migrations.filter(({ format }) => format > found)) {
    await finish({ store, services, report }, migration);
    await recordFormat(store, migration.format);
  }
}
