import { Refused, SECOND, type CollectionName } from '@lepta/domain';
import { explain, Unanswered } from './failure';
import type { FirebaseConnection } from './firebase';

const LONGEST_WAIT = 15 * SECOND;

type Value = string | number | boolean;

/** Sets these fields of a document, and leaves its others as they are. */
export interface Change {
  collection: CollectionName;
  id: string;
  fields: Record<string, Value>;
  /** Otherwise the document has to exist. */
  mayCreate?: true;
}

const encode = (value: Value): object =>
  typeof value === 'boolean'
    ? { booleanValue: value }
    : typeof value === 'string'
      ? { stringValue: value }
      : { integerValue: String(value) };

const toWrite = (root: string, { collection, id, fields, mayCreate }: Change): object => ({
  update: {
    name: `${root}/${collection}/${id}`,
    fields: Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, encode(value)])),
  },
  updateMask: { fieldPaths: Object.keys(fields) },
  ...(!mayCreate && { currentDocument: { exists: true } }),
});

async function post(firebase: FirebaseConnection, changes: Change[], signal: AbortSignal): Promise<void> {
  const { auth, firestoreUrl } = firebase;
  // The phone opens on its saved copy, before the sign-in has been read.
  await auth.authStateReady();
  const token = await auth.currentUser?.getIdToken().catch(explain);
  if (!token) throw new Refused({ reason: 'signed-out' });

  const root = `projects/${auth.app.options.projectId}/databases/(default)/documents`;
  const { ok, status } = await fetch(`${firestoreUrl}/v1/${root}:commit`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ writes: changes.map((change) => toWrite(root, change)) }),
    signal,
  }).catch((error: unknown) => {
    throw new Unanswered('unreachable', error);
  });
  if (status >= 500) throw new Unanswered('unreachable');
  if (status === 403) throw new Refused({ reason: 'forbidden' });
  if (!ok) throw new Error(`Firestore answered a write with status ${status}`);
}

/**
 * Writes now or fails, under the security rules, through Firestore's REST API. The SDK cannot: it keeps a plain
 * write for later, and a transaction whose commit hangs holds up all its reads and listeners for good.
 */
export const commit = (firebase: FirebaseConnection, changes: Change[]): Promise<void> =>
  new Promise((resolve, reject) => {
    const request = new AbortController();
    const deadline = setTimeout(() => {
      request.abort();
      reject(new Unanswered('unreachable'));
    }, LONGEST_WAIT);
    void post(firebase, changes, request.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(deadline));
  });
