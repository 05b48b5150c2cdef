import type { ReactNode } from 'react';
import { Page } from '../../components';

export function LoanScreen(): ReactNode {
  return <Page />;
}
