import type { Runtime } from '@/runtime';
import { deleteDrafts } from '@/stores/drafts';
import { NOBODY } from '@/stores/savedState';
import { openSavedCopy } from './savedCopy';

/**
 * Keeps the device's storage to the signed-in user alone. It resolves once the last user's saved data is in
 * the cache, without waiting for the network.
 */
export async function followSession({ client, saved, services }: Runtime): Promise<void> {
  await saved.load();
  let owner = saved.getState().userId;
  let deleteCopy = owner ? await openSavedCopy(client.queries, owner) : null;

  async function handOver(): Promise<void> {
    const { userId, end } = client.session.getState();
    if (userId === undefined || userId === owner) return;
    if (owner) {
      // Firebase Auth drops a revoked sign-in by itself.
      if (!userId && !end) client.session.setState({ end: 'revoked' });
      await Promise.all([deleteCopy?.(), deleteDrafts(services.secureStorage, owner)]);
      client.queries.removeQueries({ type: 'inactive' });
      services.files.clear();
    }
    // Last, so that a wipe cut short is done again at the next start.
    await saved.save({ ...NOBODY, userId });
    owner = userId;
    deleteCopy = owner ? await openSavedCopy(client.queries, owner) : null;
  }

  if (owner && client.session.getState().userId === undefined) client.session.setState({ userId: owner });
  let turn = handOver();
  client.session.subscribe(() => (turn = turn.then(handOver, handOver)));
  await turn;
}
