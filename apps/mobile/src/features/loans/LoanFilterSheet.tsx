import { ANY_LOAN, loanFilterForm, type LoanFilter } from '@lepta/domain';
import { Button, FormChoice, FormPercent, Grid, Sheet, useFormat, useStrings, useZodForm } from '@lepta/ui';
import type { ReactNode } from 'react';
import { RatingsField } from './RatingsField';
import { loansStrings } from './strings';

const TERMS = [6, 12, 18, 24];

interface LoanFilterSheetProps {
  filter: LoanFilter;
  onApply: (filter: LoanFilter) => void;
  onClose: () => void;
}

export function LoanFilterSheet({ filter, onApply, onClose }: LoanFilterSheetProps): ReactNode {
  const t = useStrings(loansStrings);
  const { number } = useFormat();
  const typed = (rate: number | null): string => (rate === null ? '' : number(rate, 2));
  const { control, handleSubmit } = useZodForm(loanFilterForm, {
    ...filter,
    minRate: typed(filter.minRate),
    maxRate: typed(filter.maxRate),
  });
  const terms = [
    { value: null, label: t('filters.anyTerm') },
    ...TERMS.map((months) => ({ value: months, label: t('filters.upTo', { months }) })),
  ];
  const footer = (
    <>
      <Button title={t('filters.apply')} onPress={handleSubmit((chosen) => onApply(chosen))} />
      <Button variant="ghost" title={t('filters.reset')} onPress={() => onApply(ANY_LOAN)} />
    </>
  );
  return (
    <Sheet visible title={t('filters.title')} onClose={onClose} footer={footer}>
      <RatingsField control={control} name="ratings" label={t('filters.rating')} />
      <Grid gap={12}>
        <FormPercent control={control} name="minRate" label={t('filters.minRate')} />
        <FormPercent control={control} name="maxRate" label={t('filters.maxRate')} />
      </Grid>
      <FormChoice control={control} name="maxTermMonths" label={t('filters.term')} options={terms} />
    </Sheet>
  );
}
