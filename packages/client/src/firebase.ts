import { FUNCTIONS_REGION } from '@lepta/domain';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  /** The origin of Firestore's REST API. */
  firestoreUrl: string;
  functions: Functions;
}

/** `persistence` is where the sign-in is kept between runs. */
export function connectFirebase(options: FirebaseOptions, persistence: Persistence): FirebaseConnection {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    firestoreUrl: 'https://firestore.googleapis.com',
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

function required(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set. Set it and build again: see docs/deployment.md.`);
  return value;
}

/** Expo inlines these at build time, and only where a name is written out in full. */
export const firebaseSettings = (): FirebaseOptions => ({
  apiKey: required('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
  projectId: required('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
  appId: required('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
});
