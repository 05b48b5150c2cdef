import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function ApplicationScreen(): ReactNode {
  return <Screen title="Application" />;
}
