import { remainingYearlyLimit, spendable, type Day } from '@lepta/domain';
import { FigureTile, Grid, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useBuyer } from '@/hooks';
import { marketStrings } from './strings';

export function BuyersMeans({ today }: { today: Day }): ReactNode {
  const t = useStrings(marketStrings);
  const { money } = useFormat();
  const buyer = useBuyer().data;
  if (!buyer) return null;
  const remaining = remainingYearlyLimit(buyer, today);
  return (
    <Grid>
      <FigureTile testID="buyer-available" label={t('available')} value={money(spendable(buyer.wallet))} />
      {remaining !== null && (
        <FigureTile testID="buyer-limit" label={t('limitLeft')} value={money(remaining)} />
      )}
    </Grid>
  );
}
