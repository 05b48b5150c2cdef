import { isEmail, refuse } from '@lepta/domain';
import { endSessions } from '../account/sessions';
import { identifierKey } from '../auth/signIn';
import type { Handler } from '../core/commands/handlers';
import { withdrawOffersOf } from '../market/withdraw';
import { assignIdentifier } from './identifiers';

/** The cause stays in the audit trail, out of the client's sight. */
const setFrozen =
  (frozen: boolean): Handler<'freezeClient'> =>
  async (work, { userId }) => {
    const { role } = await work.need('users', userId);
    work.update('users', userId, { frozen });
    if (frozen && role === 'investor') withdrawOffersOf(work, userId);
    return null;
  };

export const freezeClient = setFrozen(true);
export const unfreezeClient = setFrozen(false);

/** After a lost phone. The new epoch ends every sign-in, and with it each money code that was on its way. */
export const changeIdentifier: Handler<'changeIdentifier'> = async (work, { userId, identifier }) => {
  const user = await work.need('users', userId);
  if (user.closedAt) refuse({ reason: 'client-closed' });
  if (identifier === user.identifier) refuse({ reason: 'identifier-taken' });
  await assignIdentifier(work, identifier, userId);
  work.delete('identifiers', identifierKey(user.identifier));
  work.delete('signInCodes', identifierKey(user.identifier));
  work.update('users', userId, {
    identifier,
    [isEmail(user.identifier) ? 'email' : 'phone']: null,
    [isEmail(identifier) ? 'email' : 'phone']: identifier,
  });
  endSessions(work, user);
  return null;
};
