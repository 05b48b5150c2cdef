import { isIssued, type IssuedLoan } from '@lepta/domain';
import { QueryContent, useStrings } from '@lepta/ui';
import type { ComponentProps, ReactNode } from 'react';
import { Screen } from '@/components';
import { MyLoanGate } from './MyLoanGate';
import { myLoanStrings } from './strings';
import { useLiveLoan, type LiveLoan } from './useLiveLoan';

/** A screen whose subtitle says which loan it is about. */
export function IssuedLoanScreen({
  loan,
  ...screen
}: ComponentProps<typeof Screen> & { loan?: IssuedLoan }): ReactNode {
  const t = useStrings(myLoanStrings);
  return (
    <Screen {...screen} subtitle={loan && t('issuedLoan', { amount: loan.amount, date: loan.issuedAt })} />
  );
}

interface GateProps {
  title: string;
  children: (live: LiveLoan) => ReactNode;
}

function RecordsGate({ title, loan, children }: GateProps & { loan: IssuedLoan }): ReactNode {
  const live = useLiveLoan(loan);
  if (live.data) return children(live.data);
  return (
    <IssuedLoanScreen title={title} loan={loan}>
      <QueryContent query={live}>{children}</QueryContent>
    </IssuedLoanScreen>
  );
}

/** Draws a screen about one of the borrower's issued loans, once its records have been read. */
export function LiveLoanGate({ loanId, ...gate }: GateProps & { loanId: string }): ReactNode {
  return (
    <MyLoanGate title={gate.title} loanId={loanId} that={isIssued}>
      {(loan) => <RecordsGate key={loan.id} loan={loan} {...gate} />}
    </MyLoanGate>
  );
}
