import { cashOutById, useDocument } from '@lepta/client';
import { cashedOut, type CashOut } from '@lepta/domain';
import { Card, ListRow, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWallet } from '@/hooks';
import { SentBar } from './progressCards';
import { progressStrings } from './progressStrings';

/** For Home. It draws nothing, and reads nothing, unless a cash-out runs. */
export function RunningCashOutCard(): ReactNode {
  const t = useStrings(progressStrings);
  const { navigate } = useNavigation();
  const cashOutId = useWallet().data?.cashOutId;
  const cashOut = useDocument(cashOutId ? cashOutById(cashOutId) : null).data;
  if (!cashOutId) return null;

  function sentOf(running: CashOut): string {
    const sent = t('sentSoFar', { amount: cashedOut(running) });
    return running.amount === null ? sent : `${sent} ${t('of', { amount: running.amount })}`;
  }

  return (
    <Card rows testID="running-cash-out">
      <ListRow
        icon="tag-outline"
        title={t('running')}
        caption={cashOut && sentOf(cashOut)}
        footer={cashOut && <SentBar cashOut={cashOut} />}
        onPress={() => navigate('CashOutProgress', { cashOutId })}
      />
    </Card>
  );
}
