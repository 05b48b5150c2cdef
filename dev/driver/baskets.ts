import {
  ANY_LOAN,
  type Basket,
  type BasketPlan,
  type InputOf,
  type Kopecks,
  type LegOrder,
} from '@lepta/domain';
import type { Actor, Platform } from './platform';

export const planBasket = (
  platform: Platform,
  investor: Actor,
  amount: Kopecks,
  options: Partial<InputOf<'planBasket'>> = {},
): Promise<BasketPlan> => platform.call(investor, 'planBasket', { amount, choice: ANY_LOAN, ...options });

/** Runs the jobs, and gives the basket as they leave it. */
export async function receiptOf(platform: Platform, { basketId }: { basketId: string }): Promise<Basket> {
  await platform.backend.finishJobs();
  return platform.store.need('baskets', basketId);
}

export const buyBasket = async (platform: Platform, investor: Actor, legs: LegOrder[]): Promise<Basket> =>
  receiptOf(platform, await platform.confirm(investor, 'buyBasket', { legs }));
