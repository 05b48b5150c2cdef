import { newestLoansFirst, trackRecord, type Day, type RecordedLoan } from '@lepta/domain';
import {
  Button,
  Card,
  commonStrings,
  DividedList,
  ListRow,
  LoanStatusBadge,
  Text,
  useStrings,
  useUnmaskedFormat,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { portfolioStrings } from '@/features/portfolio/strings';
import { businessStrings } from './strings';

const SHOWN_AT_ONCE = 10;

function LoanRow({ loan, today }: { loan: RecordedLoan; today: Day }): ReactNode {
  const t = useStrings(businessStrings);
  const common = useStrings(commonStrings);
  const portfolio = useStrings(portfolioStrings);
  const { money } = useUnmaskedFormat();
  const { navigate } = useNavigation();
  const { currentDelay, worstDelay } = trackRecord([loan], today);
  const troubles = [
    currentDelay > 0 && t('loans.late', { days: common('days', { count: currentDelay }) }),
    worstDelay > currentDelay && t('loans.wasLate', { days: common('days', { count: worstDelay }) }),
    loan.restructured && portfolio('restructured'),
    loan.defaulted && loan.status === 'repaid' && t('loans.afterDefault'),
  ].filter(Boolean);
  return (
    <ListRow
      testID="recorded-loan"
      title={money(loan.amount)}
      value={<LoanStatusBadge status={loan.status} />}
      caption={t('loans.terms', {
        rate: loan.rate,
        term: common('shortMonths', { months: loan.termMonths }),
        date: loan.issuedAt ?? loan.publishedAt,
      })}
      footer={
        troubles.length > 0 && (
          <Text variant="caption" weight="medium" color="warning">
            {troubles.join(' · ')}
          </Text>
        )
      }
      onPress={() => navigate('LoanDetail', { loanId: loan.id })}
    />
  );
}

export function RecordedLoansCard({ loans, today }: { loans: RecordedLoan[]; today: Day }): ReactNode {
  const t = useStrings(businessStrings);
  const common = useStrings(commonStrings);
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const { issued, repaid } = trackRecord(loans, today);
  return (
    <Card gap={4} title={t('loans.title')} subtitle={t('loans.subtitle', { issued, repaid })}>
      <DividedList>
        {newestLoansFirst(loans)
          .slice(0, shown)
          .map((loan) => (
            <LoanRow key={loan.id} loan={loan} today={today} />
          ))}
      </DividedList>
      {loans.length > shown && (
        <Button variant="ghost" title={common('showMore')} onPress={() => setShown(shown + SHOWN_AT_ONCE)} />
      )}
    </Card>
  );
}
