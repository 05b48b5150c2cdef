import { useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { IssuedLoanScreen, LiveLoanGate } from '@/features/myLoan/LiveLoanGate';
import { EarlierScheduleCard } from '@/features/schedule/EarlierScheduleCard';
import { scheduleStrings } from '@/features/schedule/strings';
import type { ScreenProps } from '@/navigation/routes';

export function EarlierSchedulesScreen({ route }: ScreenProps<'EarlierSchedules'>): ReactNode {
  const t = useStrings(scheduleStrings);
  return (
    <LiveLoanGate title={t('earlier.title')} loanId={route.params.loanId}>
      {(live) => (
        <IssuedLoanScreen title={t('earlier.title')} loan={live.loan}>
          <EarlierScheduleCard state={live.state} />
        </IssuedLoanScreen>
      )}
    </LiveLoanGate>
  );
}
