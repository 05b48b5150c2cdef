import type { Sweep } from '../core/sweeps';
import { matchOffers } from '../market/matching';

/** Gives their turn to the offers that had a buyer while an installment was due or being paid out. */
export const matchWaitingOffers: Sweep = {
  schedule: 'everyMinute',
  async run({ store, services, today }) {
    const waiting = store
      .collection('marketOffers')
      .where('status', '==', 'open')
      .where('awaitsMatch', '==', true)
      .where('nextDueDate', '>', today);
    for await (const offers of store.pages(waiting, services.tuning.chunkSize)) {
      const offerIds = offers.map(({ id }) => id);
      await store.guarded((work) => {
        for (const id of offerIds) work.update('marketOffers', id, { awaitsMatch: false });
        matchOffers(work, offerIds);
      });
    }
  },
};
