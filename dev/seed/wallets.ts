import { rubles, type Kopecks } from '@lepta/domain';
import { invest } from '../driver/investing';
import { deposit, settlePayout } from '../driver/money';
import type { Actor } from '../driver/platform';
import { pause, type Cast } from './cast';

/** The per-loan maximum of a small portfolio. */
export const LARGEST_TICKET = rubles(10_000);
const ROUND_SUM = rubles(5_000);
/** What somebody who is short of money sends beyond their need. */
const TO_SPARE = rubles(10_000);

const freeMoney = async ({ platform }: Cast, { id }: Actor): Promise<Kopecks> =>
  (await platform.store.need('wallets', id)).available;

/** Deposits the round sum that brings an investor's free money to at least this. */
export async function topUpTo(cast: Cast, investor: Actor, wanted: Kopecks): Promise<void> {
  const missing = wanted - (await freeMoney(cast, investor));
  if (missing <= 0) return;
  await deposit(cast.platform, cast.treasurer, investor, Math.ceil(missing / ROUND_SUM) * ROUND_SUM);
  pause(cast, 6);
}

/** An investor spends what has come back first, and tops up only when that is too little. */
export async function afford(cast: Cast, investor: Actor, cost: Kopecks): Promise<void> {
  if ((await freeMoney(cast, investor)) < cost) await topUpTo(cast, investor, cost + TO_SPARE);
}

export async function lend(cast: Cast, investor: Actor, loanId: string, amount: Kopecks): Promise<void> {
  await afford(cast, investor, amount);
  pause(cast, 2);
  await invest(cast.platform, investor, loanId, amount);
}

export async function freeHundreds(cast: Cast, investor: Actor): Promise<Kopecks> {
  const free = await freeMoney(cast, investor);
  return free - (free % rubles(100));
}

/** Asks for an investor's free money, in whole hundreds, and gives the payout's id. */
export async function askForFreeMoney(cast: Cast, investor: Actor): Promise<string> {
  const amount = await freeHundreds(cast, investor);
  return (await cast.platform.confirm(investor, 'withdraw', { amount })).payoutId;
}

/** The bank pays on the same day. */
export async function withdrawFreeMoney(cast: Cast, investor: Actor): Promise<void> {
  const payoutId = await askForFreeMoney(cast, investor);
  pause(cast, 25);
  await settlePayout(cast.platform, cast.treasurer, payoutId);
}
