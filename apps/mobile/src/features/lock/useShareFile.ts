import { useSession } from '@lepta/client';
import { useRuntime } from '@/runtime';
import type { Device } from '@/services/services';
import { useLock } from './lock';

/** A file can take minutes to make, and the share sheet opens above the cover. It is offered to its owner alone. */
export function useShareFile(): Device['files']['share'] {
  const { client, saved, services } = useRuntime();
  const { userId } = useSession();
  const lock = useLock();
  return async (file) => {
    if (saved.getState().lockOnReturn) await lock.proven();
    if (client.session.getState().userId === userId) await services.files.share(file);
  };
}
