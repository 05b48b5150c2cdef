import { wordsOf } from '../inputs/text';

const LONGEST_KEYWORD = 12;

const keywordsOf = (text: string): string[] => wordsOf(text).map((word) => word.slice(0, LONGEST_KEYWORD));

/** Every beginning of every word of a borrower's name. */
export const positionKeywords = (companyName: string): string[] => [
  ...new Set(
    keywordsOf(companyName).flatMap((word) => [...word].map((_, index) => word.slice(0, index + 1))),
  ),
];

/** The one keyword to look up for typed text: its longest word. Null when it has none. */
export const positionKeyword = (typed: string): string | null =>
  keywordsOf(typed)
    .sort((a, b) => a.length - b.length)
    .at(-1) ?? null;
