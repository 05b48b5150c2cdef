import { moscowDay } from '@lepta/domain';
import { overEach } from '../../core/formats/migration';

/** All that has come in on the day last read counts as read, as it did before. */
export const sumReadReceipts = overEach(
  'preferences',
  async (work, { id, repaymentsReadAt, repaymentsReadSum }) => {
    if (!repaymentsReadAt || repaymentsReadSum !== undefined) return;
    // Its owner writes the mark, so it can be any number.
    const day = moscowDay(Math.max(0, Math.min(repaymentsReadAt, work.now)));
    const summary = await work.get('summaries', id);
    work.update('preferences', id, { repaymentsReadSum: summary?.received?.[day] ?? 0 });
  },
);
