import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fromRoot } from '../../scripts/paths';

const NOT_SOURCE = /^(node_modules|dist|android|ios|\..*|.*\.test\.tsx?)$/;

async function* sourceFiles(folder: string): AsyncGenerator<string> {
  for (const entry of await readdir(fromRoot(folder), { withFileTypes: true })) {
    if (NOT_SOURCE.test(entry.name)) continue;
    const child = path.join(folder, entry.name);
    yield* entry.isDirectory() ? sourceFiles(child) : [child];
  }
}

/** Changes whenever a dependency or a source file in these folders does. */
export async function fingerprint(folders: string[]): Promise<string> {
  const hash = createHash('sha256').update(await readFile(fromRoot('package-lock.json')));
  for (const folder of folders)
    for await (const file of sourceFiles(folder)) hash.update(file).update(await readFile(fromRoot(file)));
  return hash.digest('hex');
}
