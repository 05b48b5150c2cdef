import { useScheduledPositions } from '@lepta/client';
import {
  listingRefusal,
  OFFER_PRICE,
  percentInput,
  shortCompanyName,
  sum,
  tariffOf,
  type Day,
  type Position,
} from '@lepta/domain';
import {
  BalancesHiddenContext,
  Card,
  ChoiceChips,
  FailureBanner,
  FormPercent,
  loadedTogether,
  QueryContent,
  Text,
  useFormat,
  useStrings,
  useZodForm,
} from '@lepta/ui';
import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Screen } from '@/components';
import { MoneyButton, MoneySheet, useMoneyAction } from '@/features/money';
import { useOperator } from '@/hooks';
import { SaleDetails } from './SaleDetails';
import { SalePreview } from './SalePreview';
import { sellStrings } from './sellStrings';
import { marketStrings } from './strings';

const priceInput = percentInput(OFFER_PRICE.min, OFFER_PRICE.max);
const priceForm = z.object({ pricePercent: priceInput });
const USUAL_PRICES = ['95', '98', '100'].map((value) => ({ value, label: `${value}%` }));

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
  const { control, handleSubmit, setValue } = useZodForm(priceForm, { pricePercent: initialPrice });
  const typed = useWatch({ control, name: 'pricePercent' });
  // A hundred yields take long enough to be felt between two keys.
  const previewed = useDeferredValue(priceInput.safeParse(typed).data);
  const submit = handleSubmit(({ pricePercent }) =>
    action.start({ positionIds: positions.map(({ id }) => id), pricePercent }),
  );
  const refusal = action.attempt ? null : positions.map((each) => listingRefusal(each, today)).find(Boolean);
  usePreventRemove(!!onBack && !action.isDone, () => onBack?.(typed));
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
        <FormPercent
          control={control}
          name="pricePercent"
          label={t('price')}
          hint={t('priceHint', OFFER_PRICE)}
          selectTextOnFocus
        />
        <ChoiceChips
          label={t('usualPrices')}
          options={USUAL_PRICES}
          value={typed}
          onChange={(price) => setValue('pricePercent', price, { shouldValidate: true })}
        />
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
            <SaleDetails quote={quote} />
          </BalancesHiddenContext>
        )}
        done={() => ({ title: t('listed'), hint: t('listedHint') })}
        onDone={() => navigation.dispatch(StackActions.popTo('MyOffers', { status: 'open' }))}
      />
    </Screen>
  );
}
