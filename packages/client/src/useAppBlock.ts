import { appBlock, type AppBlock } from '@lepta/domain';
import { useSession } from './ClientProvider';
import { useDocument } from './readHooks';

/** Why an app of this version cannot work with the server just now, if the server has said so. */
export function useAppBlock(appVersion: string): AppBlock | null {
  // Signing out empties the cache, and only a new render asks for the record again.
  useSession();
  const { data } = useDocument({ collection: 'release', id: 'current' });
  return data ? appBlock(data, appVersion) : null;
}
