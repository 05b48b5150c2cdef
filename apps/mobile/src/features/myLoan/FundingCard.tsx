import { leftToRaise, percentRaised, type PublishedLoan } from '@lepta/domain';
import { Card, DividedList, LabelValueRow, ProgressBar, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { myLoanStrings } from './strings';

export function FundingCard({ loan }: { loan: PublishedLoan }): ReactNode {
  const t = useStrings(myLoanStrings);
  const format = useFormat();
  const raising = loan.status === 'fundraising';
  return (
    <Card
      testID="funding"
      title={t('funding.title')}
      subtitle={raising ? t('funding.until', { deadline: loan.fundraisingEndsAt }) : undefined}
      action={
        <Text variant="figure" color="primary">
          {format.percent(percentRaised(loan))}
        </Text>
      }
    >
      <ProgressBar label={t('funding.title')} value={loan.raised} max={loan.amount} />
      <DividedList>
        <LabelValueRow label={t('funding.raised')} value={format.money(loan.raised)} />
        {raising && <LabelValueRow label={t('funding.left')} value={format.money(leftToRaise(loan))} />}
        <LabelValueRow label={t('funding.investors')} value={format.number(loan.investorsCount)} />
      </DividedList>
    </Card>
  );
}
