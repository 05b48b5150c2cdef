import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function LoanDetailScreen(): ReactNode {
  return <Screen title="LoanDetail" />;
}
