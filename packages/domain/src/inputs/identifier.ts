import { readEmail } from './email';
import { readInput } from './text';

const MOBILE = /^(?:\+?7|8)?(9\d{9})$/;

function readPhone(text: string): string | null {
  const digits = MOBILE.exec(text.replace(/[ ().\u2010-\u2015\u2212-]/g, ''))?.[1];
  return digits ? `+7${digits}` : null;
}

export const isEmail = (identifier: string): boolean => identifier.includes('@');

/** A Russian mobile number as typed, to `+79000001234`. */
export const phoneInput = readInput(readPhone, 'phone');

export const emailInput = readInput(readEmail, 'email');

/** What a person signs in with: a phone or an e-mail. */
export const identifierInput = readInput(
  (text) => (isEmail(text) ? readEmail(text) : readPhone(text)),
  'identifier',
);
