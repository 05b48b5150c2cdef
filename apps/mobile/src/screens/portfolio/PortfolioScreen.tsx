import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function PortfolioScreen(): ReactNode {
  return <Screen title="Portfolio" />;
}
