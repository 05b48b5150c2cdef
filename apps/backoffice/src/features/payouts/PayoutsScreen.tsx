import type { ReactNode } from 'react';
import { Page } from '../../components';

export function PayoutsScreen(): ReactNode {
  return <Page />;
}
