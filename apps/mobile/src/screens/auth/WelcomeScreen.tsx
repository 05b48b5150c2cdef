import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function WelcomeScreen(): ReactNode {
  return <Screen title="Welcome" />;
}
