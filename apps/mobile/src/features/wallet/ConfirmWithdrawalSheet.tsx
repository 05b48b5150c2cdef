import { accountTail } from '@lepta/domain';
import { DividedList, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { MoneySheet, type MoneyAction } from '@/features/money';
import { walletStrings } from './strings';

interface ConfirmWithdrawalSheetProps {
  action: MoneyAction<'withdraw'>;
  onDone: () => void;
}

export function ConfirmWithdrawalSheet({ action, onDone }: ConfirmWithdrawalSheetProps): ReactNode {
  const t = useStrings(walletStrings);
  const { unmaskedMoney } = useFormat();
  return (
    <MoneySheet
      action={action}
      title={t('withdraw.title')}
      quote={(quote) => (
        <DividedList>
          <LabelValueRow label={t('field.bankName')} value={quote.bankName} />
          <LabelValueRow label={t('withdraw.to')} value={quote.account} />
          <LabelValueRow label={t('field.amount')} value={unmaskedMoney(quote.amount)} strong />
        </DividedList>
      )}
      done={(quote) => ({
        title: t('withdraw.done'),
        hint: t('withdraw.doneHint', { amount: quote.amount, tail: accountTail(quote.account) }),
      })}
      onDone={onDone}
    />
  );
}
