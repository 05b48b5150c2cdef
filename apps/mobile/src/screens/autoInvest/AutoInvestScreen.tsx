import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function AutoInvestScreen(): ReactNode {
  return <Screen title="AutoInvest" />;
}
