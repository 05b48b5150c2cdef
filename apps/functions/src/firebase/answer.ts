import {
  callableOf,
  commandNames,
  refuse,
  Refused,
  SECOND,
  type CallableName,
  type CommandName,
  type RefusalReason,
} from '@lepta/domain';
import { HttpsError, type CallableRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import type { Backend } from '../backend';
import type { Credentials } from '../core/commands/handlers';
import { sizingOf } from './options';

const STATUS: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  'invalid-input': 'invalid-argument',
  'signed-out': 'unauthenticated',
  forbidden: 'permission-denied',
  'not-found': 'not-found',
  busy: 'aborted',
  upgrading: 'unavailable',
};

function credentialsOf({ auth, rawRequest }: CallableRequest): Credentials {
  // Google's front end appends the address that it saw. Whatever comes before it, the caller wrote.
  const forwarded = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    uid: auth?.uid ?? null,
    epoch: Number(auth?.token.epoch ?? 0),
    // Authentication stamps the token by the real clock, whichever one the backend is handed.
    sessionAge: Date.now() - (auth?.token.auth_time ?? 0) * SECOND,
    address: forwarded ?? rawRequest.socket.remoteAddress ?? '',
  };
}

function commandFor(callable: CallableName, data: { command?: unknown } | null): CommandName {
  if (callable !== 'client' && callable !== 'staff') return callable;
  const name = commandNames.find((each) => each === data?.command && callableOf(each) === callable);
  return name ?? refuse({ reason: 'invalid-input', field: 'command', problem: 'invalid_value' });
}

/** Answers a callable. A refusal travels as the `details` of an HttpsError. */
export async function answer(
  backend: Pick<Backend, 'call'>,
  callable: CallableName,
  request: CallableRequest,
): Promise<unknown> {
  try {
    if (request.rawRequest.rawBody.length > sizingOf(callable).maxBodyBytes)
      refuse({ reason: 'invalid-input', field: '', problem: 'too_big' });
    return await backend.call(commandFor(callable, request.data), credentialsOf(request), request.data);
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    const { refusal } = error;
    throw new HttpsError(STATUS[refusal.reason] ?? 'failed-precondition', refusal.reason, refusal);
  }
}
