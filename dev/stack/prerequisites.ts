import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';
import which from 'which';
import { portsAt, type PortName, type Ports } from './addresses';
import { SetupError } from './lifetime';

const OLDEST_JAVA = 17;

/** Each use has ports of its own, so tests can run beside `npm run dev`. */
const SHIFT = { dev: 0, browser: 100, database: 200 };

export function portsFor(use: keyof typeof SHIFT): Ports {
  const offset = Number(process.env.LEPTA_PORT_OFFSET ?? 0);
  if (!Number.isInteger(offset) || offset < 0 || offset > 56_000)
    throw new SetupError('LEPTA_PORT_OFFSET must be a whole number from 0 to 56000.');
  return portsAt(offset + SHIFT[use]);
}

export async function requireFreePorts(
  ports: Partial<Record<PortName, number>>,
  host: string,
): Promise<void> {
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

export async function requireEmulators(): Promise<void> {
  if (!which.sync('firebase', { nothrow: true }))
    throw new SetupError('The Firebase CLI is not on PATH: run `npm install -g firebase-tools@14.27`.');
  const { stderr } = await execa('java', ['-version'], { reject: false });
  if (Number(/version "(\d+)/.exec(stderr)?.[1] ?? 0) < OLDEST_JAVA)
    throw new SetupError(`Java ${OLDEST_JAVA} or later is not on PATH: the Firestore emulator needs it.`);
}

/** The headless shell comes first, as it opens a page for much less than the full browser. */
export function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  const names = chosen
    ? [chosen]
    : ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new SetupError('Chromium was not found: put it on PATH, or set CHROMIUM_PATH.');
  return found;
}
