import {
  markAllNotificationsRead,
  markNotificationRead,
  unreadNotificationsOf,
  useList,
  useWrite,
} from '@lepta/client';
import { receiptEntries, receiptsByDay, type FeedEntry } from '@lepta/domain';
import { useMemo } from 'react';
import { useMe, usePreferences, useSummary } from '@/hooks';

/** The badge says "9+" from here on. */
const ENOUGH_FOR_BADGE = 10;

interface Unread {
  count: number;
  receipts: FeedEntry[];
  markRead(entry: FeedEntry): void;
  markAllRead(): void;
  error: Error | null;
}

export function useUnread(): Unread {
  const me = useMe();
  const [preferences, change] = usePreferences();
  const summary = useSummary().data;
  const stored = useList(unreadNotificationsOf(me.id, ENOUGH_FOR_BADGE)).data ?? [];
  const markOne = useWrite(markNotificationRead);
  const markAll = useWrite(markAllNotificationsRead);

  const receipts = useMemo(
    () => (summary && preferences ? receiptEntries(receiptsByDay(summary), preferences) : []),
    [summary, preferences],
  );

  function markRead({ id, notice, read, createdAt }: FeedEntry): void {
    if (read) return;
    if (notice.kind === 'receipts') change({ repaymentsReadAt: createdAt, repaymentsReadSum: notice.amount });
    else markOne.mutate(id);
  }

  return {
    count: stored.length + receipts.filter(({ read }) => !read).length,
    receipts,
    markRead,
    markAllRead() {
      if (receipts[0]) markRead(receipts[0]);
      markAll.mutate(me.id);
    },
    error: markAll.error,
  };
}
