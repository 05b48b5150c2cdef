import type { Instant } from '@lepta/domain';
import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

/** A running clock that can be set. It is kept in Firestore, where every process of the stack sees it. */
export class DevClock {
  private readonly document: DocumentReference;

  constructor(firestore: Firestore) {
    this.document = firestore.doc('dev/clock');
  }

  /** Milliseconds ahead of the real time. */
  async ahead(): Promise<number> {
    return (await this.document.get()).get('ahead') ?? 0;
  }

  async now(): Promise<Instant> {
    return (await this.ahead()) + Date.now();
  }

  async set(now: Instant): Promise<void> {
    await this.document.set({ ahead: now - Date.now() });
  }

  async advance(by: number): Promise<void> {
    await this.document.set({ ahead: FieldValue.increment(by) }, { merge: true });
  }
}
