import { DividedList, LabelValueRow, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { MoneySheet, type MoneyAction } from '@/features/money';
import { walletStrings } from '@/features/wallet/strings';
import { standingStrings } from './strings';

export function ConfirmSheet({ action }: { action: MoneyAction<'placeStandingWithdrawal'> }): ReactNode {
  const t = useStrings(standingStrings);
  const wallet = useStrings(walletStrings);
  const { day } = useFormat();
  return (
    <MoneySheet
      action={action}
      title={t('title')}
      quote={({ sends, every, nextOn, account }) => (
        <>
          <DividedList>
            <LabelValueRow label={t('what')} value={t(`sends.${sends}`)} />
            <LabelValueRow label={t('when')} value={t(`every.${every}`)} />
            <LabelValueRow label={t('nextDate')} value={day(nextOn)} />
            <LabelValueRow label={wallet('field.bankName')} value={account.bankName} />
            <LabelValueRow label={wallet('withdraw.to')} value={account.account} />
          </DividedList>
          <Text variant="caption" color="secondary">
            {t('untilStopped')}
          </Text>
        </>
      )}
      done={({ nextOn }) => ({ title: t('done'), hint: t('next', { date: nextOn }) })}
    />
  );
}
