import { identifierInput } from '@lepta/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { codeIn } from '../driver/platform';

const SHOWN = 50;

export interface InboxMessage {
  to: string;
  text: string;
  code: string | null;
}

/** Every e-mail and SMS that the stack has sent. It is also the stand-in for the SMS gateway. */
export class Inbox {
  private readonly messages: CollectionReference;

  constructor(firestore: Firestore) {
    this.messages = firestore.collection('devInbox');
  }

  async send({ to, text }: Pick<InboxMessage, 'to' | 'text'>): Promise<void> {
    // The mail server decodes a Cyrillic domain, which an identifier holds in Punycode.
    await this.messages.add({
      to: identifierInput.catch(to).parse(to),
      text,
      code: codeIn(text),
      receivedAt: Date.now(),
    });
  }

  /** Newest first. */
  async read(to?: string): Promise<InboxMessage[]> {
    const addressed = to ? this.messages.where('to', '==', to) : this.messages;
    const { docs } = await addressed
      .orderBy('receivedAt', 'desc')
      .select('to', 'text', 'code')
      .limit(SHOWN)
      .get();
    return docs.map((document) => document.data() as InboxMessage);
  }
}
