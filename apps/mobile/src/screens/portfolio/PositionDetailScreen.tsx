import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function PositionDetailScreen(): ReactNode {
  return <Screen title="PositionDetail" />;
}
