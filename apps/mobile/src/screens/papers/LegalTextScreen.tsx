import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function LegalTextScreen(): ReactNode {
  return <Screen title="LegalText" />;
}
