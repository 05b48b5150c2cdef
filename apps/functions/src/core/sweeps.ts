import { moscowHour, type Instant } from '@lepta/domain';
import { openContext } from './context';
import { describeError } from './describeError';
import type { Context, Services } from './services';

/** Each is one scheduled function. Cron, in Moscow time. */
export const SCHEDULES = {
  everyMinute: '* * * * *',
  everyTwoMinutes: '*/2 * * * *',
  everyQuarterHour: '*/15 * * * *',
  everyHour: '1 * * * *',
};
export type Schedule = keyof typeof SCHEDULES;

/** Work that the clock starts. It must be safe to run late, twice at once, and again after dying part-way. */
export interface Sweep {
  schedule: Schedule;
  /** The hours of the Moscow day to which it keeps, if not all. */
  hours?: number[];
  run(context: Context): Promise<void>;
}

/** Runs the sweeps due at a tick side by side, so that none stops another. It fails if any did, to be retried. */
export async function runSchedule(
  services: Services,
  sweeps: Record<string, Sweep>,
  tick: { schedule: Schedule; at: Instant },
): Promise<void> {
  const failed: string[] = [];
  async function runIfDue([name, { schedule, hours, run }]: [string, Sweep]): Promise<void> {
    if (schedule !== tick.schedule || (hours && !hours.includes(moscowHour(tick.at)))) return;
    try {
      await run(await openContext(services));
    } catch (error) {
      failed.push(name);
      services.log.error('Sweep failed', { sweep: name, cause: describeError(error) });
    }
  }
  await Promise.all(Object.entries(sweeps).map(runIfDue));
  if (failed.length > 0) throw new Error(`Sweeps failed: ${failed.join(', ')}`);
}
