import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function IdentityScreen(): ReactNode {
  return <Screen title="Identity" />;
}
