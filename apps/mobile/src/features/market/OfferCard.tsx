import { isInstallmentDue, monthsLeft, type Day, type MarketOffer } from '@lepta/domain';
import {
  Badge,
  Card,
  commonStrings,
  RatingBadge,
  Row,
  Stack,
  Text,
  useFormat,
  useStrings,
  type ColorName,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { marketStrings } from './strings';

function Figure({ label, value, color }: { label: string; value: string; color?: ColorName }): ReactNode {
  return (
    <Stack gap={0}>
      <Text variant="caption" color="faint">
        {label}
      </Text>
      <Text variant="subheading" color={color}>
        {value}
      </Text>
    </Stack>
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
  const common = useStrings(commonStrings);
  const { money, percent, rate } = useFormat();
  const term = common('months', { count: monthsLeft(offer) });
  return (
    <Card onPress={onPress} testID="offer-card">
      <Row align="flex-start">
        <Stack gap={0} flex>
          <Text variant="subheading" numberOfLines={2}>
            {offer.companyName}
          </Text>
          <Text variant="caption" color="faint">
            {t('terms', { rate: offer.terms.rate, term })}
          </Text>
        </Stack>
        <RatingBadge rating={offer.rating} />
      </Row>
      <Row wrap justify="space-between">
        <Figure
          label={t('yield')}
          value={rate(offer.yieldToMaturity)}
          color={offer.yieldToMaturity < 0 ? 'error' : 'primary'}
        />
        <Figure label={t('price')} value={percent(offer.pricePercent)} />
        <Figure label={t('principal')} value={money(offer.principalOutstanding)} />
      </Row>
      {own && <Badge label={t('own')} tone="primary" />}
      {isInstallmentDue(offer, today) && <Badge label={t('paused')} tone="warning" />}
      {children}
    </Card>
  );
}
