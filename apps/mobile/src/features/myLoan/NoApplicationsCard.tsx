import { LOAN_LIMITS } from '@lepta/domain';
import { StateCard, useFormat, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks';
import { myLoanStrings } from './strings';

/** Leads a newcomer to the identity check, and after it to the first application. */
export function NoApplicationsCard(): ReactNode {
  const t = useStrings(myLoanStrings);
  const { compactMoney } = useFormat();
  const { navigate } = useNavigation();
  const { kycStatus } = useMe();
  const { amount, termMonths } = LOAN_LIMITS;
  const step =
    kycStatus === 'approved'
      ? { title: t('apply'), onPress: () => navigate('Application') }
      : { title: t(`openCheck.${kycStatus}`), onPress: () => navigate('Identity') };
  return (
    <StateCard
      icon="briefcase-plus-outline"
      title={t('empty')}
      hint={t(`emptyHint.${kycStatus}`, {
        min: compactMoney(amount.min),
        max: compactMoney(amount.max),
        months: termMonths.max,
      })}
      action={{ ...step, variant: kycStatus === 'pending' ? 'tinted' : 'filled' }}
    />
  );
}
