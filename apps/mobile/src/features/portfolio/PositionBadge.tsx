import type { Position } from '@lepta/domain';
import { Badge, LoanStatusBadge, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { portfolioStrings } from './strings';

export function PositionBadge({ group, offer }: Position): ReactNode {
  const t = useStrings(portfolioStrings);
  if (offer) return <Badge tone="info" label={t('listed')} />;
  return group === 'sold' ? <Badge label={t('sold')} /> : <LoanStatusBadge status={group} />;
}
