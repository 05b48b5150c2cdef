import { monthOf, shiftMonth, valueByMonth, yearOf, type ActualReturn } from '@lepta/domain';
import {
  Amount,
  AreaChart,
  BalancesHiddenContext,
  Card,
  DividedList,
  LabelValueRow,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { use, useMemo, type ReactNode } from 'react';
import { moneyScale } from '@/features/portfolio/moneyScale';
import type { Portfolio } from '@/features/portfolio/usePortfolio';
import { returnsStrings } from './strings';

export function ValueCard({ portfolio, actual }: { portfolio: Portfolio; actual: ActualReturn }): ReactNode {
  const t = useStrings(returnsStrings);
  const format = useFormat();
  const hidden = use(BalancesHiddenContext);
  const { wallet, totals, today, calendar } = portfolio;
  const all = useMemo(() => valueByMonth(wallet, totals, today, calendar), [wallet, totals, today, calendar]);
  const months = all.filter(({ month }) => month >= shiftMonth(monthOf(actual.from), -1));
  const { name, unit, decimals } = moneyScale(
    Math.max(...months.flatMap(({ value, putIn }) => [value, Math.abs(putIn)])),
  );
  // The unit alone would tell the account's size.
  const subtitle = t(`value.${hidden ? 'rubles' : name}`);
  const charted = months.length > 1;
  return (
    <Card testID="account-value" title={t('value.title')} subtitle={charted ? subtitle : undefined}>
      {charted && (
        <AreaChart
          label={t('value.title')}
          names={{ value: t('value.line'), base: t('value.base') }}
          points={months.map(({ month, value, putIn }) => ({
            value,
            base: putIn,
            label: `${format.shortMonth(month)}\n${yearOf(month)}`,
            spoken: t('value.spoken', { month: `${format.month(month)} ${yearOf(month)}`, value, putIn }),
          }))}
          leastStep={unit / 10 ** decimals}
          formatTick={(amount) => (hidden ? '••' : format.number(amount / unit, decimals))}
        />
      )}
      <DividedList>
        {actual.opening !== 0 && (
          <LabelValueRow label={t('value.opening')} value={<Amount value={actual.opening} />} />
        )}
        <LabelValueRow label={t('value.putIn')} value={<Amount value={actual.putIn} />} />
        <LabelValueRow label={t('gain')} value={<Amount signed value={actual.gain} />} />
        <LabelValueRow
          strong
          label={t('value.today')}
          value={<Amount variant="subheading" value={actual.value} />}
        />
      </DividedList>
    </Card>
  );
}
