import { offerFigures } from '@lepta/domain';
import { enqueue, type JobHandler } from '../core/jobs/handler';
import { walkJob } from '../core/jobs/walkJob';
import type { Sweep } from '../core/sweeps';
import { scheduleKey, scheduleOf } from '../portfolio/schedules';
import { describeOffer } from './offers';

export const refreshYields: Sweep = {
  schedule: 'everyHour',
  hours: [0],
  async run({ store }) {
    await store.guarded((work) => enqueue(work, 'market', { kind: 'refresh-offers' }));
  },
};

export const refreshOffers: JobHandler<unknown> = (context, job) =>
  walkJob(context, job, {
    collection: 'marketOffers',
    where: (all) => all.where('status', '==', 'open'),
    describe: describeOffer,
    async apply(work, offers) {
      await work.load(offers.map(scheduleKey));
      for (const offer of offers.filter(({ status }) => status === 'open')) {
        const { yieldToMaturity } = offerFigures(
          offer,
          await scheduleOf(work, offer),
          offer.pricePercent,
          work.today,
        );
        if (yieldToMaturity !== offer.yieldToMaturity)
          work.update('marketOffers', offer.id, { yieldToMaturity });
      }
    },
  });
