import { useCommandQuery } from '@lepta/client';
import type { CashOutOrder, CashOutPlan, CashOutQuote } from '@lepta/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMe, useToday, useWallet } from '@/hooks';
import { differs } from './figures';

/** It is made again when the wallet, the day or a freeze changes, and when a quote shows it to be out of date. */
export function usePlan(order: CashOutOrder, quote: CashOutQuote | undefined): UseQueryResult<CashOutPlan> {
  const { available, reserved, debt } = useWallet().data ?? {};
  const query = useCommandQuery('planCashOut', order, [
    available,
    reserved,
    debt,
    useToday(),
    useMe().frozen,
  ]);
  const { data, refetch } = query;
  const outdated = !!data && !!quote && differs(data, quote);
  useEffect(() => void (outdated && refetch({ cancelRefetch: false })), [outdated, refetch]);
  return query;
}
