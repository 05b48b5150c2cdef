import { autoInvestSettingsOf, useDocument } from '@lepta/client';
import { forecastLimit, upcomingReceipts, type LimitForecast } from '@lepta/domain';
import { type Loadable, loadedTogether } from '@lepta/ui';
import type { Portfolio } from '@/features/portfolio/usePortfolio';
import { useMe } from '@/hooks';

export function useLimitForecast(portfolio: Loadable<Portfolio>): Loadable<LimitForecast | null> {
  const { id, investorType, kind } = useMe();
  const settings = useDocument(autoInvestSettingsOf(id));
  return loadedTogether(portfolio, settings, ({ wallet, totals, today, calendar }, autoInvest) =>
    forecastLimit(
      { investorType, wallet },
      {
        receipts: upcomingReceipts(totals, today, calendar),
        reserve: autoInvest?.reserve ?? 0,
        isTaxed: kind !== 'company',
      },
      today,
    ),
  );
}
