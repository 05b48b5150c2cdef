import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function QualificationScreen(): ReactNode {
  return <Screen title="Qualification" />;
}
