import {
  isIssued,
  platformStats,
  rateWindowStart,
  yearOf,
  type Cohort,
  type Day,
  type IssuedLoan,
} from '@lepta/domain';
import type { Context } from '../core/services';
import type { Store } from '../core/store/store';

/** Firestore adds these up from its indexes, so no loan is fetched. */
async function cohortOf(store: Store, year: number): Promise<[number, Cohort]> {
  const loans = store.collection('loans').where('cohortYear', '==', year);
  const marked = loans.where('servicing.standing.restructured', '==', true);
  const [loansCount, issued, defaulted, markedCount] = await Promise.all([
    store.count(loans),
    store.sum(loans, 'amount'),
    store.sum(loans.where('status', '==', 'default'), 'principalOutstanding'),
    store.count(marked),
  ]);
  const cohort: Cohort = { loansCount, issued, defaulted };
  if (markedCount > 0)
    cohort.restructured = { loansCount: markedCount, issued: await store.sum(marked, 'amount') };
  return [year, cohort];
}

async function allCohorts(store: Store, thisYear: number): Promise<[number, Cohort][]> {
  const [oldest] = await store.list(
    store.collection('loans').where('cohortYear', '>', 0).orderBy('cohortYear').limit(1),
  );
  const firstYear = oldest?.cohortYear ?? thisYear;
  return Promise.all(
    Array.from({ length: thisYear - firstYear + 1 }, (_, index) => cohortOf(store, firstYear + index)),
  );
}

async function issuedSince(store: Store, start: Day): Promise<IssuedLoan[]> {
  const loans: IssuedLoan[] = [];
  for await (const page of store.pages(
    store.collection('loans').where('issuedAt', '>=', start).orderBy('issuedAt'),
  ))
    loans.push(...page.filter(isIssued));
  return loans;
}

export async function recomputeStats({ store, now, today }: Context): Promise<void> {
  const investors = store
    .collection('users')
    .where('role', '==', 'investor')
    .where('kycStatus', '==', 'approved')
    .where('closedAt', '==', null);
  const [recent, cohorts, investorsCount] = await Promise.all([
    issuedSince(store, rateWindowStart(today)),
    allCohorts(store, yearOf(today)),
    store.count(investors),
  ]);
  await store.guarded((work) =>
    work.set('platform', platformStats({ recent, cohorts, investorsCount }, now)),
  );
}
