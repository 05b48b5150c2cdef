import { moscowDay, yearOf, type PlatformStats } from '@lepta/domain';
import {
  BarChart,
  ChoiceChips,
  Heading,
  SegmentedControl,
  Stack,
  Text,
  useUnmaskedFormat,
  useStrings,
  useAnnounced,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { statsStrings } from './strings';

/** As many as keep their figures readable on a narrow phone. */
const BARS = 4;

function Story({ text }: { text?: string }): ReactNode {
  const announced = useAnnounced([text], 'changed');
  return (
    <Text variant="caption" color="secondary" {...announced}>
      {text}
    </Text>
  );
}

export function CohortDefaults({ stats }: { stats: PlatformStats }): ReactNode {
  const t = useStrings(statsStrings);
  const format = useUnmaskedFormat();
  const [picked, pick] = useState<number>();

  const years = Object.keys(stats.defaultRateByCohort).map(Number);
  const thisYear = yearOf(moscowDay(stats.updatedAt));
  // This year's loans have had little time to default, so opening on them would flatter.
  const year = picked ?? years.findLast((each) => each < thisYear) ?? years[0];
  if (!year)
    return (
      <Heading title={t('defaults')} subtitle={t('noCohorts')} action={<Text variant="figure">—</Text>} />
    );

  const percentIn = (each: number): number => 100 * (stats.defaultRateByCohort[each] ?? 0);
  const charted = years.slice(0, Math.max(BARS, years.indexOf(year) + 2)).slice(-BARS);
  // While every year has a bar, its segment stands right above it.
  const Picker = years.length > BARS ? ChoiceChips : SegmentedControl;
  const cohort = stats.cohorts[year];
  const story = cohort && [
    t('cohortIssued', { year, count: cohort.loansCount, amount: format.compactMoney(cohort.issued) }),
    cohort.defaulted > 0
      ? t('cohortDefaulted', { amount: format.compactMoney(cohort.defaulted) })
      : t('cohortClean'),
    cohort.restructured &&
      t('cohortRestructured', {
        count: cohort.restructured.loansCount,
        amount: format.compactMoney(cohort.restructured.issued),
      }),
    year === thisYear && t('cohortYoung'),
  ];
  return (
    <Stack>
      <Heading
        title={t('defaults')}
        subtitle={t('cohort', { year })}
        action={
          <Text variant="figure" testID="stats-default-rate">
            {format.percent(percentIn(year), 1)}
          </Text>
        }
      />
      <Picker
        label={t('cohortPicker')}
        options={years.map((value) => ({ value, label: String(value) }))}
        value={year}
        onChange={pick}
      />
      <BarChart
        label={t('chart')}
        height={72}
        groups={charted.map((each) => ({
          label: String(each),
          values: [percentIn(each)],
          muted: each !== year,
        }))}
        formatValue={(value) => format.percent(value, 1)}
      />
      <Story text={story?.filter(Boolean).join('\n')} />
    </Stack>
  );
}
