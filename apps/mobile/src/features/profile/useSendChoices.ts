import { preferencesOf, savePreferences, useConnection, useWrite } from '@lepta/client';
import type { Preferences } from '@lepta/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime, useSaved } from '@/runtime';

/** Saves the preferences that were changed on this device, as soon as the server can be reached. */
export function useSendChoices(): void {
  const { client, saved } = useRuntime();
  const online = useConnection() === 'online';
  const unsent = useSaved((state) => state.unsentChoices);
  const write = useWrite(savePreferences);

  const { mutate: send } = useMutation({
    // One at a time, so that the last choice is the last to arrive.
    scope: { id: 'preferences' },
    async mutationFn() {
      const { userId: id, unsentChoices } = saved.getState();
      if (!id || !unsentChoices) return;
      await write.mutateAsync({ ...unsentChoices, id });
      if (saved.getState().unsentChoices !== unsentChoices) return;
      // The listener may not have heard of it yet.
      client.queries.setQueryData<Preferences>(['document', preferencesOf(id)], (held) => ({
        ...held,
        ...unsentChoices,
        id,
      }));
      await saved.save({ unsentChoices: null });
    },
  });
  useEffect(() => {
    if (online && unsent) send();
  }, [online, unsent, send]);
}
