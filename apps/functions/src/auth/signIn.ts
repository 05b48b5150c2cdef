import { DAY, newUser, refuse } from '@lepta/domain';
import { knownDeviceLimits, strangerLimits } from '../core/commands/codeLimits';
import { CodeSlot } from '../core/commands/codes';
import type { Handler } from '../core/commands/handlers';
import { codeFor } from '../core/messaging/codeMessages';
import { derivedId, newId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { knownDeviceId, rememberDevice } from './devices';

/** The id of a phone's or e-mail's documents in `identifiers` and `signInCodes`. */
export const identifierKey = (identifier: string): string => derivedId('identifier', identifier);

/** It never looks at accounts, so neither its answer nor its timing tells whether one exists. */
export const requestCode: Handler<'requestCode'> = async (context, input, { address }) => {
  const { identifier, language } = input;
  const deviceId = await knownDeviceId(context.store, input);
  const id = deviceId ?? identifierKey(identifier);
  const slot = new CodeSlot(context, 'signInCodes', id);
  const code = await context.store.guarded(async (work) => {
    const drawn = await slot.draw(
      work,
      deviceId ? knownDeviceLimits(work, identifier, deviceId) : strangerLimits(work, identifier, address),
    );
    if (deviceId) work.update('signInCodes', id, { code: drawn.sent });
    else work.set('signInCodes', { id, code: drawn.sent, expireAt: new Date(work.now + DAY) });
    return drawn.code;
  });
  return slot.send(code, identifier, codeFor.signIn(), language);
};

async function findOrRegister(work: Work, identifier: string): Promise<{ uid: string; epoch: number }> {
  const id = identifierKey(identifier);
  const known = await work.get('identifiers', id);
  if (known) {
    const account = (await work.get('users', known.userId)) ?? (await work.get('staff', known.userId));
    return { uid: known.userId, epoch: account?.sessionEpoch ?? 0 };
  }

  const user = newUser(newId(), identifier, work.now);
  work.create('identifiers', { id, userId: user.id });
  work.create('users', user);
  return { uid: user.id, epoch: user.sessionEpoch };
}

export const verifyCode: Handler<'verifyCode'> = async (context, input) => {
  const { identifier, code } = input;
  const deviceId = await knownDeviceId(context.store, input);
  const slot = new CodeSlot(context, 'signInCodes', deviceId ?? identifierKey(identifier));
  const outcome = await context.store.guarded(async (work) => {
    const refusal = await slot.check(work, code);
    if (refusal) return refusal;
    await slot.useUp(work);
    rememberDevice(work, input);
    return findOrRegister(work, identifier);
  });
  if ('reason' in outcome) refuse(outcome);
  return { token: await context.services.accounts.createCustomToken(outcome.uid, { epoch: outcome.epoch }) };
};
