import { ChoiceChips, SegmentedControl, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { statsStrings } from './strings';

/** As many as fit a narrow phone. */
const SEGMENTS = 4;

interface YearPickerProps {
  years: string[];
  value: string;
  onChange: (year: string) => void;
}

export function YearPicker({ years, ...choice }: YearPickerProps): ReactNode {
  const t = useStrings(statsStrings);
  if (years.length < 2) return null;
  const Picker = years.length > SEGMENTS ? ChoiceChips : SegmentedControl;
  return (
    <Picker
      label={t('cohortPicker')}
      options={years.map((year) => ({ value: year, label: year }))}
      {...choice}
    />
  );
}
