import type { marketCommands, MarketTask } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { buyOffer } from './buy';
import { listOffer } from './list';
import { repriceOffers } from './reprice';
import { withdrawOffer, withdrawOffers, withdrawSellersOffers } from './withdraw';
import { refreshOffers, refreshYields } from './yields';

export const market = (): Subject<typeof marketCommands, MarketTask> => ({
  handlers: { listOffer, buyOffer, repriceOffers, withdrawOffer, withdrawOffers },
  jobs: { 'refresh-offers': refreshOffers, 'withdraw-offers': withdrawSellersOffers },
  sweeps: { refreshYields },
});
