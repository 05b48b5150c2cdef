import type { autoInvestCommands, AutoInvestTask } from '@lepta/domain';
import type { Subject } from '../subject';

export const autoInvest = (): Subject<typeof autoInvestCommands, AutoInvestTask> => ({
  handlers: {},
  jobs: {},
});
