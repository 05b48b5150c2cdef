import { DAY, HOUR, refuse, startOfMoscowDay, type Instant, type Refusal } from '@lepta/domain';
import { derivedId } from '../store/ids';
import type { Store } from '../store/store';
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

/** A limit that can tell when it starts afresh. */
export interface Ceiling extends RateLimit {
  endsAt: Instant;
}

export const perDay = ({ today }: Work, name: string, subject: string, max: number): Ceiling => ({
  ...rateLimit(name, subject, today, max),
  endsAt: startOfMoscowDay(today) + DAY,
});

export function perHour({ now }: Work, name: string, subject: string, max: number): Ceiling {
  const hour = Math.floor(now / HOUR);
  return { ...rateLimit(name, subject, hour, max), endsAt: (hour + 1) * HOUR };
}

type LimitReason = Extract<Refusal, { retryAt: Instant }>['reason'];

/** Says when to try again, unless each ceiling has room for one more use. It drafts nothing. */
export async function roomRefusal(
  work: Work,
  ceilings: readonly Ceiling[],
  reason: LimitReason,
): Promise<Refusal | null> {
  await work.load(ceilings.map(({ id }) => ['rateCounters', id]));
  const reached = ceilings.filter(({ id, max }) => (work.peek('rateCounters', id)?.count ?? 0) >= max);
  return reached.length > 0 ? { reason, retryAt: Math.max(...reached.map(({ endsAt }) => endsAt)) } : null;
}

export async function requireRoom(
  work: Work,
  ceilings: readonly Ceiling[],
  reason: LimitReason,
): Promise<void> {
  const refusal = await roomRefusal(work, ceilings, reason);
  if (refusal) refuse(refusal);
}

/** Drafts one use against each ceiling, or refuses. */
export async function requireTurn(
  work: Work,
  ceilings: readonly Ceiling[],
  reason: LimitReason,
): Promise<void> {
  await requireRoom(work, ceilings, reason);
  await takeTurn(work, ceilings);
}

/** Counts a call that reads much and commits nothing else, or refuses it. */
export const countHourly = (
  store: Store,
  name: string,
  subject: string,
  max: number,
  reason: LimitReason,
): Promise<void> => store.guarded((work) => requireTurn(work, [perHour(work, name, subject, max)], reason));
