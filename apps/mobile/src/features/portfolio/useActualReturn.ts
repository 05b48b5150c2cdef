import { actualReturn, type ActualReturn, type ReturnPeriod } from '@lepta/domain';
import { shared } from '@/hooks';
import type { Portfolio } from './usePortfolio';

const returnOver = (period: ReturnPeriod): ((portfolio: Portfolio) => ActualReturn | null) =>
  shared(({ wallet, totals, today, calendar, rate }: Portfolio) =>
    actualReturn(wallet, totals, period, today, calendar, rate),
  );

const RETURNS = {
  thisYear: returnOver('thisYear'),
  last12Months: returnOver('last12Months'),
  allTime: returnOver('allTime'),
};

export const useActualReturn = (portfolio: Portfolio, period: ReturnPeriod): ActualReturn | null =>
  RETURNS[period](portfolio);
