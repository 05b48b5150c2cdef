import { MAX_OFFERS_CHANGED, shortCompanyName, type MarketOffer } from '@lepta/domain';
import { Button, Checkbox, ChoiceChips, IconButton, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { ListScreen, SearchBox } from '@/components';
import { ClosedOfferRow } from '@/features/market/ClosedOfferRow';
import { myOffersStrings } from '@/features/market/myOffersStrings';
import { ChosenOffersActions, OfferActions, type OfferChange } from '@/features/market/OfferActions';
import { OfferCard } from '@/features/market/OfferCard';
import { RepriceSheet } from '@/features/market/RepriceSheet';
import { sellStrings } from '@/features/market/sellStrings';
import { marketStrings } from '@/features/market/strings';
import { useMyOffers } from '@/features/market/useMyOffers';
import { useOfferSelection } from '@/features/market/useOfferSelection';
import { WithdrawOfferDialog } from '@/features/market/WithdrawOfferDialog';
import { WithdrawOffersDialog } from '@/features/market/WithdrawOffersDialog';
import { useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

const STATUSES = ['open', 'sold', 'withdrawn'] as const;

interface Change {
  kind: OfferChange;
  /** As they stood when the change was asked for. */
  offers: MarketOffer[];
}

function ChangeSheet({
  kind,
  offers,
  loaded,
  onClose,
}: Change & { loaded: MarketOffer[]; onClose: (done: boolean) => void }): ReactNode {
  const offerIds = offers.map(({ id }) => id);
  const props = { offerIds, open: loaded.filter(({ id }) => offerIds.includes(id)), onClose };
  if (kind === 'reprice') return <RepriceSheet {...props} />;
  const only = offers.length === 1 && offers[0];
  return only ? (
    <WithdrawOfferDialog offer={only} onClose={() => onClose(false)} onDone={() => onClose(true)} />
  ) : (
    <WithdrawOffersDialog {...props} />
  );
}

export function MyOffersScreen({ navigation, route }: ScreenProps<'MyOffers'>): ReactNode {
  const t = useStrings(myOffersStrings);
  const selling = useStrings(sellStrings);
  const market = useStrings(marketStrings);
  const today = useToday();
  const status = STATUSES.find((each) => each === route.params?.status) ?? 'open';
  const [search, setSearch] = useState('');
  const [askedToSelect, setSelecting] = useState(false);
  const selecting = askedToSelect && status === 'open';
  const [change, setChange] = useState<Change | null>(null);
  const { loaded, found, searching } = useMyOffers(status, search, selecting);
  const selection = useOfferSelection(loaded, found.data ?? []);
  const onChange = (kind: OfferChange, offers: MarketOffer[]): void => setChange({ kind, offers });

  function stopSelecting(): void {
    setSelecting(false);
    selection.clear();
  }

  function closeSheet(done: boolean): void {
    setChange(null);
    if (done) stopSelecting();
  }

  function sell(): void {
    setSearch('');
    stopSelecting();
    navigation.navigate('Sell');
  }

  function renderOffer(offer: MarketOffer): ReactNode {
    if (offer.status !== 'open') return <ClosedOfferRow offer={offer} />;
    const on = selection.chosen.includes(offer);
    return selecting ? (
      <Checkbox
        label={shortCompanyName(offer.companyName)}
        hint={t('atPrice', { amount: offer.principalOutstanding, share: offer.pricePercent })}
        value={on}
        disabled={!on && selection.full}
        onChange={(value) => selection.toggle(offer.id, value)}
      />
    ) : (
      <OfferCard offer={offer} today={today}>
        <OfferActions offer={offer} onChange={onChange} />
      </OfferCard>
    );
  }

  function selectButton(): ReactNode {
    const { addable, unchosen, addFound, clear } = selection;
    if (!selecting) return <Button variant="tinted" title={t('select')} onPress={() => setSelecting(true)} />;
    if (addable === 0) return <Button variant="tinted" title={selling('clear')} onPress={clear} />;
    const all = searching ? t('selectFound') : selling('selectAll');
    const title = addable < unchosen ? t('selectFirst', { room: addable }) : all;
    return <Button variant="tinted" title={title} disabled={found.hasNextPage} onPress={addFound} />;
  }

  const several = loaded.length > 1;
  return (
    <>
      <ListScreen
        title={market('myOffers')}
        subtitle={selecting ? t('most', { most: MAX_OFFERS_CHANGED }) : undefined}
        actions={
          selecting ? (
            <IconButton icon="close" label={t('stopSelecting')} onPress={stopSelecting} />
          ) : (
            <IconButton icon="plus" label={market('sell')} onPress={sell} />
          )
        }
        header={
          <>
            {!selecting && (
              <ChoiceChips
                scroll
                label={selling('status.label')}
                options={STATUSES.map((value) => ({ value, label: selling(`status.${value}`) }))}
                value={status}
                onChange={(chosen) => navigation.setParams({ status: chosen })}
              />
            )}
            {(several || search !== '') && (
              <SearchBox label={t('search')} value={search} onChange={setSearch} />
            )}
            {status === 'open' && several && !!found.data?.length && selectButton()}
          </>
        }
        list={found}
        divided={selecting || status !== 'open'}
        renderItem={renderOffer}
        empty={
          searching
            ? { icon: 'magnify', title: t('noMatch'), hint: t('noMatchHint') }
            : {
                icon: 'tag-outline',
                title: selling(`none.${status}`),
                hint: selling('noneHint'),
                action: { title: market('sell'), onPress: sell },
              }
        }
        footer={selecting && <ChosenOffersActions offers={selection.chosen} onChange={onChange} />}
      />
      {change && <ChangeSheet {...change} loaded={loaded} onClose={closeSheet} />}
    </>
  );
}
