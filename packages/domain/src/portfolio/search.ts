import { beginningsOf, cutText, wordsOf } from '../inputs/text';

const LONGEST_KEYWORD = 12;

const keywordsOf = (text: string): string[] => wordsOf(text).map((word) => cutText(word, LONGEST_KEYWORD));

/** Every beginning of every word of a borrower's name. */
export const positionKeywords = (companyName: string): string[] => [
  ...new Set(keywordsOf(companyName).flatMap(beginningsOf)),
];

/** The one keyword to look up for typed text: its longest word. Null when it has none. */
export const positionKeyword = (typed: string): string | null =>
  keywordsOf(typed)
    .sort((a, b) => a.length - b.length)
    .at(-1) ?? null;
