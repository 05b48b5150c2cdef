import { reservedOrHeld } from '@lepta/domain';
import { StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useActualReturn } from '@/features/portfolio/useActualReturn';
import type { Portfolio } from '@/features/portfolio/usePortfolio';
import { useOpenTab } from '@/hooks';
import { returnsStrings } from './strings';

interface NoReturnCardProps {
  portfolio: Portfolio;
  onShowAllTime: () => void;
}

export function NoReturnCard({ portfolio, onShowAllTime }: NoReturnCardProps): ReactNode {
  const t = useStrings(returnsStrings);
  const openTab = useOpenTab();
  const allTime = useActualReturn(portfolio, 'allTime');
  const { wallet, totals } = portfolio;
  if (allTime) {
    const action = { title: t('emptied.action'), onPress: onShowAllTime };
    return <StateCard icon="chart-line" title={t('emptied.title')} action={action} />;
  }
  // A summary that an earlier release saved has no deposits.
  if (!totals.putIn && (totals.groups || wallet.available + reservedOrHeld(wallet) > 0))
    return <StateCard icon="update" title={t('unknown.title')} hint={t('unknown.hint')} />;
  return (
    <StateCard
      icon="chart-line"
      title={t('empty.title')}
      hint={t('empty.hint')}
      action={{ title: t('empty.action'), onPress: () => openTab('Loans') }}
    />
  );
}
