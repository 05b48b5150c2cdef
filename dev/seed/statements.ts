import assert from 'node:assert';
import {
  addDays,
  HOUR,
  lastDayOfMonth,
  monthOf,
  signedSum,
  startOfMoscowDay,
  sum,
  type BankPayment,
  type Day,
} from '@lepta/domain';
import { ownerOf } from '../../apps/functions/src/transfers/owners';
import type { Platform } from '../driver/platform';
import { importStatement, paidOut, statementFile, type Movement } from '../driver/statements';
import type { Cast, Episode } from './cast';

async function lineFor({ store }: Platform, entry: BankPayment): Promise<Movement> {
  const { id, direction, date, number, amount, counterparty, target } = entry;
  if (direction === 'out') return { ...paidOut(await store.need('payouts', id)), date };
  assert(target?.kind === 'investor' || target?.kind === 'loan');
  const [payerId, purpose] =
    target.kind === 'loan'
      ? [(await store.need('loans', target.id)).borrowerId, 'Платёж по договору займа']
      : [target.id, 'Пополнение счёта инвестора'];
  const { name, inn } = await ownerOf(store.scratch(), payerId);
  return { date, number, amount, purpose, payer: { ...counterparty, name, inn } };
}

/** Imports a statement with these transfers and all that was entered by hand since the last, so the books tie. */
export async function catchUpWithBank(
  { platform, treasurer }: Pick<Cast, 'platform' | 'treasurer'>,
  transfers: readonly Movement[] = [],
): Promise<void> {
  const { store } = platform;
  const entries = await store.list(
    store
      .collection('bankPayments')
      .where('lineId', '==', null)
      .where('status', 'in', ['credited', 'settled'])
      .orderBy('date', 'desc'),
  );
  const lines = await Promise.all(entries.toReversed().map((entry) => lineFor(platform, entry)));
  const inBooks = 0 - ((await store.get('houseAccounts', 'bank'))?.balance ?? 0);
  const opening = inBooks - sum(entries.map(signedSum));
  await importStatement(
    platform,
    treasurer,
    await statementFile(platform, [...lines, ...transfers], opening),
  );
}

/** Each month ends with a statement through its last day, and the next begins with a count of clients. */
export function monthEnds(opening: Day, today: Day): Episode[] {
  const next = addDays(lastDayOfMonth(monthOf(opening)), 1);
  if (next > today) return [];
  const midnight = startOfMoscowDay(next);
  const count: Episode = { at: midnight, play: ({ platform }) => platform.sweep('countClients') };
  return [
    { at: midnight - 2 * HOUR, play: catchUpWithBank },
    ...(next < today ? [count] : []),
    ...monthEnds(next, today),
  ];
}
