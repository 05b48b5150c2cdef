import {
  isIssued,
  platformStats,
  rateWindowStart,
  sum,
  yearOf,
  type Day,
  type IssuedLoan,
} from '@lepta/domain';
import { describeError } from '../core/describeError';
import type { Context } from '../core/services';
import type { Store } from '../core/store/store';
import { readCohorts } from './cohorts';
import { readHistory } from './history';

async function issuedSince(store: Store, start: Day): Promise<IssuedLoan[]> {
  const loans: IssuedLoan[] = [];
  for await (const page of store.pages(
    store.collection('loans').where('issuedAt', '>=', start).orderBy('issuedAt'),
  ))
    loans.push(...page.filter(isIssued));
  return loans;
}

export async function recomputeStats(context: Context): Promise<void> {
  const { store, services, now, today } = context;
  const [oldest] = await store.list(
    store.collection('loans').where('issuedAt', '>', '').orderBy('issuedAt').limit(1),
  );
  const firstIssuedAt = oldest?.issuedAt ?? today;
  const investors = store
    .collection('users')
    .where('role', '==', 'investor')
    .where('kycStatus', '==', 'approved')
    .where('closedAt', '==', null);
  const [recent, cohorts, investorsCount] = await Promise.all([
    issuedSince(store, rateWindowStart(today)),
    readCohorts(store, yearOf(firstIssuedAt), yearOf(today)),
    store.count(investors),
  ]);

  const loansCount = sum(cohorts.map(([, cohort]) => cohort.loansCount));
  // One damaged loan must not stop the other figures. The last history states its own age.
  const history = await readHistory(context, { firstIssuedAt, loansCount }).catch(async (error: unknown) => {
    const last = await store.get('platform', 'stats');
    services.log.error('Lending history failed', { sweep: 'recomputeStats', cause: describeError(error) });
    return last?.history;
  });
  const stats = platformStats({ recent, cohorts, investorsCount }, now);
  await store.guarded((work) => work.set('platform', history ? { ...stats, history } : stats));
}
