import { useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { IssuedLoanScreen, LiveLoanGate } from '@/features/myLoan/LiveLoanGate';
import { DebtBill, InstallmentBill } from '@/features/schedule/bills';
import { scheduleStrings } from '@/features/schedule/strings';
import type { ScreenProps } from '@/navigation/routes';

export function PaymentDetailsScreen({ route }: ScreenProps<'PaymentDetails'>): ReactNode {
  const t = useStrings(scheduleStrings);
  const { loanId, installment = 'arrears' } = route.params;
  const numbered = typeof installment === 'number';
  const title = numbered ? t('installment', { number: installment }) : t(`bill.${installment}`);
  return (
    <LiveLoanGate title={title} loanId={loanId}>
      {(live) => (
        <IssuedLoanScreen title={title} loan={live.loan}>
          {numbered ? (
            <InstallmentBill live={live} number={installment} />
          ) : (
            <DebtBill live={live} payable={installment} />
          )}
        </IssuedLoanScreen>
      )}
    </LiveLoanGate>
  );
}
