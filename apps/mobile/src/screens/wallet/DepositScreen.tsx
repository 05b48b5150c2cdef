import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function DepositScreen(): ReactNode {
  return <Screen title="Deposit" />;
}
