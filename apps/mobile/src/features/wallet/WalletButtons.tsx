import { Grid, Stack, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MoneyBlockNote, MoneyButton } from '@/features/money';
import { walletStrings } from './strings';

/** Deposit and Withdraw. Unless `quiet`, it says why they are off. */
export function WalletButtons({ quiet }: { quiet?: boolean }): ReactNode {
  const t = useStrings(walletStrings);
  const { navigate } = useNavigation();
  return (
    <Stack gap={8}>
      <Grid>
        <MoneyButton quiet title={t('deposit.open')} onPress={() => navigate('Deposit')} />
        <MoneyButton
          quiet
          variant="tinted"
          title={t('withdraw.submit')}
          onPress={() => navigate('Withdraw')}
        />
      </Grid>
      {!quiet && <MoneyBlockNote />}
    </Stack>
  );
}
