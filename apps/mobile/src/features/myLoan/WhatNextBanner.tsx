import { loanFileOf, useDocument } from '@lepta/client';
import { canChangePayoutAccount, duesOf, isIssued, stageOf, type IssuedLoan, type Loan } from '@lepta/domain';
import { Banner, Button, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks';
import { myLoanStrings } from './strings';

const TONES = {
  review: 'info',
  offered: 'primary',
  accepted: 'info',
  funded: 'success',
  overdue: 'warning',
  default: 'error',
  repaid: 'success',
} as const;

function NextPaymentBanner({ loan }: { loan: IssuedLoan }): ReactNode {
  const t = useStrings(myLoanStrings);
  const { arrears, next } = duesOf(loan, useToday());
  if (arrears > 0) return <Banner tone="warning" message={t('next.overdue')} />;
  return next && <Banner icon="calendar-clock-outline" message={t('nextPayment', next)} />;
}

/** Says where a loan stands and what happens next, wherever the figures alone do not. */
export function WhatNextBanner({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(myLoanStrings);
  const { navigate } = useNavigation();
  const failure = useDocument(canChangePayoutAccount(loan) ? loanFileOf(loan.id) : null).data?.payoutFailure;
  const stage = stageOf(loan);

  if (failure) {
    return (
      <Banner tone="error" title={t('payoutFailed')} message={failure}>
        <Button
          size="sm"
          title={t('correctAccount')}
          onPress={() => navigate('PayoutAccount', { loanId: loan.id })}
        />
      </Banner>
    );
  }
  if (stage === 'rejected')
    return <Banner tone="error" title={t('rejected')} message={loan.rejectReason ?? ''} />;
  if (stage === 'cancelled')
    return <Banner tone="neutral" message={t(`cancelled.${loan.cancelledBecause ?? 'staff'}`)} />;
  if (stage === 'active') return isIssued(loan) && <NextPaymentBanner loan={loan} />;
  if (stage === 'draft' || stage === 'fundraising') return null;
  const step = stage === 'funded' && loan.payoutId ? 'paying' : stage;
  return <Banner tone={TONES[stage]} message={t(`next.${step}`, { payout: loan.amount - loan.fee })} />;
}
