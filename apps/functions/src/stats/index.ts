import type { Subject } from '../core/subject';
import { recomputeStats } from './recompute';

export const stats = (): Subject<object> => ({
  handlers: {},
  jobs: {},
  sweeps: { recomputeStats: { schedule: 'everyQuarterHour', run: recomputeStats } },
});
