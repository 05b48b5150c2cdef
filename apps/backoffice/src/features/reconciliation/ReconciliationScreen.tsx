import type { ReactNode } from 'react';
import { Page } from '../../components';

export function ReconciliationScreen(): ReactNode {
  return <Page />;
}
