import { DAY, type Instant } from '../calendar';
import type { User } from './model';

/** After a change of sign-in no money leaves or is traded for this long, so that the true owner can object. */
export const SIGN_IN_HOLD = 3 * DAY;

/** When the hold on a client's money ends. Null if there is none. */
export function heldUntil(
  { identifierChangedAt }: Pick<User, 'identifierChangedAt'>,
  now: Instant,
): Instant | null {
  if (!identifierChangedAt) return null;
  const until = identifierChangedAt + SIGN_IN_HOLD;
  return now < until ? until : null;
}
