import { preferencesOf, useDocument, useSession } from '@lepta/client';
import { useMemo } from 'react';
import { useRuntime, useSaved } from '@/runtime';
import type { Choices } from '@/stores/savedState';

/** A change shows at once, offline too. The device keeps it until `useSendChoices` has saved it. */
export function usePreferences(): [Choices | undefined, (changes: Choices) => void] {
  const { userId } = useSession();
  const { saved } = useRuntime();
  const { data } = useDocument(userId ? preferencesOf(userId) : null);
  const unsent = useSaved((state) => state.unsentChoices);
  return [
    useMemo(() => (data === undefined && !unsent ? undefined : { ...data, ...unsent }), [data, unsent]),
    (changes) => void saved.save({ unsentChoices: { ...saved.getState().unsentChoices, ...changes } }),
  ];
}
