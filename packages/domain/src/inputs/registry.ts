import type { z } from 'zod';
import { innControlDigit, ogrnControlDigit, ogrnipControlDigit } from './controlDigits';
import { problem, type Problem } from './problems';
import { textInput } from './text';

const LABEL = /серия|номер|инн|огрн(?: ?ип)?|кпп|бик|[рк]\/с|:/gi;

/** An official number without the label, spaces, dots, dashes and `№` that people write it with. */
export const bareNumber = textInput(60).overwrite((text) =>
  text.replace(LABEL, '').replace(/[ .№\u2010-\u2015\u2212-]/g, ''),
);

/** Exactly so many digits, not all of them zeros. */
export const digitsInput = (length: number, wrong: Problem, base = bareNumber): z.ZodString =>
  base.regex(new RegExp(`^\\d{${length}}$`), problem('digits', length)).regex(/[1-9]/, problem(wrong));

const innHoldsAt = (inn: string, place: number): boolean =>
  inn[place] === innControlDigit(inn.slice(0, place));

/** Series and number together: `45 00 000123` to `4500000123`. */
export const passportInput = digitsInput(10, 'passport');

export const personInnInput = digitsInput(12, 'inn').refine(
  (inn) => innHoldsAt(inn, 10) && innHoldsAt(inn, 11),
  problem('inn'),
);

export const companyInnInput = digitsInput(10, 'inn').refine((inn) => innHoldsAt(inn, 9), problem('inn'));

/** A register extract also shows the numbers of later records, which have the same length and control digit. */
export const ogrnInput = digitsInput(13, 'ogrn')
  .refine(
    (ogrn) => !ogrn.startsWith('0') && ogrn.endsWith(ogrnControlDigit(ogrn.slice(0, 12))),
    problem('ogrn'),
  )
  .regex(/^[15]/, problem('record-number'));

/** A sole proprietor's OGRN. The numbers of their later records start with 4. */
export const ogrnipInput = digitsInput(15, 'ogrnip')
  .refine((ogrnip) => ogrnip.endsWith(ogrnipControlDigit(ogrnip.slice(0, 14))), problem('ogrnip'))
  .regex(/^3/, problem('not-ogrnip'));

export const kppInput = bareNumber.toUpperCase().regex(/^\d{4}[\dA-Z]{2}\d{3}$/, problem('kpp'));
