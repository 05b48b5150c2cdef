import path from 'node:path';
import { parseArgs } from 'node:util';
import { Cron } from 'croner';
import { TIME_ZONE } from '../apps/functions/src/firebase/options';
import { fromRoot } from '../scripts/paths';
import { devConsole } from './console/server';
import { emailOf } from './demoLogins';
import type { Platform } from './driver/platform';
import { isSeeded, seedDemo } from './seed/demo';
import { LOOPBACK, urlOf, type Ports } from './stack/addresses';
import { runFolder } from './stack/emulators';
import { onStop, runScript, serve } from './stack/lifetime';
import { livePlatform } from './stack/livePlatform';
import { portsFor } from './stack/prerequisites';
import { startStack, warmUp, withoutTriggers } from './stack/stack';
import { prebundle, startMetro, WEB_APPS } from './stack/webApps';

/** Scheduled functions never fire in the emulator, so their handlers run here, on the same schedules. */
function scheduleSweeps({ backend }: Platform): void {
  for (const [name, { schedule, run }] of Object.entries(backend.sweeps)) {
    const report = (error: unknown): void => console.error(`The ${name} sweep failed:`, error);
    const job = new Cron(schedule, { timezone: TIME_ZONE, protect: true, catch: report }, run);
    onStop(() => job.stop());
  }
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

  console.log('Starting the emulators…');
  const database = await startStack({ ports, host, dataFolder: fromRoot('.dev/data'), watch: true });
  await serve(
    devConsole(database.connection, () => ready),
    ports.console,
    host,
  );
  if (reset || !(await isSeeded(database)))
    await withoutTriggers(ports, () =>
      seedDemo(database, Date.now(), (step) => console.log(`Seeding the demo: ${step}`)),
    );

  const platform = await livePlatform(database.connection);
  await platform.sweep();
  scheduleSweeps(platform);

  console.log('Bundling the phone app and the back-office…');
  await Promise.all([warmUp(ports), ...WEB_APPS.map((app) => startMetro(app, ports, lan))]);
  for (const app of WEB_APPS) await prebundle(app, ports);

  ready = true;
  console.log(greeting(ports));
  onStop(() => console.log('\nSaving the data and stopping…'));
  await new Promise(() => {});
});
