import { resultOf, taxOnResult, yearOf, type Wallet } from '@lepta/domain';
import { Amount, Card, ChoiceChips, DividedList, LabelValueRow, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { portfolioStrings } from './strings';
import type { Portfolio } from './usePortfolio';

interface ResultCardProps extends Pick<Portfolio, 'totals'> {
  /** For a whole account, whose tax is settled there. */
  wallet?: Wallet;
  /** Leaves out the lines that are zero. */
  brief?: boolean;
}

export function ResultCard({ totals, wallet, brief }: ResultCardProps): ReactNode {
  const t = useStrings(portfolioStrings);
  const [period, setPeriod] = useState('');
  const { interest, lateCharges, trading, fees, losses, net } = resultOf(totals, period);
  const tax = taxOnResult(totals, period, wallet);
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
        {tax !== 0 && (
          <LabelValueRow strong label={t('result.gross')} value={<Amount signed value={net} />} />
        )}
        {tax !== 0 && <LabelValueRow label={t('result.tax')} value={<Amount signed value={-tax} />} />}
        <LabelValueRow
          strong
          label={t(tax === 0 ? 'result.net' : 'result.afterTax')}
          value={<Amount signed variant="subheading" value={net - tax} />}
        />
      </DividedList>
    </Card>
  );
}
