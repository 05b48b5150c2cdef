import { isTurnKept, JOB_STALLS_AFTER, TURN_ID, type Instant } from '@lepta/domain';
import { openContext } from '../context';
import type { Services } from '../services';
import { newId } from '../store/ids';
import type { Work } from '../store/work';

/**
 * Loans share their holders. Paid out all at once, they would keep every wallet locked until the last was done, so
 * one worker runs them all. The turn only spares clients that wait: no job is any less exact without it.
 */
const TURN = ['jobQueues', TURN_ID] as const;

/** A turn that is left behind holds up every payout until it lapses. */
const ATTEMPTS_TO_GIVE_UP = 4;

/**
 * Runs `action`, unless another worker has the turn, and tells whether it did. A turn that `action` does not `keep`
 * lapses, as its worker may have died.
 */
export async function inTurn(
  services: Services,
  action: (keep: () => Promise<void>) => Promise<void>,
): Promise<boolean> {
  const workerId = newId();
  let keptAt: Instant = 0;
  const commit = async <Result>(decide: (work: Work) => Result | Promise<Result>): Promise<Result> =>
    (await openContext(services)).store.guarded(decide);

  function hold(work: Work): void {
    keptAt = work.now;
    work.set(TURN[0], { id: TURN[1], pending: [], turn: { workerId, keptAt } });
  }
  async function take(work: Work): Promise<boolean> {
    const turn = (await work.get(...TURN))?.turn;
    if (turn?.workerId !== workerId && isTurnKept(turn, work.now)) return false;
    hold(work);
    return true;
  }
  const keep = (): Promise<void> =>
    commit((work) => {
      if (work.now - keptAt >= JOB_STALLS_AFTER / 4) hold(work);
    });
  const giveUp = (attempts: number): Promise<void> =>
    commit(async (work) => {
      if ((await work.get(...TURN))?.turn?.workerId === workerId) work.delete(...TURN);
    }).catch((error) => (attempts > 1 ? giveUp(attempts - 1) : Promise.reject(error)));

  try {
    const isTaken = await commit(take);
    if (isTaken) await action(keep);
    return isTaken;
  } finally {
    // Also after a failure to take it, which may have been only a lost answer.
    if (keptAt) await giveUp(ATTEMPTS_TO_GIVE_UP);
  }
}
