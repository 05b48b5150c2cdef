import * as z from 'zod';
import { problem, type Problem } from './problems';

/** A schema from what a person typed to the stored value. */
export type Input<Value> = z.ZodType<Value, string>;

/** Text may be so many times its limit before it is folded, for padding and decomposed letters. */
const SLACK = 4;
const LONGEST_NAME = 300;

/**
 * Normalising takes the square of the length of a run of combining marks. No language has more than 30 in a
 * row (Unicode's UAX #15), so the rest are dropped, as is whatever lies far past `longest`.
 */
const normalised = (text: string, longest: number): string =>
  text
    .slice(0, longest * SLACK)
    .replace(/(\p{M}{30})\p{M}+/gu, '$1')
    .normalize();

/** One line: invisible marks and half letters go, and each run of spaces, breaks and controls is one space. */
export const foldText = (text: string, longest: number): string =>
  normalised(text, longest)
    .replace(/[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** At most `length` UTF-16 units. Half a letter cannot be stored, so one that does not fit whole is left out. */
export const cutText = (text: string, length: number): string =>
  text.slice(0, length).replace(/\p{Cs}/gu, '');

/** Each run of whole letters that a word starts with, shortest first. */
export const beginningsOf = (word: string): string[] =>
  [...word].map((_, last, letters) => letters.slice(0, last + 1).join(''));

/** Text as it is compared: in lower case, with `ё` as `е`. */
export const foldCase = (text: string): string => text.toLowerCase().replaceAll('ё', 'е');

/** A name's words as they are compared. */
export const wordsOf = (text: string): string[] =>
  foldCase(normalised(text, LONGEST_NAME)).match(/[\p{L}\d]+/gu) ?? [];

const foldedInput = (max: number, fold: (text: string) => string): z.ZodString =>
  z
    .string(problem('required'))
    .refine((text) => text.length <= max * SLACK, { error: problem('too-long', max), abort: true })
    .overwrite(fold)
    .max(max, problem('too-long', max));

export const textInput = (max: number, mend = (text: string): string => text): z.ZodString =>
  foldedInput(max, (text) => mend(foldText(text, max))).min(1, problem('required'));

/** Text that keeps its lines, with at most one blank line in a row. It may be empty. */
export const linesInput = (max: number): z.ZodString =>
  foldedInput(max, (text) =>
    text
      .split('\n')
      .map((line) => foldText(line, max))
      .join('\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim(),
  );

/** The reason that staff give for a decision. */
export const causeInput = textInput(500);

/** Short text that `read` turns into its stored form, or refuses with null. */
export const readInput = (read: (text: string) => string | null, unreadable: Problem): Input<string> =>
  textInput(254)
    .transform(read)
    .pipe(z.string(problem(unreadable)));

/** The same input, where leaving it blank gives null. */
export const blankAsNull = <Value>(input: Input<Value>): z.ZodType<Value | null, string | null | undefined> =>
  z
    .string()
    .nullish()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(input.nullable());
