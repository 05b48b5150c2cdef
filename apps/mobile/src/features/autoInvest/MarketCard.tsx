import { STRATEGY_BOUNDS } from '@lepta/domain';
import { Banner, Card, FormPercent, SwitchRow, useField, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { autoInvestStrings } from './strings';
import type { StrategyForm } from './useStrategyForm';

export function MarketCard({
  form: { control },
  strategy,
}: Pick<StrategyForm, 'form' | 'strategy'>): ReactNode {
  const t = useStrings(autoInvestStrings);
  const { value, onChange } = useField({ control, name: 'market.on' });
  return (
    <Card testID="auto-market" rows={!value}>
      <SwitchRow label={t('market.label')} hint={t('market.hint')} value={!!value} onChange={onChange} />
      {!!value && (
        <>
          <FormPercent
            control={control}
            name="market.maxPrice"
            label={t('market.maxPrice')}
            hint={t('market.maxPriceHint', STRATEGY_BOUNDS.maxPrice)}
          />
          {(strategy?.market?.maxPrice ?? 0) > 100 && (
            <Banner tone="warning" message={t('market.abovePar')} />
          )}
          <FormPercent
            control={control}
            name="market.minYield"
            label={t('market.minYield')}
            hint={t('market.minYieldHint')}
          />
        </>
      )}
    </Card>
  );
}
