import { daysToRaise, type Instant, type PublishedLoan } from '@lepta/domain';
import { Card, commonStrings, useFormat, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BorrowerBadge } from '@/features/business/marks';
import { BorrowerLine, KeyFiguresRow } from './cardParts';
import { FundingProgress } from './FundingProgress';
import { loansStrings } from './strings';

export function LoanCard({ loan, now }: { loan: PublishedLoan; now: Instant }): ReactNode {
  const t = useStrings(loansStrings);
  const common = useStrings(commonStrings);
  const { percent } = useFormat();
  const { navigate } = useNavigation();
  const count = daysToRaise(loan, now);
  return (
    <Card testID="loan-card" onPress={() => navigate('LoanDetail', { loanId: loan.id })}>
      <BorrowerLine rating={loan.rating} name={loan.companyName} caption={loan.purpose} />
      <BorrowerBadge loanId={loan.id} businessId={loan.businessId} />
      <KeyFiguresRow
        figures={[
          [percent(loan.rate), t('perYear')],
          [common('shortMonths', { months: loan.termMonths }), t('term')],
          [count > 0 ? common('days', { count }) : t('lastDay'), t('left')],
        ]}
      />
      <FundingProgress loan={loan} />
    </Card>
  );
}
