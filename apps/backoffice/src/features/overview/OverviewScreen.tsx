import type { ReactNode } from 'react';
import { Page } from '../../components';

export function OverviewScreen(): ReactNode {
  return <Page />;
}
