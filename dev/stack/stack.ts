import { rm } from 'node:fs/promises';
import { FUNCTIONS_REGION } from '@lepta/domain';
import { openDatabase, type EmulatedDatabase } from '../driver/emulator';
import { DEMO_PROJECT, LOOPBACK, urlOf, type Ports } from './addresses';
import { claim } from './claim';
import { runFolder, startEmulators, type EmulatorOptions } from './emulators';
import { Inbox } from './inbox';
import { endLeftovers } from './leftovers';
import { onStop } from './lifetime';
import { startMailServer } from './mailServer';
import { portsFor, requireFreePorts } from './ports';
import { requireEmulators } from './prerequisites';

/** The emulator runs one call at a time, so an answer means that the functions are loaded and earlier calls are over. */
export async function awaitFunctions(ports: Ports): Promise<void> {
  await fetch(`${urlOf(ports.functions)}/${DEMO_PROJECT}/${FUNCTIONS_REGION}/requestCode`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
}

/** Clears away whatever a killed run on these ports has left, and refuses to start beside a living one. */
async function makeWay(ports: Ports, host: string): Promise<void> {
  const folder = runFolder(ports);
  await requireEmulators();
  await claim(folder, `A stack with Firestore on port ${ports.firestore}`);
  await endLeftovers(folder);
  onStop(() => endLeftovers(folder));
  await requireFreePorts(ports, host);
  await rm(folder, { recursive: true, force: true });
}

/** The server's side of Lepta on this machine: Auth, Firestore, the functions and a mail server. */
export async function startStack(options: Omit<EmulatorOptions, 'only'>): Promise<EmulatedDatabase> {
  await makeWay(options.ports, options.host);
  await startEmulators({ ...options, only: ['auth', 'firestore', 'functions'] });

  const database = openDatabase(DEMO_PROJECT);
  const mail = await startMailServer(options.ports.smtp, new Inbox(database.connection.firestore));
  onStop(() => mail.close());
  return database;
}

/** Firestore alone, unless FIRESTORE_EMULATOR_HOST names one that is running already. */
export async function ensureFirestore(): Promise<void> {
  if (process.env.FIRESTORE_EMULATOR_HOST) return;
  const ports = portsFor('database');
  await makeWay(ports, LOOPBACK);
  await startEmulators({ ports, host: LOOPBACK, only: ['firestore'] });
}

/** Bulk loading runs its own jobs, and would otherwise queue a trigger for each. */
export async function withoutTriggers(ports: Ports, load: () => Promise<void>): Promise<void> {
  const ask = (action: string): Promise<Response> =>
    fetch(`${urlOf(ports.hub)}/functions/${action}BackgroundTriggers`, { method: 'PUT' });
  await ask('disable');
  await load().finally(() => ask('enable'));
}
