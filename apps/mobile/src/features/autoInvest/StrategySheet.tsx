import { DividedList, LabelValueRow, useUnmaskedFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { PurchaseSheet } from '@/features/yearlyLimit/PurchaseSheet';
import type { PurchaseAction } from '@/features/yearlyLimit/usePurchaseAction';
import { useOpenTab } from '@/hooks';
import { autoInvestStrings } from './strings';

export function StrategySheet({ action }: { action: PurchaseAction<'placeAutoInvest'> }): ReactNode {
  const t = useStrings(autoInvestStrings);
  const { money, percent } = useUnmaskedFormat();
  const openTab = useOpenTab();
  return (
    <PurchaseSheet
      action={action}
      title={t('confirm')}
      quote={(strategy) => (
        <DividedList>
          <LabelValueRow label={t('form.ratings')} value={strategy.ratings.join(', ')} />
          <LabelValueRow label={t('form.minRate')} value={percent(strategy.minRate)} />
          <LabelValueRow
            label={t('form.maxTermMonths')}
            value={`${strategy.maxTermMonths} ${t('form.months')}`}
          />
          <LabelValueRow label={t('form.maxMacroShare')} value={percent(strategy.maxMacroShare)} />
          <LabelValueRow
            label={t('form.maxPerBorrower')}
            value={strategy.maxPerBorrower ? money(strategy.maxPerBorrower) : t('form.twoTickets')}
          />
          <LabelValueRow label={t('form.reserve')} value={money(strategy.reserve)} />
          <LabelValueRow
            label={t('market.label')}
            value={strategy.market ? t('market.terms', { ...strategy.market }) : t('market.no')}
          />
          <LabelValueRow strong label={t('form.amountPerLoan')} value={money(strategy.amountPerLoan)} />
        </DividedList>
      )}
      done={() => ({ title: t('done'), hint: t('doneHint') })}
      onDone={() => openTab('Profile')}
    />
  );
}
