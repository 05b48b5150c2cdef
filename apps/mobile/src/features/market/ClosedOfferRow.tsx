import { shortCompanyName, type MarketOffer } from '@lepta/domain';
import { Amount, ListRow, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { sellStrings } from './sellStrings';

export function ClosedOfferRow({ offer }: { offer: MarketOffer }): ReactNode {
  const t = useStrings(sellStrings);
  const navigation = useNavigation();
  const { companyName, positionId, pricePercent, proceeds, withdrawnBecause } = offer;
  const date = offer.closedAt ?? offer.createdAt;
  return (
    <ListRow
      title={shortCompanyName(companyName)}
      caption={
        withdrawnBecause
          ? t(`because.${withdrawnBecause}`, { date })
          : t('soldOn', { date, share: pricePercent })
      }
      value={proceeds === null ? undefined : <Amount signed value={proceeds} />}
      onPress={() => navigation.navigate('PositionDetail', { positionId })}
    />
  );
}
