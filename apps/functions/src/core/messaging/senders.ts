import { isEmail, type Language } from '@lepta/domain';

/** Always plain text, so nothing that a user typed can become markup. */
export interface Message {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  send(message: Message): Promise<void>;
}

export interface SmsSender {
  send(message: Pick<Message, 'to' | 'text'>): Promise<void>;
}

export type Localised = Record<Language, string>;

export const deliver = (senders: { email: EmailSender; sms: SmsSender }, message: Message): Promise<void> =>
  isEmail(message.to) ? senders.email.send(message) : senders.sms.send(message);
