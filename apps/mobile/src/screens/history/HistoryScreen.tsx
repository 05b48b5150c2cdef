import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function HistoryScreen(): ReactNode {
  return <Screen title="History" />;
}
