import { isIssued } from '@lepta/domain';
import { useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { MyLoanGate } from '@/features/myLoan/MyLoanGate';
import { DebtBill, InstallmentBill } from '@/features/schedule/bills';
import { scheduleStrings } from '@/features/schedule/strings';
import { useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

export function PaymentDetailsScreen({ route }: ScreenProps<'PaymentDetails'>): ReactNode {
  const t = useStrings(scheduleStrings);
  const today = useToday();
  const { loanId, installment = 'arrears' } = route.params;
  const numbered = typeof installment === 'number';
  const title = numbered ? t('installment', { number: installment }) : t(`bill.${installment}`);
  return (
    <MyLoanGate title={title} loanId={loanId} that={isIssued}>
      {(loan) => (
        <Screen title={title} subtitle={t('loan', { amount: loan.amount, issuedAt: loan.issuedAt })}>
          {numbered ? (
            <InstallmentBill loan={loan} today={today} number={installment} />
          ) : (
            <DebtBill loan={loan} today={today} payable={installment} />
          )}
        </Screen>
      )}
    </MyLoanGate>
  );
}
