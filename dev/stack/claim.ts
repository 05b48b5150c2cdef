import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@lepta/domain';
import { isStopping, onStop, SetupError } from './lifetime';

const STOPPING = 'stopping';
const ANSWER_WITHIN = 10 * SECOND;

/** A temporary path that stands for a folder. A socket's path must be short, and a checkout's may not be. */
export const shortPathFor = (folder: string): string =>
  path.join(tmpdir(), `lepta-${createHash('sha256').update(folder).digest('hex').slice(0, 10)}`);

/** The holder's pid, `STOPPING`, or nothing if it has gone. */
async function askHolder(socket: string): Promise<string> {
  const signal = AbortSignal.timeout(ANSWER_WITHIN);
  try {
    return await text(connect({ path: socket, signal }));
  } catch {
    if (!signal.aborted) return '';
    throw new SetupError('An earlier run in this checkout does not answer. If it is suspended, resume it.');
  }
}

/**
 * Makes this process the only user of a folder, waiting for one that is stopping. The claim is a listening
 * socket, so it ends with its process.
 */
export async function claim(folder: string, user: string): Promise<void> {
  const socket = `${shortPathFor(folder)}.sock`;
  const server = createServer((asker) => {
    asker.on('error', () => asker.destroy());
    asker.end(isStopping() ? STOPPING : String(process.pid));
  });

  while (!server.listening) {
    try {
      await once(server.listen(socket), 'listening');
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
      const holder = await askHolder(socket);
      if (!holder) await rm(socket, { force: true });
      else if (holder === STOPPING) await sleep(300);
      else throw new SetupError(`${user} is already running in this checkout, as process ${holder}.`);
    }
  }
  onStop(() => server.close());
}
