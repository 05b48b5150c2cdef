import { sum, type ActualReturn, type Percent, type ReturnPart } from '@lepta/domain';

/** Past it a rate is shown only as "more than", so nothing would add up to it. */
const HIGHEST_SHOWN: Percent = 999;

const OTHER_PARTS = ['trading', 'lateCharges', 'losses', 'fees', 'tax'] as const;

export interface ShownDifference {
  forecast: Percent;
  steps: { part: ReturnPart; points: Percent }[];
  rate: Percent;
}

const tenthsOf = (rate: Percent): number => Math.sign(rate) * Math.round(Math.abs(rate) * 10) || 0;

/**
 * The way from the forecast to the actual rate, in tenths that add up as they are shown. There is none from a
 * forecast of a loss: idle cash would read as a gain.
 */
export function shownDifference({ difference, rate, gains }: ActualReturn): ShownDifference | null {
  if (!difference || rate === null) return null;
  const { forecast, points } = difference;
  if (forecast <= 0 || rate <= -100 || Math.max(forecast, rate) > HIGHEST_SHOWN) return null;

  const idleCash = tenthsOf(points.idleCash);
  const others = OTHER_PARTS.filter((part) => gains[part] !== 0).map(
    (part) => [part, tenthsOf(points[part])] as const,
  );
  const interest = tenthsOf(rate) - tenthsOf(forecast) - idleCash - sum(others.map(([, tenths]) => tenths));
  const first = [['idleCash', idleCash] as const, ['interest', interest] as const];
  const steps = [...first.filter(([, tenths]) => tenths !== 0), ...others];
  return { forecast, rate, steps: steps.map(([part, tenths]) => ({ part, points: tenths / 10 })) };
}
