import { useConnection } from '@lepta/client';
import { sum, type MarketOffer } from '@lepta/domain';
import { Badge, Button, LabelValueRow, Row, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MoneyBlockNote, MoneyButton } from '@/features/money';
import { myOffersStrings } from './myOffersStrings';

export type OfferChange = 'reprice' | 'withdraw';

interface ActionsProps {
  offers: MarketOffer[];
  onChange: (kind: OfferChange, offers: MarketOffer[]) => void;
}

function Buttons({ offers, onChange, inCard }: ActionsProps & { inCard?: boolean }): ReactNode {
  const t = useStrings(myOffersStrings);
  const online = useConnection() === 'online';
  return (
    <Row wrap gap={8}>
      <View style={styles.button}>
        <MoneyButton
          quiet
          variant={inCard ? 'tinted' : 'filled'}
          size="sm"
          title={t('reprice')}
          disabled={offers.length === 0}
          onPress={() => onChange('reprice', offers)}
        />
      </View>
      <View style={styles.button}>
        <Button
          variant="outline"
          size="sm"
          title={t(inCard ? 'withdrawOne' : 'withdrawChosen')}
          disabled={offers.length === 0 || !online}
          onPress={() => onChange('withdraw', offers)}
        />
      </View>
    </Row>
  );
}

/** Stands in the card of a seller's open offer. */
export function OfferActions({
  offer,
  onChange,
}: Pick<ActionsProps, 'onChange'> & { offer: MarketOffer }): ReactNode {
  const t = useStrings(myOffersStrings);
  return (
    <>
      {!!offer.cashOutId && <Badge label={t('inCashOut')} tone="primary" />}
      <Buttons inCard offers={[offer]} onChange={onChange} />
    </>
  );
}

/** Stands under the list while offers are being chosen. */
export function ChosenOffersActions({ offers, onChange }: ActionsProps): ReactNode {
  const t = useStrings(myOffersStrings);
  const { money } = useFormat();
  return (
    <>
      <LabelValueRow
        testID="chosen-offers"
        label={t('offers', { count: offers.length })}
        value={money(sum(offers.map((each) => each.principalOutstanding)))}
      />
      <Buttons offers={offers} onChange={onChange} />
      <MoneyBlockNote />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
