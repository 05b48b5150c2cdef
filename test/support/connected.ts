import { setTimeout as sleep } from 'node:timers/promises';

/** The web SDK goes offline, and fails its reads, when a busy emulator is silent for ten seconds. This reads again. */
export async function onceConnected<Result>(read: () => Promise<Result>): Promise<Result> {
  for (;;) {
    try {
      return await read();
    } catch (error) {
      const { code, reason } = error as { code?: string; reason?: string };
      if (code !== 'unavailable' && reason !== 'unreachable') throw error;
      await sleep(500);
    }
  }
}
