import { createClient, type Client } from '@lepta/client';
import { getRandomValues } from 'expo-crypto';
import { createContext, use } from 'react';
import { v4 as uuid } from 'uuid';
import { useStore } from 'zustand';
import { createLock, type Lock } from './features/account/lock';
import { createSettlement, type Settlement } from './features/money/settlement';
import type { Services } from './services/services';
import { createSavedStore, type SavedState, type SavedStore } from './stores/savedState';

/** The parts of the app that live outside React, made once from the entry point's services. */
export interface Runtime {
  services: Services;
  client: Client;
  saved: SavedStore;
  settlement: Settlement;
  lock: Lock;
}

export function createRuntime(services: Services): Runtime {
  // Hermes has no `crypto` for uuid to draw from.
  const client = createClient(services.firebase, () => uuid({ random: getRandomValues(new Uint8Array(16)) }));
  // What leaves the cache also leaves the offline copy.
  client.queries.setQueryDefaults([], { gcTime: Infinity });
  const saved = createSavedStore(services.secureStorage);
  return {
    services,
    client,
    saved,
    settlement: createSettlement(client.call, saved),
    lock: createLock(services.biometrics),
  };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime works only inside the app root');
  return runtime;
}

export const useServices = (): Services => useRuntime().services;

export const useSaved = <Part>(pick: (state: SavedState) => Part): Part => useStore(useRuntime().saved, pick);
