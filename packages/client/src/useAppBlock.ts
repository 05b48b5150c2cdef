import { appBlock, type AppBlock } from '@lepta/domain';
import { useEffect, useState } from 'react';
import { useClient, useSession } from './ClientProvider';
import { useDocument } from './readHooks';

interface Standing {
  /** Why an app of this version cannot work with the server just now, if the server has said so. */
  block: AppBlock | null;
  /** Screens that were in use wait out a migration with what was typed. None opens on data of an older format. */
  keepsScreens: boolean;
}

export function useAppBlock(appVersion: string): Standing {
  const { queries } = useClient();
  // Signing out empties the cache, and only a new render asks for the record again.
  useSession();
  const { data } = useDocument({ collection: 'release', id: 'current' });
  const block = data ? appBlock(data, appVersion) : null;

  const [wasOpen, setWasOpen] = useState(false);
  if (data && !block && !wasOpen) setWasOpen(true);
  const waits = wasOpen && block === 'upgrading';
  // What the waiting screens asked meanwhile was refused.
  useEffect(
    () => (waits ? () => void queries.invalidateQueries({ queryKey: ['command'] }) : undefined),
    [waits, queries],
  );
  return { block, keepsScreens: !block || waits };
}
