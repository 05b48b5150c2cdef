import type { ReactNode } from 'react';
import { Page } from '../../components';

export function ClientScreen(): ReactNode {
  return <Page />;
}
