import type { ReactNode } from 'react';
import { Page } from '../../components';

export function IdentityChecksScreen(): ReactNode {
  return <Page />;
}
