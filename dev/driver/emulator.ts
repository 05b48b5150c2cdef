import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { connect, type Connection } from '@lepta/functions';
import { Firestore } from 'firebase-admin/firestore';

export interface EmulatedDatabase {
  projectId: string;
  connection: Connection;
  /** Deletes every document. */
  clear(): Promise<void>;
  close(): Promise<void>;
}

/** A project on the running Firestore emulator: a new, empty one unless it is named. */
export function openDatabase(projectId: string = `demo-${randomUUID().slice(0, 13)}`): EmulatedDatabase {
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  assert(host, 'FIRESTORE_EMULATOR_HOST is not set: start this through an npm script.');
  process.env.METADATA_SERVER_DETECTION = 'none';
  const firestore = new Firestore({ projectId });
  return {
    projectId,
    connection: connect(firestore),
    async clear() {
      await fetch(`http://${host}/emulator/v1/projects/${projectId}/databases/(default)/documents`, {
        method: 'DELETE',
      });
    },
    close: () => firestore.terminate(),
  };
}
