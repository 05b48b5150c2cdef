import type { User } from '@lepta/domain';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const MeContext = createContext<User | null>(null);

/** The signed-in client, live. The navigator shows no signed-in screen before it is known. */
export const useMe = (): User => useRequiredContext(MeContext, 'MeContext');
