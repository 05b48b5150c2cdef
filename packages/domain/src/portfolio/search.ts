import { beginningsOf, cutText, wordsOf } from '../inputs/text';
import { shortCompanyName } from '../loans/shortName';
import type { Position } from './model';

const LONGEST_KEYWORD = 12;

/** The distinct words of a name or of a search. A name is found when it has every one that was typed. */
export const keywordsOf = (text: string): string[] => [
  ...new Set(wordsOf(text).map((word) => cutText(word, LONGEST_KEYWORD))),
];

/** Every beginning of every word of a borrower's name, in full and as lists abbreviate it. */
export const positionKeywords = (companyName: string): Position['keywords'] =>
  Object.fromEntries(
    keywordsOf(`${companyName} ${shortCompanyName(companyName)}`)
      .flatMap(beginningsOf)
      .map((keyword) => [keyword, true]),
  );

export function isFoundBy(companyName: string, typed: readonly string[]): boolean {
  const keywords = positionKeywords(companyName);
  return typed.every((keyword) => keywords[keyword] === true);
}
