import type { Loan } from '@lepta/domain';
import { QueryContent, StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { useOpenTab } from '@/hooks';
import { myLoanStrings } from './strings';
import { useMyLoans } from './useMyLoans';

interface MyLoanGateProps<Kind extends Loan> {
  title: string;
  loanId: string;
  /** The screen makes sense only for a loan that has got this far. */
  that: (loan: Loan) => loan is Kind;
  children: (loan: Kind) => ReactNode;
}

/** Draws a screen about one of the borrower's loans, or a screen that says why it cannot. */
export function MyLoanGate<Kind extends Loan>({
  title,
  loanId,
  that,
  children,
}: MyLoanGateProps<Kind>): ReactNode {
  const t = useStrings(myLoanStrings);
  const openTab = useOpenTab();
  const loans = useMyLoans();
  const loan = loans.data?.filter(that).find(({ id }) => id === loanId);
  if (loan) return children(loan);
  return (
    <Screen title={title}>
      <QueryContent query={loans}>
        {() => (
          <StateCard
            icon="file-search-outline"
            title={t('missing')}
            action={{ title: t('title'), onPress: () => openTab('MyLoan') }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
