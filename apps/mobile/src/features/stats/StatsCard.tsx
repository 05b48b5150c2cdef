import { MATURE_PERCENT, type PlatformStats } from '@lepta/domain';
import {
  Banner,
  Button,
  Card,
  Divider,
  FigureTile,
  GlossaryButton,
  Grid,
  Row,
  Stack,
  Text,
  useUnmaskedFormat,
  useStrings,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks';
import { CohortDefaults } from './CohortDefaults';
import { statsStrings } from './strings';
import { WithStats } from './WithStats';

const FIGURES = ['rate', 'issued', 'investors', 'defaults', 'overdue', 'young', 'restructured'] as const;

function PlatformFigures({ stats }: { stats: PlatformStats }): ReactNode {
  const t = useStrings(statsStrings);
  const format = useUnmaskedFormat();
  const now = useNow();
  const { navigate } = useNavigation();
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
          terms={FIGURES.map((figure) => [t(figure), t(`about.${figure}`, { mature: MATURE_PERCENT })])}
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
      <Button variant="outline" title={t('more')} onPress={() => navigate('Statistics')} />
    </Card>
  );
}

export function StatsCard(): ReactNode {
  return <WithStats>{(stats) => <PlatformFigures stats={stats} />}</WithStats>;
}
