import type { ReactNode } from 'react';
import { Page } from '../../components';

export function QualificationsScreen(): ReactNode {
  return <Page />;
}
