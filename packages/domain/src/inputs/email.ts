/// <reference types="./punycode.d.ts" />
import punycode from 'punycode.js';
import * as z from 'zod';

/** A label that mixes alphabets is a slip of the keyboard, or a look-alike. */
const CYRILLIC_LABEL = /^(?!-)[\u0430-\u045f\d-]+$/;

const LOCAL_PART = String.raw`(?:[\w'+-]+\.)*[\w'+-]*[\w+-]`;
const DOMAIN = String.raw`(?:[a-z\d][a-z\d-]*\.)+(?:[a-z]{2,}|xn--[a-z\d-]+)`;
const asciiEmail = z.email({ pattern: new RegExp(`^${LOCAL_PART}@${DOMAIN}$`) }).max(254);

const withLabels = (email: string, rewrite: (label: string) => string): string =>
  email.replace(/@(.*)/, (_, domain: string) => `@${domain.split('.').map(rewrite).join('.')}`);

const encoded = (label: string): string => (CYRILLIC_LABEL.test(label) ? punycode.toASCII(label) : label);

function decoded(label: string): string {
  try {
    const readable = punycode.toUnicode(label);
    return encoded(readable) === label ? readable : label;
  } catch {
    // It starts with `xn--`, but is not Punycode.
    return label;
  }
}

/** An address as it is stored and mailed: in lower case, with a Cyrillic domain in Punycode. */
export const readEmail = (text: string): string | null =>
  asciiEmail.safeParse(withLabels(text.toLowerCase(), encoded)).data ?? null;

/** A stored address as its owner writes it: `ivan@почта.рф`. */
export const formatEmail = (email: string): string => withLabels(email, decoded);
