import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function NotificationsScreen(): ReactNode {
  return <Screen title="Notifications" />;
}
