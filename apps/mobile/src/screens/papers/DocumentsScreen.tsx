import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function DocumentsScreen(): ReactNode {
  return <Screen title="Documents" />;
}
