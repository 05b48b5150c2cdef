import {
  ACCOUNT_KINDS,
  OPERATOR_LINES,
  sum,
  type AccountKind,
  type ClosedDay,
  type Day,
  type Kopecks,
  type LoanBookChange,
  type OperatorLine,
} from '@lepta/domain';
import type { DayTotal, RowFilter } from '../core/ledger/dayTotals';
import { afterChanges, NO_LOANS } from '../core/ledger/loanBook';
import { readRecord, recordOf } from '../core/recordOf';

export const KINDS = Object.keys(ACCOUNT_KINDS) as AccountKind[];

/** Its id sorts before every day. */
export const BEFORE_THE_FIRST_DAY: ClosedDay = {
  id: '',
  in: {},
  out: {},
  operator: recordOf(OPERATOR_LINES, () => 0),
  loans: NO_LOANS,
};

/** Which rows into the operator's funds, and which out of them, belong to each line. */
const OPERATOR_ROWS: Record<OperatorLine, { in?: RowFilter; out?: RowFilter }> = {
  originationFees: { in: { type: 'origination' } },
  marketFees: { in: { type: 'fee' } },
  bankCharges: { in: { type: 'correction', from: 'bank' }, out: { type: 'charge' } },
  covered: { out: { type: 'correction' } },
  taxCovered: { in: { type: 'taxTransfer' }, out: { type: 'taxTransfer' } },
  recovered: {},
  paidIn: { in: { type: 'receipt' }, out: { type: 'reversal' } },
  paidOut: { in: { from: 'payouts' }, out: { to: 'payouts' } },
};

export const balanceIn = (totals: Pick<ClosedDay, 'in' | 'out'>, kind: AccountKind): Kopecks =>
  (totals.in[kind] ?? 0) - (totals.out[kind] ?? 0);

/** Carries the totals through one more day. */
export async function addDay(
  before: ClosedDay,
  id: Day,
  total: DayTotal,
  loanChanges: readonly LoanBookChange[],
): Promise<ClosedDay> {
  const [into, out, operator] = await Promise.all([
    readRecord(KINDS, async (to) => (before.in[to] ?? 0) + (await total({ to }))),
    readRecord(KINDS, async (from) => (before.out[from] ?? 0) + (await total({ from }))),
    readRecord(OPERATOR_LINES, async (line) => {
      const rows = OPERATOR_ROWS[line];
      const gained = rows.in ? await total({ ...rows.in, to: 'operator' }) : 0;
      const lost = rows.out ? await total({ ...rows.out, from: 'operator' }) : 0;
      return before.operator[line] + gained - lost;
    }),
  ]);
  operator.recovered += balanceIn({ in: into, out }, 'operator') - sum(Object.values(operator));
  return { id, in: into, out, operator, loans: afterChanges(before.loans, loanChanges) };
}
