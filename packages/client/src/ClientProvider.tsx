import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Client, Session } from './client';
import { connectionOf, type Connection } from './connectivity';

const ClientContext = createContext<Client | null>(null);

export function ClientProvider({ client, children }: { client: Client; children: ReactNode }): ReactElement {
  useEffect(() => client.watch(), [client]);
  return (
    <ClientContext value={client}>
      <QueryClientProvider client={client.queries}>{children}</QueryClientProvider>
    </ClientContext>
  );
}

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('useClient needs a ClientProvider above it');
  return client;
}

export const useSession = (): Session => useStore(useClient().session);

export const useConnection = (): Connection => useStore(useClient().connectivity, connectionOf);
