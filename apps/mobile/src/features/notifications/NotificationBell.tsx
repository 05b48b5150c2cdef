import { IconButton, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { accountStrings } from '../account/strings';

export function NotificationBell(): ReactNode {
  const t = useStrings(accountStrings);
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell-outline"
      label={t('notifications')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
