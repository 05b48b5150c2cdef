import { DAY } from '@lepta/domain';
import { derivedId } from '../core/store/ids';
import type { Reader } from '../core/store/store';
import type { Work } from '../core/store/work';

const REMEMBERED_FOR = 730 * DAY;

interface Visit {
  identifier: string;
  deviceKey?: string | null;
}

const deviceIdOf = ({ identifier, deviceKey }: Visit): string | null =>
  deviceKey ? derivedId('device', identifier, deviceKey) : null;

/**
 * A device that has signed in with an identifier has its own document in `signInCodes`. Only its key leads
 * there, so nobody else can replace its code or use up its attempts.
 */
export async function knownDeviceId(store: Reader, visit: Visit): Promise<string | null> {
  const id = deviceIdOf(visit);
  return id && (await store.get('signInCodes', id)) ? id : null;
}

export function rememberDevice(work: Work, visit: Visit): void {
  const id = deviceIdOf(visit);
  if (id) work.set('signInCodes', { id, code: null, expireAt: new Date(work.now + REMEMBERED_FOR) });
}
