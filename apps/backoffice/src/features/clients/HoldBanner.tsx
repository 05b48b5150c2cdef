import { heldUntil, type User } from '@lepta/domain';
import { Banner, useFailureText } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks';

/** Says until when a client's money is held after a change of sign-in, and draws nothing otherwise. */
export function HoldBanner({ user }: { user: User }): ReactNode {
  const failureText = useFailureText();
  const until = heldUntil(user, useNow());
  if (!until) return null;
  return <Banner tone="warning" icon="lock-clock" message={failureText({ reason: 'money-held', until })} />;
}
