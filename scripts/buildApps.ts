import assert from 'node:assert';
import { mkdir, readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { expoIn } from './expo';
import { fromRoot } from './paths';
import { assertOnlyShippedSources } from './shippedSources';

const MEGABYTE = 1_000_000;
const LARGEST_HERMES_BUNDLE = 7 * MEGABYTE;

async function exportApp(workspace: string, platforms: string[], largest: number = Infinity): Promise<void> {
  const flags = platforms.flatMap((platform) => ['--platform', platform]);
  // Metro's cache keeps the settings that an earlier build inlined, so a release clears a cache of its own.
  const TMPDIR = fromRoot('.cache/release');
  await mkdir(TMPDIR, { recursive: true });
  await execa(
    'expo',
    ['export', '--clear', '--source-maps', 'external', ...flags],
    expoIn(workspace, { TMPDIR }),
  );

  const dist = path.join(workspace, 'dist');
  const maps = (await readdir(fromRoot(dist), { recursive: true })).filter((file) =>
    /\.(js|hbc)\.map$/.test(file),
  );
  assert(maps.length >= platforms.length, `${dist} lacks a bundle.`);
  const sources: string[] = [];
  for (const map of maps) {
    const bundle = path.join(dist, map.replace(/\.map$/, ''));
    const { size } = await stat(fromRoot(bundle));
    console.log(`  ${bundle}: ${(size / MEGABYTE).toFixed(2)} MB`);
    assert(size <= largest, `${bundle} is larger than ${largest / MEGABYTE} MB.`);
    sources.push(...JSON.parse(await readFile(fromRoot(dist, map), 'utf8')).sources);
  }
  assertOnlyShippedSources(dist, sources);
}

export const buildMobile = (): Promise<void> =>
  exportApp('apps/mobile', ['ios', 'android'], LARGEST_HERMES_BUNDLE);

export const buildBackoffice = (): Promise<void> => exportApp('apps/backoffice', ['web']);
