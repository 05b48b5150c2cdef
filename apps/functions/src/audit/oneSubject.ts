import { documentId, type Audited } from '@lepta/domain';
import { readDay } from '../core/ledger/dayTotals';
import type { Records } from '../core/ledger/differences';
import { listMatching, matching } from '../core/ledger/matching';
import type { Store } from '../core/store/store';
import type { Work } from '../core/store/work';
import { ReadFailed, runChecks, type Outcome } from './checks';

/** A closed day up to this size is fetched whole. Its rows never change, so it is read outside the transaction. */
const DAY_ROWS_FETCHED = 2000;

function recordsIn(work: Work, store: Store, schedules: Work): Records {
  const answers: Record<string, Promise<unknown>> = {};
  const once = <Answer>(question: unknown[], read: () => Promise<Answer>): Promise<Answer> =>
    (answers[JSON.stringify(question)] ??= read().catch((cause) => {
      throw new ReadFailed('A read failed', { cause });
    })) as Promise<Answer>;

  return {
    async get(name, id) {
      // A damaged record may name a document that cannot exist.
      if (!documentId.safeParse(id).success) return null;
      return once([name, id], () => (name === 'schedules' ? schedules : work).get(name, id));
    },
    list: (name, match) => once([name, match], () => listMatching(work, name, match)),
    total: (name, match) =>
      once(['total', name, match], () => work.sum(matching(work, name, match), 'amount')),
    async totalOn(day, filter) {
      const total = await once(['day', day], () => readDay(store, day, DAY_ROWS_FETCHED));
      return once(['totalOn', day, filter], () => total(filter));
    },
    async smallestRow(match) {
      const first = matching(work, 'transactions', match).orderBy('amount').limit(1);
      return (await once(['smallest', match], () => work.list(first)))[0];
    },
  };
}

/**
 * Audits subjects one at a time, each as of one instant, so that commits made meanwhile raise no alarm.
 * Schedules never change, so the subjects share one reading of each.
 */
export function auditor(store: Store): (audited: Audited) => Promise<Outcome> {
  const schedules = store.scratch();
  return (audited) => store.atOneInstant((work) => runChecks(recordsIn(work, store, schedules), audited));
}
