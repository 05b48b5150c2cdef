import { cohortFigures, openingYear, type PlatformStats } from '@lepta/domain';
import { Heading, Stack, Text, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { CohortStory } from './CohortStory';
import { DefaultsChart } from './DefaultsChart';
import { YoungYearsNote } from './RiskNote';
import { statsStrings } from './strings';
import { useShareText } from './useShareText';
import { YearPicker } from './YearPicker';

/** As many as keep their figures readable on a narrow phone. */
const CHARTED_YEARS = 3;

export function CohortDefaults({ stats }: { stats: PlatformStats }): ReactNode {
  const t = useStrings(statsStrings);
  const shareText = useShareText();
  const [picked, pick] = useState<string>();

  const year = picked ?? openingYear(stats);
  const cohort = year && stats.cohorts[year];
  if (!cohort)
    return (
      <Heading title={t('defaults')} subtitle={t('noCohorts')} action={<Text variant="figure">—</Text>} />
    );

  const years = Object.keys(stats.cohorts);
  const { defaulted, overdue } = cohortFigures(cohort);
  const charted = Object.entries(stats.cohorts)
    .slice(0, Math.max(CHARTED_YEARS, years.indexOf(year) + 2))
    .slice(-CHARTED_YEARS)
    .map(([year, each]) => ({ year, ...cohortFigures(each) }));
  return (
    <Stack>
      <Heading
        title={t('defaults')}
        subtitle={t('cohort', { year })}
        action={
          <Stack gap={0} align="flex-end">
            <Text variant="figure" testID="stats-default-rate">
              {shareText(defaulted)}
            </Text>
            <Text
              variant="caption"
              weight="medium"
              color={overdue ? 'warning' : 'faint'}
              testID="stats-overdue"
            >
              {t('overdueBeside', { share: shareText(overdue) })}
            </Text>
          </Stack>
        }
      />
      <YearPicker years={years} value={year} onChange={pick} />
      <DefaultsChart label={t('chart')} years={charted} picked={year} />
      <YoungYearsNote years={charted} />
      <CohortStory year={year} cohort={cohort} />
    </Stack>
  );
}
