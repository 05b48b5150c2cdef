import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function MarketScreen(): ReactNode {
  return <Screen title="Market" />;
}
