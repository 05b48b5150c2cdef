import type { ReactNode } from 'react';
import { Screen } from '../../components';

export function MyOffersScreen(): ReactNode {
  return <Screen title="MyOffers" />;
}
