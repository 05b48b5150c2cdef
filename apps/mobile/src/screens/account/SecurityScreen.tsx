import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function SecurityScreen(): ReactNode {
  return <Screen title="Security" />;
}
