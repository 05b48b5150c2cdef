import { CASH_OUT, type Percent } from '@lepta/domain';
import { ChoiceChips, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { cashOutStrings } from './strings';

const USUAL_FLOORS: Percent[] = [90, CASH_OUT.suggestedFloor, 98];

interface FloorChipsProps {
  value: Percent | undefined;
  onChange: (floorPercent: Percent) => void;
}

export function FloorChips(choice: FloorChipsProps): ReactNode {
  const t = useStrings(cashOutStrings);
  const { percent } = useFormat();
  const options = USUAL_FLOORS.map((value) => ({ value, label: percent(value) }));
  return <ChoiceChips label={t('order.usualFloors')} options={options} {...choice} />;
}
