import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function YearlyLimitScreen(): ReactNode {
  return <Screen title="YearlyLimit" />;
}
