import type { Declared, LoanFile } from '@lepta/domain';
import {
  Card,
  commonStrings,
  declaredStrings,
  DividedList,
  LabelValueRow,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { applicationStrings } from './strings';

interface SummaryProps {
  request: LoanFile['asked'];
  declared: Declared;
}

/** The typed figures as they were read, so that a lost zero or sign is seen before they are sent. */
export function ApplicationSummaryCard({ request, declared }: SummaryProps): ReactNode {
  const t = useStrings(applicationStrings);
  const common = useStrings(commonStrings);
  const named = useStrings(declaredStrings);
  const { money } = useFormat();
  const { annualRevenue, annualProfit, debt } = declared;
  return (
    <Card testID="application-summary" title={t('summary')}>
      <DividedList>
        <LabelValueRow label={t('amount')} value={money(request.amount)} />
        <LabelValueRow label={t('term')} value={common('months', { count: request.termMonths })} />
        <LabelValueRow label={named('field.annualRevenue')} value={money(annualRevenue)} />
        <LabelValueRow
          label={annualProfit < 0 ? t('business.annualLoss') : named('field.annualProfit')}
          value={money(Math.abs(annualProfit))}
        />
        <LabelValueRow label={named('field.debt')} value={money(debt)} />
      </DividedList>
    </Card>
  );
}
