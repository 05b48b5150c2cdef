import { overdueAmount, positionRate, resultOf } from '@lepta/domain';
import { Hero, RatingBadge, Row, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { RestructuredBadge } from '@/features/portfolio/RestructuredBadge';
import { FiguresExplanation } from '@/features/portfolio/FiguresExplanation';
import { mainFigureOf } from '@/features/portfolio/mainFigure';
import { PositionBadge } from '@/features/portfolio/PositionBadge';
import { ReturnTiles } from '@/features/portfolio/ReturnTiles';
import { portfolioStrings } from '@/features/portfolio/strings';
import type { PositionView } from './positionView';

export function PositionHero({ position, schedule, totals, today, calendar }: PositionView): ReactNode {
  const portfolio = useStrings(portfolioStrings);
  const { money } = useFormat();
  const { name, amount } = mainFigureOf(position);
  return (
    <Hero
      testID="position-value"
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
        rate={positionRate(position, schedule)}
        overdue={overdueAmount(totals, today, calendar)}
        gain={{ label: portfolio('result.title'), amount: resultOf(totals).net, testID: 'result' }}
      />
    </Hero>
  );
}
