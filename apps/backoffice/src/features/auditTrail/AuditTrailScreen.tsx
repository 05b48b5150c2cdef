import type { ReactNode } from 'react';
import { Page } from '../../components';

export function AuditTrailScreen(): ReactNode {
  return <Page />;
}
