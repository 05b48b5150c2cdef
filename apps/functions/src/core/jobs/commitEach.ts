import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Context } from '../services';
import type { Work } from '../store/work';

/** A sweep's loop: each match gets a guarded commit of its own, so that one failure stops no other. */
export async function commitEach<Document>(
  { store, services }: Context,
  due: Query<Document>,
  decide: (work: Work, document: Document) => Promise<void>,
): Promise<void> {
  await pMap(store.scan(due), (document) => store.guarded((work) => decide(work, document)), {
    concurrency: services.tuning.concurrency,
    stopOnError: false,
  });
}
