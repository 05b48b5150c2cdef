import { Refused, type Refusal } from '@lepta/domain';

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
