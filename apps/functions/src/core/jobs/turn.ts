import { JOB_STALLS_AFTER } from '@lepta/domain';
import { openContext } from '../context';
import type { Services } from '../services';
import type { Work } from '../store/work';

/**
 * Loans share their holders. Paid out all at once, they would keep every wallet locked until the last was done, so
 * one worker runs them all. The turn only spares clients that wait: no job is any less exact without it.
 */
const TURN = ['jobQueues', 'loans'] as const;

const commit = async <Result>(
  services: Services,
  decide: (work: Work) => Result | Promise<Result>,
): Promise<Result> => (await openContext(services)).store.guarded(decide);

const hold = (work: Work): void => work.set(TURN[0], { id: TURN[1], pending: [], turnKeptAt: work.now });

/**
 * Runs `action`, unless another worker has the turn, and tells whether it did. A turn that `action` does not `keep`
 * lapses, as its worker may have died.
 */
export async function inTurn(
  services: Services,
  action: (keep: () => Promise<void>) => Promise<void>,
): Promise<boolean> {
  let keptAt = await commit(services, async (work) => {
    const turn = await work.get(...TURN);
    if (turn?.turnKeptAt && work.now - turn.turnKeptAt < JOB_STALLS_AFTER) return null;
    hold(work);
    return work.now;
  });
  if (keptAt === null) return false;

  const keep = (): Promise<void> =>
    commit(services, (work) => {
      if (work.now - Number(keptAt) < JOB_STALLS_AFTER / 4) return;
      keptAt = work.now;
      hold(work);
    });
  try {
    await action(keep);
  } finally {
    await commit(services, (work) => work.delete(...TURN));
  }
  return true;
}
