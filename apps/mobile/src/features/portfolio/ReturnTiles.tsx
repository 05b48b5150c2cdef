import type { Kopecks, Percent } from '@lepta/domain';
import { FigureTile, Grid, Icon, Row, Stack, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { portfolioStrings } from './strings';
import { useActualFigure, type Actual } from './useActualFigure';

export type RateMeaning = 'forecast' | 'ifRepaid' | 'past';

interface ReturnTilesProps {
  rate: Percent | null;
  rateIs: RateMeaning;
  /** The rate counts late installments as if they were paid, so their sum always stands beside it. */
  overdue: Kopecks;
  actual: Actual | null;
  onOpenActual?: () => void;
}

/** What money should earn, beside what it has earned. */
export function ReturnTiles({ rate, rateIs, overdue, actual, onOpenActual }: ReturnTilesProps): ReactNode {
  const t = useStrings(portfolioStrings);
  const format = useFormat();
  const figure = useActualFigure(actual);
  return (
    <Stack gap={8}>
      <Grid>
        <FigureTile
          testID="effective-rate"
          label={t('grossRate')}
          value={format.rate(rate)}
          caption={t(`rateIs.${rateIs}`)}
        />
        <FigureTile
          {...figure}
          testID="actual-return"
          caption={t(actual?.rate === null ? 'actual.allTime' : 'actual.perYear')}
          color={actual && actual.gain < 0 ? 'error' : 'text'}
          onPress={onOpenActual}
        />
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
