import { borrowerCap, lowestSafeCap, perLoanMaximum, type Wallet } from '@lepta/domain';
import { Banner, Card, FormMoney, FormPercent, FormText, Grid, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { RatingsField } from '@/features/loans/RatingsField';
import { BlockedBorrowersRow } from '@/features/portfolio/BlockedBorrowersRow';
import { PresetPicker } from './PresetPicker';
import { autoInvestStrings } from './strings';
import type { StrategyForm } from './useStrategyForm';

function StallWarning({ strategy }: Pick<StrategyForm, 'strategy'>): ReactNode {
  const t = useStrings(autoInvestStrings);
  if (!strategy) return null;
  const cap = lowestSafeCap(strategy.ratings);
  return (
    strategy.maxMacroShare < cap && (
      <Banner testID="stall-warning" tone="warning" message={t('form.stall', { cap })} />
    )
  );
}

export function StrategyCards({
  form: { control },
  strategy,
  preset,
  applyPreset,
  wallet,
}: StrategyForm & { wallet: Wallet }): ReactNode {
  const t = useStrings(autoInvestStrings);
  const { money } = useFormat();
  const usualCap =
    strategy && !strategy.maxPerBorrower ? [t('form.usualCap', { cap: borrowerCap(strategy, wallet) })] : [];
  return (
    <>
      <Card gap={4} title={t('presets.title')} subtitle={t('presets.custom')}>
        <PresetPicker preset={preset} applyPreset={applyPreset} />
      </Card>
      <Card title={t('form.loans')} subtitle={t('form.loansHint')}>
        <RatingsField control={control} name="ratings" label={t('form.ratings')} />
        <Grid gap={12}>
          <FormPercent control={control} name="minRate" label={t('form.minRate')} />
          <FormText
            control={control}
            name="maxTermMonths"
            label={t('form.maxTermMonths')}
            inputMode="numeric"
            suffix={t('form.months')}
          />
        </Grid>
        <FormPercent
          control={control}
          name="maxMacroShare"
          label={t('form.maxMacroShare')}
          hint={t('form.maxMacroShareHint')}
        />
        <StallWarning strategy={strategy} />
        <BlockedBorrowersRow />
      </Card>
      <Card title={t('form.sums')}>
        <FormMoney
          control={control}
          name="amountPerLoan"
          label={t('form.amountPerLoan')}
          hint={t('form.amountPerLoanHint', { maximum: money(perLoanMaximum(wallet)) })}
        />
        <FormMoney
          control={control}
          name="maxPerBorrower"
          label={t('form.maxPerBorrower')}
          placeholder={t('form.twoTickets')}
          hint={[t('form.maxPerBorrowerHint'), ...usualCap].join(' ')}
        />
        <FormMoney control={control} name="reserve" label={t('form.reserve')} hint={t('form.reserveHint')} />
      </Card>
    </>
  );
}
