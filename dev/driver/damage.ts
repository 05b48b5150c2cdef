import type { SetAsideItem } from '@lepta/domain';
import type { Actor, Platform } from './platform';

/** Overwrites a field behind the server's back, and returns the function that mends it. */
export async function damage(
  { services }: Platform,
  path: string,
  field: string,
  value: unknown = null,
): Promise<() => Promise<unknown>> {
  const document = services.connection.firestore.doc(path);
  const sound: unknown = (await document.get()).get(field);
  await document.update(field, value);
  return () => document.update(field, sound);
}

export const itemsSetAside = ({ store }: Platform): Promise<SetAsideItem[]> =>
  store.list(store.collection('setAside'));

/** Retries all that is set aside, and returns what is left. */
export async function retryAll(platform: Platform, staff: Actor): Promise<SetAsideItem[]> {
  const itemIds = (await itemsSetAside(platform)).map(({ id }) => id);
  await platform.call(staff, 'retrySetAside', { itemIds });
  await platform.backend.finishJobs();
  return itemsSetAside(platform);
}
