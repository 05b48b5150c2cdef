import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { inChunks } from '../../apps/functions/src/jobs/chunks';
import type { EmulatedDatabase } from '../../dev/driver/emulator';
import { isSeeded, seedDemo } from '../../dev/seed/demo';
import { fingerprint } from '../../dev/stack/fingerprint';
import { withoutTriggers } from '../../dev/stack/stack';
import { fromRoot } from '../../scripts/paths';
import { ports } from './devices';

const NOW = Date.parse('2027-10-21T12:00:00+03:00');
const SOURCES = ['dev/seed', 'dev/driver', 'apps/functions', 'packages/domain'];
const SAVED = fromRoot('.cache/demo.json');
const SHORT_LIVED = ['requests', 'rateCounters', 'signInCodes'];

type Documents = [path: string, data: object][];

async function readAll(firestore: Firestore): Promise<Documents> {
  const kept = (await firestore.listCollections()).filter(({ id }) => !SHORT_LIVED.includes(id));
  const snapshots = await Promise.all(kept.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs).map((document) => [document.ref.path, document.data()]);
}

async function writeAll(firestore: Firestore, documents: Documents) {
  const commit = (chunk: Documents) =>
    chunk.reduce((batch, [at, data]) => batch.set(firestore.doc(at), data), firestore.batch()).commit();
  await pMap(inChunks(documents, 500), commit, { concurrency: 2 });
}

/** Seeds the demo, or restores the copy that the same code made in an earlier run. */
export async function loadDemo(database: EmulatedDatabase) {
  if (await isSeeded(database)) return;
  const { firestore } = database.connection;
  const source = await fingerprint(SOURCES);
  const saved = existsSync(SAVED) ? JSON.parse(await readFile(SAVED, 'utf8')) : null;

  await withoutTriggers(ports, async () => {
    if (saved && (saved.source === source || process.env.LEPTA_KEEP_DEMO)) {
      await database.clear();
      return writeAll(firestore, saved.documents);
    }
    await seedDemo(database, NOW);
    await mkdir(path.dirname(SAVED), { recursive: true });
    await writeFile(SAVED, JSON.stringify({ source, documents: await readAll(firestore) }));
  });
}
