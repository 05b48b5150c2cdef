import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function LoansScreen(): ReactNode {
  return <Screen title="Loans" />;
}
