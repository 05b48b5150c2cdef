import { everyMonthOf, proportion, sum, yearOf, type Turnover } from '@lepta/domain';
import {
  BarChart,
  Card,
  LabelValueRow,
  SegmentedControl,
  Text,
  useStrings,
  useUnmaskedFormat,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { moneyScale } from '@/features/portfolio/moneyScale';
import { businessStrings } from './strings';

const FLOWS = ['inflow', 'outflow'] as const;

function SuppliedTurnover({ turnover }: { turnover: Turnover }): ReactNode {
  const t = useStrings(businessStrings);
  const { compactMoney, number, shortMonth } = useUnmaskedFormat();
  const [flow, setFlow] = useState<(typeof FLOWS)[number]>('inflow');
  const known = turnover.months;
  const months = everyMonthOf(turnover);
  const highest = Math.max(...known.flatMap(({ inflow, outflow }) => [inflow, outflow]));
  const scale = moneyScale(highest);
  const period = months
    .filter((_, index) => index === 0 || index === months.length - 1)
    .map(({ month }) => `${shortMonth(month)} ${yearOf(month)}`)
    .join(' – ');
  const subtitle = t(`turnover.${scale.name}`, { period });
  return (
    <Card testID="turnover" title={t('turnover.title')} subtitle={subtitle}>
      <SegmentedControl
        label={t('turnover.title')}
        options={FLOWS.map((value) => ({ value, label: t(`turnover.${value}`) }))}
        value={flow}
        onChange={setFlow}
      />
      <BarChart
        height={64}
        highest={highest}
        label={subtitle}
        series={[{ label: t(`turnover.${flow}`), color: flow === 'inflow' ? 'series1' : 'series2' }]}
        groups={months.map((each) => ({ label: shortMonth(each.month), values: [each[flow]] }))}
        formatValue={(amount) => number(amount / scale.unit, scale.decimals)}
      />
      <LabelValueRow
        label={t('turnover.average')}
        value={compactMoney(proportion(sum(known.map((each) => each[flow])), 1, known.length))}
      />
      <Text variant="caption" color="faint">
        {t('turnover.source', { date: turnover.suppliedOn })}
        {months.length > known.length && ` ${t('turnover.gaps')}`}
      </Text>
    </Card>
  );
}

export function TurnoverCard({ turnover }: { turnover: Turnover | null }): ReactNode {
  const t = useStrings(businessStrings);
  if (turnover) return <SuppliedTurnover turnover={turnover} />;
  return (
    <Card testID="turnover" gap={4} title={t('turnover.title')}>
      <Text color="secondary">{t('turnover.none')}</Text>
    </Card>
  );
}
