import type { ReactNode } from 'react';
import { Page } from '../../components';

export function ClientsScreen(): ReactNode {
  return <Page />;
}
