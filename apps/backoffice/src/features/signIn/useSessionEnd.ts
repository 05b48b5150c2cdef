import { useClient } from '@lepta/client';
import { isSessionOver, SECOND, type StaffMember } from '@lepta/domain';
import { useEffect, useState } from 'react';

const CHECK_EVERY = 2 * SECOND;

/** Signs a member out once the server would refuse their session, and says whether that has happened. */
export function useSessionEnd(member: StaffMember | null | undefined): boolean {
  const { readToken, signOut } = useClient();
  const [ended, setEnded] = useState(false);

  useEffect(() => {
    if (!member?.roles.length) return;
    const check = async (): Promise<void> => {
      // An expired token cannot be read while offline, and the next check tries again.
      const token = await readToken().catch(() => null);
      if (!token) return;
      const over = isSessionOver(member, token);
      setEnded(over);
      if (over) await signOut();
    };
    void check();
    const timer = setInterval(check, CHECK_EVERY);
    return () => clearInterval(timer);
  }, [member, readToken, signOut]);

  return ended;
}
