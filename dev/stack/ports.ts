import { once } from 'node:events';
import { createServer } from 'node:net';
import { portsAt, type Ports } from './addresses';
import { SetupError } from './lifetime';

/** Each use has ports of its own, so tests can run beside `npm run dev`. */
const SHIFT = { dev: 0, database: 200, browser: 300 };
const SHIFT_PER_WORKER = 100;

/** As many as fit below a shift of 1000, where the ports of another LEPTA_PORT_OFFSET begin. */
export const MOST_BROWSER_WORKERS: number = (1000 - SHIFT.browser) / SHIFT_PER_WORKER;

export function portsFor(use: keyof typeof SHIFT, worker: number = 0): Ports {
  const offset = Number(process.env.LEPTA_PORT_OFFSET ?? 0);
  if (!Number.isInteger(offset) || offset < 0 || offset > 56_000)
    throw new SetupError('LEPTA_PORT_OFFSET must be a whole number from 0 to 56000.');
  return portsAt(offset + SHIFT[use] + worker * SHIFT_PER_WORKER);
}

export async function requireFreePorts(ports: Ports, host: string): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch(() => {
      throw new SetupError(
        `Port ${port} (${name}) is busy: free it, or shift every port with LEPTA_PORT_OFFSET=1000.`,
      );
    });
    await once(server.close(), 'close');
  }
}
