import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function PayoutAccountScreen(): ReactNode {
  return <Screen title="PayoutAccount" />;
}
