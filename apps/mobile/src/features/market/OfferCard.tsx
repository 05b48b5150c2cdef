import { isInstallmentDue, monthsLeft, type Day, type MarketOffer } from '@lepta/domain';
import { Badge, Card, Row, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { BorrowerLine, Figure } from '../investing/cardParts';
import { marketStrings } from './strings';

export function OfferLine({ offer }: { offer: MarketOffer }): ReactNode {
  const t = useStrings(marketStrings);
  return (
    <BorrowerLine
      rating={offer.rating}
      name={offer.companyName}
      caption={t('terms', { rate: offer.terms.rate, months: monthsLeft(offer) })}
    />
  );
}

interface OfferCardProps {
  offer: MarketOffer;
  today: Day;
  own?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

export function OfferCard({ offer, today, own, onPress, children }: OfferCardProps): ReactNode {
  const t = useStrings(marketStrings);
  const { money, percent, rate } = useFormat();
  return (
    <Card onPress={onPress} testID="offer-card">
      <OfferLine offer={offer} />
      <Row wrap align="flex-end" justify="space-between">
        <Figure main value={rate(offer.yieldToMaturity)} caption={t('card.yield')} />
        <Figure value={percent(offer.pricePercent)} caption={t('card.price')} />
        <Figure value={money(offer.principalOutstanding)} caption={t('card.principal')} />
      </Row>
      {own && <Badge label={t('own')} tone="primary" />}
      {isInstallmentDue(offer, today) && <Badge label={t('paused')} tone="warning" />}
      {children}
    </Card>
  );
}
