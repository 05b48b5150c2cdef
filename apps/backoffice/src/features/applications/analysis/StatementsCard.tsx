import { missingMonths, shortCompanyName, sum, type StatementAnalysis } from '@lepta/domain';
import { Banner, Card, DividedList, ListRow, Stack, StateCard, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CashFlowChart } from './CashFlowChart';
import { FineRow } from './FineRow';
import { monthName } from './monthName';
import { analysisStrings } from './strings';

export function StatementsCard({ analysis }: { analysis: StatementAnalysis | null }): ReactNode {
  const t = useStrings(analysisStrings);
  const format = useFormat();
  if (!analysis) return <StateCard icon="file-chart-outline" title={t('none')} hint={t('noneHint')} />;

  const { months, accounts, analysedAt, customers, lowBalance } = analysis;
  const missing = missingMonths(analysis).map((month) => monthName(month, format));
  const total = (field: 'taxes' | 'loanPayments'): string =>
    format.compactMoney(sum(months.map((month) => month[field])));
  const percent = (share: number): string => format.percent(100 * share, 1);
  return (
    <Card title={t('title')} subtitle={t('about', { count: accounts, at: analysedAt })} testID="statements">
      {missing.length > 0 && <Banner tone="warning" message={t('missing', { months: missing.join(', ') })} />}
      <CashFlowChart months={months} />
      <Text variant="caption" color="faint">
        {t('operating')}
      </Text>
      <DividedList>
        <ListRow caption={t('wholePeriod')} title={t('taxes')} value={total('taxes')} />
        <ListRow caption={t('wholePeriod')} title={t('loanPayments')} value={total('loanPayments')} />
        <ListRow
          title={t('lowDays')}
          value={lowBalance.of > 0 ? t('daysOf', lowBalance) : '—'}
          caption={lowBalance.of > 0 ? t('lowDaysHint', lowBalance) : t('noBalances')}
        />
        <ListRow
          title={t('customers')}
          value={customers.length > 0 ? percent(sum(customers.map(({ share }) => share))) : '—'}
          footer={
            <Stack gap={4}>
              {customers.map(({ name, share }, place) => (
                <FineRow key={place} label={shortCompanyName(name)} value={percent(share)} />
              ))}
            </Stack>
          }
        />
      </DividedList>
    </Card>
  );
}
