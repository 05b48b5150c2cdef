import {
  ANALYSED_MONTHS,
  checkRevenue,
  LEAST_REVENUE_SHOWN,
  type CashFlow,
  type Declared,
} from '@lepta/domain';
import {
  Banner,
  Card,
  declaredStrings,
  DividedList,
  LabelValueRow,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { applicationsStrings } from './strings';

interface DeclaredCardProps {
  declared: Declared | null;
  analysis: CashFlow | null;
}

/** What the borrower says of the business, with its revenue held against the statements. */
export function DeclaredCard({ declared, analysis }: DeclaredCardProps): ReactNode {
  const t = useStrings(applicationsStrings);
  const name = useStrings(declaredStrings);
  const { compactMoney, percent } = useFormat();
  const revenue = analysis && checkRevenue(analysis, declared?.annualRevenue ?? 0);
  const sumRow = (field: 'annualRevenue' | 'annualProfit' | 'debt'): ReactNode =>
    declared && <LabelValueRow label={name(`field.${field}`)} value={compactMoney(declared[field])} />;
  return (
    <Card
      title={t('declared.title')}
      subtitle={
        declared
          ? `${name(`industry.${declared.industry}`)} · ${name(`region.${declared.region}`)}`
          : undefined
      }
      testID="declared"
    >
      {!declared && <Text color="secondary">{t('declared.none')}</Text>}
      {revenue?.flagged && (
        <Banner tone="warning" message={t('declared.overstated', { least: 100 * LEAST_REVENUE_SHOWN })} />
      )}
      <DividedList>
        {sumRow('annualRevenue')}
        {revenue && (
          <LabelValueRow label={t('declared.byStatements')} value={compactMoney(revenue.yearlyInflow)} />
        )}
        {revenue && revenue.shown !== null && (
          <LabelValueRow
            label={t('declared.shown')}
            value={percent(Math.floor(100 * revenue.shown))}
            color={revenue.flagged ? 'warning' : undefined}
          />
        )}
        {sumRow('annualProfit')}
        {sumRow('debt')}
        {declared && <LabelValueRow label={name('field.yearsInBusiness')} value={declared.yearsInBusiness} />}
      </DividedList>
      {revenue && revenue.months < ANALYSED_MONTHS && (
        <Text variant="caption" color="faint">
          {t('declared.scaled', revenue)}
        </Text>
      )}
    </Card>
  );
}
