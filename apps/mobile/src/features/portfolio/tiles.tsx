import type { Kopecks, Percent } from '@lepta/domain';
import { Tile, usePrivateFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { portfolioStrings } from './strings';

/** The rate counts late installments as if they were paid, so what is overdue always stands beside it. */
export function RateTile({ rate, overdue }: { rate: Percent | null; overdue: Kopecks }): ReactNode {
  const t = useStrings(portfolioStrings);
  const format = usePrivateFormat();
  return (
    <Tile
      testID="effective-rate"
      label={t('rate')}
      value={format.rate(rate)}
      caption={overdue > 0 ? t('overdue', { amount: format.money(overdue) }) : undefined}
    />
  );
}

export function GainTile({
  label,
  amount,
  testID,
}: {
  label: string;
  amount: Kopecks;
  testID: string;
}): ReactNode {
  const { signedMoney } = usePrivateFormat();
  const color = amount < 0 ? 'error' : 'success';
  return (
    <Tile testID={testID} label={label} value={signedMoney(amount)} color={amount === 0 ? 'text' : color} />
  );
}
