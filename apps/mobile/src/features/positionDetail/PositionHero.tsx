import {
  DAYS_AT_FULL_VALUE,
  overdueAmount,
  positionRate,
  positionReturn,
  type PositionGroup,
} from '@lepta/domain';
import { Hero, RatingBadge, Row, Text, useFormat, useStrings, type HeroTone } from '@lepta/ui';
import { useMemo, type ReactNode } from 'react';
import { RestructuredBadge } from '@/features/portfolio/RestructuredBadge';
import { FiguresExplanation } from '@/features/portfolio/FiguresExplanation';
import { mainFigureOf } from '@/features/portfolio/mainFigure';
import { PositionBadge } from '@/features/portfolio/PositionBadge';
import { ReturnTiles, type RateMeaning } from '@/features/portfolio/ReturnTiles';
import { portfolioStrings } from '@/features/portfolio/strings';
import { useIsLate } from '@/features/portfolio/useIsLate';
import type { PositionView } from './positionView';

const LOOKS: Record<PositionGroup, { tone?: HeroTone; rateIs: RateMeaning }> = {
  active: { rateIs: 'forecast' },
  overdue: { tone: 'warning', rateIs: 'ifRepaid' },
  default: { tone: 'error', rateIs: 'past' },
  repaid: { tone: 'neutral', rateIs: 'past' },
  sold: { tone: 'neutral', rateIs: 'past' },
};

export function PositionHero({ position, schedule, totals, today, calendar }: PositionView): ReactNode {
  const portfolio = useStrings(portfolioStrings);
  const { money, signedMoney } = useFormat();
  const late = useIsLate()(position);
  const rate = useMemo(() => positionRate(position, schedule), [position, schedule]);
  const actual = useMemo(
    () => positionReturn(position, schedule, today, calendar),
    [position, schedule, today, calendar],
  );
  const { name, amount } = mainFigureOf(position);
  const { tone, rateIs } = LOOKS[late ? 'overdue' : position.group];
  return (
    <Hero
      testID="position-value"
      tone={tone}
      label={portfolio(name)}
      value={money(amount)}
      action={<FiguresExplanation />}
    >
      <Row wrap>
        <RatingBadge rating={position.rating} />
        <PositionBadge {...position} />
        {position.restructured && <RestructuredBadge />}
      </Row>
      <ReturnTiles
        rate={rate}
        rateIs={rateIs}
        overdue={overdueAmount(totals, today, calendar)}
        actual={actual}
      />
      {actual.rate !== null && (
        <Text testID="actual-gain" weight="medium">
          {portfolio('actual.gain')}: {signedMoney(actual.gain)}
        </Text>
      )}
      {late && actual.writtenDown > 0 && (
        <Text testID="written-down" variant="caption" color="secondary">
          {portfolio('writtenDown', { days: DAYS_AT_FULL_VALUE, amount: actual.writtenDown })}
        </Text>
      )}
    </Hero>
  );
}
