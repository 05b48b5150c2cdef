import { resultOf, yearOf, type Totals } from '@lepta/domain';
import { Amount, Card, ChoiceChips, DividedList, LabelValueRow, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { portfolioStrings } from './strings';

/** A `brief` one leaves out the lines that are zero. */
export function ResultCard({ totals, brief }: { totals: Totals; brief?: boolean }): ReactNode {
  const t = useStrings(portfolioStrings);
  const [period, setPeriod] = useState('');
  const { interest, lateCharges, trading, fees, losses, net } = resultOf(totals, period);
  const lines = [
    ['interest', interest],
    ['lateCharges', lateCharges],
    ['trading', trading],
    ['fees', -fees],
    ['losses', -losses],
  ] as const;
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
        {lines
          .filter(([, amount]) => !brief || amount !== 0)
          .map(([line, amount]) => (
            <LabelValueRow key={line} label={t(`result.${line}`)} value={<Amount signed value={amount} />} />
          ))}
        <LabelValueRow
          strong
          label={t('result.net')}
          value={<Amount signed variant="subheading" value={net} />}
        />
      </DividedList>
    </Card>
  );
}
