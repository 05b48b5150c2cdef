import { shortCompanyName, type MarketOffer } from '@lepta/domain';
import { Amount, ListRow, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { sellStrings } from './sellStrings';
import { marketStrings } from './strings';

export function ClosedOfferRow({ offer }: { offer: MarketOffer }): ReactNode {
  const t = useStrings(sellStrings);
  const market = useStrings(marketStrings);
  const navigation = useNavigation();
  const { companyName, positionId, pricePercent, proceeds, soldInParts, withdrawnBecause } = offer;
  const date = offer.closedAt ?? offer.createdAt;
  const before = soldInParts ? [market('soldBefore', { amount: soldInParts })] : [];
  return (
    <ListRow
      title={shortCompanyName(companyName)}
      caption={
        withdrawnBecause
          ? [t(`because.${withdrawnBecause}`, { date }), ...before].join('\n')
          : t('soldOn', { date, share: pricePercent })
      }
      value={proceeds === null ? undefined : <Amount signed value={proceeds} />}
      onPress={() => navigation.navigate('PositionDetail', { positionId })}
    />
  );
}
