import { useScheduledPositions } from '@lepta/client';
import { listingRefusal, shortCompanyName, sum, tariffOf, type Day, type Position } from '@lepta/domain';
import {
  BalancesHiddenContext,
  Card,
  FailureBanner,
  loadedTogether,
  QueryContent,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { Screen } from '@/components';
import { MoneyButton, MoneySheet, useMoneyAction } from '@/features/money';
import { useOperator } from '@/hooks';
import { Coverage } from './Coverage';
import { PriceField, usePricing } from './PriceField';
import { SaleDetails } from './SaleDetails';
import { SalePreview } from './SalePreview';
import { sellStrings } from './sellStrings';
import { marketStrings } from './strings';

interface PriceFormProps {
  positions: Position[];
  today: Day;
  initialPrice?: string;
  /** Answers every way back (the header, Android's button and the iOS swipe) with the price as typed. */
  onBack?: (price: string) => void;
}

export function PriceForm({ positions, today, initialPrice = '100', onBack }: PriceFormProps): ReactNode {
  const t = useStrings(sellStrings);
  const market = useStrings(marketStrings);
  const { money } = useFormat();
  const navigation = useNavigation();
  const selling = loadedTogether(useScheduledPositions(positions), useOperator(), (scheduled, settings) => ({
    positions: scheduled,
    feePercent: tariffOf(settings).sellerFeePercent,
  }));
  const action = useMoneyAction('listOffer');
  const pricing = usePricing(initialPrice);
  // A hundred yields take long enough to be felt between two keys.
  const previewed = useDeferredValue(pricing.price);
  const submit = pricing.form.handleSubmit(({ pricePercent }) =>
    action.start({ positionIds: positions.map(({ id }) => id), pricePercent }),
  );
  const refusal = action.attempt ? null : positions.map((each) => listingRefusal(each, today)).find(Boolean);
  usePreventRemove(!!onBack && !action.isDone, () => onBack?.(pricing.typed));
  const only = positions.length === 1 ? positions[0] : undefined;

  return (
    <Screen
      title={t('title')}
      footer={<MoneyButton action={action} title={t('list')} disabled={!!refusal} onPress={submit} />}
    >
      <FailureBanner error={refusal} />
      <Card
        title={only ? shortCompanyName(only.companyName) : t('positions', { count: positions.length })}
        subtitle={`${market('principal')}: ${money(sum(positions.map((each) => each.principalOutstanding)))}`}
      >
        <PriceField {...pricing} />
      </Card>
      {!refusal && previewed !== undefined && (
        <QueryContent query={selling}>
          {(sale) => <SalePreview {...sale} today={today} pricePercent={previewed} />}
        </QueryContent>
      )}
      <Text variant="caption" color="faint">
        {t('note')}
      </Text>
      <MoneySheet
        action={action}
        title={t('confirm')}
        quote={(quote) => (
          <BalancesHiddenContext value={false}>
            <Coverage title={t('positions', { count: quote.count })} items={positions} />
            <SaleDetails quote={quote} />
          </BalancesHiddenContext>
        )}
        done={() => ({ title: t('listed'), hint: t('listedHint') })}
        onDone={() => navigation.dispatch(StackActions.popTo('MyOffers', { status: 'open' }))}
      />
    </Screen>
  );
}
