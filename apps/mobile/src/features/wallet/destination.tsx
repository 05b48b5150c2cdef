import { accountTail, type BankDetails } from '@lepta/domain';
import { Card, ListRow, QueryContent, StateCard, Text, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccountFault } from '@/hooks';
import { walletStrings } from './strings';
import { useSavedAccount } from './useSavedAccount';
import { withdrawalStrings } from './withdrawalStrings';

/** Whether the investor must save an account, or another one, before money can go to the bank. */
export function useNeedsAccount(): boolean {
  const { data } = useSavedAccount();
  return useAccountFault(data) !== null || data === null;
}

/** Draws its children once money has an account to go to, and otherwise asks for one. */
export function DestinationGate({ children }: { children: (account: BankDetails) => ReactNode }): ReactNode {
  const t = useStrings(walletStrings);
  const withdrawal = useStrings(withdrawalStrings);
  const { navigate } = useNavigation();
  const account = useSavedAccount();
  const fault = useAccountFault(account.data);
  const edit = { variant: 'filled', onPress: () => navigate('BankAccount') } as const;
  return (
    <QueryContent query={account}>
      {(saved) =>
        fault ? (
          <StateCard
            state="error"
            icon="bank-off-outline"
            title={fault.title}
            hint={fault.message}
            action={{ title: withdrawal('changeAccount'), ...edit }}
          />
        ) : saved ? (
          children(saved)
        ) : (
          <StateCard
            icon="bank-outline"
            title={t('withdraw.noAccount')}
            hint={t('withdraw.noAccountHint')}
            action={{ title: t('withdraw.addAccount'), ...edit }}
          />
        )
      }
    </QueryContent>
  );
}

export function DestinationCard({ account }: { account: BankDetails }): ReactNode {
  const t = useStrings(walletStrings);
  const { navigate } = useNavigation();
  return (
    <Card title={t('withdraw.to')} gap={4}>
      <ListRow
        icon="bank-outline"
        title={account.bankName}
        caption={t('withdraw.account', { tail: accountTail(account.account) })}
        onPress={() => navigate('BankAccount')}
      />
      <Text variant="caption" color="faint">
        {t('withdraw.hint')}
      </Text>
    </Card>
  );
}
