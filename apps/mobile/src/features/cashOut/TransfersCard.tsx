import { transactionById, useConnection, useDocument } from '@lepta/client';
import { CASH_OUT, type CashOut } from '@lepta/domain';
import { Amount, Card, DividedList, ListRow, Text, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { WithdrawalSheet } from '@/features/wallet/WithdrawalSheet';
import { Footnote } from './Footnote';
import { progressStrings } from './progressStrings';

/** Each transfer opens as its row in the history does. */
export function TransfersCard({ cashOut }: { cashOut: CashOut }): ReactNode {
  const t = useStrings(progressStrings);
  const format = useFormat();
  const [openId, setOpenId] = useState<string | null>(null);
  const row = useDocument(openId ? transactionById(openId) : null).data;
  const online = useConnection() === 'online';
  const { account, transfers, withdrawnOtherwise, status } = cashOut;
  return (
    <Card
      title={t('transfers.title')}
      subtitle={`${account.bankName} ••••\u00a0${account.accountTail}`}
      gap={4}
      testID="cash-out-transfers"
    >
      {transfers.length + withdrawnOtherwise === 0 && <Text color="secondary">{t('transfers.none')}</Text>}
      <DividedList>
        {[...transfers].reverse().map(({ rowId, day, amount, returned }) => (
          <ListRow
            key={rowId}
            icon={returned ? 'arrow-u-left-top' : 'arrow-top-right'}
            tone={returned ? 'error' : undefined}
            title={format.day(day)}
            caption={returned && t('transfers.returned')}
            value={<Amount value={amount} color={returned ? 'faint' : 'text'} />}
            onPress={online ? () => setOpenId(rowId) : undefined}
          />
        ))}
        {withdrawnOtherwise > 0 && (
          <ListRow
            icon="wallet-outline"
            title={t('transfers.otherwise')}
            value={<Amount value={withdrawnOtherwise} />}
          />
        )}
      </DividedList>
      {status === 'running' && (
        <Footnote>
          {t('batches', { prompt: CASH_OUT.promptTransfer, daily: CASH_OUT.dailyTransfer })}
        </Footnote>
      )}
      {row && <WithdrawalSheet row={row} onClose={() => setOpenId(null)} />}
    </Card>
  );
}
