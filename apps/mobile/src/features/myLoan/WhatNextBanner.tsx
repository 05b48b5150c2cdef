import { loanFileOf, useCalendar, useDocument } from '@lepta/client';
import { payoutDeadline, reviewStageOf, type Loan } from '@lepta/domain';
import { Banner, Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { PayoutFailedBanner } from './PayoutFailedBanner';
import { myLoanStrings } from './strings';
import { usePayoutFault } from './usePayoutFault';

function FundedBanner({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(myLoanStrings);
  const calendar = useCalendar();
  const file = useDocument(loanFileOf(loan.id)).data;
  const fault = usePayoutFault(file);
  const payout = loan.amount - loan.fee;
  if (loan.payoutId) return <Banner tone="success" message={t('next.paying', { payout })} />;

  const deadline = file && payoutDeadline(loan, file, calendar);
  if (fault) return <PayoutFailedBanner loanId={loan.id} fault={fault} deadline={deadline} />;
  return (
    <Banner tone="success" message={t('next.funded', { payout })}>
      {!!deadline && <Text>{t('payoutBy', { deadline })}</Text>}
    </Banner>
  );
}

function CancelledBanner({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(myLoanStrings);
  const reason = useDocument(loan.cancelledBecause === 'staff' ? loanFileOf(loan.id) : null).data
    ?.cancelReason;
  return (
    <Banner tone="neutral" message={t(`cancelled.${loan.cancelledBecause ?? 'staff'}`)}>
      {!!reason && <Text>{t('reason', { reason })}</Text>}
    </Banner>
  );
}

/** Says where a loan that has not been issued stands, and what happens next. */
export function WhatNextBanner({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(myLoanStrings);
  if (loan.status === 'funded') return <FundedBanner loan={loan} />;
  if (loan.status === 'cancelled') return <CancelledBanner loan={loan} />;
  if (loan.status === 'rejected')
    return <Banner tone="error" title={t('rejected')} message={loan.rejectReason ?? ''} />;
  if (loan.status !== 'review') return null;
  const stage = reviewStageOf(loan);
  return <Banner tone={stage === 'offered' ? 'primary' : 'info'} message={t(`next.${stage}`)} />;
}
