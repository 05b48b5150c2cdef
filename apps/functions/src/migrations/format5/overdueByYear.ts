import { yearOf } from '@lepta/domain';
import { overEach } from '../../core/formats/migration';

/** A summary has the overdue principal of each year of issue, to stand beside its default rate. */
export const sumOverdueByYear = overEach('summaries', async (work, { id, groups, cohorts: before = {} }) => {
  if (!groups?.overdue?.principal || Object.values(before).some(({ overdue }) => overdue)) return;
  const owned = work.collection('positions').where('investorId', '==', id);
  const cohorts = structuredClone(before);
  for (const { terms, principalOutstanding } of await work.list(owned.where('group', '==', 'overdue'))) {
    const cohort = (cohorts[yearOf(terms.issuedAt)] ??= {});
    cohort.overdue = (cohort.overdue ?? 0) + principalOutstanding;
  }
  work.update('summaries', id, { cohorts });
});
