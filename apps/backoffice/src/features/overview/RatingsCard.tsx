import { liveLoansRated, useSum } from '@lepta/client';
import { MACRO_RATINGS, sum, type Kopecks, type MacroRating } from '@lepta/domain';
import { Card, DonutChart, MACRO_COLORS, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { overviewStrings } from './strings';

const useOwed = (rating: MacroRating): Kopecks | undefined =>
  useSum(liveLoansRated(rating), 'principalOutstanding').data;

export function RatingsCard(): ReactNode {
  const t = useStrings(overviewStrings);
  const { money, compactMoney } = useFormat();
  const owed = { A: useOwed('A'), B: useOwed('B'), C: useOwed('C'), D: useOwed('D') };
  const slices = MACRO_RATINGS.map((label) => {
    const value = owed[label] ?? 0;
    return { label, value, caption: money(value), color: MACRO_COLORS[label] };
  });
  const total = sum(slices.map(({ value }) => value));
  if (total === 0 || Object.values(owed).includes(undefined)) return null;
  return (
    <Card title={t('ratings')} subtitle={t('ratingsHint')}>
      <DonutChart label={t('ratings')} slices={slices}>
        <Text variant="caption" weight="semibold" align="center">
          {compactMoney(total)}
        </Text>
      </DonutChart>
    </Card>
  );
}
