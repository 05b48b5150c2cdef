import type * as z from 'zod';
import { mendName, mendSigns, mixesAlphabets, UNPRINTABLE, UNWRITABLE } from './letters';
import { problem, type Problem } from './problems';
import { textInput } from './text';

/** The problem carries the code point of the first such character. */
const without = (input: z.ZodString, characters: RegExp, wrong: Problem): z.ZodString =>
  input.superRefine((text, context) => {
    const found = text.match(characters)?.[0].codePointAt(0);
    if (found) context.addIssue({ code: 'custom', message: problem(wrong, found) });
  });

/** Text that a contract quotes. */
export const printedTextInput = (max: number): z.ZodString =>
  without(textInput(max, mendSigns), UNPRINTABLE, 'unprintable');

/** What a payment order has room for. */
export const LONGEST_PAYEE = 160;

/** It goes into payment orders as it is. Every name in the BIK directory passes, even one that mixes alphabets. */
export const bankNameInput = without(textInput(LONGEST_PAYEE, mendName), UNWRITABLE, 'unwritable');

/** A client's or the operator's name, for PDFs and payment orders. */
export const nameInput = bankNameInput.refine((name) => !mixesAlphabets(name), problem('mixed-alphabets'));

const NAME_WORD = String.raw`\p{L}[\p{L}'’.–—-]*`;

/** At least a family name and a given name. */
export const fullNameInput = nameInput.regex(
  new RegExp(`^${NAME_WORD}( ${NAME_WORD})+$`, 'u'),
  problem('full-name'),
);
