import { INDUSTRIES, REGIONS, type Region } from '@lepta/domain';
import {
  Card,
  declaredStrings,
  FormChoice,
  FormMoney,
  FormText,
  useLanguage,
  useStrings,
  type Bound,
  type Option,
} from '@lepta/ui';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormPicker } from './FormPicker';
import { applicationStrings } from './strings';
import type { TypedBusiness } from './useApplicationForms';

const OUTCOMES = ['profit', 'loss'] as const;

/** Moscow and Saint Petersburg come before the alphabet, and "another" after it. */
const PLACES: Partial<Record<Region, number>> = { '77': -1, '78': -1, other: 1 };
const placeOf = ({ value }: Option<Region>): number => PLACES[value] ?? 0;

function useRegionOptions(): Option<Region>[] {
  const named = useStrings(declaredStrings);
  const language = useLanguage();
  return useMemo(
    () =>
      REGIONS.map((value) => ({ value, label: named(`region.${value}`) })).sort(
        (one, other) => placeOf(one) - placeOf(other) || one.label.localeCompare(other.label, language),
      ),
    [named, language],
  );
}

export function BusinessFields({ control }: Pick<Bound<TypedBusiness>, 'control'>): ReactNode {
  const t = useStrings(applicationStrings);
  const named = useStrings(declaredStrings);
  const isLoss = useWatch({ control, name: 'outcome' }) === 'loss';
  return (
    <>
      <Card gap={16} title={t('business.about')}>
        <FormPicker
          control={control}
          name="industry"
          label={named('field.industry')}
          options={INDUSTRIES.map((value) => ({ value, label: named(`industry.${value}`) }))}
        />
        <FormPicker
          control={control}
          name="region"
          label={named('field.region')}
          options={useRegionOptions()}
        />
        <FormText
          control={control}
          name="yearsInBusiness"
          inputMode="numeric"
          label={named('field.yearsInBusiness')}
          hint={t('business.yearsHint')}
        />
      </Card>
      <Card gap={16} title={t('business.finances')} subtitle={t('business.financesHint')}>
        <FormMoney control={control} name="annualRevenue" label={named('field.annualRevenue')} />
        <FormChoice
          control={control}
          name="outcome"
          label={t('business.outcome')}
          options={OUTCOMES.map((value) => ({ value, label: t(`business.${value}`) }))}
        />
        <FormMoney
          control={control}
          name="annualProfit"
          label={isLoss ? t('business.annualLoss') : named('field.annualProfit')}
          hint={t('business.profitHint')}
        />
        <FormMoney control={control} name="debt" label={named('field.debt')} hint={t('business.debtHint')} />
      </Card>
    </>
  );
}
