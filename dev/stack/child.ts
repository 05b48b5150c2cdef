import { closeSync, mkdirSync, openSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@lepta/domain';
import { execa, type Options } from 'execa';
import { fail, isStopping, onStop, SetupError } from './lifetime';

const START_WITHIN = 4 * MINUTE;

interface Server {
  name: string;
  command: [string, ...string[]];
  options: Pick<Options, 'cwd' | 'env' | 'preferLocal'>;
  logFile: string;
  isReady(log: string): boolean | Promise<boolean>;
}

/** Starts a server and waits until it is ready. If it dies, the script ends and names its log. */
export async function startChild({ name, command, options, logFile, isReady }: Server): Promise<void> {
  const [file, ...args] = command;
  const seeLog = `see ${path.relative(process.cwd(), logFile)}`;
  mkdirSync(path.dirname(logFile), { recursive: true });
  const log = openSync(logFile, 'w');
  // Detached, so that Ctrl-C reaches it once, from here: a second would make the emulators skip saving.
  const child = execa(file, args, {
    ...options,
    stdio: ['ignore', log, log],
    detached: true,
    reject: false,
  } as Options);
  closeSync(log);

  void child.then(() => isStopping() || fail(new SetupError(`${name} stopped: ${seeLog}`)));
  onStop(() => {
    child.kill('SIGINT');
    return child;
  });

  const deadline = Date.now() + START_WITHIN;
  while (!(await isReady(await readFile(logFile, 'utf8')))) {
    if (Date.now() > deadline) throw new SetupError(`${name} did not start: ${seeLog}`);
    await sleep(200);
  }
}
