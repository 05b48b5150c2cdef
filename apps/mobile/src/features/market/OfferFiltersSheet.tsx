import type { OfferSearch } from '@lepta/client';
import { MACRO_RATINGS, macroOf, RATINGS, TERM_BANDS } from '@lepta/domain';
import { Button, commonStrings, Field, MultiChoiceChips, Sheet, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { marketStrings } from './strings';

type OfferFilters = Omit<OfferSearch, 'sort'>;

export const NO_FILTERS: OfferFilters = { macroRatings: [], termBands: [] };

const RATING_OPTIONS = MACRO_RATINGS.map((value) => {
  const best = RATINGS.find((rating) => macroOf(rating) === value);
  return { value, label: best === value ? value : `${best}–${value}` };
});

interface OfferFiltersSheetProps {
  filters: OfferFilters;
  onChange: (filters: OfferFilters) => void;
  onClose: () => void;
}

export function OfferFiltersSheet({ filters, onChange, onClose }: OfferFiltersSheetProps): ReactNode {
  const t = useStrings(marketStrings);
  const common = useStrings(commonStrings);
  const footer = (
    <>
      <Button title={common('done')} onPress={onClose} />
      <Button variant="ghost" title={t('filters.reset')} onPress={() => onChange(NO_FILTERS)} />
    </>
  );
  return (
    <Sheet visible title={t('filters.title')} onClose={onClose} footer={footer}>
      <Field label={t('filters.rating')}>
        <MultiChoiceChips
          label={t('filters.rating')}
          options={RATING_OPTIONS}
          value={filters.macroRatings}
          onChange={(macroRatings) => onChange({ ...filters, macroRatings })}
        />
      </Field>
      <Field label={t('filters.term')}>
        <MultiChoiceChips
          label={t('filters.term')}
          options={TERM_BANDS.map((value) => ({ value, label: t(`filters.band.upTo${value}`) }))}
          value={filters.termBands}
          onChange={(termBands) => onChange({ ...filters, termBands })}
        />
      </Field>
    </Sheet>
  );
}
