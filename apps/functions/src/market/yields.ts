import { offerFigures } from '@lepta/domain';
import { walkPage } from '../core/jobs/chunks';
import { enqueue, type JobHandler } from '../core/jobs/handler';
import type { Sweep } from '../core/sweeps';
import { scheduleKey, scheduleOf } from '../portfolio/schedules';

export const refreshYields: Sweep = {
  schedule: 'everyHour',
  hours: [0],
  async run({ store }) {
    await store.guarded((work) => enqueue(work, 'market', { kind: 'refresh-offers' }));
  },
};

export const refreshOffers: JobHandler<unknown> = (context, { cursor }) =>
  walkPage(context, {
    collection: 'marketOffers',
    where: (all) => all.where('status', '==', 'open'),
    cursor,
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
