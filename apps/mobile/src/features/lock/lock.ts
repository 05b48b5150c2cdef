import { MINUTE, type Instant } from '@lepta/domain';
import { createContext } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Services } from '@/services/services';

/** Long enough to send or choose a file. The share sheet leads to other apps, where a phone can be left. */
const SYSTEM_SCREEN_GRACE = 2 * MINUTE;

/**
 * If the lock is on, all but `proven` hide the app. `aside` ends by itself: the app switcher, Control Centre or
 * the share sheet is in front. `away` leads to `back`, which asks for proof.
 */
type Presence = 'proven' | 'aside' | 'away' | 'back';

export interface Lock {
  presence: StoreApi<Presence>;
  /** Asks the device's owner for proof. */
  ask(prompt: string): Promise<boolean>;
  /** Resolves once the owner is present. */
  proven(): Promise<void>;
}

export function createLock({ biometrics, clock, isBehindSystemScreen }: Services): Lock {
  const presence = createStore<Presence>(() => 'back');
  let asking = false;
  /** When a screen of the system's came in front, at the app's own request. */
  let leftAt: Instant | null = null;

  function after(state: AppStateStatus, was: Presence): Presence {
    if (state === 'inactive') return was === 'proven' ? 'aside' : was;
    if (state === 'background') {
      leftAt = was === 'proven' && isBehindSystemScreen() ? clock() : null;
      return leftAt === null ? 'away' : 'aside';
    }
    const overstayed = leftAt !== null && Math.abs(clock() - leftAt) > SYSTEM_SCREEN_GRACE;
    leftAt = null;
    if (was === 'aside') return overstayed ? 'back' : 'proven';
    return was === 'away' ? 'back' : was;
  }

  AppState.addEventListener('change', (state) => {
    // The prompt itself makes the app inactive, or on Android sends it to the background.
    if (!asking) presence.setState(after(state, presence.getState()));
  });

  return {
    presence,
    async ask(prompt) {
      if (asking) return false;
      asking = true;
      const proven = await biometrics.confirm(prompt).finally(() => (asking = false));
      if (proven) presence.setState('proven');
      return proven;
    },
    proven: () =>
      new Promise((resolve) => {
        if (presence.getState() === 'proven') return resolve();
        const stop = presence.subscribe((now) => {
          if (now !== 'proven') return;
          stop();
          resolve();
        });
      }),
  };
}

export const LockContext = createContext<Lock | null>(null);

export const useLock = (): Lock => useRequiredContext(LockContext, 'LockContext');
