import type { CommandName, ReplyOf } from '@lepta/domain';
import { execute } from './core/commands/execute';
import type { Credentials } from './core/commands/handlers';
import { openContext } from './core/context';
import { fenced } from './core/formats/fence';
import { resumeQueues, runJob, type JobHandlers } from './core/jobs/runner';
import { auditLedger } from './core/ledger/audit';
import { differences, type Difference } from './core/ledger/differences';
import type { Services } from './core/services';
import type { Sweep } from './core/subject';
import { subjects } from './subjects';

/** One instance of the server, with no transport. */
export interface Backend {
  /** Rejects with `Refused` when the server says no. */
  call<Name extends CommandName>(name: Name, credentials: Credentials, data: unknown): Promise<ReplyOf<Name>>;
  runJob(jobId: string): Promise<void>;
  /** Runs every pending job, and those that they start, without waiting for triggers. */
  finishJobs(): Promise<void>;
  sweeps: Record<string, { schedule: string; run(): Promise<void> }>;
  audit(): Promise<Difference[]>;
}

export function createBackend(given: Services): Backend {
  const services = { ...given, connection: fenced(given) };
  const parts = subjects.map((create) => create());
  const handlers: Record<string, unknown> = Object.assign({}, ...parts.map((part) => part.handlers));
  const jobs: JobHandlers = Object.assign({}, ...parts.map((part) => part.jobs));
  const resumeJobs: Sweep = {
    schedule: '*/2 * * * *',
    run: async (context) => void (await resumeQueues(context, jobs)),
  };
  const sweeps = [{ resumeJobs }, ...parts.map((part) => part.sweeps ?? {})].flatMap((each) =>
    Object.entries(each),
  );

  return {
    call: <Name extends CommandName>(name: Name, credentials: Credentials, data: unknown) =>
      execute(services, { name, handler: handlers[name], credentials, data }) as Promise<ReplyOf<Name>>,
    runJob: (jobId) => runJob(services, jobs, jobId),
    async finishJobs() {
      while ((await resumeQueues(await openContext(services), jobs, -Infinity)) > 0);
    },
    sweeps: Object.fromEntries(
      sweeps.map(([name, sweep]) => [
        name,
        { schedule: sweep.schedule, run: async () => sweep.run(await openContext(services)) },
      ]),
    ),
    async audit() {
      const { store } = await openContext(services);
      const found: Difference[] = [];
      const checks = [auditLedger, ...parts.flatMap((part) => part.audits ?? [])];
      await Promise.all(
        checks.map((check) => check(store, (...figures) => found.push(...differences(...figures)))),
      );
      return found;
    },
  };
}
