import path from 'node:path';
import { parseArgs } from 'node:util';
import { migrate, SCHEDULES, type Schedule } from '@lepta/functions';
import { Cron } from 'croner';
import { TIME_ZONE } from '../apps/functions/src/firebase/options';
import { fromRoot } from '../scripts/paths';
import { devConsole } from './console/server';
import { emailOf } from './demoLogins';
import { DemoBank } from './driver/demoBank';
import type { EmulatedDatabase } from './driver/emulator';
import type { Platform } from './driver/platform';
import { isSeeded, seedDemo } from './seed/demo';
import { LOOPBACK, urlOf, type Ports } from './stack/addresses';
import { Autosave } from './stack/autosave';
import { claim } from './stack/claim';
import { DevClock } from './stack/clock';
import { runFolder } from './stack/emulators';
import { exitWithParent, onStop, runScript, serve } from './stack/lifetime';
import { livePlatform } from './stack/livePlatform';
import { portsFor } from './stack/ports';
import { startStack, awaitFunctions, withoutTriggers } from './stack/stack';
import { prebundle, startMetro, WEB_APPS } from './stack/webApps';

const DATA_FOLDER = fromRoot('.dev/data');

/** Scheduled functions never fire in the emulator, so their handlers run here, on the same schedules. */
function scheduleSweeps(platform: Platform): void {
  const backend = platform.instance({ log: { ...platform.services.log, error: console.error } });
  for (const [name, cron] of Object.entries(SCHEDULES)) {
    const run = (): Promise<void> => backend.runSchedule(name as Schedule, Date.now());
    const job = new Cron(cron, { timezone: TIME_ZONE, protect: true, catch: true }, run);
    onStop(() => job.stop());
  }
}

async function prepareData(database: EmulatedDatabase, ports: Ports, reset: boolean): Promise<void> {
  if (reset || !(await isSeeded(database))) {
    const report = (step: string): void => console.log(`Seeding the demo: ${step}`);
    await withoutTriggers(ports, () => seedDemo(database, Date.now(), report));
    await new DevClock(database.connection.firestore).set(Date.now());
    await new DemoBank(await livePlatform(database.connection)).openAtBooks();
  }
  const platform = await livePlatform(database.connection);
  await migrate(platform.services, console.log);
  await platform.sweep();
  scheduleSweeps(platform);
  await awaitFunctions(ports);
}

async function startApps(ports: Ports, lan: boolean): Promise<void> {
  console.log('Bundling the phone app and the back-office, which is slow only the first time…');
  await Promise.all(WEB_APPS.map((app) => startMetro(app, ports, lan)));
  for (const app of WEB_APPS) await prebundle(app, ports);
}

const greeting = (ports: Ports): string => `
Lepta is running. Open the dev console and sign in as ${emailOf('investor')}.

  Dev console   ${urlOf(ports.console)}
  Phone app     ${urlOf(ports.app)}
  Back-office   ${urlOf(ports.backoffice)}

  Firestore     ${LOOPBACK}:${ports.firestore}
  Auth          ${LOOPBACK}:${ports.auth}
  Functions     ${LOOPBACK}:${ports.functions}
  SMTP          ${LOOPBACK}:${ports.smtp}
  Logs          ${path.relative(process.cwd(), runFolder(ports))}

Ctrl-C saves the data and stops everything.`;

await runScript(async () => {
  const { lan, reset } = parseArgs({
    options: { lan: { type: 'boolean', default: false }, reset: { type: 'boolean', default: false } },
  }).values;
  const ports = portsFor('dev');
  const host = lan ? '0.0.0.0' : LOOPBACK;
  let ready = false;

  exitWithParent();
  await claim(DATA_FOLDER, 'Another `npm run dev`');
  console.log('Starting the emulators…');
  const started = await startStack({ ports, host, dataFolder: DATA_FOLDER, watch: true });
  const autosave = new Autosave(started.connection, ports, DATA_FOLDER);
  const database = { ...started, connection: autosave.connection };
  await serve(
    devConsole(database.connection, () => ready),
    ports.console,
    host,
  );
  await prepareData(database, ports, reset);
  await autosave.start();
  await startApps(ports, lan);

  ready = true;
  console.log(greeting(ports));
  onStop(() => console.log('\nSaving the data and stopping…'));
  await new Promise(() => {});
});
