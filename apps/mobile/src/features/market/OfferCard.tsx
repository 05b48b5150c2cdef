import { isInstallmentDue, type Day, type MarketOffer } from '@lepta/domain';
import { Badge, Card, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { BorrowerBadge } from '@/features/business/marks';
import { BorrowerLine, KeyFiguresRow } from '@/features/loans/cardParts';
import { RestructuredBadge } from '@/features/portfolio/RestructuredBadge';
import { useMe } from '@/hooks';
import { marketStrings } from './strings';

export function OfferLine({ offer }: { offer: MarketOffer }): ReactNode {
  const t = useStrings(marketStrings);
  return (
    <>
      <BorrowerLine
        rating={offer.rating}
        name={offer.companyName}
        caption={t('terms', { rate: offer.terms.rate, months: offer.monthsLeft })}
      />
      <BorrowerBadge loanId={offer.loanId} businessId={offer.businessId} />
      {offer.restructured && <RestructuredBadge />}
    </>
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
  const { money, unmaskedMoney, percent, rate } = useFormat();
  const mine = offer.sellerId === useMe().id;
  const principal = mine ? money : unmaskedMoney;
  return (
    <Card onPress={onPress} testID="offer-card">
      <OfferLine offer={offer} />
      <KeyFiguresRow
        figures={[
          [rate(offer.yieldToMaturity), t('card.yield')],
          [percent(offer.pricePercent), t('card.price')],
          [principal(offer.principalOutstanding), t('card.principal')],
        ]}
      />
      {!!offer.soldInParts && (
        <Text variant="caption" color="secondary">
          {t(mine ? 'partlySoldOwn' : 'partlySold', {
            principal: principal(offer.soldInParts),
            proceeds: money(offer.proceeds ?? 0),
          })}
        </Text>
      )}
      {own && <Badge label={t('own')} tone="primary" />}
      {isInstallmentDue(offer, today) && <Badge label={t('paused')} tone="warning" />}
      {children}
    </Card>
  );
}
