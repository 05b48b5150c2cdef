import { heldUntil } from '@lepta/domain';
import { Banner, useFailureText } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';

/** Says until when money is held after a change of sign-in, and draws nothing otherwise. */
export function HoldBanner(): ReactNode {
  const failureText = useFailureText();
  const until = heldUntil(useMe(), useNow());
  return (
    until !== null && (
      <Banner tone="info" icon="lock-clock" message={failureText({ reason: 'money-held', until })} />
    )
  );
}
