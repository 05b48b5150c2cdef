import { MIN_INVESTMENT, type KycStatus } from '@lepta/domain';
import { Button, Card, IconDisc, type IconName, ProgressBar, Text, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { holdingGroupsOf } from '@/features/portfolio/holdingGroups';
import type { Portfolio } from '@/features/portfolio/usePortfolio';
import { useMe, useOpenTab } from '@/hooks';
import { homeStrings } from './strings';

type Step = Exclude<KycStatus, 'approved'> | 'deposit' | 'invest';

const STEPS: Record<Step, { number: number; icon: IconName; leadsTo: 'Identity' | 'Deposit' | 'Loans' }> = {
  none: { number: 1, icon: 'card-account-details-outline', leadsTo: 'Identity' },
  pending: { number: 1, icon: 'timer-sand', leadsTo: 'Loans' },
  rejected: { number: 1, icon: 'alert-circle-outline', leadsTo: 'Identity' },
  deposit: { number: 2, icon: 'bank-outline', leadsTo: 'Deposit' },
  invest: { number: 3, icon: 'briefcase-outline', leadsTo: 'Loans' },
};

function nextStep(kycStatus: KycStatus, portfolio: Portfolio): Step | null {
  if (kycStatus !== 'approved') return kycStatus;
  if (holdingGroupsOf(portfolio).length > 0 || portfolio.wallet.debt) return null;
  return portfolio.wallet.available < MIN_INVESTMENT ? 'deposit' : 'invest';
}

/** Leads a newcomer to a first investment, and is gone once there is one. */
export function NextStepCard(portfolio: Portfolio): ReactNode {
  const t = useStrings(homeStrings);
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const { kycStatus, kycRejectReason } = useMe();
  const step = nextStep(kycStatus, portfolio);
  if (!step) return null;
  const { number, icon, leadsTo } = STEPS[step];
  const progress = t('progress', { step: number, steps: STEPS.invest.number });
  return (
    <Card
      testID="next-step"
      title={t(`step.${step}.title`)}
      subtitle={progress}
      action={<IconDisc name={icon} tone={step === 'rejected' ? 'error' : 'primary'} />}
    >
      <ProgressBar label={progress} value={number} max={STEPS.invest.number + 1} />
      <Text color="secondary">{t(`step.${step}.hint`, { reason: kycRejectReason ?? '' })}</Text>
      <Button
        title={t(`step.${step}.action`)}
        onPress={() => (leadsTo === 'Loans' ? openTab(leadsTo) : navigate(leadsTo))}
      />
    </Card>
  );
}
