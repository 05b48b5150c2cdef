import { isEmail, MINUTE, nameOfClient, refuse, SIGN_IN_HOLD, type Instant, type User } from '@lepta/domain';
import { endSessions } from '../account/sessions';
import { identifierKey } from '../auth/signIn';
import type { Handler } from '../core/commands/handlers';
import { codeFor } from '../core/messaging/codeMessages';
import { notifyAndSend } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import { withdrawOffersOf } from '../market/withdraw';
import { stopWithdrawing } from '../transfers/stopWithdrawing';
import { accountInTheWay, assignIdentifier } from './identifiers';
import { renewSearchKeys } from './searchKeys';

const CONFIRM_WITHIN = 15 * MINUTE;

/** Drafts the change, tells both contacts, and returns when the hold on the client's money ends. */
async function moveSignIn(work: Work, user: User, identifier: string): Promise<Instant> {
  await assignIdentifier(work, identifier, user.id);
  work.delete('identifiers', identifierKey(user.identifier));
  work.delete('signInCodes', identifierKey(user.identifier));

  const field = isEmail(identifier) ? 'email' : 'phone';
  const former = new Set([...(user.formerContacts ?? []), user.identifier]);
  if (user[field]) former.add(user[field]);
  former.delete(identifier);
  work.update('users', user.id, {
    identifier,
    [field]: identifier,
    formerContacts: [...former],
    identifierChangedAt: work.now,
    nextIdentifier: null,
  });
  await renewSearchKeys(work, user.id);
  if (user.role === 'investor') {
    withdrawOffersOf(work, user.id, 'new-sign-in');
    await stopWithdrawing(work, user.id, 'new-sign-in');
  }

  const until = work.now + SIGN_IN_HOLD;
  notifyAndSend(work, user.id, { kind: 'identifier-changed', to: user.identifier, until });
  notifyAndSend(work, user.id, { kind: 'money-held', to: identifier, until });
  return until;
}

/** After a lost phone. The new epoch ends every sign-in, and with it each money code that was on its way. */
export const changeIdentifier: Handler<'changeIdentifier'> = async (work, { userId, identifier }) => {
  const user = await work.need('users', userId);
  if (user.closedAt) refuse({ reason: 'client-closed' });
  if ((await accountInTheWay(work, identifier))?.id === userId) refuse({ reason: 'identifier-taken' });
  return {
    subject: { id: userId, name: nameOfClient(user) },
    basis: [user.identifier, user.identifierChangedAt],
    before: { identifier: user.identifier },
    after: { identifier },
    async apply() {
      await moveSignIn(work, user, identifier);
      endSessions(work, user);
      return null;
    },
  };
};

/** Read in the unit of work, so that of two changes at once the second sees the first. */
async function changingClient(work: Work, caller: User, identifier: string): Promise<User> {
  const user = await work.need('users', caller.id);
  if (user.sessionEpoch !== caller.sessionEpoch) refuse({ reason: 'signed-out' });
  if (user.frozen) refuse({ reason: 'account-frozen' });
  if (identifier === user.identifier) refuse({ reason: 'identifier-taken' });
  return user;
}

export const allowNewIdentifier: Handler<'allowNewIdentifier'> = {
  async decide(work, { identifier }, caller) {
    const user = await changingClient(work, caller, identifier);
    return {
      quote: { from: user.identifier, to: identifier },
      purpose: codeFor.movingSignIn({ identifier }),
      apply() {
        work.update('users', user.id, {
          nextIdentifier: { identifier, expiresAt: work.now + CONFIRM_WITHIN },
        });
        return null;
      },
    };
  },
};

/** That another account has the contact is said only to someone who has its code. */
export const confirmNewIdentifier: Handler<'confirmNewIdentifier'> = {
  async decide(work, { identifier }, caller) {
    const user = await changingClient(work, caller, identifier);
    const allowed = user.nextIdentifier;
    if (allowed?.identifier !== identifier || work.now >= allowed.expiresAt)
      refuse({ reason: 'identifier-not-allowed' });
    return {
      quote: { from: user.identifier, to: identifier },
      purpose: codeFor.newSignIn(),
      sendTo: identifier,
      apply: async () => ({ heldUntil: await moveSignIn(work, user, identifier) }),
    };
  },
};
