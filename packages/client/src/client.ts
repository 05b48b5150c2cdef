import { type CommandName, type ReplyOf, type RequestOf } from '@lepta/domain';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { createStore, type StoreApi } from 'zustand';
import { callCommand } from './callables';
import { commit, type Change } from './commit';
import { createConnectivity, type Connectivity } from './connectivity';
import { refusalOf, Unanswered } from './failure';
import type { FirebaseConnection } from './firebase';
import { watchPulse, type Pulse } from './heartbeat';
import { feedFromListeners } from './listeners';
import { readCount } from './readers';

/** `revoked` is any end that was not asked for on this device. */
export type SessionEnd = 'sign-out' | 'everywhere' | 'closed' | 'other-account' | 'revoked';

export interface Session {
  /** Null when signed out, and undefined until the stored sign-in has been read. */
  userId: string | null | undefined;
  /** How the last session ended, until the next one begins. */
  end: SessionEnd | null;
}

export interface Client {
  firestore: Firestore;
  queries: QueryClient;
  session: StoreApi<Session>;
  connectivity: StoreApi<Connectivity>;
  newRequestId(): string;
  call<Name extends CommandName>(name: Name, request: RequestOf<Name>): Promise<ReplyOf<Name>>;
  commit(changes: Change[]): Promise<void>;
  /** Takes the token that `verifyCode` returns. */
  signIn(token: string): Promise<void>;
  signOut(end?: SessionEnd): Promise<void>;
  /** What the token says of this sign-in, with its age by the device's own clock. Null when signed out. */
  readToken(): Promise<{ epoch: number; sessionAge: number } | null>;
  /** Tries again whatever went unanswered. */
  reconnect(): Promise<void>;
  /** Notices a lost connection and reconnects, until the returned function is called. */
  watch(): () => void;
}

export function createClient(firebase: FirebaseConnection, newRequestId: () => string): Client {
  const { auth, firestore, functions } = firebase;
  const connectivity = createConnectivity();
  const session = createStore<Session>(() => ({ userId: undefined, end: null }));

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

  onAuthStateChanged(auth, (user) =>
    session.setState(user ? { userId: user.uid, end: null } : { userId: null }),
  );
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

  async function retryUnanswered(): Promise<void> {
    const { functionsAnswer, databaseAnswers } = connectivity.getState();
    const tries: Promise<unknown>[] = [];
    if (!functionsAnswer) tries.push(call('ping', {}));
    if (!databaseAnswers) tries.push(queries.refetchQueries({ type: 'active' }, { cancelRefetch: false }));
    await Promise.allSettled(tries);
  }

  // A count always goes to the server, where a read may be answered by a listener's last snapshot.
  const probe = (): Promise<number> => readCount(firestore, { collection: 'release' });

  async function onPulse(pulse: Pulse): Promise<void> {
    const before = connectivity.getState().pulse;
    // Left alone, the SDK keeps a dead stream for minutes, and then waits up to one more before each new try.
    if (pulse === 'lost') {
      connectivity.setState({ pulse, databaseAnswers: false });
      await disableNetwork(firestore);
    } else if (pulse === 'answering') {
      connectivity.setState({ pulse });
      if (before === 'silent') await disableNetwork(firestore);
      if (before !== 'answering') await enableNetwork(firestore);
      await retryUnanswered();
    } else if (before !== 'lost') connectivity.setState({ pulse });
  }

  function reconnect(): Promise<void> {
    if (connectivity.getState().pulse === 'answering') return retryUnanswered();
    return probe().then(
      () => onPulse('answering'),
      () => undefined,
    );
  }

  return {
    firestore,
    queries,
    session,
    connectivity,
    newRequestId,
    call,
    commit: (changes) => commit(firebase, changes),
    reconnect,
    watch: () => watchPulse(probe, onPulse),
    async signIn(token) {
      await signInWithCustomToken(auth, token);
    },
    signOut(end = 'sign-out') {
      // The rules can refuse a session before or after the answer of the command that ended it.
      if (end !== 'revoked' || !session.getState().end) session.setState({ end });
      return signOut(auth);
    },
    async readToken() {
      if (!auth.currentUser) return null;
      const { claims, authTime } = await auth.currentUser.getIdTokenResult();
      return { epoch: Number(claims.epoch ?? 0), sessionAge: Date.now() - Date.parse(authTime) };
    },
  };
}
