import assert from 'node:assert';
import { HOUR, monthOf, moscowDay, type Instant } from '@lepta/domain';
import { DEFAULT_TUNING } from '@lepta/functions';
import type { EmulatedDatabase } from '../driver/emulator';
import { Platform } from '../driver/platform';
import { DevClock } from '../stack/clock';
import { assembleCast } from './cast';
import { timeline } from './timeline';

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
  const episodes = timeline(now);
  const opening = Math.min(...episodes.map(({ at }) => at)) - HOUR;
  const platform = new Platform({ connection }, opening);
  const cast = await assembleCast(platform);

  for (const { at, play } of episodes) {
    const month = monthOf(moscowDay(at));
    if (month > monthOf(platform.today)) report(month);
    // The episode before may have run past this one's moment.
    platform.now = Math.max(platform.now, at);
    await play(cast);
  }
  platform.now = now;
  await platform.call(cast.investor, 'declareOtherInvestments', { amount: 0 });
  await platform.sweep();

  report('the audit');
  // The emulator scans the ledger for each sum, so on a busy machine many audits at once outlast their transactions.
  const unhurried = platform.instance({ tuning: { ...DEFAULT_TUNING, concurrency: 2 } });
  await unhurried.sweeps.auditNightly?.run();
  await unhurried.finishJobs();
  assert.deepStrictEqual(await platform.backend.audit(), []);
  await new DevClock(connection.firestore).set(platform.now);
  await connection.firestore.doc(MARK).set({ now });
}
