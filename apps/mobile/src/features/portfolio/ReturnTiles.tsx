import type { Kopecks, Percent } from '@lepta/domain';
import { FigureTile, Grid, Icon, Row, Stack, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { portfolioStrings } from './strings';

interface ReturnTilesProps {
  rate: Percent | null;
  /** The rate counts late installments as if they were paid, so their sum always stands beside it. */
  overdue: Kopecks;
  gain: { label: string; amount: Kopecks; testID: string };
  /** Tiles that come first. */
  children?: ReactNode;
}

/** What money earns, as a rate and in rubles. */
export function ReturnTiles({
  rate,
  overdue,
  gain: { amount, ...gain },
  children,
}: ReturnTilesProps): ReactNode {
  const t = useStrings(portfolioStrings);
  const format = useFormat();
  const color = amount < 0 ? 'error' : 'success';
  return (
    <Stack gap={8}>
      <Grid>
        {children}
        <FigureTile testID="effective-rate" label={t('rate')} value={format.rate(rate)} />
        <FigureTile {...gain} value={format.signedMoney(amount)} color={amount === 0 ? 'text' : color} />
      </Grid>
      {overdue > 0 && (
        <Row gap={4} testID="overdue">
          <Icon name="clock-alert-outline" size={16} color="warning" />
          <Text variant="caption" color="warning">
            {t('overdue', { amount: format.money(overdue) })}
          </Text>
        </Row>
      )}
    </Stack>
  );
}
