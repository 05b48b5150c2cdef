import { isOnSchedule, isShortOfPayoff } from '@lepta/domain';
import { Card, DividedList, ListRow, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { LiveLoanProps } from '@/features/myLoan/useLiveLoan';
import { scheduleStrings } from './strings';

/** All else that a borrower can do with a loan, or look up. */
export function LoanLinksCard({ live: { loan, state } }: LiveLoanProps): ReactNode {
  const t = useStrings(scheduleStrings);
  const { navigate } = useNavigation();
  const params = { loanId: loan.id };
  const canPayEarly = state.unpaid.some(({ dueDate }) => dueDate > state.today) && !isShortOfPayoff(state);
  return (
    <Card rows>
      <DividedList>
        {canPayEarly && (
          <ListRow
            icon="flag-checkered"
            title={t('repayEarly')}
            caption={t('repayEarlyHint', { payoff: state.payoff })}
            onPress={() => navigate('EarlyRepayment', params)}
          />
        )}
        <ListRow icon="history" title={t('received.title')} onPress={() => navigate('Repayments', params)} />
        {state.earlierSchedules.length > 0 && (
          <ListRow
            icon="calendar-multiple"
            title={t('earlier.title')}
            onPress={() => navigate('EarlierSchedules', params)}
          />
        )}
        {isOnSchedule(state) && (
          <ListRow
            icon="calendar-edit"
            title={t('restructuring')}
            caption={t('restructuringHint')}
            onPress={() => navigate('Restructuring', params)}
          />
        )}
      </DividedList>
    </Card>
  );
}
