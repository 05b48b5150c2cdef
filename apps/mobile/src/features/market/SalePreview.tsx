import { quotePurchase, quoteSale, type Day, type Percent, type ScheduledPosition } from '@lepta/domain';
import { Card, useStrings } from '@lepta/ui';
import { useMemo, type ReactNode } from 'react';
import { SaleDetails } from './SaleDetails';
import { sellStrings } from './sellStrings';

interface SalePreviewProps {
  positions: ScheduledPosition[];
  pricePercent: Percent;
  feePercent: Percent;
  today: Day;
}

export function SalePreview({ positions, pricePercent, feePercent, today }: SalePreviewProps): ReactNode {
  const t = useStrings(sellStrings);
  const preview = useMemo(
    () => ({
      quote: quoteSale(positions, { pricePercent, feePercent }, today),
      buyersYields: positions.map(
        ({ position, schedule }) => quotePurchase(position, schedule, pricePercent, today).yieldToMaturity,
      ),
    }),
    [positions, pricePercent, feePercent, today],
  );
  return (
    <Card title={t('preview')} gap={4}>
      <SaleDetails {...preview} />
    </Card>
  );
}
