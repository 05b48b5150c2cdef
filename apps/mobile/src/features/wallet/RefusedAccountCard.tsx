import { accountTail, type BankDetails, type WithdrawalFailure } from '@lepta/domain';
import { commonStrings, StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { withdrawalStrings } from './withdrawalStrings';

interface RefusedAccountProps {
  account: BankDetails;
  refusal: WithdrawalFailure;
  onChange: () => void;
}

export function RefusedAccountCard({ account, refusal, onChange }: RefusedAccountProps): ReactNode {
  const t = useStrings(withdrawalStrings);
  const reason = useStrings(commonStrings)(`withdrawalFailure.${refusal}`);
  return (
    <StateCard
      state="error"
      icon="bank-off-outline"
      title={t('refused', { tail: accountTail(account.account) })}
      hint={t('refusedHint', { reason })}
      action={{ title: t('changeAccount'), variant: 'filled', onPress: onChange }}
    />
  );
}
