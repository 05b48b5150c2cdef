import type { ReactNode } from 'react';
import { Page } from '../../components';

export function LoanBookScreen(): ReactNode {
  return <Page />;
}
