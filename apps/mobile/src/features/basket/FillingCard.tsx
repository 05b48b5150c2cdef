import type { Wallet } from '@lepta/domain';
import { Card, ListRow, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { receiptStrings } from './receiptStrings';

/** Leads to the receipt of the basket that is being filled, and draws nothing while there is none. */
export function FillingCard({ wallet: { basketId, held = 0 } }: { wallet: Wallet }): ReactNode {
  const t = useStrings(receiptStrings);
  const { navigate } = useNavigation();
  if (!basketId) return null;
  return (
    <Card rows testID="basket-filling">
      <ListRow
        icon="timer-sand"
        title={t('filling.title')}
        caption={t('filling.held', { held })}
        onPress={() => navigate('BasketReceipt', { basketId })}
      />
    </Card>
  );
}
