import { useClient } from '@lepta/client';
import {
  legId,
  moscowDay,
  remainingYearlyLimit,
  spendable,
  type PlannedLeg,
  type Wallet,
} from '@lepta/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useMe, useNow, useServices } from '@/hooks';
import { staleness, type DatedPlan, type Staleness } from './plan';
import type { PlanRequest } from './useBasketForm';

/** Legs dropped in quick succession take one new plan. */
const REPLAN_AFTER = 600;

export interface Planning {
  /** The latest one, which stands while the next is made. */
  plan: DatedPlan | undefined;
  /** The plan is not yet the answer to what was last asked. */
  isBehind: boolean;
  stale: Staleness | null;
  isPaused: boolean;
  error: Error | null;
  refresh(): unknown;
}

/** A plan does not follow the market while it is read: it goes stale, and the investor asks for another. */
export function usePlan(request: PlanRequest, dropped: readonly PlannedLeg[], wallet: Wallet): Planning {
  const { call } = useClient();
  const { clock } = useServices();
  const now = useNow();
  const limitLeft = remainingYearlyLimit({ investorType: useMe().investorType, wallet }, moscowDay(now));
  const [asked, setAsked] = useState(dropped);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(dropped), REPLAN_AFTER);
    return () => clearTimeout(timer);
  }, [dropped]);

  const input = { ...request, dropped: asked.map(legId) };
  const { data, error, isFetching, isPaused, refetch } = useQuery({
    queryKey: ['command', 'planBasket', input],
    queryFn: async (): Promise<DatedPlan> => ({ ...(await call('planBasket', input)), madeAt: clock() }),
    staleTime: Infinity,
    gcTime: 0,
  });
  const [plan, setPlan] = useState(data);
  if (data && data !== plan) setPlan(data);

  return {
    plan,
    isBehind: !data || isFetching || asked !== dropped,
    stale: plan ? staleness(plan, spendable(wallet), now, limitLeft) : null,
    isPaused,
    error: isFetching ? null : error,
    refresh: () => refetch(),
  };
}
