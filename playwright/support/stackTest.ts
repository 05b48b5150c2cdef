import { test as base, expect } from '@playwright/test';
import { openDatabase, type EmulatedDatabase } from '../../dev/driver/emulator';
import { DEMO_PROJECT } from '../../dev/stack/addresses';
import { Inbox } from '../../dev/stack/inbox';
import { Devices } from './devices';

/** A test on the running stack. It fails if a page logs an error. */
export const stackTest = base.extend<{ inbox: Inbox; devices: Devices }, { database: EmulatedDatabase }>({
  database: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const database = openDatabase(DEMO_PROJECT);
      await provide(database);
      await database.close();
    },
    { scope: 'worker' },
  ],
  inbox: ({ database }, provide) => provide(new Inbox(database.connection.firestore)),
  devices: async ({ browser, inbox }, provide) => {
    const devices = new Devices(browser, inbox);
    await provide(devices);
    await devices.close();
    expect(devices.consoleErrors, "The browser's console").toEqual([]);
  },
});
