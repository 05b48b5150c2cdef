import { profileOf, useDocument } from '@lepta/client';
import { savedAccount, type BankDetails } from '@lepta/domain';
import type { Loadable } from '@lepta/ui';
import { useMe } from '@/hooks';

/** The account that withdrawals go to. Its data is null until one is saved. */
export function useSavedAccount(): Loadable<BankDetails | null> {
  const { data, isError, isPaused, refetch } = useDocument(profileOf(useMe().id));
  return { data: data && savedAccount(data), isError, isPaused, refetch };
}
