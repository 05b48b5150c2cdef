import { once } from 'node:events';
import { createServer } from 'node:net';
import { portsAt, type Ports } from './addresses';
import { SetupError } from './lifetime';

/** Each use has ports of its own, so tests can run beside `npm run dev`. */
const SHIFT = { dev: 0, browser: 100, database: 200 };

export function portsFor(use: keyof typeof SHIFT): Ports {
  const offset = Number(process.env.LEPTA_PORT_OFFSET ?? 0);
  if (!Number.isInteger(offset) || offset < 0 || offset > 56_000)
    throw new SetupError('LEPTA_PORT_OFFSET must be a whole number from 0 to 56000.');
  return portsAt(offset + SHIFT[use]);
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
