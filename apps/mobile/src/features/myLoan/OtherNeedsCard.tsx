import type { LoanInNeed } from '@lepta/domain';
import { Card, DividedList, ListRow, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { myLoanStrings } from './strings';

interface OtherNeedsProps {
  needs: readonly LoanInNeed[];
  shownId: string;
  onPick: (loanId: string) => void;
}

/** Keeps the loan on show from hiding another that waits for the borrower. */
export function OtherNeedsCard({ needs, shownId, onPick }: OtherNeedsProps): ReactNode {
  const t = useStrings(myLoanStrings);
  const others = needs.filter(({ loan }) => loan.id !== shownId);
  if (others.length === 0) return null;
  return (
    <Card rows testID="other-needs">
      <DividedList>
        {others.map(({ loan, need }) => (
          <ListRow
            key={loan.id}
            icon="alert-circle-outline"
            tone={need === 'arrears' || need === 'payout-failed' ? 'error' : 'warning'}
            title={t(`need.${need}`)}
            caption={t('otherLoan', { amount: loan.amount })}
            onPress={() => onPick(loan.id)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
