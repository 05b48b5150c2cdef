import { rubles, taxCover } from '@lepta/domain';
import { Banner, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWallet } from '@/hooks';
import { walletStrings } from './strings';

/** Says that tax holds some of the wallet's money, or waits for more. Kopecks of rounding are left to History. */
export function TaxOwedBanner({ onlyIfShort }: { onlyIfShort?: boolean }): ReactNode {
  const t = useStrings(walletStrings);
  const wallet = useWallet().data;
  if (!wallet) return null;
  const { held, short } = taxCover(wallet);
  const isShort = short >= rubles(1);
  if (!isShort && (onlyIfShort || held < rubles(1))) return null;
  return (
    <Banner
      testID="tax-owed"
      tone={isShort ? 'warning' : 'neutral'}
      message={isShort ? t('tax.short', { amount: short }) : t('tax.held', { amount: held })}
    />
  );
}
