import { autoInvestSettingsOf, useDocument } from '@lepta/client';
import { holdingGroupsOf } from '@/features/portfolio/holdingGroups';
import type { Portfolio } from '@/features/portfolio/usePortfolio';
import { useMe } from '@/hooks';
import { adviceFor, type Advice } from './advice';

export function useAdvice(portfolio: Portfolio | undefined): Advice {
  const { id, investorType, kycStatus, frozen } = useMe();
  const settings = useDocument(autoInvestSettingsOf(id)).data;
  if (!portfolio) return null;
  const { wallet, today } = portfolio;
  const hasInvested = holdingGroupsOf(portfolio).length > 0;
  return adviceFor({ investorType, kycStatus, frozen, hasInvested, wallet, settings, today });
}
