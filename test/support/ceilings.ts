import type { RateLimit } from '../../apps/functions/src/core/commands/rateLimit';
import type { Work } from '../../apps/functions/src/core/store/work';
import type { Platform } from '../../dev/driver/platform';

/** Sets each counter to its `max`, which spares a test the hundreds of calls that would lead there. */
export const useUp = (platform: Platform, limits: (work: Work) => RateLimit[]) =>
  platform.store.guarded((work) => {
    for (const { id, max } of limits(work))
      work.set('rateCounters', { id, count: max, expireAt: new Date(work.now) });
  });
