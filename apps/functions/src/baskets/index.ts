import type { basketCommands, BasketTask } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { buyBasket, planBasket } from './commands';
import { fillBasket } from './fill';

export const baskets = (): Subject<typeof basketCommands, BasketTask> => ({
  handlers: { planBasket, buyBasket },
  jobs: { 'fill-basket': fillBasket },
});
