import { IconButton, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { notificationStrings } from './strings';
import { useUnread } from './useUnread';

export function NotificationBell(): ReactNode {
  const t = useStrings(notificationStrings);
  const navigation = useNavigation();
  const unread = useUnread().count;
  return (
    <IconButton
      icon="bell-outline"
      badge={unread}
      label={unread > 0 ? t('bellUnread', { unread }) : t('screen')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
