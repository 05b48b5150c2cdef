import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function SellScreen(): ReactNode {
  return <Screen title="Sell" />;
}
