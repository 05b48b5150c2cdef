import { searchKeysOf } from '@lepta/domain';
import type { Work } from '../core/store/work';

/** Call it after drafting a change to a client's name or contacts. */
export async function renewSearchKeys(work: Work, userId: string): Promise<void> {
  const [user, profile, company] = await Promise.all([
    work.need('users', userId),
    work.get('profiles', userId),
    work.get('companies', userId),
  ]);
  if (profile)
    work.update('profiles', userId, { searchKeys: searchKeysOf({ ...user, ...profile }, company) });
}
