import type { CommandName, Task } from '@lepta/domain';
import type { Handler } from './commands/handlers';
import type { JobHandler } from './jobs/handler';
import type { Sweep } from './sweeps';

/** What one folder adds to the server. The compiler asks for a handler for each command and task. */
export interface Subject<Commands, Tasks extends Task = never> {
  handlers: { [Name in keyof Commands & CommandName]: Handler<Name> };
  jobs: { [Kind in Tasks['kind']]: JobHandler<Tasks & { kind: Kind }> };
  sweeps?: Record<string, Sweep>;
}
