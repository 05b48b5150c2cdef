import { blamesAccount, type Transaction } from '@lepta/domain';
import {
  Amount,
  Banner,
  Button,
  commonStrings,
  DividedList,
  LabelValueRow,
  Sheet,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { historyStrings } from '@/features/history/strings';
import { useAccountRefusal } from '@/hooks';
import { withdrawalStrings } from './withdrawalStrings';

/** A transfer can come back after its row is done, or be paid after its row has failed. */
function statusOf({ status, withdrawal }: Transaction): Transaction['status'] {
  if (withdrawal?.failure) return 'failed';
  return withdrawal?.settledOn ? 'done' : status;
}

function OutcomeBanner({ row: { status, withdrawal } }: { row: Transaction }): ReactNode {
  const t = useStrings(withdrawalStrings);
  const common = useStrings(commonStrings);
  if (withdrawal?.failure)
    return (
      <Banner
        tone="error"
        title={common(`withdrawalFailure.${withdrawal.failure}`)}
        message={t('returned')}
      />
    );
  if (status === 'failed' && withdrawal?.settledOn) return <Banner message={t('paidAfterAll')} />;
  return status === 'pending' && <Banner message={t('pending')} />;
}

/** Where a withdrawal went, and how it ended. */
export function WithdrawalSheet({ row, onClose }: { row: Transaction; onClose: () => void }): ReactNode {
  const t = useStrings(withdrawalStrings);
  const history = useStrings(historyStrings);
  const { dateTime, day } = useFormat();
  const { navigate } = useNavigation();
  const refusal = useAccountRefusal();
  const { withdrawal } = row;
  const needsAccount = refusal && withdrawal?.failure && blamesAccount(withdrawal.failure);

  function changeAccount(): void {
    onClose();
    navigate('BankAccount');
  }

  return (
    <Sheet
      visible
      title={t('title')}
      subtitle={dateTime(row.createdAt)}
      onClose={onClose}
      footer={needsAccount ? <Button title={t('changeAccount')} onPress={changeAccount} /> : undefined}
    >
      <OutcomeBanner row={row} />
      <DividedList>
        <LabelValueRow label={t('status')} value={history(`status.${statusOf(row)}`)} />
        {withdrawal && <LabelValueRow label={t('bank')} value={withdrawal.bankName} />}
        {withdrawal && <LabelValueRow label={t('account')} value={`••••\u00a0${withdrawal.accountTail}`} />}
        {withdrawal && <LabelValueRow label={t('reference')} value={withdrawal.reference} />}
        {!!withdrawal?.settledOn && <LabelValueRow label={t('sentOn')} value={day(withdrawal.settledOn)} />}
        <LabelValueRow
          strong
          label={t('amount')}
          value={<Amount variant="subheading" value={row.amount} />}
        />
      </DividedList>
    </Sheet>
  );
}
