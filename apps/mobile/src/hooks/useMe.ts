import type { User } from '@lepta/domain';
import { createContext, use } from 'react';

export const MeContext = createContext<User | null>(null);

/** The signed-in client, live. The navigator shows no signed-in screen before it is known. */
export function useMe(): User {
  const me = use(MeContext);
  if (!me) throw new Error('useMe works only on a signed-in screen');
  return me;
}
