import type { CommandName, Difference, Instant, ReplyOf } from '@lepta/domain';
import { auditEverything } from './audit/everything';
import { execute } from './core/commands/execute';
import type { Credentials } from './core/commands/handlers';
import { deciding } from './core/commands/proposals';
import { openContext } from './core/context';
import { fenced } from './core/formats/fence';
import { retryJob } from './core/jobs/retry';
import { finishQueues, resumeQueues, runJob, type JobHandlers } from './core/jobs/runner';
import type { Services } from './core/services';
import { runSchedule, type Schedule, type Sweep } from './core/sweeps';
import { subjects } from './subjects';

/** One instance of the server, with no transport. */
export interface Backend {
  /** Rejects with `Refused` when the server says no. */
  call<Name extends CommandName>(name: Name, credentials: Credentials, data: unknown): Promise<ReplyOf<Name>>;
  runJob(jobId: string): Promise<void>;
  /** Runs every pending job, and those that they start, without waiting for triggers. */
  finishJobs(): Promise<void>;
  /** Runs the sweeps of one schedule that are due at that instant. */
  runSchedule(schedule: Schedule, at: Instant): Promise<void>;
  /** Each sweep by itself, whatever the time. */
  sweeps: Record<string, { run(): Promise<void> }>;
  /** Audits the whole database, which must be at rest and fit in memory. */
  audit(): Promise<Difference[]>;
}

export function createBackend(given: Services): Backend {
  const services = { ...given, connection: fenced(given) };
  const parts = subjects.map((create) => create());
  const ofSubjects = Object.assign({}, ...parts.map((part) => part.handlers));
  const handlers: Record<string, unknown> = { ...ofSubjects, ...deciding(ofSubjects) };
  const jobsOfSubjects = Object.assign({}, ...parts.map((part) => part.jobs));
  const jobs: JobHandlers = { ...jobsOfSubjects, retry: retryJob(jobsOfSubjects) };
  const resumeJobs: Sweep = { schedule: 'everyTwoMinutes', run: (context) => resumeQueues(context, jobs) };
  const sweeps: Record<string, Sweep> = Object.assign({ resumeJobs }, ...parts.map((part) => part.sweeps));

  return {
    call: <Name extends CommandName>(name: Name, credentials: Credentials, data: unknown) =>
      execute(services, { name, handler: handlers[name], credentials, data }) as Promise<ReplyOf<Name>>,
    runJob: (jobId) => runJob(services, jobs, jobId),
    finishJobs: () => finishQueues(services, jobs),
    runSchedule: (schedule, at) => runSchedule(services, sweeps, { schedule, at }),
    sweeps: Object.fromEntries(
      Object.entries(sweeps).map(([name, sweep]) => [
        name,
        { run: async () => sweep.run(await openContext(services)) },
      ]),
    ),
    audit: async () => auditEverything((await openContext(services)).store),
  };
}
