import { SECOND, type Instant } from '@lepta/domain';
import type { Connection, SmsSender } from '@lepta/functions';
import { codeIn, Platform } from '../driver/platform';
import { DevClock } from './clock';
import { Inbox } from './inbox';

/** A platform on the stack's inbox and clock. It follows that clock, and moving its own time forward moves it. */
export async function livePlatform(connection: Connection): Promise<Platform> {
  const shared = new DevClock(connection.firestore);
  const clock = async (): Promise<Instant> => {
    const now = await shared.now();
    if (platform.now > now + SECOND) await shared.set(platform.now);
    platform.now = Math.max(now, platform.now + 1);
    return platform.now;
  };
  const inbox = new Inbox(connection.firestore);
  // A code sent from here is for an actor that the platform plays itself, and nobody else needs to see it.
  const sender: SmsSender = {
    async send(message) {
      if (codeIn(message.text)) platform.inbox.push(message);
      else await inbox.send(message);
    },
  };
  const platform = new Platform({ connection, clock, email: sender, sms: sender }, await shared.now());
  return platform;
}
