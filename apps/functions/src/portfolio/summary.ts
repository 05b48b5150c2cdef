import assert from 'node:assert';
import {
  accumulate,
  contributionOf,
  debtOf,
  type LedgerTotals,
  type Position,
  type Totals,
  type Transaction,
} from '@lepta/domain';
import type { Match } from '../core/ledger/differences';
import { ledgerTotalsOf } from '../core/ledger/summedRows';
import type { Reader } from '../core/store/store';
import { scheduleKey } from './schedules';

export class UnreadablePosition extends Error {}

const isWhole = (figure: unknown): boolean =>
  figure instanceof Object ? Object.values(figure).every(isWhole) : Number.isSafeInteger(figure);

/** What an investor's positions add up to. */
export async function summaryOf(reader: Pick<Reader, 'get'>, positions: Position[]): Promise<Totals> {
  const schedules = await Promise.all(positions.map((position) => reader.get(...scheduleKey(position))));
  const totals: Totals = {};
  for (const [index, position] of positions.entries()) {
    try {
      const schedule = schedules[index];
      assert(schedule, 'It has no schedule');
      const contribution = contributionOf(position, schedule);
      assert(isWhole(contribution), 'Its figures are not whole numbers');
      accumulate(totals, contribution);
    } catch (cause) {
      throw new UnreadablePosition(`positions/${position.id}: ${(cause as Error).message}`, { cause });
    }
  }
  return totals;
}

type RowsMatching = (match: Match<'transactions'>) => Promise<Transaction[]>;

/** What an investor's ledger rows add to the summary. Those of a debt belong to no history, so they have no owner. */
export async function ledgerTotalsFor(userId: string, rowsMatching: RowsMatching): Promise<LedgerTotals> {
  const matches = [{ userId, loanId: null }, { from: debtOf(userId) }, { to: debtOf(userId) }];
  const totals: LedgerTotals = {};
  for (const row of (await Promise.all(matches.map(rowsMatching))).flat())
    accumulate(totals, ledgerTotalsOf(row).get(userId) ?? {});
  return totals;
}
