import { closeSync, mkdirSync, openSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@lepta/domain';
import { execa, type Options } from 'execa';
import { KEEPER, recordProcesses } from './leftovers';
import { fail, isStopping, onStop, SetupError } from './lifetime';

const START_WITHIN = 4 * MINUTE;

interface Server {
  name: string;
  command: [string, ...string[]];
  options: Pick<Options, 'cwd' | 'env' | 'preferLocal'>;
  /** In the stack's run folder. */
  logFile: string;
  isReady(log: string): boolean | Promise<boolean>;
}

/** Starts a server and waits until it is ready. If it dies, the script ends and names its log. */
export async function startChild({ name, command, options, logFile, isReady }: Server): Promise<void> {
  const folder = path.dirname(logFile);
  const seeLog = `see ${path.relative(process.cwd(), logFile)}`;
  mkdirSync(folder, { recursive: true });
  const log = openSync(logFile, 'w');
  // Detached, so that a signal to this script's group leaves the keeper to stop the server in good order.
  const keeper = execa(process.execPath, ['--import', 'tsx', KEEPER, ...command], {
    ...options,
    stdio: ['pipe', log, log],
    detached: true,
    reject: false,
  } as Options);
  closeSync(log);

  void keeper.then(() => {
    if (!isStopping()) void fail(new SetupError(`${name} stopped: ${seeLog}`));
  });
  onStop(() => {
    keeper.stdin?.end();
    return keeper;
  });

  const deadline = Date.now() + START_WITHIN;
  while (!(await isReady(await readFile(logFile, 'utf8')))) {
    if (Date.now() > deadline) throw new SetupError(`${name} did not start: ${seeLog}`);
    await recordProcesses(folder, keeper.pid);
    await sleep(300);
  }
  await recordProcesses(folder, keeper.pid);
}
