import { useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { IssuedLoanScreen, LiveLoanGate } from '@/features/myLoan/LiveLoanGate';
import { RepaymentCards } from '@/features/schedule/RepaymentCards';
import { scheduleStrings } from '@/features/schedule/strings';
import type { ScreenProps } from '@/navigation/routes';

export function RepaymentsScreen({ route }: ScreenProps<'Repayments'>): ReactNode {
  const t = useStrings(scheduleStrings);
  return (
    <LiveLoanGate title={t('received.title')} loanId={route.params.loanId}>
      {(live) => (
        <IssuedLoanScreen title={t('received.title')} loan={live.loan}>
          <RepaymentCards live={live} />
        </IssuedLoanScreen>
      )}
    </LiveLoanGate>
  );
}
