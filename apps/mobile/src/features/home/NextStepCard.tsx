import { Button, Card, IconDisc, type IconName, ProgressBar, Text, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe, useOpenTab } from '@/hooks';
import type { Step } from './advice';
import { homeStrings } from './strings';

type Destination = 'Identity' | 'Deposit' | 'Loans' | 'Basket';

const STEPS: Record<Step, { number: number; icon: IconName; leadsTo: Destination }> = {
  none: { number: 1, icon: 'card-account-details-outline', leadsTo: 'Identity' },
  pending: { number: 1, icon: 'timer-sand', leadsTo: 'Loans' },
  rejected: { number: 1, icon: 'alert-circle-outline', leadsTo: 'Identity' },
  deposit: { number: 2, icon: 'bank-outline', leadsTo: 'Deposit' },
  invest: { number: 3, icon: 'briefcase-outline', leadsTo: 'Basket' },
};

/** Leads a newcomer to a first investment. */
export function NextStepCard({ step }: { step: Step }): ReactNode {
  const t = useStrings(homeStrings);
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const { kycRejectReason } = useMe();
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
