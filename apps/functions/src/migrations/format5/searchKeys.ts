import { isDeepStrictEqual } from 'node:util';
import { searchKeysOf } from '@lepta/domain';
import { overEach } from '../../core/formats/migration';

/** A client is also found by initials, by other orders of their name and by part of a contact. */
export const widenSearchKeys = overEach('profiles', async (work, profile) => {
  const { id } = profile;
  const [user, company] = await Promise.all([work.get('users', id), work.get('companies', id)]);
  const searchKeys = searchKeysOf({ ...user, ...profile }, company);
  if (!isDeepStrictEqual(searchKeys, profile.searchKeys)) work.update('profiles', id, { searchKeys });
});
