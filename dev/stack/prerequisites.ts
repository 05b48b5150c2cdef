import { execa } from 'execa';
import which from 'which';
import { SetupError } from './lifetime';

const OLDEST_JAVA = 17;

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
