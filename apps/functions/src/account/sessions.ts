import type { User } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import type { Work } from '../core/store/work';

/** From this commit on, the rules and every callable refuse the sign-ins that the user has. */
export function endSessions(work: Work, { id, sessionEpoch }: User): void {
  work.update('users', id, { sessionEpoch: sessionEpoch + 1 });
}

export const signOutEverywhere: Handler<'signOutEverywhere'> = async (
  { store, services },
  _input,
  { id },
) => {
  await store.guarded(async (work) => endSessions(work, await work.need('users', id)));
  await services.accounts.revokeRefreshTokens(id);
  return null;
};
