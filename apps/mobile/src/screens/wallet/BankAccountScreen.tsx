import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function BankAccountScreen(): ReactNode {
  return <Screen title="BankAccount" />;
}
