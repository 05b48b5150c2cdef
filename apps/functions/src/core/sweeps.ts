import { moscowDay, moscowHour, type Instant } from '@lepta/domain';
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
  /** The hours of the Moscow day to which it keeps, if not all. One that it misses is made up later that day. */
  hours?: number[];
  run(context: Context): Promise<void>;
}

/** Runs a sweep unless it has already finished for the latest of its hours. */
async function runOnHours(
  context: Context,
  name: string,
  { hours = [], run }: Sweep,
  at: Instant,
): Promise<void> {
  const hour = hours.findLast((each) => each <= moscowHour(at));
  const round = `${moscowDay(at)} ${hour}`;
  if (hour === undefined || (await context.store.get('sweepMarks', name))?.round === round) return;
  await run(context);
  await context.store.guarded((work) => work.set('sweepMarks', { id: name, round }));
}

/** Runs the sweeps due at a tick side by side, so that none stops another. It fails if any did, to be retried. */
export async function runSchedule(
  services: Services,
  sweeps: Record<string, Sweep>,
  tick: { schedule: Schedule; at: Instant },
): Promise<void> {
  const failed: string[] = [];
  async function runIfDue([name, sweep]: [string, Sweep]): Promise<void> {
    if (sweep.schedule !== tick.schedule) return;
    try {
      const context = await openContext(services);
      await (sweep.hours ? runOnHours(context, name, sweep, tick.at) : sweep.run(context));
    } catch (error) {
      failed.push(name);
      services.log.error('Sweep failed', { sweep: name, cause: describeError(error) });
    }
  }
  await Promise.all(Object.entries(sweeps).map(runIfDue));
  if (failed.length > 0) throw new Error(`Sweeps failed: ${failed.join(', ')}`);
}
