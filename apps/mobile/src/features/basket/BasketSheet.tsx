import { Banner, DividedList, LabelValueRow, Text, useStrings, useUnmaskedFormat } from '@lepta/ui';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PurchaseSheet } from '@/features/yearlyLimit/PurchaseSheet';
import type { PurchaseAction } from '@/features/yearlyLimit/usePurchaseAction';
import { basketStrings } from './strings';

export function BasketSheet({ action }: { action: PurchaseAction<'buyBasket'> }): ReactNode {
  const t = useStrings(basketStrings);
  const { money } = useUnmaskedFormat();
  const navigation = useNavigation();
  return (
    <PurchaseSheet
      action={action}
      title={t('title')}
      quote={({ total, loans, offers, premium }) => (
        <>
          <DividedList>
            {loans > 0 && <LabelValueRow label={t('confirm.loans')} value={loans} />}
            {offers > 0 && <LabelValueRow label={t('confirm.offers')} value={offers} />}
            <LabelValueRow strong label={t('confirm.total')} value={money(total)} />
          </DividedList>
          <Text variant="caption" color="faint">
            {t('confirm.hint')}
          </Text>
          {premium > 0 && <Banner tone="warning" message={t('confirm.premium', { premium })} />}
        </>
      )}
      onDone={({ basketId }) => navigation.dispatch(StackActions.replace('BasketReceipt', { basketId }))}
    />
  );
}
