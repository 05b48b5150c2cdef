import { spendable } from '@lepta/domain';
import { Amount, Card, DividedList, ListRow, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BlockedBorrowersRow } from '@/features/portfolio/BlockedBorrowersRow';
import { WalletButtons } from '@/features/wallet/WalletButtons';
import { useMe, useWallet } from '@/hooks';
import { useAutoInvestState } from '@/hooks/useAutoInvestState';
import { profileStrings } from './strings';

/** `children` are further rows. */
export function WalletCard({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings(profileStrings);
  const { navigate } = useNavigation();
  const wallet = useWallet().data;
  return (
    <Card
      title={t('section.wallet')}
      action={wallet && <Amount variant="subheading" value={spendable(wallet)} />}
    >
      <WalletButtons />
      <DividedList>
        <ListRow icon="history" title={t('history')} onPress={() => navigate('History')} />
        <ListRow icon="bank-outline" title={t('bankAccount')} onPress={() => navigate('BankAccount')} />
        {children}
      </DividedList>
    </Card>
  );
}

export function InvestingCard(): ReactNode {
  const t = useStrings(profileStrings);
  const { navigate } = useNavigation();
  const me = useMe();
  const autoInvest = useAutoInvestState();
  return (
    <Card title={t('section.investing')} gap={4}>
      <DividedList>
        <ListRow
          icon="autorenew"
          title={t('autoInvest.title')}
          caption={autoInvest !== undefined && t(`autoInvest.${autoInvest ?? 'off'}`)}
          onPress={() => navigate('AutoInvest')}
        />
        <BlockedBorrowersRow />
        {me.investorType === 'unqualified' && (
          <ListRow icon="gauge" title={t('yearlyLimit')} onPress={() => navigate('YearlyLimit')} />
        )}
        {me.kind === 'person' && me.kycStatus === 'approved' && (
          <ListRow
            icon="scale-balance"
            title={t('tax.title')}
            caption={t('tax.hint')}
            onPress={() => navigate('Tax')}
          />
        )}
        <ListRow
          icon="certificate-outline"
          title={t('status.title')}
          caption={t(`status.${me.investorType}`)}
          onPress={() => navigate('Qualification')}
        />
      </DividedList>
    </Card>
  );
}
