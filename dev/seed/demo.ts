import assert from 'node:assert';
import type { Instant } from '@lepta/domain';
import type { EmulatedDatabase } from '../driver/emulator';
import { Platform } from '../driver/platform';
import { DevClock } from '../stack/clock';

/** Written last, so a seeding that was cut short starts again. */
const MARK = 'dev/seed';

export const isSeeded = async ({ connection }: EmulatedDatabase): Promise<boolean> =>
  (await connection.firestore.doc(MARK).get()).exists;

/** Replaces everything in the database with a demo whose history ends at `now`. */
export async function seedDemo({ connection, clear }: EmulatedDatabase, now: Instant): Promise<void> {
  await clear();
  const platform = new Platform({ connection }, now);
  await platform.sweep();
  assert.deepStrictEqual(await platform.backend.audit(), []);
  await new DevClock(connection.firestore).set(now);
  await connection.firestore.doc(MARK).set({ now });
}
