import { openOffers, usePagedList, type OfferSearch } from '@lepta/client';
import type { MarketOffer } from '@lepta/domain';
import { Button, ChoiceChips, Grid, IconButton, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ListScreen } from '@/components';
import { BuySheet } from '@/features/market/BuySheet';
import { OfferCard } from '@/features/market/OfferCard';
import { NO_FILTERS, OfferFiltersSheet } from '@/features/market/OfferFiltersSheet';
import { marketStrings } from '@/features/market/strings';
import { useMe, useToday } from '@/hooks';

const SORTS = ['yield', 'price'] as const;

export function MarketScreen(): ReactNode {
  const t = useStrings(marketStrings);
  const navigation = useNavigation();
  const me = useMe();
  const today = useToday();
  const [sort, setSort] = useState<OfferSearch['sort']>('yield');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [filtering, setFiltering] = useState(false);
  const [opened, setOpened] = useState<MarketOffer | null>(null);
  const list = usePagedList(openOffers({ sort, ...filters }));
  const active = filters.macroRatings.length + filters.termBands.length;
  const openMyOffers = (): void => navigation.navigate('MyOffers');

  function renderOffer(offer: MarketOffer): ReactNode {
    const own = offer.sellerId === me.id;
    return (
      <OfferCard
        offer={offer}
        today={today}
        own={own}
        onPress={own ? openMyOffers : () => setOpened(offer)}
      />
    );
  }

  return (
    <>
      <ListScreen
        title={t('title')}
        subtitle={t('subtitle')}
        actions={
          <IconButton
            icon="tune-variant"
            label={active ? t('filters.active', { active }) : t('filters.title')}
            badge={active}
            onPress={() => setFiltering(true)}
          />
        }
        header={
          <>
            <Grid minWidth={130}>
              <Button
                variant="tinted"
                size="sm"
                title={t('sell')}
                onPress={() => navigation.navigate('Sell')}
              />
              <Button variant="tinted" size="sm" title={t('myOffers')} onPress={openMyOffers} />
            </Grid>
            <ChoiceChips
              label={t('sort.label')}
              options={SORTS.map((value) => ({ value, label: t(`sort.${value}`) }))}
              value={sort}
              onChange={setSort}
            />
          </>
        }
        list={list}
        renderItem={renderOffer}
        empty={
          active
            ? {
                icon: 'filter-off-outline',
                title: t('noMatch'),
                action: { title: t('filters.reset'), onPress: () => setFilters(NO_FILTERS) },
              }
            : { icon: 'swap-horizontal', title: t('empty'), hint: t('emptyHint') }
        }
      />
      {filtering && (
        <OfferFiltersSheet filters={filters} onChange={setFilters} onClose={() => setFiltering(false)} />
      )}
      {opened && <BuySheet offer={opened} today={today} onClose={() => setOpened(null)} />}
    </>
  );
}
