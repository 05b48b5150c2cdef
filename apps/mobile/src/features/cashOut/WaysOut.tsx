import { Card, DividedList, ListRow, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWallet } from '@/hooks';
import { cashOutStrings } from './strings';

/** `amount` is a sum as typed, for the cash-out to open with. */
export function CashOutRow({ amount }: { amount?: string }): ReactNode {
  const t = useStrings(cashOutStrings);
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="tag-outline"
      title={t('title')}
      caption={t(useWallet().data?.cashOutId ? 'ways.running' : 'ways.sell')}
      onPress={() => navigate('CashOut', amount ? { amount } : undefined)}
    />
  );
}

export function SlowWayRow(): ReactNode {
  const t = useStrings(cashOutStrings);
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="calendar-sync-outline"
      title={t('ways.standing')}
      caption={t(useWallet().data?.standing ? 'ways.standingOn' : 'ways.standingHint')}
      onPress={() => navigate('StandingWithdrawal')}
    />
  );
}

/** The two ways to more than the wallet holds. `wanted` is such a sum, as typed. */
export function WaysOutCard({ wanted }: { wanted?: string }): ReactNode {
  const t = useStrings(cashOutStrings);
  return (
    <Card title={t('ways.title')} subtitle={wanted && t('ways.short')} gap={4} testID="ways-out">
      <DividedList>
        <CashOutRow amount={wanted} />
        <SlowWayRow />
      </DividedList>
    </Card>
  );
}
