import type { Position } from '@lepta/domain';
import { Badge, LoanStatusBadge, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { portfolioStrings } from './strings';
import { useIsLate } from './useIsLate';

export function PositionBadge(position: Position): ReactNode {
  const t = useStrings(portfolioStrings);
  const isLate = useIsLate();
  const { group, offer } = position;
  if (group === 'active' && isLate(position)) return <Badge tone="warning" label={t('late')} />;
  if (offer) return <Badge tone="info" label={t('listed')} />;
  return group === 'sold' ? <Badge label={t('sold')} /> : <LoanStatusBadge status={group} />;
}
