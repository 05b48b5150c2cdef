import { moscowDay, startOfMoscowDay, type Day, type Instant } from '../calendar';
import type { Kopecks } from '../money';
import type { Notice, Preferences, UserNotification } from './model';

export interface FeedEntry extends Pick<UserNotification, 'id' | 'read' | 'createdAt'> {
  notice: Notice | { kind: 'receipts'; amount: Kopecks };
}

type ReadMark = Pick<Preferences, 'repaymentsReadAt' | 'repaymentsReadSum'>;

/** One entry for each day's receipts. They are derived on reading, so a distribution writes no notification. */
export const receiptEntries = (
  days: readonly { date: Day; amount: Kopecks }[],
  { repaymentsReadAt = 0, repaymentsReadSum = Infinity }: ReadMark,
): FeedEntry[] =>
  days.map(({ date, amount }) => ({
    id: `receipts-${date}`,
    notice: { kind: 'receipts', amount },
    read:
      date === moscowDay(repaymentsReadAt) ? amount <= repaymentsReadSum : date < moscowDay(repaymentsReadAt),
    createdAt: startOfMoscowDay(date),
  }));

/** Newest first. While more notifications can be loaded, receipts older than the last one wait for them. */
export function mergeFeed(
  stored: readonly FeedEntry[],
  receipts: readonly FeedEntry[],
  hasMore: boolean,
): FeedEntry[] {
  const since: Instant = (hasMore && stored.at(-1)?.createdAt) || 0;
  return [...stored, ...receipts.filter(({ createdAt }) => createdAt >= since)].sort(
    (one, other) => other.createdAt - one.createdAt,
  );
}
