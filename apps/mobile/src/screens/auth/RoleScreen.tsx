import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function RoleScreen(): ReactNode {
  return <Screen title="Role" />;
}
