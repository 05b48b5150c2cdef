import { daysToRaise, type Instant, type PublishedLoan } from '@lepta/domain';
import { Card, commonStrings, RatingBadge, Row, Stack, Text, useFormat, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FundingProgress } from './FundingProgress';
import { loansStrings } from './strings';

function Figure({ value, caption, main }: { value: string; caption: string; main?: boolean }): ReactNode {
  return (
    <Stack gap={0}>
      <Text variant={main ? 'figure' : 'subheading'} color={main ? 'primary' : 'text'}>
        {value}
      </Text>
      <Text variant="caption" color="faint">
        {caption}
      </Text>
    </Stack>
  );
}

export function LoanCard({ loan, now }: { loan: PublishedLoan; now: Instant }): ReactNode {
  const t = useStrings(loansStrings);
  const common = useStrings(commonStrings);
  const { percent } = useFormat();
  const { navigate } = useNavigation();
  const count = daysToRaise(loan, now);
  return (
    <Card testID="loan-card" onPress={() => navigate('LoanDetail', { loanId: loan.id })}>
      <Row gap={12}>
        <RatingBadge rating={loan.rating} />
        <Stack gap={0} flex>
          <Text variant="label" numberOfLines={2}>
            {loan.companyName}
          </Text>
          <Text variant="caption" color="faint" numberOfLines={1}>
            {loan.purpose}
          </Text>
        </Stack>
      </Row>
      <Row wrap align="flex-end" justify="space-between">
        <Figure main value={percent(loan.rate)} caption={t('perYear')} />
        <Figure value={t('months', { months: loan.termMonths })} caption={t('term')} />
        <Figure value={count > 0 ? common('days', { count }) : t('lastDay')} caption={t('left')} />
      </Row>
      <FundingProgress loan={loan} />
    </Card>
  );
}
