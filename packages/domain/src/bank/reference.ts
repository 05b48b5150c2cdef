import { sum } from '../money';
import type { PaymentReference } from './model';

/** K, M and T look and sound the same in Latin and Cyrillic, so either keyboard types them. */
const PREFIXES: Record<PaymentReference['kind'], string> = { investor: 'KM', loan: 'TK', payout: 'MT' };

export const REFERENCE_DIGITS = 8;

const LOOK_ALIKES: Record<string, string> = { К: 'K', М: 'M', Т: 'T', О: '0', O: '0', З: '3' };
const GAP = '[^\\p{L}\\d]{0,4}';
const AS_TYPED = new RegExp(
  `(?=([KMTКМТ]${GAP}[KMTКМТ](?:${GAP}[\\dOОЗ]){${REFERENCE_DIGITS}})(?!\\d))`,
  'gu',
);

/** Weights by place, modulo 11: one wrong digit, or any two swapped, never passes. */
export const hasCheckDigit = (digits: string): boolean =>
  sum(Array.from(digits, (digit, place) => Number(digit) * (place + 1))) % 11 === 0;

const written = (prefix: string, digits: string): string =>
  `${prefix}-${digits.slice(0, 4)}-${digits.slice(4)}`;

/** `KM-1234-5678`. */
export const formatReference = (kind: PaymentReference['kind'], digits: string): string =>
  written(PREFIXES[kind], digits);

/** The well-formed references in a text, whatever their letter case, spacing and alphabet. */
export function findReferences(text: string): string[] {
  const found = Array.from(text.toUpperCase().matchAll(AS_TYPED)).flatMap(([, typed = '']) => {
    const bare = typed.replace(/[^KMT\d]/g, (sign) => LOOK_ALIKES[sign] ?? '');
    const [prefix, digits] = [bare.slice(0, 2), bare.slice(2)];
    return Object.values(PREFIXES).includes(prefix) && hasCheckDigit(digits) ? written(prefix, digits) : [];
  });
  return [...new Set(found)];
}
