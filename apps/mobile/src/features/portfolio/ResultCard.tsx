import { resultOf, yearOf } from '@lepta/domain';
import { Amount, Card, ChoiceChips, DividedList, LabelValueRow, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { portfolioStrings } from './strings';
import type { Portfolio } from './usePortfolio';

export function ResultCard({ totals }: Portfolio): ReactNode {
  const t = useStrings(portfolioStrings);
  const [period, setPeriod] = useState('');
  const { interest, trading, fees, losses, net } = resultOf(totals, period);
  const years = [...new Set(Object.keys(totals.earned ?? {}).map((month) => String(yearOf(month))))]
    .sort()
    .reverse();
  const periods = [
    { value: '', label: t('result.allTime') },
    ...years.map((value) => ({ value, label: value })),
  ];
  return (
    <Card testID="result-card" title={t('result.title')} subtitle={t('result.subtitle')} gap={4}>
      {years.length > 1 && (
        <ChoiceChips label={t('result.periodLabel')} options={periods} value={period} onChange={setPeriod} />
      )}
      <DividedList>
        <LabelValueRow label={t('result.interest')} value={<Amount signed value={interest} />} />
        <LabelValueRow label={t('result.trading')} value={<Amount signed value={trading} />} />
        <LabelValueRow label={t('result.fees')} value={<Amount signed value={-fees} />} />
        <LabelValueRow label={t('result.losses')} value={<Amount signed value={-losses} />} />
        <LabelValueRow
          strong
          label={t('result.net')}
          value={<Amount signed variant="subheading" value={net} />}
        />
      </DividedList>
    </Card>
  );
}
