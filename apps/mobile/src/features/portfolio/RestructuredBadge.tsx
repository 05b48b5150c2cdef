import { Badge, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { portfolioStrings } from './strings';

export function RestructuredBadge(): ReactNode {
  const t = useStrings(portfolioStrings);
  return <Badge tone="warning" icon="calendar-sync-outline" label={t('restructured')} />;
}
