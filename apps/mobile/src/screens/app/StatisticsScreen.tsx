import { currentStats, useDocument } from '@lepta/client';
import { StateCard, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { CohortSharesCard } from '@/features/stats/CohortSharesCard';
import { DefaultsByAgeCard } from '@/features/stats/DefaultsByAgeCard';
import { RatingsCard } from '@/features/stats/RatingsCard';
import { RecordGlossary } from '@/features/stats/RecordGlossary';
import { recordStrings } from '@/features/stats/recordStrings';
import { statsStrings } from '@/features/stats/strings';
import { WithStats } from '@/features/stats/WithStats';
import { useNow } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

/** Open to visitors too. */
export function StatisticsScreen({ navigation }: ScreenProps<'Statistics'>): ReactNode {
  const t = useStrings(recordStrings);
  const card = useStrings(statsStrings);
  const { age } = useFormat();
  const now = useNow();
  const updatedAt = useDocument(currentStats()).data?.updatedAt;

  function goBack(): void {
    if (navigation.canGoBack()) return navigation.goBack();
    // A visitor who came by a link has no screen underneath.
    const [name = 'Welcome'] = navigation.getState().routeNames;
    navigation.reset({ routes: [{ name }] });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={updatedAt ? card('updated', { age: age(updatedAt, now) }) : undefined}
      actions={<RecordGlossary />}
      onBack={goBack}
    >
      <WithStats>
        {(stats) => (
          <>
            <CohortSharesCard stats={stats} />
            {stats.history ? (
              <>
                <DefaultsByAgeCard cohorts={stats.cohorts} byAge={stats.history.byAge} />
                <RatingsCard byRating={stats.history.byRating} />
                <Text variant="caption" color="faint">
                  {`${t('readAt', { at: stats.history.readAt })} ${card('noPromise')}`}
                </Text>
              </>
            ) : (
              <StateCard icon="chart-box-outline" title={t('pending.title')} hint={t('pending.hint')} />
            )}
          </>
        )}
      </WithStats>
    </Screen>
  );
}
