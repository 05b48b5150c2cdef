import { useCommandQuery } from '@lepta/client';
import {
  forecastTurns,
  gatheredUnder,
  partSent,
  timetableFor,
  type Flow,
  type StandingTerms,
  type StandingWithdrawal,
  type Wallet,
} from '@lepta/domain';
import type { Loadable } from '@lepta/ui';
import { useToday } from '@/hooks';

/** What these terms are expected to send on each of their next dates. */
export function useForecast(
  { sends, every }: StandingTerms,
  order: StandingWithdrawal | null,
  wallet: Wallet,
): Loadable<Flow[]> {
  const timetable = timetableFor(every, order, useToday());
  const basis = [wallet.principalByMacro, wallet.gathered];
  const { data, isError, isPaused, refetch } = useCommandQuery('listExpectedReceipts', {}, basis);
  const gathered = partSent(sends, gatheredUnder(sends, wallet));
  return { data: data && forecastTurns({ ...timetable, sends }, gathered, data), isError, isPaused, refetch };
}
