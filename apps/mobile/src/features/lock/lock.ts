import { createContext } from 'react';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Device } from '@/services/services';

/** `away` and `back` both hide the app, if the lock is on; `back` also asks for proof. */
type Presence = 'proven' | 'away' | 'back';

export interface Lock {
  presence: StoreApi<Presence>;
  /** Asks the device's owner for proof. */
  ask(prompt: string): Promise<boolean>;
}

export function createLock(biometrics: Device['biometrics']): Lock {
  const presence = createStore<Presence>(() => 'back');
  let asking = false;

  AppState.addEventListener('change', (state) => {
    // Android's passcode prompt itself sends the app to the background.
    if (asking) return;
    if (state === 'background') presence.setState('away');
    if (state === 'active' && presence.getState() === 'away') presence.setState('back');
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
  };
}

export const LockContext = createContext<Lock | null>(null);

export const useLock = (): Lock => useRequiredContext(LockContext, 'LockContext');
