import type { marketCommands, MarketTask } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { buyOffer } from './buy';
import { listOffer } from './list';
import { withdrawOffer, withdrawOffers } from './withdraw';
import { refreshOffers, refreshYields } from './yields';

export const market = (): Subject<typeof marketCommands, MarketTask> => ({
  handlers: { listOffer, buyOffer, withdrawOffer },
  jobs: { 'refresh-offers': refreshOffers, 'withdraw-offers': withdrawOffers },
  sweeps: { refreshYields },
});
