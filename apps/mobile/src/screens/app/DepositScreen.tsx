import { Banner, FailureBanner, StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { DebtBanner } from '@/features/wallet/DebtBanner';
import { TaxOwedBanner } from '@/features/wallet/TaxOwedBanner';
import { DepositDetails } from '@/features/wallet/DepositDetails';
import { walletStrings } from '@/features/wallet/strings';
import { useMe, useWallet } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

export function DepositScreen({ navigation }: ScreenProps<'Deposit'>): ReactNode {
  const t = useStrings(walletStrings);
  const { reference, frozen } = useMe();
  const cashingOut = !!useWallet().data?.cashOutId;
  return (
    <Screen title={t('deposit.title')} subtitle={t('deposit.subtitle')}>
      {frozen && <FailureBanner error={{ reason: 'account-frozen' }} />}
      <DebtBanner />
      <TaxOwedBanner onlyIfShort />
      {cashingOut && <Banner tone="warning" message={t('deposit.cashingOut')} />}
      {reference ? (
        <DepositDetails reference={reference} />
      ) : (
        <StateCard
          icon="card-account-details-outline"
          title={t('deposit.locked')}
          hint={t('deposit.lockedHint')}
          action={{ title: t('deposit.openCheck'), onPress: () => navigation.navigate('Identity') }}
        />
      )}
    </Screen>
  );
}
