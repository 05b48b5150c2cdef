import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { inChunks } from '../../apps/functions/src/core/jobs/chunks';
import { openDatabase, type EmulatedDatabase } from '../../dev/driver/emulator';
import { seedDemo } from '../../dev/seed/demo';
import { withoutTriggers } from '../../dev/stack/stack';
import { keepUpToDate } from '../../dev/stack/upToDate';
import { fromRoot } from '../../scripts/paths';
import { ports } from './devices';

const NOW = Date.parse('2027-10-21T12:00:00+03:00');
const SOURCES = ['dev/seed', 'dev/driver', 'apps/functions', 'packages/domain'];
const SAVED = fromRoot('.cache/demo-documents.json');
const SHORT_LIVED = ['requests', 'rateCounters', 'signInCodes'];

type Documents = [path: string, data: object][];

async function readAll(firestore: Firestore): Promise<Documents> {
  const kept = (await firestore.listCollections()).filter(({ id }) => !SHORT_LIVED.includes(id));
  const snapshots = await Promise.all(kept.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs).map((document) => [document.ref.path, document.data()]);
}

export async function writeAll(firestore: Firestore, documents: Documents) {
  const commit = (chunk: Documents) =>
    chunk.reduce((batch, [at, data]) => batch.set(firestore.doc(at), data), firestore.batch()).commit();
  await pMap(inChunks(documents, 500), commit, { concurrency: 2 });
}

/** Seeds a project of its own, where no trigger or listener slows it, unless the same code has done so before. */
export async function saveDemo() {
  if (process.env.LEPTA_KEEP_DEMO && existsSync(SAVED)) return;
  await keepUpToDate(SAVED, SOURCES, async () => {
    const scratch = openDatabase();
    await seedDemo(scratch, NOW);
    await writeFile(SAVED, JSON.stringify(await readAll(scratch.connection.firestore)));
    await scratch.clear();
    await scratch.close();
  });
}

export async function demoDocuments(): Promise<Documents> {
  await saveDemo();
  return JSON.parse(await readFile(SAVED, 'utf8'));
}

export async function loadDemo({ connection }: EmulatedDatabase) {
  const documents = await demoDocuments();
  await withoutTriggers(ports, () => writeAll(connection.firestore, documents));
}
