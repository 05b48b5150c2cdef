import type { ReactNode } from 'react';
import { Page } from '../../components';

export function ApplicationsScreen(): ReactNode {
  return <Page />;
}
