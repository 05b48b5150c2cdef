import { useConnection } from '@lepta/client';
import { useFailureText, useStrings } from '@lepta/ui';
import { useMe } from '@/hooks/useMe';
import { useSaved } from '@/runtime';
import { moneyStrings } from './strings';

/** Why money cannot move just now, in words, or null if it can. */
export function useMoneyBlock(): string | null {
  const t = useStrings(moneyStrings);
  const failureText = useFailureText();
  const { kycStatus, frozen } = useMe();
  const connection = useConnection();
  const unsettled = useSaved((state) => state.unsettledRequestId !== null);

  if (kycStatus !== 'approved') return t(`block.${kycStatus}`);
  if (frozen) return failureText({ reason: 'account-frozen' });
  if (connection !== 'online') return t(`block.${connection}`);
  return unsettled ? t('block.unsettled') : null;
}
