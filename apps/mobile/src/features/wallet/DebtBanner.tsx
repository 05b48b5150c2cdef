import { stillOwed } from '@lepta/domain';
import { Banner, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWallet } from '@/hooks';
import { walletStrings } from './strings';

/** Draws nothing unless the investor owes the platform. */
export function DebtBanner(): ReactNode {
  const t = useStrings(walletStrings);
  const { money } = useFormat();
  const wallet = useWallet().data;
  const owed = wallet ? stillOwed(wallet) : 0;
  return (
    owed > 0 && (
      <Banner
        tone="warning"
        title={t('debt.title', { amount: money(owed) })}
        message={t('debt.hint')}
        testID="debt"
      />
    )
  );
}
