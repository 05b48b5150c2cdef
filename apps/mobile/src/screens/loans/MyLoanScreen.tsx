import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function MyLoanScreen(): ReactNode {
  return <Screen title="MyLoan" />;
}
