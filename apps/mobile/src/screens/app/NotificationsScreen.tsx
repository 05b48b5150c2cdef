import { notificationsOf, usePagedList } from '@lepta/client';
import { mergeFeed } from '@lepta/domain';
import { FailureBanner, IconButton, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { ListScreen } from '@/components';
import { NotificationRow } from '@/features/notifications/NotificationRow';
import { notificationStrings } from '@/features/notifications/strings';
import { useOpenSubject } from '@/features/notifications/useOpenSubject';
import { useUnread } from '@/features/notifications/useUnread';
import { useMe } from '@/hooks';

export function NotificationsScreen(): ReactNode {
  const t = useStrings(notificationStrings);
  const stored = usePagedList(notificationsOf(useMe().id));
  const unread = useUnread();
  const openSubject = useOpenSubject();
  return (
    <ListScreen
      divided
      title={t('screen')}
      actions={
        unread.count > 0 && <IconButton icon="check-all" label={t('readAll')} onPress={unread.markAllRead} />
      }
      header={unread.error && <FailureBanner error={unread.error} />}
      list={{ ...stored, data: stored.data && mergeFeed(stored.data, unread.receipts, stored.hasNextPage) }}
      empty={{ icon: 'bell-outline', title: t('empty'), hint: t('emptyHint') }}
      renderItem={(entry) => (
        <NotificationRow
          entry={entry}
          onPress={() => {
            unread.markRead(entry);
            openSubject(entry.notice);
          }}
        />
      )}
    />
  );
}
