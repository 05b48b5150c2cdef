import { Refused, type Refusal } from '@lepta/domain';
import { createBackend, type Backend, type Services } from '@lepta/functions';
import { test as base, expect } from 'vitest';
import { openDatabase } from '../../dev/driver/emulator';
import { meter, type Meter } from '../../dev/driver/meter';
import { Platform, START } from '../../dev/driver/platform';
import { watchIndexes } from '../indexes/serverQueries';

/** On a loaded machine a race can end in `busy`. A client then repeats the same request, and so do these tests. */
function repeatingWhenBusy(backend: Backend, repeats = 5): Backend {
  if (repeats === 0) return backend;
  const call: Backend['call'] = (...request) =>
    backend.call(...request).catch((error) => {
      if (!(error instanceof Refused && error.refusal.reason === 'busy')) throw error;
      return repeatingWhenBusy(backend, repeats - 1).call(...request);
    });
  return { ...backend, call };
}

class PatientPlatform extends Platform {
  override readonly backend = repeatingWhenBusy(createBackend(this.services));

  override instance(changes?: Partial<Services>) {
    return repeatingWhenBusy(super.instance(changes));
  }
}

/** Gives each test an empty database and a platform on it, and ends it with the audit and the index check. */
export const test = base.extend<{ metered: Meter; platform: Platform }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern
  metered: async ({}, provide) => {
    const database = openDatabase();
    const { connection, missing } = watchIndexes(database.connection);
    await provide(meter(connection));
    await database.clear();
    await database.close();
    expect([...missing], 'indexes that firestore.indexes.json lacks').toEqual([]);
  },
  platform: async ({ metered }, provide) => {
    const platform = new PatientPlatform({ connection: metered.connection }, START);
    await provide(platform);
    await platform.backend.finishJobs();
    expect(await platform.backend.audit()).toEqual([]);
  },
});

/** The refusal that a call ends in, or null if it succeeds. */
export const refusalOf = (call: Promise<unknown>): Promise<Refusal | null> =>
  call.then(
    () => null,
    (error) => {
      if (error instanceof Refused) return error.refusal;
      throw error;
    },
  );

/** How calls made at once ended: `{ done: 1, 'offer-unavailable': 19 }`. */
export async function outcomesOf(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const refusal of await Promise.all(calls.map(refusalOf))) {
    const key = refusal?.reason ?? 'done';
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

export const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
