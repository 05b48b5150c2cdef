import { z } from 'zod';

const typed = z.string().max(254, 'too-long').trim().min(1, 'required');

const MOBILE = /^(?:\+?7|8)?(9\d{9})$/;

function readPhone(text: string): string | null {
  const digits = MOBILE.exec(text.replace(/[\s().\u2010-\u2015\u2212\u200e\u202a-\u202d-]/g, ''))?.[1];
  return digits ? `+7${digits}` : null;
}

const readEmail = (text: string): string | null => z.email().safeParse(text.toLowerCase()).data ?? null;

const reading = (read: (text: string) => string | null, problem: string): z.ZodType<string, string> =>
  typed.transform(read).pipe(z.string(problem));

export const isEmail = (identifier: string): boolean => identifier.includes('@');

/** A Russian mobile number as typed, to `+79000001234`. */
export const phoneInput = reading(readPhone, 'phone');

export const emailInput = reading(readEmail, 'email');

/** What a person signs in with: a phone or an e-mail. */
export const identifierInput = reading(
  (text) => (isEmail(text) ? readEmail(text) : readPhone(text)),
  'identifier',
);
