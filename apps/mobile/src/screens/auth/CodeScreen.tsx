import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function CodeScreen(): ReactNode {
  return <Screen title="Code" />;
}
