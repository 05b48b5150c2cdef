import type { ActualReturn } from '@lepta/domain';
import { useFormat, useStrings } from '@lepta/ui';
import { portfolioStrings } from './strings';

export type Actual = Pick<ActualReturn, 'rate' | 'gain'>;

/** A yearly rate or, while the history is too short for one, rubles. */
export function useActualFigure(actual: Actual | null): { label: string; value: string } {
  const t = useStrings(portfolioStrings);
  const format = useFormat();
  return actual?.rate === null
    ? { label: t('actual.gain'), value: format.signedMoney(actual.gain) }
    : { label: t('actual.rate'), value: format.rate(actual?.rate ?? null) };
}
