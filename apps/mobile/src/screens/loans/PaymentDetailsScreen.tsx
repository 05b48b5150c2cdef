import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function PaymentDetailsScreen(): ReactNode {
  return <Screen title="PaymentDetails" />;
}
