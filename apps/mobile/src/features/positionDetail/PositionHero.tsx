import {
  contributionOf,
  overdueAmount,
  positionRate,
  resultOf,
  type Day,
  type Position,
} from '@lepta/domain';
import { Banner, Hero, RatingBadge, Row, usePrivateFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { FiguresExplanation } from '@/features/portfolio/FiguresExplanation';
import { PositionBadge } from '@/features/portfolio/PositionBadge';
import { ReturnTiles } from '@/features/portfolio/ReturnTiles';
import { portfolioStrings } from '@/features/portfolio/strings';
import { positionStrings } from './strings';

/** A position's main figures, and under them whatever is unusual about it. */
export function PositionHero({ position, today }: { position: Position; today: Day }): ReactNode {
  const t = useStrings(positionStrings);
  const portfolio = useStrings(portfolioStrings);
  const { money } = usePrivateFormat();
  const { group, offer } = position;
  const totals = contributionOf(position);
  const { net } = resultOf(totals);
  const ended = group === 'repaid' || group === 'sold';
  return (
    <>
      <Hero
        testID="position-value"
        label={t(ended ? 'returned' : 'outstanding')}
        value={money(ended ? position.purchasePrice + net : position.principalOutstanding)}
        action={<FiguresExplanation />}
      >
        <Row>
          <RatingBadge rating={position.rating} />
          <PositionBadge {...position} />
        </Row>
        <ReturnTiles
          rate={positionRate(position)}
          overdue={overdueAmount(totals, today)}
          gain={{ label: portfolio('result.title'), amount: net, testID: 'result' }}
        />
      </Hero>
      {(group === 'overdue' || group === 'default') && <Banner tone="warning" message={t(group)} />}
      {offer && <Banner icon="tag-outline" message={t('listed', { price: offer.pricePercent })} />}
    </>
  );
}
