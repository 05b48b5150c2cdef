import {
  COHORT_PARTS,
  cohortFigures,
  cohortShares,
  openingYear,
  type CohortPart,
  type PlatformStats,
} from '@lepta/domain';
import {
  Card,
  DividedList,
  ListRow,
  ShareBar,
  Swatch,
  Text,
  useStrings,
  useUnmaskedFormat,
  type ColorName,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { recordStrings } from './recordStrings';
import { YoungYearsNote } from './RiskNote';
import { statsStrings } from './strings';
import { useShareText } from './useShareText';
import { YearPicker } from './YearPicker';
import { CohortDefaults } from './CohortDefaults';

const COLORS: Record<CohortPart, ColorName> = {
  repaid: 'series1',
  current: 'series2',
  restructured: 'series4',
  overdue: 'series3',
  defaulted: 'error',
};

/** Where the money lent in a year is now. */
export function CohortSharesCard({ stats }: { stats: PlatformStats }): ReactNode {
  const t = useStrings(recordStrings);
  const card = useStrings(statsStrings);
  const { compactMoney } = useUnmaskedFormat();
  const shareText = useShareText();
  const [picked, pick] = useState<string>();

  const year = picked ?? openingYear(stats) ?? '';
  const cohort = stats.cohorts[year];
  if (!cohort?.parts)
    return (
      <Card>
        <CohortDefaults stats={stats} />
      </Card>
    );

  const { parts, issued, loansCount } = cohort;
  const shares = cohortShares(parts);
  const rows = COHORT_PARTS.map((part) => ({
    part,
    ...parts[part],
    color: COLORS[part],
    // A share that rounds to nothing is still not zero.
    value: parts[part].principal && (shares[part] || Number.EPSILON),
  }));
  return (
    <Card testID="cohort-shares" title={t('shares.title')} subtitle={t('shares.subtitle')}>
      <YearPicker years={Object.keys(stats.cohorts)} value={year} onChange={pick} />
      <Text color="secondary">
        {card('cohortIssued', { year, count: loansCount, amount: compactMoney(issued) })}
      </Text>
      <ShareBar shares={rows} />
      <DividedList>
        {rows.map(({ part, principal, loansCount: count, color, value }) => (
          <ListRow
            key={part}
            testID="cohort-share"
            leading={<Swatch color={color} />}
            title={card(`part.${part}`)}
            caption={t(part === 'repaid' ? 'shares.closed' : 'loans', { count })}
            value={shareText(value)}
            valueCaption={compactMoney(principal)}
          />
        ))}
      </DividedList>
      <YoungYearsNote years={[{ year, ...cohortFigures(cohort) }]} />
    </Card>
  );
}
