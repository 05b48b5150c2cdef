import { connect, DEFAULT_TUNING, type Services } from '@lepta/functions';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** A deployed project's database, reached with the caller's own Google credentials. */
export const openProject = (projectId: string): Pick<Services, 'connection' | 'clock' | 'tuning'> => ({
  connection: connect(getFirestore(initializeApp({ projectId }))),
  clock: Date.now,
  tuning: DEFAULT_TUNING,
});

export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}
