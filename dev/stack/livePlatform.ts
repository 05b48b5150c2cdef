import { SECOND, type Instant } from '@lepta/domain';
import type { Connection } from '@lepta/functions';
import { Platform } from '../driver/platform';
import { DevClock } from './clock';

/** A platform on the stack's clock: it follows that clock, and moving its own time forward moves it. */
export async function livePlatform(connection: Connection): Promise<Platform> {
  const shared = new DevClock(connection.firestore);
  const clock = async (): Promise<Instant> => {
    const now = await shared.now();
    if (platform.now > now + SECOND) await shared.set(platform.now);
    platform.now = Math.max(now, platform.now + 1);
    return platform.now;
  };
  const platform = new Platform({ connection, clock }, await shared.now());
  return platform;
}
