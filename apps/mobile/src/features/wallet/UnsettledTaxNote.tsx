import { taxCover, taxOwed, taxPeriodOf } from '@lepta/domain';
import { Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useToday, useWallet } from '@/hooks';
import { walletStrings } from './strings';

/** For History: why its rows do not add up to the available money, to the kopeck. */
export function UnsettledTaxNote(): ReactNode {
  const t = useStrings(walletStrings);
  const { to: date } = taxPeriodOf(useToday());
  const wallet = useWallet().data;
  const unsettled = wallet ? Math.min(taxOwed(wallet), taxCover(wallet).held) : 0;
  if (unsettled === 0) return null;
  return (
    <Text testID="unsettled-tax" variant="caption" color="secondary">
      {t(unsettled > 0 ? 'tax.less' : 'tax.more', { amount: Math.abs(unsettled), date })}
    </Text>
  );
}
