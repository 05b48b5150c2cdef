import type { investingCommands, InvestingTask } from '@lepta/domain';
import type { Subject } from '../subject';

export const investing = (): Subject<typeof investingCommands, InvestingTask> => ({
  handlers: {},
  jobs: {},
});
