import * as z from 'zod';
import { MAX_AMOUNT, type Kopecks, type Percent } from '../money';
import { problem, type Problem } from './problems';
import { textInput, type Input } from './text';

const RUBLE_SIGN = /^₽ ?| ?(?:₽|р\.?|руб(?:\.|л[ья]|лей)?|rur|rub(?:les?)?)$/i;
const PERCENT_SIGN = / ?%$/;
const MINUS = /^[\u2212\u2013-] ?/;

/** Digits, bare or in threes under one separator, then a fraction after a mark that is not that separator. */
const DECIMAL = /^(\d+|(?=[.,]\d)|[1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;
/** Fifteen thousand to an English reader, and fifteen to a Russian one. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** A kind of number: the unit that may stand beside it, and what is wrong with `95.555` and with `95.5555`. */
interface Kind {
  unit?: RegExp;
  threeDecimals: Problem;
  longFraction: Problem;
}

// Only money runs into thousands.
const MONEY: Kind = {
  unit: RUBLE_SIGN,
  threeDecimals: 'ambiguous-number',
  longFraction: 'too-many-decimals',
};
const PERCENT: Kind = {
  unit: PERCENT_SIGN,
  threeDecimals: 'too-many-decimals',
  longFraction: 'too-many-decimals',
};
const WHOLE: Kind = { threeDecimals: 'not-whole', longFraction: 'not-whole' };

/** Reads a decimal as a whole number of hundredths, so that no float is ever rounded. */
function readHundredths(text: string, { threeDecimals, longFraction }: Kind): number | Problem {
  const unsigned = text.replace(MINUS, '');
  if (AMBIGUOUS.test(unsigned)) return threeDecimals;
  const [, whole, separator, mark, fraction = ''] = DECIMAL.exec(unsigned) ?? [];
  if (whole === undefined || (mark && mark === separator)) return 'not-a-number';
  if (fraction.length > 2) return longFraction;
  const size = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  if (size > MAX_AMOUNT) return 'too-large';
  return size > 0 && unsigned !== text ? -size : size;
}

const hundredths = (kind: Kind): Input<number> =>
  textInput(40).transform((text, context) => {
    const read = readHundredths(kind.unit ? text.replace(kind.unit, '') : text, kind);
    if (typeof read === 'number') return read;
    context.addIssue({ code: 'custom', message: problem(read) });
    return z.NEVER;
  });

/** Rubles as typed, to kopecks, where a loss has a minus. */
export const signedRublesInput: Input<Kopecks> = hundredths(MONEY);

export const rublesOrZeroInput = signedRublesInput.refine((amount) => amount >= 0, problem('negative'));

/** A positive sum as typed (`1 000,50`, `1000.5 ₽`), to kopecks. */
export const rublesInput = signedRublesInput.refine((amount) => amount > 0, problem('not-positive'));

export const rublesBetweenInput = (min: Kopecks, max: Kopecks): Input<Kopecks> =>
  signedRublesInput.refine(
    (amount) => amount >= min && amount <= max,
    problem('amount-out-of-range', min, max),
  );

const between = (min: number, max: number): z.ZodNumber =>
  z.number().refine((value) => value >= min && value <= max, problem('out-of-range', min, max));

export const percentInput = (min: Percent, max: Percent): Input<Percent> =>
  hundredths(PERCENT)
    .transform((value) => value / 100)
    .pipe(between(min, max));

export const wholeInput = (min: number, max: number): Input<number> =>
  hundredths(WHOLE)
    .transform((value) => value / 100)
    .refine(Number.isInteger, problem('not-whole'))
    .pipe(between(min, max));
