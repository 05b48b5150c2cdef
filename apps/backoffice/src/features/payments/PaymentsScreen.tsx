import type { ReactNode } from 'react';
import { Page } from '../../components';

export function PaymentsScreen(): ReactNode {
  return <Page />;
}
