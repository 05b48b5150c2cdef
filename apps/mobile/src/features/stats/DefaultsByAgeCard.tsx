import {
  agesReached,
  cohortFigures,
  COMPARED_AGES,
  openingAge,
  type DefaultsAtAge,
  type LendingHistory,
  type PlatformStats,
} from '@lepta/domain';
import {
  Card,
  ChoiceChips,
  DividedList,
  LineChart,
  ListRow,
  Text,
  useStrings,
  type ColorName,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { recordStrings } from './recordStrings';
import { YoungYearsNote } from './RiskNote';
import { useShareText } from './useShareText';

/** The chart has the latest years, as many as have a colour. */
const COLORS: ColorName[] = ['series1', 'series2', 'series3', 'series4'];

const rateOf = ({ defaulted, issued }: DefaultsAtAge): number => (100 * defaulted) / issued;

/** Compares the cohorts at the same age. */
export function DefaultsByAgeCard({
  cohorts,
  byAge,
}: Pick<PlatformStats, 'cohorts'> & Pick<LendingHistory, 'byAge'>): ReactNode {
  const t = useStrings(recordStrings);
  const shareText = useShareText();
  const [picked, pick] = useState<number>();

  const years = Object.entries(cohorts).map(([year, cohort]) => ({
    year,
    ...cohortFigures(cohort),
    points: byAge[year] ?? {},
    reach: agesReached(cohort, byAge[year]).length,
  }));
  const charted = years.filter(({ reach }) => reach > 0).slice(-COLORS.length);
  const ages = COMPARED_AGES.filter((age) => years.some(({ points }) => points[age]));
  const age = picked ?? openingAge(cohorts, byAge) ?? ages[0];
  if (!age)
    return (
      <Card title={t('byAge.title')} subtitle={t('byAge.none')} action={<Text variant="figure">—</Text>} />
    );

  return (
    <Card testID="defaults-by-age" title={t('byAge.title')} subtitle={t('byAge.subtitle')}>
      {charted.length > 0 && (
        <LineChart
          label={t('byAge.chart')}
          steps={ages.slice(0, Math.max(...charted.map(({ reach }) => reach)))}
          unit={t('byAge.unit')}
          lines={charted.map(({ year, points, reach }, index) => ({
            label: year,
            color: COLORS[index] ?? 'faint',
            values: Object.values(points).slice(0, reach).map(rateOf),
          }))}
          formatValue={shareText}
        />
      )}
      <Text variant="label">{t('byAge.after', { count: age })}</Text>
      {ages.length > 1 && (
        <ChoiceChips
          label={t('byAge.unit')}
          options={ages.map((value) => ({ value, label: String(value) }))}
          value={age}
          onChange={pick}
        />
      )}
      <DividedList>
        {years.map(({ year, overdue, points: { [age]: point } }) => (
          <ListRow
            key={year}
            testID="cohort-at-age"
            title={year}
            value={shareText(point && rateOf(point))}
            caption={[
              point
                ? t('outOf', { part: point.defaultsCount, count: point.loansCount })
                : t('byAge.notReached'),
              t('byAge.overdue', { share: shareText(overdue) }),
            ].join('\n')}
          />
        ))}
      </DividedList>
      <YoungYearsNote years={years} />
    </Card>
  );
}
