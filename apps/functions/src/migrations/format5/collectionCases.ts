import { daysOverdue } from '@lepta/domain';
import { refreshCase } from '../../collections/cases';
import { overEach, type Pass } from '../../core/formats/migration';

/** Loans that are late or in default at the upgrade come onto the collections desk. */
export const openCollectionCases: Pass = overEach('loans', async (work, loan) => {
  if (daysOverdue(loan, work.today) > 0 && !(await work.get('collectionCases', loan.id)))
    await refreshCase(work, loan);
});
