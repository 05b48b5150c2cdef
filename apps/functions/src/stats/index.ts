import type { statsCommands } from '@lepta/domain';
import type { Subject } from '../subject';
import { recomputeStats } from './recompute';

export const stats = (): Subject<typeof statsCommands> => ({
  handlers: {},
  jobs: {},
  sweeps: { recomputeStats: { schedule: '*/15 * * * *', run: recomputeStats } },
});
