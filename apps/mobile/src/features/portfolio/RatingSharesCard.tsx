import { macroShares } from '@lepta/domain';
import { Card, DonutChart, FitText, MACRO_COLORS, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { portfolioStrings } from './strings';
import type { Portfolio } from './usePortfolio';

export function RatingSharesCard({ wallet, value }: Portfolio): ReactNode {
  const t = useStrings(portfolioStrings);
  const { money, compactMoney } = useFormat();
  if (value === 0) return null;
  const slices = macroShares(wallet).map(({ macroRating, principal }) => ({
    label: macroRating,
    value: principal,
    caption: money(principal),
    color: MACRO_COLORS[macroRating],
  }));
  return (
    <Card testID="macro-shares" title={t('shares.title')} subtitle={t('shares.subtitle')}>
      <DonutChart label={t('shares.title')} slices={slices}>
        <FitText variant="label" align="center">
          {compactMoney(value)}
        </FitText>
      </DonutChart>
    </Card>
  );
}
