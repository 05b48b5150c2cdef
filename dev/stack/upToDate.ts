import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SECOND } from '@lepta/domain';
import { lock } from 'proper-lockfile';
import { fromRoot } from '../../scripts/paths';

const NOT_SOURCE = /^(node_modules|dist|android|ios|\..*|.*\.test\.tsx?)$/;
const TAKE_TURNS = { realpath: false, stale: 30 * SECOND, retries: { forever: true, factor: 1 } };

async function* sourceFiles(folder: string): AsyncGenerator<string> {
  for (const entry of await readdir(fromRoot(folder), { withFileTypes: true })) {
    if (NOT_SOURCE.test(entry.name)) continue;
    const child = path.join(folder, entry.name);
    yield* entry.isDirectory() ? sourceFiles(child) : [child];
  }
}

/** Changes whenever a dependency or a source file in these folders does. */
async function fingerprint(folders: string[]): Promise<string> {
  const hash = createHash('sha256').update(await readFile(fromRoot('package-lock.json')));
  for (const folder of folders)
    for await (const file of sourceFiles(folder)) hash.update(file).update(await readFile(fromRoot(file)));
  return hash.digest('hex');
}

/**
 * Makes the file or folder `output`, unless it was made from the same source. Of processes that ask at once,
 * one makes it and the others wait.
 */
export async function keepUpToDate(
  output: string,
  sources: string[],
  make: () => Promise<unknown>,
): Promise<void> {
  const stampFile = fromRoot('.cache/stamps', path.relative(fromRoot(), output));
  await mkdir(path.dirname(stampFile), { recursive: true });
  const stamp = await fingerprint(sources);
  const release = await lock(stampFile, TAKE_TURNS);
  try {
    const lastStamp = await readFile(stampFile, 'utf8').catch(() => null);
    if (stamp === lastStamp && existsSync(output)) return;
    await rm(stampFile, { force: true });
    await make();
    await writeFile(stampFile, stamp);
  } finally {
    await release();
  }
}
