import { Fact, Ruled, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { type MoneyAction, MoneySheet } from '@/features/money';
import { useOpenTab } from '@/hooks';
import { autoInvestStrings } from './strings';

export function StrategySheet({ action }: { action: MoneyAction<'placeAutoInvest'> }): ReactNode {
  const t = useStrings(autoInvestStrings);
  const { money, percent } = useFormat();
  const openTab = useOpenTab();
  return (
    <MoneySheet
      action={action}
      title={t('confirm')}
      quote={(strategy) => (
        <Ruled>
          <Fact label={t('form.ratings')} value={strategy.ratings.join(', ')} />
          <Fact label={t('form.minRate')} value={percent(strategy.minRate)} />
          <Fact label={t('form.maxTermMonths')} value={`${strategy.maxTermMonths} ${t('form.months')}`} />
          <Fact label={t('form.maxMacroShare')} value={percent(strategy.maxMacroShare)} />
          <Fact label={t('form.reserve')} value={money(strategy.reserve)} />
          <Fact strong label={t('form.amountPerLoan')} value={money(strategy.amountPerLoan)} />
        </Ruled>
      )}
      done={() => ({ title: t('done'), hint: t('doneHint') })}
      onDone={() => openTab('Profile')}
    />
  );
}
