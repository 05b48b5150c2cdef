import { Badge, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { loansStrings } from './strings';

export function RestructuredBadge(): ReactNode {
  const t = useStrings(loansStrings);
  return <Badge tone="warning" icon="calendar-sync-outline" label={t('restructured')} />;
}
