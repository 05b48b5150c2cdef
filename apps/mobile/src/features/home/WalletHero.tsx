import { portfolioValue, reservedOrHeld, spendable, type Wallet } from '@lepta/domain';
import { FigureTile, Grid, Hero, Stack, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AccountReturnTiles } from '@/features/portfolio/AccountReturnTiles';
import { portfolioStrings } from '@/features/portfolio/strings';
import type { Portfolio } from '@/features/portfolio/usePortfolio';
import { HideBalancesButton } from '@/features/profile/HideBalancesButton';
import { WalletButtons } from '@/features/wallet/WalletButtons';
import { useMe } from '@/hooks';
import { homeStrings } from './strings';

interface WalletHeroProps {
  wallet: Wallet;
  /** Missing if the summary cannot be read. */
  portfolio?: Portfolio;
  /** The next step above it has Home's filled button. */
  secondary: boolean;
}

export function WalletHero({ wallet, portfolio, secondary }: WalletHeroProps): ReactNode {
  const t = useStrings(homeStrings);
  const shared = useStrings(portfolioStrings);
  const { money, signedMoney } = useFormat();
  // Until approval, the next step above already says why the buttons are off.
  const approved = useMe().kycStatus === 'approved';
  const income = portfolio?.incomeThisMonth ?? 0;
  const reserved = reservedOrHeld(wallet);
  const color = income < 0 ? 'error' : 'success';
  return (
    <Hero
      testID="wallet-available"
      label={t('available')}
      value={money(spendable(wallet))}
      action={<HideBalancesButton />}
    >
      {reserved > 0 && (
        <Text testID="wallet-reserved" color="secondary" style={styles.underBalance}>
          {shared('reserved', { amount: money(reserved) })}
        </Text>
      )}
      <Stack gap={8}>
        <Grid>
          <FigureTile
            testID="portfolio-value"
            label={shared('value')}
            value={money(portfolioValue(wallet))}
          />
          {portfolio && (
            <FigureTile
              testID="income-this-month"
              label={t('income')}
              value={signedMoney(income)}
              color={income === 0 ? 'text' : color}
            />
          )}
        </Grid>
        {portfolio && <AccountReturnTiles portfolio={portfolio} />}
      </Stack>
      <WalletButtons quiet={!approved} secondary={secondary} />
    </Hero>
  );
}

const styles = StyleSheet.create({ underBalance: { marginTop: -14 } });
