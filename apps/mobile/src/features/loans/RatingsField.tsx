import { RATINGS } from '@lepta/domain';
import { type Bound, FormChoice, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { loansStrings } from './strings';

const OPTIONS = RATINGS.map((rating) => ({ value: rating, label: rating }));

export function RatingsField<Values extends FieldValues>(
  props: Bound<Values> & { label: string },
): ReactNode {
  const t = useStrings(loansStrings);
  return <FormChoice {...props} multiple options={OPTIONS} hint={t('filters.ratingHint')} />;
}
