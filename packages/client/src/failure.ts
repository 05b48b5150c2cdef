import { Refused, type Refusal } from '@lepta/domain';
import type { FirebaseError } from 'firebase/app';

/** The server gave no answer. After `outcome-unknown` it may have carried the command out all the same. */
export class Unanswered extends Error {
  readonly reason: 'offline' | 'unreachable' | 'outcome-unknown';

  constructor(reason: Unanswered['reason'], cause?: unknown) {
    super(reason, { cause });
    this.reason = reason;
  }
}

export const refusalOf = (error: unknown): Refusal | null =>
  error instanceof Refused ? error.refusal : null;

/** Firestore passes on Auth's error when an expired token cannot be renewed. */
const NO_ANSWER = ['unavailable', 'deadline-exceeded', 'auth/network-request-failed'];

/** Throws an error of Firestore's as one that the screens have words for. */
export function explain(error: FirebaseError): never {
  if (NO_ANSWER.includes(error.code)) throw new Unanswered('unreachable', error);
  throw error.code === 'permission-denied' ? new Refused({ reason: 'forbidden' }) : error;
}
