import { findReferences } from '../bank/reference';
import { identifierInput, isEmail } from '../inputs';
import { beginningsOf, cutText, wordsOf } from '../inputs/text';
import { shortCompanyName } from '../loans/shortName';
import type { Company, PersonProfile, User } from './model';
import { isProprietor, proprietorName } from './proprietor';
import { formatIdentifier } from './written';

const SHORTEST = { name: 2, email: 3, phone: 4 };
const LONGEST_KEY = 32;
const MOST_WORDS = 8;
const NATIONAL_DIGITS = 10;

const LABELLED_INN = /(?<!\p{L})(?:инн|inn)(?!\p{L})\D{0,20}((?:\d\s?){12}|(?:\d\s?){10})(?!\d)/iu;
const LABEL = /^\s*(?:(?:тел|телефон|tel|phone)(?=[\s.:][\s\d.:+()-]+$)|(?:почта|e-?mail):)[\s.:]*/iu;

const keyOf = (words: string[]): string => cutText(words.join(''), LONGEST_KEY);

const fromEach = (words: string[]): string[][] => words.map((_, start) => words.slice(start));

const beginnings = (readings: string[][], shortest: number): string[] =>
  readings
    .map(keyOf)
    .flatMap(beginningsOf)
    .filter((key) => key.length >= shortest);

const fromEachWord = (name: string): string[][] => fromEach(wordsOf(name).slice(0, MOST_WORDS));

/** The surname before or after the given name, the given name and patronymic, or their initials. */
function waysToName(fullName: string): string[][] {
  const [surname = [], ...rest] = fullName.split(' ').slice(0, MOST_WORDS).map(wordsOf);
  const initialsOf = (parts: string[][]): string[] => parts.map(([[letter = ''] = '']) => letter);
  const [given, withPatronymic] = [rest.slice(0, 1), rest.slice(0, 2)];
  const initials = initialsOf(withPatronymic);
  return [
    ...[given.flat(), withPatronymic.flat(), rest.flat(), initialsOf(given), initials].map((first) => [
      ...first,
      ...surname,
    ]),
    [...surname, ...initials],
    initialsOf([surname, ...withPatronymic]),
  ];
}

/** From any digit, and with 7 or 8 before the whole. */
function phoneReadings(phone: string): string[][] {
  const digits = [...phone.replace('+', '')];
  return [...fromEach(digits), ['8', ...digits.slice(-NATIONAL_DIGITS)]];
}

/** From each word or number. A mailbox often runs a name and a surname together, so its endings count too. */
function emailKeys(email: string): string[] {
  const shown = formatIdentifier(email);
  const mailbox = keyOf(wordsOf(shown.replace(/\d*@.*/, '')));
  return [
    ...beginnings(fromEachWord(shown.replace(/\d+/g, ' $& ')), SHORTEST.email),
    ...fromEach([...mailbox])
      .map(keyOf)
      .filter((key) => key.length >= SHORTEST.email),
  ];
}

/** Firestore matches whole values only, so a profile lists all that it can be found by. */
export function searchKeysOf(
  person: Pick<PersonProfile, 'fullName' | 'inn'> & Partial<Pick<User, 'phone' | 'email'>>,
  company: Pick<Company, 'name' | 'inn'> | null,
): string[] {
  const { fullName, phone, email } = person;
  // A spelt-out legal form would fill a key before the company's own name began.
  const companyName = shortCompanyName(company?.name ?? '');
  const ways = waysToName(fullName);
  const traded =
    company && isProprietor(company) ? ways.map((way) => wordsOf(proprietorName(way.join(' ')))) : [];
  const names = [...fromEachWord(fullName), ...ways, ...traded, ...fromEachWord(companyName)];
  return [
    ...new Set([
      person.inn,
      ...(company ? [company.inn] : []),
      ...beginnings(names, SHORTEST.name),
      ...(phone ? beginnings(phoneReadings(phone), SHORTEST.phone) : []),
      ...(email ? emailKeys(email) : []),
    ]),
  ];
}

const unlabelled = (text: string): string => LABELLED_INN.exec(text)?.[1] ?? text.replace(LABEL, '').trim();

/** The key to look for, from a name, an INN or part of a contact as typed. */
export const searchKey = (text: string): string => keyOf(wordsOf(shortCompanyName(unlabelled(text))));

export type ClientContact = readonly ['phone' | 'email' | 'reference', string];

/** The phone, e-mail or payment reference that a search names in full, if it names one. */
export function contactIn(text: string): ClientContact | null {
  const identifier = identifierInput.safeParse(text.replace(LABEL, '')).data;
  if (identifier) return [isEmail(identifier) ? 'email' : 'phone', identifier];
  const [reference] = findReferences(text);
  return reference ? ['reference', reference] : null;
}

/** A search as the beginning of a sign-in. That is all there is to a client who has sent no identity check. */
export function identifierBeginningIn(text: string): string | null {
  const typed = text.replace(LABEL, '').trim().toLowerCase();
  if (!/^[\s\d+()-]+$/.test(typed))
    return /^[\w.+@-]+$/.test(typed) && typed.length >= SHORTEST.email ? typed : null;
  const digits = typed.replace(/\D/g, '');
  if (digits.length < SHORTEST.phone) return null;
  return typed.startsWith('+') ? `+${digits}` : `+7${digits.replace(/^[78]/, '')}`;
}
