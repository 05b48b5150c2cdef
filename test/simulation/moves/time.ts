import {
  addDays,
  BUILT_IN_CALENDAR,
  exceptionsIn,
  HOUR,
  isWorkingDay,
  SECOND,
  startOfMoscowDay,
  yearOf,
} from '@lepta/domain';
import type { Moves, World } from '../world';
import { loanIn } from './lending';

/** Delivers the trigger of a queue's first job, sometimes twice at once. */
export async function runQueue(world: World, queue: string) {
  const jobId = world.mirror.get('jobQueues', queue)?.pending?.[0] ?? world.some('jobs')?.id;
  const deliver = () => world.onServer((backend) => backend.runJob(jobId), 'job killed');
  world.steps++;
  if (!world.dice.chance(0.1)) return deliver();
  world.coverage.faults.add('job delivered twice', 1);
  await Promise.all([deliver(), deliver()]);
}

/** Delivers triggers until a queue is empty, however many of its workers die. */
export async function finishQueue(world: World, queue: string) {
  while (world.mirror.get('jobQueues', queue)?.pending?.length) await runQueue(world, queue);
}

async function runJobs(world: World) {
  const queue = world.some('jobQueues');
  return queue && runQueue(world, queue.id);
}

/** The clock stops just before and just after each of these midnights, so that business is done across them. */
function nextStop({ platform, today }: World) {
  const year = yearOf(today);
  const midnights = [`${year}-01-01`, year % 4 === 0 && `${year}-02-29`, `${year + 1}-01-01`]
    .filter(Boolean)
    .map(startOfMoscowDay);
  return midnights
    .flatMap((midnight) => [midnight - 60 * SECOND, midnight + SECOND])
    .find((stop) => stop > platform.now);
}

/** These only add up what has happened, with many queries, and each run makes up for those that were missed. */
const REPORTING_SWEEPS = ['closeDays', 'countClients', 'recomputeStats', 'reconcileDaily'];

/** The clock waits for the first loan, so that every run has something to trade. */
async function passTime(world: World) {
  const { dice, platform, mirror, coverage } = world;
  if (mirror.all('loanJournals').length === 0) return;
  platform.now = Math.min(nextStop(world), platform.now + dice.between(1, 170) * HOUR);
  world.steps++;
  for (const name of platform.routineSweeps) {
    if (dice.chance(REPORTING_SWEEPS.includes(name) ? 0.85 : 0.25)) coverage.faults.add('sweep missed', 1);
    else await world.onServer((backend) => backend.sweeps[name].run(), 'sweep killed');
  }
}

/** Turns a day into a day off, or back: mostly one on which a loan falls due, which may have passed. */
function changeCalendar(world: World) {
  const { dice, mirror, today } = world;
  const calendar = mirror.get('calendar', 'workingDays') ?? BUILT_IN_CALENDAR;
  const changed = loanIn(world, 'active')?.nextDueDate ?? addDays(today, dice.between(0, 60));
  const year = yearOf(changed);
  const days = exceptionsIn(year, (day) => isWorkingDay(day, calendar) !== (day === changed));
  return world.call(world.staff.admin, 'saveCalendarYear', { year, ...days });
}

export const timeMoves: Moves = {
  runJobs: [30, runJobs],
  passTime: [7, passTime],
  changeCalendar: [0.5, changeCalendar],
};
