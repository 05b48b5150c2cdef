import { DAY } from '@lepta/domain';
import { derivedId } from '../store/ids';
import type { Work } from '../store/work';

export interface RateLimit {
  id: string;
  max: number;
}

/** At most `max` uses by `subject` within one `period`, which is a day at the longest. */
export const rateLimit = (
  name: string,
  subject: string,
  period: string | number,
  max: number,
): RateLimit => ({
  id: derivedId(name, subject, period),
  max,
});

/** Drafts so many uses against each limit, and says whether all of them had room. */
export async function takeTurn(work: Work, limits: readonly RateLimit[], uses: number = 1): Promise<boolean> {
  await work.load(limits.map(({ id }) => ['rateCounters', id]));
  const used = (id: string): number => work.peek('rateCounters', id)?.count ?? 0;
  if (limits.some(({ id, max }) => used(id) + uses > max)) return false;
  const expireAt = new Date(work.now + 2 * DAY);
  for (const { id } of limits) work.set('rateCounters', { id, count: used(id) + uses, expireAt });
  return true;
}
