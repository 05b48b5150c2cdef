import * as z from 'zod';
import { addMonths, type Day } from '../calendar';
import {
  blankAsNull,
  companyInnInput,
  dateInput,
  emailInput,
  fullNameInput,
  LONGEST_PAYEE,
  nameInput,
  ogrnInput,
  ogrnipInput,
  passportInput,
  personInnInput,
  phoneInput,
  problem,
  rublesBetweenInput,
  type Input,
  type Problem,
} from '../inputs';
import { bareNumber } from '../inputs/registry';
import { wordsOf } from '../inputs/text';
import { LOAN_LIMITS } from '../loans/limits';
import { shortCompanyName } from '../loans/shortName';
import type { Role, User } from './model';
import { isProprietor, proprietorName } from './proprietor';

const ADULT_AGE = 18;

export const isAdult = (birthDate: Day, today: Day): boolean =>
  birthDate < today && addMonths(birthDate, ADULT_AGE * 12) <= today;

const consent = z.boolean(problem('consent')).refine(Boolean, problem('consent'));

const companyInput = z.object({ name: nameInput, inn: companyInnInput, ogrn: ogrnInput });

const proprietorInput = z.object({ name: nameInput, inn: personInnInput, ogrn: ogrnipInput });

/** A company or a sole proprietor, told apart by the INN. */
const businessInput = z
  .object({ name: z.string(problem('required')), inn: bareNumber, ogrn: bareNumber })
  .transform((business) =>
    isProprietor(business)
      ? { ...business, kind: 'proprietor' as const }
      : { ...business, kind: 'company' as const },
  )
  .pipe(
    z.discriminatedUnion('kind', [
      companyInput.extend({ kind: z.literal('company') }),
      proprietorInput.extend({ kind: z.literal('proprietor') }),
    ]),
  );

/** What every identity check asks of the client, or of a company's representative. */
const applicantInput = z.object({
  fullName: fullNameInput,
  birthDate: dateInput,
  passport: passportInput,
  inn: personInnInput,
  phone: phoneInput,
  email: blankAsNull(emailInput),
  /** Asked of a person who invests. One who is not asked is a resident. */
  taxResident: z.boolean().nullish(),
  /** The law wants this consent given apart from any other document. */
  consentsToPersonalData: consent,
  acceptsRulesAndRisks: consent,
});

/** A borrower must name a business and an amount. An investor names a company to invest as one. */
export const kycInput = applicantInput.extend({
  company: businessInput.nullish(),
  requestedAmount: z.int().min(LOAN_LIMITS.amount.min).max(LOAN_LIMITS.amount.max).nullish(),
  /** A sole proprietor's consent to approved investors reading their name and numbers. */
  consentsToShowName: z.boolean().optional(),
});

/** The answer that stops a check from being a sole proprietor's, if any does. */
export function proprietorFault(
  role: Role,
  { company, fullName, inn, consentsToShowName }: z.output<typeof kycInput>,
): [field: string, problem: Problem] | null {
  const spelt = (name: string): string => wordsOf(shortCompanyName(name)).join();
  if (role !== 'borrower') return ['company.inn', 'proprietor-invests'];
  if (company?.inn !== inn) return ['company.inn', 'not-the-proprietor'];
  if (spelt(company.name) !== spelt(proprietorName(fullName))) return ['company.name', 'not-the-proprietor'];
  return consentsToShowName ? null : ['consentsToShowName', 'consent'];
}

/** The identity check as it is typed. */
export type IdentityAnswers = z.input<typeof applicantInput> & {
  kind: User['kind'];
  company?: z.input<typeof companyInput>;
  ogrnip?: string;
  consentsToShowName?: boolean;
  requestedAmount?: string;
};

/** Tells a proprietor who types their own number into a company's field where it belongs. */
const notProprietors = (theirs: Input<string>, input: Input<string>): Input<string> =>
  z
    .string()
    .refine((text) => !theirs.safeParse(text).success, problem('proprietor-number'))
    .pipe(input);

const LONGEST_PROPRIETOR = LONGEST_PAYEE - proprietorName('').length;

/** Reads only the answers that the role, and the kind of client, call for. */
export function identityForm(
  role: Role | null,
  today: Day,
): z.ZodType<z.input<typeof kycInput>, IdentityAnswers> {
  const person = applicantInput.extend({
    kind: z.literal('person'),
    birthDate: dateInput.refine((birthDate) => isAdult(birthDate, today), problem('under-age')),
  });
  if (role !== 'borrower')
    return z.discriminatedUnion('kind', [
      person,
      person.extend({ kind: z.literal('company'), company: companyInput }),
    ]);

  const borrower = person.extend({
    requestedAmount: rublesBetweenInput(LOAN_LIMITS.amount.min, LOAN_LIMITS.amount.max),
  });
  const company = borrower.extend({
    kind: z.literal('company'),
    company: companyInput.extend({
      inn: notProprietors(personInnInput, companyInnInput),
      ogrn: notProprietors(ogrnipInput, ogrnInput),
    }),
  });
  const proprietor = borrower.extend({
    kind: z.literal('proprietor'),
    fullName: fullNameInput.max(LONGEST_PROPRIETOR, problem('too-long', LONGEST_PROPRIETOR)),
    ogrnip: ogrnipInput,
    consentsToShowName: consent,
  });
  return z.discriminatedUnion('kind', [company, proprietor]).transform((answers) => {
    if (answers.kind === 'company') return answers;
    const { fullName, inn, ogrnip } = answers;
    return { ...answers, company: { name: proprietorName(fullName), inn, ogrn: ogrnip } };
  });
}
