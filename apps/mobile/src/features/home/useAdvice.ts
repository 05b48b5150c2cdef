import { autoInvestSettingsOf, useDocument } from '@lepta/client';
import type { Loadable } from '@lepta/ui';
import { holdingGroupsOf } from '@/features/portfolio/holdingGroups';
import type { Portfolio } from '@/features/portfolio/usePortfolio';
import { useLimitForecast } from '@/features/yearlyLimit/useLimitForecast';
import { useMe } from '@/hooks';
import { adviceFor, type Advice } from './advice';

export function useAdvice(query: Loadable<Portfolio>): Advice {
  const { id, investorType, kycStatus, frozen } = useMe();
  const settings = useDocument(autoInvestSettingsOf(id)).data;
  const forecast = useLimitForecast(query).data;
  const portfolio = query.data;
  if (!portfolio) return null;
  const { wallet, today } = portfolio;
  const hasInvested = holdingGroupsOf(portfolio).length > 0;
  return adviceFor({ investorType, kycStatus, frozen, hasInvested, wallet, settings, forecast, today });
}
