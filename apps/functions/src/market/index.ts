import type { marketCommands, MarketTask } from '@lepta/domain';
import type { Subject } from '../subject';

export const market = (): Subject<typeof marketCommands, MarketTask> => ({
  handlers: {},
  jobs: {},
});
