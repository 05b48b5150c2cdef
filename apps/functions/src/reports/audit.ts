import { LOAN_LINES, sum, type ClosedDay } from '@lepta/domain';
import type { AuditChecks, Compare } from '../core/ledger/differences';
import { afterChanges, bookFiguresOf, NO_LOANS } from '../core/ledger/loanBook';
import { addDay, balanceIn, BEFORE_THE_FIRST_DAY, KINDS } from './totals';

/** So each day is added up again on three nights, and one night's audit may be missed. */
const DAYS_REBUILT = 3;

/** Every figure of a day stands in one of these sums, so none can be damaged unseen. */
function checkSums(compare: Compare, day: ClosedDay): void {
  const what = `closedDays/${day.id}`;
  compare('closedDay', `${what}.in − out`, sum(KINDS.map((kind) => balanceIn(day, kind))), 0);
  compare('closedDay', `${what}.operator`, sum(Object.values(day.operator)), balanceIn(day, 'operator'));
  for (const figure of ['count', 'principal'] as const) {
    const parts = LOAN_LINES.map((line) => (line === 'issued' ? 0 : day.loans[line][figure]));
    compare('closedDay', `${what}.loans.issued.${figure}`, day.loans.issued[figure], sum(parts));
  }
}

export const auditReports: AuditChecks = {
  async house(records, compare) {
    const days = (await records.list('closedDays', {})).toSorted((a, b) => a.id.localeCompare(b.id));
    for (const [index, day] of days.entries()) {
      checkSums(compare, day);
      if (index < days.length - DAYS_REBUILT) continue;
      const rebuilt = await addDay(
        days[index - 1] ?? BEFORE_THE_FIRST_DAY,
        day.id,
        (filter) => records.totalOn(day.id, filter),
        await records.list('loanChanges', { day: day.id }),
      );
      compare('closedDay', `closedDays/${day.id}`, day, rebuilt);
    }
  },

  async loan(records, compare, loanId) {
    const [loan, changes] = await Promise.all([
      records.get('loans', loanId),
      records.list('loanChanges', { loanId }),
    ]);
    const figures = loan ? bookFiguresOf(loan) : NO_LOANS;
    compare('loanState', `loanChanges of ${loanId}`, afterChanges(NO_LOANS, changes), figures);
  },
};
