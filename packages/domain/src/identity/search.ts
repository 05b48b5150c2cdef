import { findReferences } from '../bank/reference';
import { identifierInput, isEmail } from '../inputs';
import { beginningsOf, cutText, wordsOf } from '../inputs/text';
import type { Company, PersonProfile } from './model';

const SHORTEST_KEY = 2;
const LONGEST_KEY = 24;
const MOST_WORDS = 8;

const keyOf = (words: string[]): string => cutText(words.join(''), LONGEST_KEY);

/** Every beginning of a name, read from each of its words, and with the given name first. */
function nameKeys(name: string): string[] {
  const words = wordsOf(name).slice(0, MOST_WORDS);
  return [...words.map((_, start) => words.slice(start)), words.slice(0, 2).reverse()]
    .map(keyOf)
    .flatMap(beginningsOf)
    .filter((key) => key.length >= SHORTEST_KEY);
}

/** Firestore matches whole values only, so a profile lists all that it can be found by. */
export function searchKeysOf(
  person: Pick<PersonProfile, 'fullName' | 'inn'>,
  company: Pick<Company, 'name' | 'inn'> | null,
): string[] {
  const keys = [person.inn, ...nameKeys(person.fullName)];
  return [...new Set(company ? [...keys, company.inn, ...nameKeys(company.name)] : keys)];
}

/** The key to look for, from a name or INN as typed. */
export const searchKey = (text: string): string => keyOf(wordsOf(text));

export type ClientContact = readonly ['phone' | 'email' | 'reference', string];

/** The phone, e-mail or payment reference that a search names, if it names one. */
export function contactIn(text: string): ClientContact | null {
  const identifier = identifierInput.safeParse(text).data;
  if (identifier) return [isEmail(identifier) ? 'email' : 'phone', identifier];
  const [reference] = findReferences(text);
  return reference ? ['reference', reference] : null;
}
