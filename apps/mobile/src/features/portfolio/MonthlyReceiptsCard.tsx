import { addMonths, monthOf, noPaymentsIn, paymentsByMonth, sum, yearOf, type Month } from '@lepta/domain';
import {
  Amount,
  BalancesHiddenContext,
  BarChart,
  Card,
  DividedList,
  FitText,
  IconButton,
  LabelValueRow,
  Row,
  Stack,
  useFormat,
  useStrings,
  useAnnounced,
} from '@lepta/ui';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { moneyScale } from './moneyScale';
import { portfolioStrings } from './strings';
import type { Portfolio } from './usePortfolio';

const MONTHS_SHOWN = 6;
const MONTHS_BEHIND = 2;

const SERIES = [
  { kind: 'received', color: 'series1' },
  { kind: 'overdue', color: 'series3' },
  { kind: 'expected', color: 'series2' },
] as const;

export function MonthlyReceiptsCard({ totals, today, calendar }: Portfolio): ReactNode {
  const t = useStrings(portfolioStrings);
  const format = useFormat();
  const hidden = use(BalancesHiddenContext);
  const [start, setStart] = useState(-MONTHS_BEHIND);

  const payments = paymentsByMonth(totals, today, calendar);
  const monthAt = (index: number): Month => monthOf(addMonths(today, start + index));
  const [first, last] = [monthAt(0), monthAt(MONTHS_SHOWN - 1)];
  const period = [first, last]
    .map((month) => `${format.shortMonth(month)}\u00a0${yearOf(month)}`)
    .join(' – ');
  const announced = useAnnounced([period], 'changed');
  if (payments.length === 0) return null;
  const shown = Array.from({ length: MONTHS_SHOWN }, (_, index) => monthAt(index)).map(
    (month) => payments.find((each) => each.month === month) ?? noPaymentsIn(month),
  );
  const series = SERIES.filter(({ kind }) => kind !== 'overdue' || shown.some(({ overdue }) => overdue > 0));
  const groups = shown.map((each) => ({
    label: format.shortMonth(each.month),
    values: series.map(({ kind }) => each[kind]),
  }));
  // The unit alone would tell the portfolio's size.
  const scale = moneyScale(hidden ? 0 : Math.max(...groups.map(({ values }) => sum(values))));

  return (
    <Card testID="payments-card" title={t('payments.title')} subtitle={t(`payments.${scale.name}`)} gap={4}>
      <Row gap={0} style={styles.pager}>
        <IconButton
          plain
          icon="chevron-left"
          label={t('payments.earlier')}
          disabled={payments.every(({ month }) => month >= first)}
          onPress={() => setStart(start - MONTHS_SHOWN)}
        />
        <Stack flex>
          <FitText weight="medium" align="center" {...announced}>
            {period}
          </FitText>
        </Stack>
        <IconButton
          plain
          icon="chevron-right"
          label={t('payments.later')}
          disabled={payments.every(({ month }) => month <= last)}
          onPress={() => setStart(start + MONTHS_SHOWN)}
        />
      </Row>
      <BarChart
        stacked
        label={t(`payments.${scale.name}`)}
        series={series.map(({ kind, color }) => ({ label: t(`payments.${kind}`), color }))}
        groups={groups}
        formatValue={(amount) => (hidden ? '••' : format.number(amount / scale.unit, scale.decimals))}
      />
      <DividedList>
        {series.map(({ kind }) => (
          <LabelValueRow
            key={kind}
            label={t(`payments.${kind}`)}
            value={<Amount value={sum(shown.map((month) => month[kind]))} />}
          />
        ))}
      </DividedList>
    </Card>
  );
}

// The arrows' targets reach into the card's padding, to leave the months room.
const styles = StyleSheet.create({ pager: { marginHorizontal: -14 } });
