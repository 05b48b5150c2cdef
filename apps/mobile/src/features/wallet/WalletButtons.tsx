import { Grid, Stack, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MoneyBlockNote, MoneyButton } from '@/features/money';
import { walletStrings } from './strings';

interface WalletButtonsProps {
  /** Leaves out why they are off. */
  quiet?: boolean;
  /** The screen's filled button is another one. */
  secondary?: boolean;
}

/** Deposit and Withdraw. */
export function WalletButtons({ quiet, secondary }: WalletButtonsProps): ReactNode {
  const t = useStrings(walletStrings);
  const { navigate } = useNavigation();
  return (
    <Stack gap={8}>
      <Grid>
        <MoneyButton
          quiet
          variant={secondary ? 'tinted' : 'filled'}
          title={t('deposit.open')}
          onPress={() => navigate('Deposit')}
        />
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
