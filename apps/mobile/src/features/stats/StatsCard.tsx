import { currentStats, useDocument } from '@lepta/client';
import type { PlatformStats } from '@lepta/domain';
import {
  Banner,
  Card,
  Divider,
  FigureTile,
  GlossaryButton,
  Grid,
  QueryContent,
  Row,
  Stack,
  StateCard,
  Text,
  useUnmaskedFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks';
import { CohortDefaults } from './CohortDefaults';
import { statsStrings } from './strings';

const FIGURES = ['rate', 'issued', 'investors', 'defaults', 'restructured'] as const;

function PlatformFigures({ stats }: { stats: PlatformStats }): ReactNode {
  const t = useStrings(statsStrings);
  const format = useUnmaskedFormat();
  const now = useNow();
  const { weightedRate30d: rate, loansIssuedTotal: issued } = stats;
  return (
    <Card
      testID="stats-card"
      gap={16}
      title={t('title')}
      subtitle={t('updated', { age: format.age(stats.updatedAt, now) })}
      action={
        <GlossaryButton
          title={t('explain')}
          terms={FIGURES.map((figure) => [t(figure), t(`about.${figure}`)])}
        >
          <Banner tone="warning" message={t('noPromise')} />
        </GlossaryButton>
      }
    >
      <Stack accessible gap={0} testID="stats-rate">
        <Text color="secondary">{t('rate')}</Text>
        <Row wrap align="baseline">
          <Text variant="display" color="primary">
            {rate === null ? '—' : format.percent(rate)}
          </Text>
          <Text color="secondary">{t(rate === null ? 'noRecentLoans' : 'perYear')}</Text>
        </Row>
      </Stack>
      <Grid>
        <FigureTile
          testID="stats-issued"
          label={t('issued')}
          value={issued > 0 ? format.compactMoney(issued) : '—'}
        />
        <FigureTile
          testID="stats-investors"
          label={t('investors')}
          value={format.number(stats.investorsCount)}
        />
      </Grid>
      <Divider />
      <CohortDefaults stats={stats} />
    </Card>
  );
}

/** The platform's statistics. Anyone may read them, signed in or not. */
export function StatsCard(): ReactNode {
  const t = useStrings(statsStrings);
  return (
    <QueryContent query={useDocument(currentStats())}>
      {(stats) =>
        stats ? (
          <PlatformFigures stats={stats} />
        ) : (
          <StateCard icon="chart-box-outline" title={t('title')} hint={t('notReady')} />
        )
      }
    </QueryContent>
  );
}
