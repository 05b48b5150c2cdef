import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function ProfileScreen(): ReactNode {
  return <Screen title="Profile" />;
}
