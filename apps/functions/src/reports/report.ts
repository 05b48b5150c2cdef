import {
  addDays,
  earlierDay,
  OPERATOR_LINES,
  type ClientFigures,
  type ClosedDay,
  type Day,
  type LoanBookFigures,
} from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { FIGURES_KEPT_FROM } from '../core/ledger/loanBook';
import { recordOf } from '../core/recordOf';
import { tieToBank } from './bankTie';
import { clientsBefore } from './clients';
import { firstOpenDay, totalsBefore } from './closing';
import { balanceIn, BEFORE_THE_FIRST_DAY, KINDS } from './totals';

/** A longer backlog, as after an upgrade, is the sweep's work: a report would time out on it. */
const MOST_DAYS_ADDED = 14;

export const periodReport: Handler<'periodReport'> = async (context, { from, to }) => {
  const { store, today, now } = context;
  const end = addDays(earlierDay(to, today), 1);
  const start = earlierDay(from, end);
  const keptFrom = (await store.get('sweepMarks', FIGURES_KEPT_FROM))?.round ?? '';
  const loansAt = (day: Day, totals: ClosedDay): LoanBookFigures | null =>
    day > keptFrom || totals === BEFORE_THE_FIRST_DAY ? totals.loans : null;
  const clientsAt = async (day: Day): Promise<ClientFigures | null> =>
    day > keptFrom ? clientsBefore(context, day) : null;

  // The second goes on from the days that the first has stored.
  const before = await totalsBefore(context, start, MOST_DAYS_ADDED);
  const after = start < end ? await totalsBefore(context, end, MOST_DAYS_ADDED) : before;
  const [bank, opening, closing] = await Promise.all([
    tieToBank(store, end, 0 - balanceIn(after, 'bank')),
    clientsAt(start),
    clientsAt(end),
  ]);
  return {
    from,
    to,
    final: to < firstOpenDay(now),
    accounts: recordOf(KINDS, (kind) => ({
      opening: balanceIn(before, kind),
      in: (after.in[kind] ?? 0) - (before.in[kind] ?? 0),
      out: (after.out[kind] ?? 0) - (before.out[kind] ?? 0),
      closing: balanceIn(after, kind),
    })),
    bank,
    operator: recordOf(OPERATOR_LINES, (line) => after.operator[line] - before.operator[line]),
    loans: { opening: loansAt(start, before), closing: loansAt(end, after) },
    clients: { opening, closing },
  };
};
