import { caseOf, laterDay, stateOn, type LoanRecords, type LoanState } from '@lepta/domain';
import { commitEach } from '../core/jobs/commitEach';
import type { Work } from '../core/store/work';
import type { Sweep } from '../core/sweeps';
import { readLoanRecords } from '../portfolio/schedules';

/** Opens, updates or closes a loan's case, so that it agrees with this state. */
export async function draftCase(work: Work, records: LoanRecords, state: LoanState): Promise<void> {
  const stored = await work.get('collectionCases', records.loan.id);
  const fresh = caseOf(records, state, stored);
  if (stored || fresh.stage !== 'closed') work.set('collectionCases', fresh);
}

/** A call that read its clock before midnight may come after a revision that read it later. */
export const presentState = ({ today }: Work, records: LoanRecords): LoanState =>
  stateOn(records, laterDay(today, records.journal.revisedOn ?? today));

export async function refreshCase(work: Work, { id }: { id: string }): Promise<void> {
  // The case is read first, so that a payment which lands after the loan is read conflicts with this commit.
  await work.get('collectionCases', id);
  const records = await readLoanRecords(work, id);
  await draftCase(work, records, presentState(work, records));
}

/** A late loan is revised every day. One in default is not, though its interest runs and its promises fall due. */
export const ageDefaultedCases: Sweep = {
  schedule: 'everyHour',
  hours: [0],
  run: (context) =>
    commitEach(
      context,
      context.store.collection('collectionCases').where('stage', '==', 'default'),
      refreshCase,
    ),
};
