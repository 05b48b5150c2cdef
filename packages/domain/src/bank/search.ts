import { signedRublesInput } from '../inputs';
import { beginningsOf, cutText, wordsOf } from '../inputs/text';
import { shortCompanyName } from '../loans/shortName';
import type { Kopecks } from '../money';
import { plainNumber } from './contract';
import type { BankPayment, Payee, Payout } from './model';
import { findReferences } from './reference';

// Each key is an index entry, and a commit records 200 payments. These keep a record under 200 keys.
const MOST_WORDS = 8;
const LONGEST_WORD = 10;
const SHORTEST_BEGINNING = 3;

const LEGAL_FORMS = new Set(['ооо', 'ао', 'пао', 'зао', 'оао', 'нао', 'ип']);
const LABEL = /^(?:(?:инн|inn|сч[её]т|р\/с|п\/п|no?|№|#)[\s.:]*)+(?=\d)/i;

/** Initials and legal forms are written in too many ways to look for. */
const tellingWords = (name: string): string[] =>
  wordsOf(shortCompanyName(name))
    .filter((word) => word.length > 1 && !LEGAL_FORMS.has(word))
    .slice(0, MOST_WORDS)
    .map((word) => cutText(word, LONGEST_WORD));

const inAnyOrder = (words: (string | undefined)[]): string => words.filter(Boolean).sort().join(' ');

/** Each word and its beginnings, and any two or three words that stand together. */
const nameKeys = (name: string): string[] =>
  tellingWords(name).flatMap((word, at, words) => [
    word,
    ...beginningsOf(word).slice(SHORTEST_BEGINNING - 1),
    inAnyOrder([word, words[at + 1]]),
    inAnyOrder([word, words[at + 2]]),
    inAnyOrder(words.slice(at, at + 3)),
  ]);

/** Whole rubles read as a number does, so `500` finds both the sum and the document. */
const sumKey = (amount: Kopecks): string => String(Math.abs(amount) / 100);

function keysOf(party: Payee, amount: Kopecks, number: string, others: string[]): string[] {
  const numbers = [party.inn, party.account, number].map(plainNumber);
  return [...new Set([sumKey(amount), ...numbers, ...nameKeys(party.name), ...others])].filter(Boolean);
}

/** Firestore matches whole values only, so a payment lists all that it can be found by. */
export function paymentKeys(payment: Omit<BankPayment, 'searchKeys'>): string[] {
  const { counterparty, amount, number, purpose, target, cause } = payment;
  const client = target && !cause ? nameKeys(target.name) : [];
  return keysOf(counterparty, amount, number, [...findReferences(purpose), ...client]);
}

export const payoutKeys = (
  payout: Pick<Payout, 'payee' | 'amount' | 'reference' | 'orderNumber'>,
): string[] => keysOf(payout.payee, payout.amount, String(payout.orderNumber ?? ''), [payout.reference]);

/** The key to look for, from a reference, sum, number, INN, account or name as typed. Empty for a blank. */
export function transferKey(typed: string): string {
  const [reference] = findReferences(typed);
  if (reference) return reference;
  const text = typed
    .trim()
    .replace(LABEL, '')
    .replace(/^\+\s*/, '');
  const amount = signedRublesInput.safeParse(text).data;
  if (amount !== undefined) return sumKey(amount);
  if (/^\d\P{L}*$/u.test(text)) return plainNumber(text.replace(/\s/g, ''));
  return inAnyOrder(tellingWords(text).slice(0, 3)) || cutText(text, LONGEST_WORD);
}
