import type { CommandName, Task } from '@lepta/domain';
import type { Handler } from './commands/handlers';
import type { JobHandler } from './jobs/handler';
import type { AuditCheck } from './ledger/differences';
import type { Context } from './services';

/** A scheduled function. It must be safe to run late, twice at once, and again after dying part-way. */
export interface Sweep {
  /** Cron, in Moscow time. */
  schedule: string;
  run(context: Context): Promise<void>;
}

/** What one folder adds to the server. The compiler asks for a handler for each command and task. */
export interface Subject<Commands, Tasks extends Task = never> {
  handlers: { [Name in keyof Commands & CommandName]: Handler<Name> };
  jobs: { [Kind in Tasks['kind']]: JobHandler<Tasks & { kind: Kind }> };
  sweeps?: Record<string, Sweep>;
  audits?: AuditCheck[];
}
