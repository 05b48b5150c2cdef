import assert from 'node:assert';
import { HOUR, monthOf, moscowDay, startOfMoscowDay, type Instant } from '@lepta/domain';
import type { EmulatedDatabase } from '../driver/emulator';
import { Platform } from '../driver/platform';
import { DevClock } from '../stack/clock';
import { assembleCast } from './cast';
import { fillDesks } from './desks';
import { HISTORY_MONTHS, payday, playHistory } from './history';
import { openMarket } from './market';
import { openLoans } from './openLoans';

/** Written last, so a seeding that was cut short starts again. */
const MARK = 'dev/seed';

export const isSeeded = async ({ connection }: EmulatedDatabase): Promise<boolean> =>
  (await connection.firestore.doc(MARK).get()).exists;

/** Replaces everything in the database with a demo whose history ends at `now`. */
export async function seedDemo(
  { connection, clear }: EmulatedDatabase,
  now: Instant,
  report: (step: string) => void = () => {},
): Promise<void> {
  await clear();
  const today = moscowDay(now);
  const platform = new Platform(
    { connection },
    startOfMoscowDay(payday(today, HISTORY_MONTHS + 1)) + 10 * HOUR,
  );

  report('staff and investors');
  const cast = await assembleCast(platform);
  await playHistory(cast, today, (day) => report(`loans and repayments of ${monthOf(day)}`));
  report('open loans');
  await openLoans(cast, today);

  report('the market and the desks');
  platform.now = now - HOUR;
  await openMarket(cast);
  await fillDesks(cast);
  platform.now = now;
  await platform.sweep();

  report('the audit');
  assert.deepStrictEqual(await platform.backend.audit(), []);
  await new DevClock(connection.firestore).set(platform.now);
  await connection.firestore.doc(MARK).set({ now });
}
