import type { AutoBuyTask } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { runAutoBuy } from './run';
import { matchWaitingOffers } from './waiting';

export const autoBuy = (): Subject<unknown, AutoBuyTask> => ({
  handlers: {},
  jobs: { 'auto-buy': runAutoBuy },
  sweeps: { matchWaitingOffers },
});
