import { reservedOrHeld, spendable } from '@lepta/domain';
import { FigureTile, Hero, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { ReturnTiles } from '@/features/portfolio/ReturnTiles';
import { portfolioStrings } from '@/features/portfolio/strings';
import type { Portfolio } from '@/features/portfolio/usePortfolio';
import { HideBalancesButton } from '@/features/profile/HideBalancesButton';
import { WalletButtons } from '@/features/wallet/WalletButtons';
import { useMe } from '@/hooks';
import { homeStrings } from './strings';

interface WalletHeroProps extends Portfolio {
  /** The next step above it has Home's filled button. */
  secondary: boolean;
}

export function WalletHero({
  wallet,
  value,
  rate,
  overdue,
  incomeThisMonth,
  secondary,
}: WalletHeroProps): ReactNode {
  const t = useStrings(homeStrings);
  const portfolio = useStrings(portfolioStrings);
  const { money } = useFormat();
  // Until approval, the next step above already says why the buttons are off.
  const approved = useMe().kycStatus === 'approved';
  return (
    <Hero
      testID="wallet-available"
      label={t('available')}
      value={money(spendable(wallet))}
      action={<HideBalancesButton />}
    >
      <ReturnTiles
        rate={rate}
        overdue={overdue}
        gain={{ label: t('income'), amount: incomeThisMonth, testID: 'income-this-month' }}
      >
        <FigureTile testID="portfolio-value" label={portfolio('value')} value={money(value)} />
        <FigureTile testID="wallet-reserved" label={t('reserved')} value={money(reservedOrHeld(wallet))} />
      </ReturnTiles>
      <WalletButtons quiet={!approved} secondary={secondary} />
    </Hero>
  );
}
