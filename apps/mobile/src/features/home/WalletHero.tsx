import { Grid, Hero, Text, Tile, usePrivateFormat, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MoneyButton } from '../../components';
import { HideBalancesButton } from '../account/HideBalancesButton';
import { useMoneyBlock } from '../money/useMoneyBlock';
import { portfolioStrings } from '../portfolio/strings';
import { GainTile, RateTile } from '../portfolio/tiles';
import type { Portfolio } from '../portfolio/usePortfolio';
import { homeStrings } from './strings';

export function WalletHero({ wallet, value, rate, overdue, incomeThisMonth }: Portfolio): ReactNode {
  const t = useStrings(homeStrings);
  const portfolio = useStrings(portfolioStrings);
  const { money } = usePrivateFormat();
  const { navigate } = useNavigation();
  const block = useMoneyBlock();
  return (
    <Hero
      testID="wallet-available"
      label={t('available')}
      value={money(wallet.available)}
      action={<HideBalancesButton />}
    >
      <Grid>
        <Tile testID="portfolio-value" label={portfolio('value')} value={money(value)} />
        <Tile testID="wallet-reserved" label={t('reserved')} value={money(wallet.reserved)} />
        <RateTile rate={rate} overdue={overdue} />
        <GainTile testID="income-this-month" label={t('income')} amount={incomeThisMonth} />
      </Grid>
      <Grid>
        <MoneyButton quiet title={t('deposit')} onPress={() => navigate('Deposit')} />
        <MoneyButton quiet variant="tinted" title={t('withdraw')} onPress={() => navigate('Withdraw')} />
      </Grid>
      {block !== null && (
        <Text variant="caption" color="secondary" align="center">
          {block}
        </Text>
      )}
    </Hero>
  );
}
