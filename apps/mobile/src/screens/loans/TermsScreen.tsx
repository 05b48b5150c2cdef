import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function TermsScreen(): ReactNode {
  return <Screen title="Terms" />;
}
