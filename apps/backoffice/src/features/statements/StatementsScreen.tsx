import type { ReactNode } from 'react';
import { Page } from '../../components';

export function StatementsScreen(): ReactNode {
  return <Page />;
}
