import type { ReactNode } from 'react';
import { Page } from '../../components';

export function StaffScreen(): ReactNode {
  return <Page />;
}
