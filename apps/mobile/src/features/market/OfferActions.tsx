import { useConnection } from '@lepta/client';
import { sum, type MarketOffer } from '@lepta/domain';
import { Badge, Button, Grid, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { MoneyBlockNote, MoneyButton } from '@/features/money';
import { myOffersStrings } from './myOffersStrings';
import { sellStrings } from './sellStrings';

export type OfferChange = 'reprice' | 'withdraw';

interface Actions {
  onChange: (kind: OfferChange, offers: MarketOffer[]) => void;
}

/** Stands in the card of a seller's open offer. */
export function OfferActions({ offer, onChange }: Actions & { offer: MarketOffer }): ReactNode {
  const t = useStrings(myOffersStrings);
  const sell = useStrings(sellStrings);
  const online = useConnection() === 'online';
  return (
    <>
      {!!offer.cashOutId && <Badge label={t('inCashOut')} tone="primary" />}
      <Grid minWidth={150}>
        <MoneyButton
          quiet
          variant="tinted"
          size="sm"
          title={t('reprice')}
          onPress={() => onChange('reprice', [offer])}
        />
        <Button
          variant="outline"
          size="sm"
          title={sell('withdraw')}
          disabled={!online}
          onPress={() => onChange('withdraw', [offer])}
        />
      </Grid>
    </>
  );
}

/** Stands under the list while offers are being chosen. */
export function ChosenOffersActions({ offers, onChange }: Actions & { offers: MarketOffer[] }): ReactNode {
  const t = useStrings(myOffersStrings);
  const { money } = useFormat();
  const online = useConnection() === 'online';
  const none = offers.length === 0;
  return (
    <>
      <LabelValueRow
        testID="chosen-offers"
        label={t('offers', { count: offers.length })}
        value={money(sum(offers.map((each) => each.principalOutstanding)))}
      />
      <Grid minWidth={130}>
        <MoneyButton
          quiet
          size="sm"
          title={t('reprice')}
          disabled={none}
          onPress={() => onChange('reprice', offers)}
        />
        <Button
          variant="outline"
          size="sm"
          title={t('withdraw')}
          disabled={none || !online}
          onPress={() => onChange('withdraw', offers)}
        />
      </Grid>
      <MoneyBlockNote />
    </>
  );
}
