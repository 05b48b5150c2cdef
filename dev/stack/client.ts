import type { FirebaseConnection } from '@lepta/client';
import { SECOND, type Instant } from '@lepta/domain';
import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { DEMO_PROJECT, portsBeside, urlOf, type WebApp } from './addresses';

const CLOCK_POLL = 2 * SECOND;

/** The local stack, as the dev entry of an app sees it. */
interface LocalStack {
  firebaseOptions: FirebaseOptions;
  consoleUrl: string;
  connectEmulators(firebase: FirebaseConnection): void;
  /** The time on the dev clock, which the console can move. */
  clock(): Instant;
}

/** On a phone, `@expo/metro-runtime` sets `location` to the address of the dev server. */
export function joinLocalStack(app: WebApp): LocalStack {
  const { hostname, port } = window.location;
  const ports = portsBeside(app, Number(port));
  const consoleUrl = urlOf(ports.console, hostname);

  let ahead = 0;
  const readClock = async (): Promise<void> => {
    try {
      ({ ahead } = (await (await fetch(`${consoleUrl}/api/clock`)).json()) as { ahead: number });
    } catch {
      // Offline, the last reading stands.
    }
  };
  void readClock();
  setInterval(readClock, CLOCK_POLL);

  return {
    firebaseOptions: { projectId: DEMO_PROJECT, apiKey: 'demo' },
    consoleUrl,
    connectEmulators(firebase) {
      const { auth, firestore, functions } = firebase;
      connectAuthEmulator(auth, urlOf(ports.auth, hostname), { disableWarnings: true });
      connectFirestoreEmulator(firestore, hostname, ports.firestore);
      firebase.firestoreUrl = urlOf(ports.firestore, hostname);
      connectFunctionsEmulator(functions, hostname, ports.functions);
    },
    clock: () => Date.now() + ahead,
  };
}
