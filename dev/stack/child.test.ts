import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { describe, expect, onTestFinished, test } from 'vitest';
import { claim, shortPathFor } from './claim';
import { endLeftovers } from './leftovers';

/** Logs its port and its keeper's pid. */
const SERVER = `
  const server = require('node:http').createServer((_, response) => response.end());
  server.listen(0, '127.0.0.1', () => console.log(JSON.stringify([server.address().port, process.ppid])));`;

const SCRIPT = `
  import { startChild } from './dev/stack/child';
  import { claim } from './dev/stack/claim';
  const [folder, server] = process.argv.slice(1);
  await claim(folder, 'A script');
  const command = [process.execPath, '--eval', server];
  await startChild({ name: 'A server', command, options: {}, logFile: folder + '/log', isReady: Boolean });
  console.log('ready');`;

async function newFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'lepta-test-'));
  onTestFinished(async () => {
    await endLeftovers(folder);
    for (const each of [folder, `${shortPathFor(folder)}.sock`])
      await rm(each, { recursive: true, force: true });
  });
  return folder;
}

async function startScript(folder: string) {
  const flags = ['--import', 'tsx', '--input-type', 'module', '--eval', SCRIPT];
  const script = execa(process.execPath, [...flags, folder, SERVER], { reject: false, stderr: 'inherit' });
  const kill = async () => {
    script.kill('SIGKILL');
    await script;
  };
  onTestFinished(kill);
  await once(script.stdout, 'data');

  const [port, keeper] = JSON.parse(await readFile(path.join(folder, 'log'), 'utf8'));
  return {
    pid: script.pid,
    kill,
    isServing: () => fetch(`http://127.0.0.1:${port}`).then(Boolean, () => false),
    async killWithKeeper() {
      script.kill('SIGSTOP');
      process.kill(keeper, 'SIGKILL');
      await kill();
    },
  };
}

describe('a script that is killed outright', { timeout: 120_000 }, () => {
  test('takes its server and its claim with it', async () => {
    const folder = await newFolder();
    const first = await startScript(folder);
    await expect(claim(folder, 'A script')).rejects.toThrow(`as process ${first.pid}.`);
    expect(await first.isServing()).toBe(true);

    await first.kill();
    await expect.poll(first.isServing, { timeout: 30_000 }).toBe(false);
    expect(await (await startScript(folder)).isServing()).toBe(true);
  });

  test('along with its keeper leaves a server that only its own record can end', async () => {
    const [folder, copy] = [await newFolder(), await newFolder()];
    const { killWithKeeper, isServing } = await startScript(folder);
    await killWithKeeper();
    const recordFile = path.join(folder, 'processes');
    const record = await readFile(recordFile, 'utf8');

    await cp(folder, copy, { recursive: true });
    await endLeftovers(copy);
    const ofEarlierProcesses = record.replaceAll(/ \d{4}"/g, ' 1999"');
    await writeFile(recordFile, ofEarlierProcesses);
    await endLeftovers(folder);
    await writeFile(recordFile, record);
    expect(await isServing()).toBe(true);

    await endLeftovers(folder);
    expect(await isServing()).toBe(false);
  });
});
