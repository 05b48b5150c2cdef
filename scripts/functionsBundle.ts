import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import manifest from '../apps/functions/package.json' with { type: 'json' };
import { fromRoot } from './paths';

/** An ES module, so that it imports its libraries exactly as the tested source does. */
const BUNDLE = 'server.mjs';

const dependencies = Object.fromEntries(
  Object.entries(manifest.dependencies).filter(([name]) => !name.startsWith('@lepta/')),
);

/** Prepares a folder of functions, and returns how to bundle an entry into it with the workspaces inlined. */
export async function functionsBundle(entry: string, folder: string): Promise<BuildOptions> {
  const { version } = manifest;
  const own = { name: 'lepta-functions', version, private: true, main: 'index.js', engines: { node: '22' } };
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'package.json'), JSON.stringify({ ...own, dependencies }, null, 2));
  // The functions' names come from the command map, and only CommonJS can export computed names.
  await writeFile(path.join(folder, own.main), `module.exports = require('./${BUNDLE}').functions;\n`);
  return {
    absWorkingDir: fromRoot(),
    entryPoints: [entry],
    outfile: path.join(folder, BUNDLE),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  };
}
