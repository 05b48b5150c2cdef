import { Grid, Stack, Text, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MoneyButton } from '../../components';
import { useMoneyBlock } from '../../hooks';
import { walletStrings } from './strings';

/** Deposit and Withdraw. Unless `quiet`, it says why they are off. */
export function WalletButtons({ quiet }: { quiet?: boolean }): ReactNode {
  const t = useStrings(walletStrings);
  const { navigate } = useNavigation();
  const block = useMoneyBlock();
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
      {block !== null && !quiet && (
        <Text variant="caption" color="secondary" align="center">
          {block}
        </Text>
      )}
    </Stack>
  );
}
