import { actualReturn, type ActualReturn, type ReturnPeriod } from '@lepta/domain';
import { useMemo } from 'react';
import type { Portfolio } from './usePortfolio';

export function useActualReturn(
  { wallet, totals, today, calendar }: Portfolio,
  period: ReturnPeriod,
): ActualReturn | null {
  return useMemo(
    () => actualReturn(wallet, totals, period, today, calendar),
    [wallet, totals, period, today, calendar],
  );
}
