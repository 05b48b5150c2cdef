import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { STAFF_ROLES } from '@lepta/domain';
import { doc, setDoc, setLogLevel, type Firestore } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';
import { onceConnected } from '../support/connected';

/** Each is also its own uid. `owner` and `investor` are investors; `revoked` once was staff. */
export const READERS = ['signedOut', 'owner', 'investor', 'borrower', 'revoked', ...STAFF_ROLES] as const;
export type Reader = (typeof READERS)[number];

/** Loads the real rules into an empty project that knows each reader. */
export function rulesEnvironment() {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const clients = new Map<string, unknown>();
  let environment: RulesTestEnvironment;

  const store = (documents: Record<string, object>) =>
    environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      await Promise.all(Object.entries(documents).map(([path, data]) => setDoc(doc(firestore, path), data)));
    });

  function as(reader: Reader, epoch = 0, hoursOld = 0) {
    const key = `${reader}:${epoch}:${hoursOld}`;
    const signedInAt = Math.floor(Date.now() / 1000 - hoursOld * 3600);
    if (!clients.has(key)) {
      const context =
        reader === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(reader, { epoch, auth_time: signedInAt });
      clients.set(key, context.firestore());
    }
    return clients.get(key) as Firestore;
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    await store({
      'users/owner': { role: 'investor', sessionEpoch: 0 },
      'users/investor': { role: 'investor', sessionEpoch: 0 },
      'users/borrower': { role: 'borrower', sessionEpoch: 0 },
      'staff/revoked': { roles: [] },
      ...Object.fromEntries(STAFF_ROLES.map((role) => [`staff/${role}`, { roles: [role] }])),
    });
  });
  afterAll(() => environment.cleanup());

  return { store, as };
}

export const isAllowed = (operation: () => Promise<unknown>) =>
  onceConnected(operation).then(
    () => true,
    (error) => {
      if (error.code === 'permission-denied') return false;
      throw error;
    },
  );
