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
import type { Context } from '../core/services';
import { tieToBank } from './bankTie';
import { clientsBefore } from './clients';
import { firstOpenDay, totalsBefore } from './closing';
import { balanceIn, BEFORE_THE_FIRST_DAY, KINDS } from './totals';

/** A longer backlog, as after an upgrade, is the sweep's work: a report would time out on it. */
const MOST_DAYS_ADDED = 14;

interface Books {
  totals: ClosedDay;
  loans: LoanBookFigures | null;
  clients: ClientFigures | null;
}

async function booksBefore(context: Context, end: Day, keptFrom: Day): Promise<Books> {
  const totals = await totalsBefore(context, end, MOST_DAYS_ADDED);
  if (end > keptFrom) return { totals, loans: totals.loans, clients: await clientsBefore(context, end) };
  return { totals, loans: totals === BEFORE_THE_FIRST_DAY ? totals.loans : null, clients: null };
}

export const periodReport: Handler<'periodReport'> = async (context, { from, to }) => {
  const { store, today, now } = context;
  const end = addDays(earlierDay(to, today), 1);
  const keptFrom = (await store.get('sweepMarks', FIGURES_KEPT_FROM))?.round ?? '';
  const opening = await booksBefore(context, earlierDay(from, end), keptFrom);
  const closing = from < end ? await booksBefore(context, end, keptFrom) : opening;
  const [before, after] = [opening.totals, closing.totals];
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
    bank: await tieToBank(store, end, 0 - balanceIn(after, 'bank')),
    operator: recordOf(OPERATOR_LINES, (line) => after.operator[line] - before.operator[line]),
    loans: { opening: opening.loans, closing: closing.loans },
    clients: { opening: opening.clients, closing: closing.clients },
  };
};
