import type { Percent, SaleQuote } from '@lepta/domain';
import { Fact, Ruled, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { sellStrings } from './sellStrings';
import { marketStrings } from './strings';

export function SaleFacts({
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
    <Ruled>
      <Fact label={market('priceAt', { share: pricePercent })} value={money(price)} />
      <Fact label={market('interest')} value={money(interest)} />
      {fee > 0 && <Fact label={t('fee')} value={money(-fee)} />}
      <Fact label={t('proceeds')} value={money(proceeds)} strong testID="sale-proceeds" />
      <Fact
        label={t(gain < 0 ? 'loss' : 'gain')}
        value={signedMoney(gain)}
        color={gain < 0 ? 'error' : 'success'}
        testID="sale-gain"
      />
      {buyersYields.length > 0 && (
        <Fact label={t('buyersYield')} value={from === to ? from : t('range', { from, to })} />
      )}
    </Ruled>
  );
}
