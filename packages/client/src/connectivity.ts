import { onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { Pulse } from './heartbeat';

export interface Connectivity {
  hasNetwork: boolean;
  pulse: Pulse;
  /** Whether the last call to a function was answered. */
  functionsAnswer: boolean;
  /** Whether the last read of the database was. */
  databaseAnswers: boolean;
}

export type Connection = 'online' | 'offline' | 'unreachable';

export function connectionOf({
  hasNetwork,
  pulse,
  functionsAnswer,
  databaseAnswers,
}: Connectivity): Connection {
  if (!hasNetwork) return 'offline';
  return pulse === 'answering' && functionsAnswer && databaseAnswers ? 'online' : 'unreachable';
}

export function createConnectivity(): StoreApi<Connectivity> {
  const store = createStore<Connectivity>(() => ({
    hasNetwork: onlineManager.isOnline(),
    pulse: 'answering',
    functionsAnswer: true,
    databaseAnswers: true,
  }));
  onlineManager.subscribe((hasNetwork) => store.setState({ hasNetwork }));
  return store;
}
