import { refuse, type User } from '@lepta/domain';
import { endSessions } from '../account/sessions';
import { identifierKey } from '../auth/signIn';
import type { Work } from '../core/store/work';

/**
 * The account that would close to free a phone or e-mail. Merely trying to sign in registers a client, so one
 * that never sent an identity check makes way. Any other keeps its identifier.
 */
export async function accountInTheWay(work: Work, identifier: string): Promise<User | null> {
  const taken = await work.get('identifiers', identifierKey(identifier));
  if (!taken) return null;
  const holder = await work.get('users', taken.userId);
  return holder?.kycStatus === 'none' ? holder : refuse({ reason: 'identifier-taken' });
}

/** Makes a phone or e-mail sign in to the given account. */
export async function assignIdentifier(work: Work, identifier: string, userId: string): Promise<void> {
  const id = identifierKey(identifier);
  const holder = await accountInTheWay(work, identifier);
  if (holder) {
    work.update('users', holder.id, { closedAt: work.now });
    endSessions(work, holder);
  }
  work.set('identifiers', { id, userId });
  work.delete('signInCodes', id);
}
