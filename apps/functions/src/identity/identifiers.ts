import { refuse } from '@lepta/domain';
import { endSessions } from '../account/sessions';
import { identifierKey } from '../auth/signIn';
import type { Work } from '../core/store/work';

/**
 * Makes a phone or e-mail sign in to the given account. Merely trying to sign in registers a client, so an
 * account that never sent an identity check is closed to make way. Any other keeps its identifier.
 */
export async function assignIdentifier(work: Work, identifier: string, userId: string): Promise<void> {
  const id = identifierKey(identifier);
  const taken = await work.get('identifiers', id);
  if (taken) {
    const holder = await work.get('users', taken.userId);
    if (holder?.kycStatus !== 'none') refuse({ reason: 'identifier-taken' });
    work.update('users', holder.id, { closedAt: work.now });
    endSessions(work, holder);
  }
  work.set('identifiers', { id, userId });
  work.delete('signInCodes', id);
}
