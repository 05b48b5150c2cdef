import type { Percent, SaleQuote } from '@lepta/domain';
import { DividedList, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { sellStrings } from './sellStrings';
import { marketStrings } from './strings';

export function SaleDetails({
  quote,
  buyersYields = [],
}: {
  quote: SaleQuote;
  buyersYields?: Percent[];
}): ReactNode {
  const t = useStrings(sellStrings);
  const market = useStrings(marketStrings);
  const { money, signedMoney, rate } = useFormat();
  const { pricePercent, price, interest, fee, proceeds, gain } = quote;
  const [from, to] = [rate(Math.min(...buyersYields)), rate(Math.max(...buyersYields))];
  return (
    <DividedList>
      <LabelValueRow label={market('priceAt', { share: pricePercent })} value={money(price)} />
      <LabelValueRow label={market('interest')} value={money(interest)} />
      {fee > 0 && <LabelValueRow label={t('fee')} value={money(-fee)} />}
      <LabelValueRow label={t('proceeds')} value={money(proceeds)} strong testID="sale-proceeds" />
      <LabelValueRow
        label={t(gain < 0 ? 'loss' : 'gain')}
        value={signedMoney(gain)}
        color={gain < 0 ? 'error' : 'success'}
        testID="sale-gain"
      />
      {buyersYields.length > 0 && (
        <LabelValueRow label={t('buyersYield')} value={from === to ? from : t('range', { from, to })} />
      )}
    </DividedList>
  );
}
