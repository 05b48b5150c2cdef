import { heldUntil, type User } from '@lepta/domain';
import { Banner, useFailureText } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks';
import { RecordProposals } from '../approvals/RecordProposals';

/** A new sign-in that waits for approval, and then the hold that follows it. */
export function SignInNotes({ user }: { user: User }): ReactNode {
  const failureText = useFailureText();
  const until = heldUntil(user, useNow());
  return (
    <>
      <RecordProposals subjectId={user.id} />
      {until !== null && (
        <Banner tone="warning" icon="lock-clock" message={failureText({ reason: 'money-held', until })} />
      )}
    </>
  );
}
