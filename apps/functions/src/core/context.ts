import { moscowDay } from '@lepta/domain';
import type { Context, Services } from './services';
import { Store } from './store/store';

export async function openContext(services: Services): Promise<Context> {
  const now = await services.clock();
  return { services, store: new Store(services.connection, now), now, today: moscowDay(now) };
}
