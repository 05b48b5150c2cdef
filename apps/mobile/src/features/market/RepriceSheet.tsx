import { percentOf, sum, type MarketOffer, type Percent } from '@lepta/domain';
import { BalancesHiddenContext, DividedList, LabelValueRow, Sheet, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { MoneyButton, MoneySheet, useMoneyAction } from '@/features/money';
import { OffersCoverage } from './Coverage';
import { myOffersStrings } from './myOffersStrings';
import { PriceField, usePricing } from './PriceField';
import { sellStrings } from './sellStrings';
import { useOutcomeNote } from './useOutcomeNote';
import type { OffersChangeProps } from './WithdrawOffersDialog';

const pricesOf = (offers: MarketOffer[]): Percent[] => [...new Set(offers.map((each) => each.pricePercent))];

function PriceChange({ offers, price }: { offers: MarketOffer[]; price: Percent | undefined }): ReactNode {
  const t = useStrings(myOffersStrings);
  const sell = useStrings(sellStrings);
  const { money, percent } = useFormat();
  if (offers.length === 0) return null;

  const prices = pricesOf(offers);
  const [from, to] = [percent(Math.min(...prices)), percent(Math.max(...prices))];
  const sales = offers.map(({ principalOutstanding, pricePercent, feePercent }) => {
    const after = percentOf(principalOutstanding, price ?? pricePercent);
    return {
      before: percentOf(principalOutstanding, pricePercent),
      after,
      fee: percentOf(after, feePercent),
    };
  });
  const fee = sum(sales.map((sale) => sale.fee));
  return (
    <DividedList>
      <LabelValueRow
        label={t('priceNow', { share: from === to ? from : sell('range', { from, to }) })}
        value={money(sum(sales.map(({ before }) => before)))}
      />
      {price !== undefined && (
        <LabelValueRow
          strong
          testID="new-price"
          label={t('newPrice', { share: price })}
          value={money(sum(sales.map(({ after }) => after)))}
        />
      )}
      {fee > 0 && <LabelValueRow label={sell('fee')} value={money(-fee)} />}
    </DividedList>
  );
}

export function RepriceSheet({ offerIds, open, onClose }: OffersChangeProps): ReactNode {
  const t = useStrings(myOffersStrings);
  const { number } = useFormat();
  const noteOn = useOutcomeNote();
  const action = useMoneyAction('repriceOffers');
  const [[shared, ...others]] = useState(pricesOf(open));
  const pricing = usePricing(shared && others.length === 0 ? number(shared, 2) : '');
  const submit = pricing.form.handleSubmit(({ pricePercent }) =>
    action.start({ offerIds: open.map(({ id }) => id), pricePercent }),
  );
  return (
    <MoneySheet
      action={action}
      title={t('repricing')}
      quote={({ count, pricePercent }) => (
        <BalancesHiddenContext value={false}>
          <OffersCoverage asked={count} open={open} />
          <PriceChange offers={open} price={pricePercent} />
        </BalancesHiddenContext>
      )}
      done={({ pricePercent }, outcome) => ({
        title: t('repriced', { count: outcome.changed.length }),
        hint: noteOn(outcome, t('repricedHint', { share: pricePercent })),
      })}
      onDone={() => onClose(true)}
    >
      <Sheet
        visible
        title={t('repricing')}
        onClose={() => onClose(false)}
        footer={
          <MoneyButton action={action} title={t('reprice')} disabled={open.length === 0} onPress={submit} />
        }
      >
        <OffersCoverage asked={offerIds.length} open={open} />
        <PriceField {...pricing} />
        <PriceChange offers={open} price={pricing.price} />
      </Sheet>
    </MoneySheet>
  );
}
