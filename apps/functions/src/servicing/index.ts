import type { servicingCommands, ServicingTask } from '@lepta/domain';
import type { Subject } from '../subject';

export const servicing = (): Subject<typeof servicingCommands, ServicingTask> => ({
  handlers: {},
  jobs: {},
});
