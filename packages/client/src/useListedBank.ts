import { bikInput, type BankLookup } from '@lepta/domain';
import { listedBank } from './queries';
import { useDocument } from './readHooks';

/** Looks a BIK up in the directory as soon as it is typed whole. */
export function useListedBank(typedBik: string): BankLookup {
  const bik = bikInput.safeParse(typedBik).data;
  const { data, failureCount, isPaused } = useDocument(bik ? listedBank(bik) : null);
  if (!bik) return { state: 'no-bik' };
  if (data) return { state: 'listed', bank: data };
  if (data === null) return { state: 'unlisted' };
  return { state: failureCount > 0 || isPaused ? 'unreachable' : 'looking' };
}
