import { RETURN_PERIODS, type ReturnPeriod } from '@lepta/domain';
import { ChoiceChips, QueryContent, SegmentedControl, useFontScale, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components';
import { useActualReturn } from '@/features/portfolio/useActualReturn';
import { usePortfolio, type Portfolio } from '@/features/portfolio/usePortfolio';
import { DifferenceCard } from '@/features/returns/DifferenceCard';
import { NoReturnCard } from '@/features/returns/NoReturnCard';
import { ReturnHero } from '@/features/returns/ReturnHero';
import { returnsStrings } from '@/features/returns/strings';
import { ValueCard } from '@/features/returns/ValueCard';

/** Under larger text, three segments do not fit a small phone. */
const LARGEST_SEGMENTED = 1.5;

function Cards({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const t = useStrings(returnsStrings);
  const [period, setPeriod] = useState<ReturnPeriod>('allTime');
  const actual = useActualReturn(portfolio, period);
  const PeriodChoice = useFontScale() > LARGEST_SEGMENTED ? ChoiceChips : SegmentedControl;
  return (
    <>
      <PeriodChoice
        label={t('period.label')}
        options={RETURN_PERIODS.map((value) => ({ value, label: t(`period.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {actual ? (
        <>
          <ReturnHero actual={actual} />
          <DifferenceCard actual={actual} />
          <ValueCard portfolio={portfolio} actual={actual} />
        </>
      ) : (
        <NoReturnCard portfolio={portfolio} onShowAllTime={() => setPeriod('allTime')} />
      )}
    </>
  );
}

export function ReturnsScreen(): ReactNode {
  const t = useStrings(returnsStrings);
  return (
    <Screen title={t('title')}>
      <QueryContent query={usePortfolio()}>{(portfolio) => <Cards portfolio={portfolio} />}</QueryContent>
    </Screen>
  );
}
