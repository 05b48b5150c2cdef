import assert from 'node:assert';
import { leftToRaise, perLoanMaximum, type Kopecks } from '@lepta/domain';
import { identifierKey } from '../../apps/functions/src/auth/signIn';
import { emailOf } from '../demoLogins';
import { DemoBank } from '../driver/demoBank';
import { fillLoan } from '../driver/investing';
import { deposit } from '../driver/money';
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

/** The crowd keeps little money idle, so as many as it takes bring in what one loan may have from them. */
async function topUp(platform: Platform, staff: Actor, investors: Actor[], wanted: Kopecks): Promise<void> {
  let lacking = wanted;
  for (const investor of investors) {
    if (lacking <= 0) return;
    const wallet = await platform.store.need('wallets', investor.id);
    const most = perLoanMaximum(wallet);
    if (wallet.available < most) await deposit(platform, staff, investor, most - wallet.available);
    lacking -= most;
  }
}

/** The demo's investors put in what a loan has left to raise. New ones join if their limits do not reach. */
export async function fillWithCrowd(platform: Platform, loanId: string): Promise<void> {
  const [admin] = await findActors(platform, [emailOf('admin')]);
  assert(admin, `${emailOf('admin')} is needed to approve new investors`);
  await platform.backend.finishJobs();
  const investors = await findActors(platform, CROWD_EMAILS);
  await new DemoBank(platform).receiveDuring(async () => {
    await topUp(platform, admin, investors, leftToRaise(await platform.store.need('loans', loanId)));
    await fillLoan(platform, admin, loanId, { investors });
  });
  await platform.backend.finishJobs();
}
