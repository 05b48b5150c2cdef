import assert from 'node:assert';
import { identifierKey } from '../../apps/functions/src/auth/signIn';
import { emailOf } from '../demoLogins';
import { fillLoan } from '../driver/investing';
import type { Actor, Platform } from '../driver/platform';
import { CROWD_EMAILS } from '../seed/cast';

async function findActors({ store }: Platform, identifiers: string[]): Promise<Actor[]> {
  const work = store.scratch();
  await work.load(identifiers.map((identifier) => ['identifiers', identifierKey(identifier)]));
  return identifiers.flatMap((identifier) => {
    const id = work.peek('identifiers', identifierKey(identifier))?.userId;
    return id ? { id, identifier } : [];
  });
}

/** The demo's investors put in what a loan has left to raise. New ones join if their limits do not reach. */
export async function fillWithCrowd(platform: Platform, loanId: string): Promise<void> {
  const [admin] = await findActors(platform, [emailOf('admin')]);
  assert(admin, `${emailOf('admin')} is needed to approve new investors`);
  await platform.backend.finishJobs();
  await fillLoan(platform, admin, loanId, { investors: await findActors(platform, CROWD_EMAILS) });
  await platform.backend.finishJobs();
}
