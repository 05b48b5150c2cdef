import { FORMAT, OLDEST_APP, type Release } from '@lepta/domain';
import type { Work } from '../store/work';

export const THIS_RELEASE: Release = {
  id: 'current',
  format: FORMAT,
  upgrading: false,
  oldestApp: OLDEST_APP,
};

/** What the database holds. Format 1 kept no record of itself, and an empty database is given today's. */
export async function storedRelease(work: Work): Promise<Release> {
  const recorded = await work.get('release', THIS_RELEASE.id);
  if (recorded) return recorded;

  // Every other document comes of something that a client or a member of staff did.
  const people = await Promise.all([
    work.list(work.collection('users').limit(1)),
    work.list(work.collection('staff').limit(1)),
  ]);
  if (people.flat().length > 0) return { ...THIS_RELEASE, format: 1 };
  work.create('release', THIS_RELEASE);
  return THIS_RELEASE;
}
