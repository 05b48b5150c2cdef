import { SECOND, type CommandName, type ReplyOf, type RequestOf } from '@lepta/domain';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import { createStore, type StoreApi } from 'zustand';
import { callCommand } from './callables';
import { createConnectivity, type Connectivity } from './connectivity';
import { refusalOf, Unanswered } from './failure';
import type { FirebaseConnection } from './firebase';
import { feedFromListeners } from './listeners';

const RECONNECT_EVERY = 5 * SECOND;

export interface Session {
  /** Null when signed out, and undefined until the stored sign-in has been read. */
  userId: string | null | undefined;
}

export interface Client {
  firestore: Firestore;
  queries: QueryClient;
  session: StoreApi<Session>;
  connectivity: StoreApi<Connectivity>;
  newRequestId(): string;
  call<Name extends CommandName>(name: Name, request: RequestOf<Name>): Promise<ReplyOf<Name>>;
  /** Takes the token that `verifyCode` returns. */
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;
  /** What the token says of this sign-in, with its age by the device's own clock. Null when signed out. */
  readToken(): Promise<{ epoch: number; sessionAge: number } | null>;
  /** Tries again whatever went unanswered. The client also does this by itself. */
  reconnect(): Promise<void>;
}

export function createClient(firebase: FirebaseConnection, newRequestId: () => string): Client {
  const { auth, firestore, functions } = firebase;
  const connectivity = createConnectivity();
  const session = createStore<Session>(() => ({ userId: undefined }));

  const onDatabaseAnswer = (): void => connectivity.setState({ databaseAnswers: true });
  const queries = new QueryClient({
    queryCache: new QueryCache({
      onSuccess: (_data, { queryKey }) => {
        if (queryKey[0] !== 'command') onDatabaseAnswer();
      },
      onError: (error, { queryKey }) => {
        if (queryKey[0] !== 'command')
          connectivity.setState({ databaseAnswers: !(error instanceof Unanswered) });
      },
    }),
    // A mutation runs now or fails now: it is never queued for later.
    defaultOptions: { queries: { retry: false }, mutations: { networkMode: 'always' } },
  });
  feedFromListeners(queries, firestore, onDatabaseAnswer);

  onAuthStateChanged(auth, (user) => session.setState({ userId: user?.uid ?? null }));
  session.subscribe(({ userId }, before) => {
    if (before.userId && before.userId !== userId) queries.clear();
  });

  const call: Client['call'] = async (name, request) => {
    if (!connectivity.getState().hasNetwork) throw new Unanswered('offline');
    try {
      const reply = await callCommand(functions, name, request);
      connectivity.setState({ functionsAnswer: true });
      return reply;
    } catch (error) {
      connectivity.setState({ functionsAnswer: !(error instanceof Unanswered) });
      // A token that could not be renewed gets this refusal too, so the rules say whether the session is over.
      if (refusalOf(error)?.reason === 'signed-out')
        void queries.invalidateQueries({ queryKey: ['document'] });
      throw error;
    }
  };

  async function reconnect(): Promise<void> {
    const { functionsAnswer, databaseAnswers } = connectivity.getState();
    const tries: Promise<unknown>[] = [];
    if (!functionsAnswer) tries.push(call('ping', {}));
    if (!databaseAnswers) tries.push(queries.refetchQueries({ type: 'active' }, { cancelRefetch: false }));
    await Promise.allSettled(tries);
  }

  let reconnecting: ReturnType<typeof setTimeout> | undefined;
  connectivity.subscribe(({ hasNetwork, functionsAnswer, databaseAnswers }) => {
    if (!hasNetwork || (functionsAnswer && databaseAnswers)) return;
    reconnecting ??= setTimeout(() => {
      reconnecting = undefined;
      void reconnect();
    }, RECONNECT_EVERY);
  });

  return {
    firestore,
    queries,
    session,
    connectivity,
    newRequestId,
    call,
    reconnect,
    async signIn(token) {
      await signInWithCustomToken(auth, token);
    },
    signOut: () => signOut(auth),
    async readToken() {
      if (!auth.currentUser) return null;
      const { claims, authTime } = await auth.currentUser.getIdTokenResult();
      return { epoch: Number(claims.epoch ?? 0), sessionAge: Date.now() - Date.parse(authTime) };
    },
  };
}
