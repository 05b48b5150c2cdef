import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';
import { devConsole } from '../../dev/console/server';
import { openDatabase } from '../../dev/driver/emulator';
import { meter } from '../../dev/driver/meter';
import type { Platform } from '../../dev/driver/platform';
import { LOOPBACK, urlOf } from '../../dev/stack/addresses';
import { DevClock } from '../../dev/stack/clock';
import { test as base } from '../support/bank';

/** Without the index check, since the console's queries never reach a real Firestore. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern
  metered: async ({}, provide) => {
    const database = openDatabase();
    await provide(meter(database.connection));
    await database.clear();
    await database.close();
  },
});

/** Serves the dev console on a test's database, and keeps its clock with the platform's. */
export async function openConsole(platform: Platform) {
  const { connection } = platform.services;
  const clock = new DevClock(connection.firestore);
  const server = devConsole(connection).listen(0, LOOPBACK);
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  return async (path: string, body?: object) => {
    await clock.set(platform.now);
    const response = await fetch(
      `${urlOf((server.address() as AddressInfo).port)}/api/${path}`,
      body && { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) },
    );
    platform.now = await clock.now();
    return response;
  };
}
