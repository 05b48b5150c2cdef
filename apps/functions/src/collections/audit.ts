import { caseOf, collectionStage, stateOn, type LoanRecords, type LoanState } from '@lepta/domain';
import type { Compare, Records } from '../core/ledger/differences';

/** A late loan must be on the desk, with the sum that its events give. */
export async function auditCase(
  records: Records,
  compare: Compare,
  loan: LoanRecords,
  state: LoanState,
): Promise<void> {
  if (collectionStage(state) === 'closed') return;
  const { id } = loan.journal;
  const stored = await records.get('collectionCases', id);
  const { owed } = caseOf(loan, stored ? stateOn(loan, stored.asOf) : state, null);
  compare('loanState', `collectionCases/${id}.owed`, stored?.owed, owed);
}
