import type { Connection, Write } from '@lepta/functions';
import type { Dice } from '../../dev/driver/dice';

export class Fault extends Error {}

export const isFault = (error: unknown): boolean =>
  error instanceof AggregateError ? error.errors.every(isFault) : error instanceof Fault;

const COMMIT_FAULTS = ['commit failed', 'answer lost', 'batch resent'] as const;

interface Weather {
  dice: Dice;
  onFault(name: string): void;
}

/**
 * Tells `onCommit` of each commit that took effect. Batches go one at a time, since their answers could overtake
 * each other. Their reads still interleave. A transaction takes no turn, as a batch may be waiting for its locks.
 */
export function observed(inner: Connection, onCommit: (writes: Write[]) => void): Connection {
  let turn: Promise<unknown> = Promise.resolve();
  return {
    ...inner,
    commit(writes) {
      const done = turn.then(() => inner.commit(writes)).then(() => onCommit(writes));
      turn = done.catch(() => {});
      return done;
    },
    async transact(decide) {
      let writes: Write[];
      await inner.transact(async (transaction) => (writes = await decide(transaction)));
      onCommit(writes);
    },
  };
}

/** One commit in thirty fails, loses its answer, or is sent twice, as the SDK does after a lost answer. */
export function unreliable(inner: Connection, { dice, onFault }: Weather): Connection {
  async function suffer(commit: () => Promise<void>) {
    const fault = dice.chance(1 / 30) && dice.pick(COMMIT_FAULTS);
    if (fault) onFault(fault);
    if (fault !== 'commit failed') await commit();
    if (fault === 'batch resent') await commit();
    else if (fault) throw new Fault(fault);
  }
  return {
    ...inner,
    commit: (writes) => suffer(() => inner.commit(writes)),
    transact: (decide) => suffer(() => inner.transact(decide)),
  };
}

export const unreliableSender = <Message>(
  inner: { send(message: Message): Promise<void> },
  { dice, onFault }: Weather,
) => ({
  async send(message: Message) {
    if (!dice.chance(1 / 30)) return inner.send(message);
    onFault('mail server down');
    throw new Fault('mail server down');
  },
});
