import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function HomeScreen(): ReactNode {
  return <Screen title="Home" />;
}
