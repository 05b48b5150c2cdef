import { createClient, type Client } from '@lepta/client';
import { getRandomValues } from 'expo-crypto';
import { createContext } from 'react';
import { v4 as uuid } from 'uuid';
import { useStore } from 'zustand';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Services } from '@/services/services';
import { createSavedStore, type SavedState, type SavedStore } from '@/stores/savedState';

/** What every feature stands on, made once from the entry point's services. */
export interface Runtime {
  services: Services;
  client: Client;
  saved: SavedStore;
}

export function createRuntime(services: Services): Runtime {
  // Hermes has no `crypto` for uuid to draw from.
  const client = createClient(services.firebase, () => uuid({ random: getRandomValues(new Uint8Array(16)) }));
  // What leaves the cache also leaves the offline copy.
  client.queries.setQueryDefaults([], { gcTime: Infinity });
  return { services, client, saved: createSavedStore(services.secureStorage) };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export const useRuntime = (): Runtime => useRequiredContext(RuntimeContext, 'RuntimeContext');

export const useServices = (): Services => useRuntime().services;

export const useSaved = <Part>(pick: (state: SavedState) => Part): Part => useStore(useRuntime().saved, pick);
