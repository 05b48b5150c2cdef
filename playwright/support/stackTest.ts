import { test as base } from '@playwright/test';
import { devConsole } from '../../dev/console/server';
import type { EmulatedDatabase } from '../../dev/driver/emulator';
import { LOOPBACK } from '../../dev/stack/addresses';
import { emulatorsLog } from '../../dev/stack/emulators';
import { Inbox } from '../../dev/stack/inbox';
import { tuneJavaForShortRuns } from '../../dev/stack/java';
import { onStop, serve, stopAll } from '../../dev/stack/lifetime';
import { awaitFunctions, startStack } from '../../dev/stack/stack';
import { serveExport, WEB_APPS } from '../../dev/stack/webApps';
import { Devices, ports } from './devices';

async function startServers() {
  tuneJavaForShortRuns();
  const database = await startStack({ ports, host: LOOPBACK });
  onStop(() => database.close());
  await serve(devConsole(database.connection), ports.console, LOOPBACK);
  await Promise.all([awaitFunctions(ports), ...WEB_APPS.map((app) => serveExport(app, ports))]);
  return database;
}

interface Fixtures {
  inbox: Inbox;
  devices: Devices;
  logOfFailure: void;
}

/** A test on its worker's own stack. It fails if a page logs an error. */
export const stackTest = base.extend<Fixtures, { database: EmulatedDatabase }>({
  database: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    ({}, provide) => startServers().then(provide).finally(stopAll),
    { scope: 'worker', timeout: 300_000 },
  ],
  // The stack of the next worker writes over the log.
  logOfFailure: [
    async ({ database: _started }, provide, testInfo) => {
      await provide();
      if (testInfo.errors.length > 0) await testInfo.attach('emulators', { path: emulatorsLog(ports) });
    },
    { auto: true },
  ],
  inbox: ({ database }, provide) => provide(new Inbox(database.connection.firestore)),
  devices: async ({ browser, inbox }, provide) => {
    const devices = new Devices(browser, inbox);
    await provide(devices);
    await devices.close();
    devices.expectCleanConsole();
  },
});
