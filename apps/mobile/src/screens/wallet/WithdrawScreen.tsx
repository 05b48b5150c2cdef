import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function WithdrawScreen(): ReactNode {
  return <Screen title="Withdraw" />;
}
