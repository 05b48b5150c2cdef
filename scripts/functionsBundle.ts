import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import manifest from '../apps/functions/package.json' with { type: 'json' };
import { fromRoot } from './paths';

/** CommonJS, since Node takes half as long again to load Firebase's libraries from an ES module. */
const BUNDLE = 'server.cjs';

/** Zod's hundred modules load far faster from one file, and p-map is an ES module. */
const INLINED = /^(@lepta\/.*|zod|p-map)$/;

const dependencies = Object.fromEntries(
  Object.entries(manifest.dependencies).filter(([name]) => !INLINED.test(name)),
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
    format: 'cjs',
    define: { 'import.meta.filename': '__filename' },
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  };
}
