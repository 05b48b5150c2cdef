import { createRequire } from 'node:module';
import { inBankSpelling, UNPRINTABLE, UNWRITABLE } from '@lepta/domain';
import type * as AnyAscii from 'any-ascii';

// Forms refuse such characters, but statements and the names that earlier releases stored may hold any.
// The tables are large, so this module is loaded on demand, and they stay out of the bundle that every start parses.

const { default: anyAscii } = createRequire(import.meta.filename)('any-ascii') as typeof AnyAscii;

const inLatin = (character: string): string => anyAscii(character).replaceAll('?', '');

/** The text in characters that a payment order can hold. A bank takes `?` for a letter that was lost. */
export const writable = (text: string): string =>
  inBankSpelling(text).replaceAll('?', '').replace(UNWRITABLE, inLatin);

/** Plain data with each of its texts in characters that the typeface of the PDFs has. */
export const printable = <Content>(content: Content): Content =>
  JSON.parse(JSON.stringify(content), (_, value: unknown) =>
    typeof value === 'string' ? value.replace(UNPRINTABLE, inLatin) : value,
  ) as Content;
