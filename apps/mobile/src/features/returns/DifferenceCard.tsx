import { GAIN_PARTS, type ActualReturn, type ReturnPart } from '@lepta/domain';
import { Card, StepsChart, Text, useFormat, useStrings, type ChartStep, type ColorName } from '@lepta/ui';
import type { ReactNode } from 'react';
import { shownDifference, type ShownDifference } from './difference';
import { returnsStrings } from './strings';

const stepColor = (value: number): ColorName => (value < 0 ? 'series3' : 'success');
const totalColor = (value: number): ColorName => (value < 0 ? 'error' : 'series1');

type Wording = Exclude<ReturnPart, 'interest'> | 'lessInterest' | 'moreInterest' | 'recovered';

function wordingOf(part: ReturnPart, change: number): Wording {
  if (part === 'interest') return change < 0 ? 'lessInterest' : 'moreInterest';
  return part === 'losses' && change > 0 ? 'recovered' : part;
}

function InPercent({ actual, shown }: { actual: ActualReturn; shown: ShownDifference }): ReactNode {
  const t = useStrings(returnsStrings);
  const format = useFormat();
  const { forecast, rate } = shown;
  const share = format.percent(actual.idleShare, 1);
  const steps: ChartStep[] = [
    { total: true, label: t('forecast'), value: forecast, figure: format.rate(forecast), color: 'faint' },
    ...shown.steps.map(({ part, points }) => ({
      label: t(`part.${wordingOf(part, points)}`),
      value: points,
      figure: (points > 0 ? '+' : '') + format.percent(points, 1),
      color: stepColor(points),
      hint: t(`hint.${wordingOf(part, points)}`, {
        share,
        amount: part === 'idleCash' ? '' : format.signedMoney(actual.gains[part]),
      }),
    })),
    { total: true, label: t('actual'), value: rate, figure: format.rate(rate), color: totalColor(rate) },
  ];
  return (
    <Card testID="difference" title={t('percent.title')} subtitle={t('percent.subtitle')}>
      <StepsChart steps={steps} />
    </Card>
  );
}

function InRubles({ gain, gains, idleShare, days }: ActualReturn): ReactNode {
  const t = useStrings(returnsStrings);
  const { signedMoney, percent } = useFormat();
  const parts = GAIN_PARTS.filter((part) => gains[part] !== 0);
  const steps: ChartStep[] = [
    ...parts.map((part) => ({
      label: t(`part.${part === 'interest' ? part : wordingOf(part, gains[part])}`),
      value: gains[part],
      figure: signedMoney(gains[part]),
      color: stepColor(gains[part]),
    })),
    { total: true, label: t('gain'), value: gain, figure: signedMoney(gain), color: totalColor(gain) },
  ];
  return (
    <Card testID="difference" title={t('rubles.title')}>
      {parts.length > 0 ? <StepsChart steps={steps} /> : <Text color="secondary">{t('rubles.none')}</Text>}
      {days > 0 && idleShare >= 1 && (
        <Text variant="caption" color="faint">
          {t('hint.idleCash', { share: percent(idleShare, 1) })}
        </Text>
      )}
    </Card>
  );
}

/** Why the account made what it did: step by step from the forecast or, failing that, in rubles. */
export function DifferenceCard({ actual }: { actual: ActualReturn }): ReactNode {
  const shown = shownDifference(actual);
  return shown ? <InPercent actual={actual} shown={shown} /> : <InRubles {...actual} />;
}
