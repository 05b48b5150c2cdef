import type { AutoBuyTask } from '@lepta/domain';
import type { Subject } from '../core/subject';

export const autoBuy = (): Subject<unknown, AutoBuyTask> => ({
  handlers: {},
  jobs: { 'auto-buy': async () => ({ cursor: null, processed: 0 }) },
});
