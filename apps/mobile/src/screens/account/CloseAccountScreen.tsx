import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function CloseAccountScreen(): ReactNode {
  return <Screen title="CloseAccount" />;
}
