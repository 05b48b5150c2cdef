import { foldCase, isProprietor, refuse, type Company } from '@lepta/domain';

/** The endings that a Russian surname takes in any case. */
const ENDING = '(?:ого|его|ому|ему|[оеиы][йм]|ая|ую|[аяуюеыиьй])?';

/** Unlike `wordsOf`, it reads a text of any length, and finds a surname that a digit touches. */
const lettersOf = (text: string): string[] => foldCase(text).match(/\p{L}+/gu) ?? [];

export function namesProprietor(
  text: string,
  { name, inn, ogrn }: Pick<Company, 'name' | 'inn' | 'ogrn'>,
): boolean {
  const [, surname = ''] = name.split(' ');
  const forms = lettersOf(surname).map((part) =>
    part.length > 3 ? part.replace(new RegExp(`(?<=...)${ENDING}$`), '') + ENDING : part,
  );
  const declined = new RegExp(`^(?:${forms.join('|')})$`);
  const digits = text.replace(/[\s-]/g, '');
  return lettersOf(text).some((word) => declined.test(word)) || digits.includes(inn) || digits.includes(ogrn);
}

/** Any investor reads a loan's purpose and collateral, so neither may hold a proprietor's surname or numbers. */
export function requireAnonymous(text: string | null | undefined, company: Company): void {
  if (text && isProprietor(company) && namesProprietor(text, company)) refuse({ reason: 'names-proprietor' });
}
