import { offersOf, useConnection, usePagedList } from '@lepta/client';
import type { MarketOffer } from '@lepta/domain';
import { Button, ChoiceChips, IconButton, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { ListScreen } from '@/components';
import { ClosedOfferRow } from '@/features/market/ClosedOfferRow';
import { OfferCard } from '@/features/market/OfferCard';
import { sellStrings } from '@/features/market/sellStrings';
import { marketStrings } from '@/features/market/strings';
import { WithdrawOfferDialog } from '@/features/market/WithdrawOfferDialog';
import { useMe, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

const STATUSES = ['open', 'sold', 'withdrawn'] as const;

export function MyOffersScreen({ navigation, route }: ScreenProps<'MyOffers'>): ReactNode {
  const t = useStrings(sellStrings);
  const market = useStrings(marketStrings);
  const today = useToday();
  const online = useConnection() === 'online';
  const status = STATUSES.find((each) => each === route.params?.status) ?? 'open';
  const [withdrawing, setWithdrawing] = useState<MarketOffer | null>(null);
  const list = usePagedList(offersOf(useMe().id, status));
  const sell = { title: market('sell'), onPress: () => navigation.navigate('Sell') };

  const renderOffer = (offer: MarketOffer): ReactNode =>
    offer.status === 'open' ? (
      <OfferCard offer={offer} today={today}>
        <Button
          variant="outline"
          size="sm"
          title={t('withdraw')}
          disabled={!online}
          onPress={() => setWithdrawing(offer)}
        />
      </OfferCard>
    ) : (
      <ClosedOfferRow offer={offer} />
    );

  return (
    <>
      <ListScreen
        title={market('myOffers')}
        actions={<IconButton icon="plus" label={sell.title} onPress={sell.onPress} />}
        header={
          <ChoiceChips
            scroll
            label={t('status.label')}
            options={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
            value={status}
            onChange={(chosen) => navigation.setParams({ status: chosen })}
          />
        }
        list={list}
        divided={status !== 'open'}
        renderItem={renderOffer}
        empty={{
          icon: 'tag-outline',
          title: t(`none.${status}`),
          hint: t('noneHint'),
          action: sell,
        }}
      />
      {withdrawing && <WithdrawOfferDialog offer={withdrawing} onClose={() => setWithdrawing(null)} />}
    </>
  );
}
