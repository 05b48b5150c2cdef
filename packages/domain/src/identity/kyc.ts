import * as z from 'zod';
import { addMonths, type Day } from '../calendar';
import {
  blankAsNull,
  companyInnInput,
  dateInput,
  emailInput,
  fullNameInput,
  nameInput,
  ogrnInput,
  passportInput,
  personInnInput,
  phoneInput,
  problem,
  rublesBetweenInput,
} from '../inputs';
import { LOAN_LIMITS } from '../loans/limits';
import type { Role, User } from './model';

const ADULT_AGE = 18;

export const isAdult = (birthDate: Day, today: Day): boolean =>
  birthDate < today && addMonths(birthDate, ADULT_AGE * 12) <= today;

const consent = z.boolean(problem('consent')).refine(Boolean, problem('consent'));

const companyInput = z.object({ name: nameInput, inn: companyInnInput, ogrn: ogrnInput });

/** What every identity check asks of the client, or of a company's representative. */
const applicantInput = z.object({
  fullName: fullNameInput,
  birthDate: dateInput,
  passport: passportInput,
  inn: personInnInput,
  phone: phoneInput,
  email: blankAsNull(emailInput),
  /** The law wants this consent given apart from any other document. */
  consentsToPersonalData: consent,
  acceptsRulesAndRisks: consent,
});

/** A borrower must name a company and an amount. An investor names a company to invest as one. */
export const kycInput = applicantInput.extend({
  company: companyInput.nullish(),
  requestedAmount: z.int().min(LOAN_LIMITS.amount.min).max(LOAN_LIMITS.amount.max).nullish(),
});

/** The identity check as it is typed. */
export type IdentityAnswers = z.input<typeof applicantInput> & {
  kind: User['kind'];
  company?: z.input<typeof companyInput>;
  requestedAmount?: string;
};

/** Reads only the answers that the role, and the choice of person or company, call for. */
export function identityForm(
  role: Role | null,
  today: Day,
): z.ZodType<z.input<typeof kycInput>, IdentityAnswers> {
  const person = applicantInput.extend({
    kind: z.literal('person'),
    birthDate: dateInput.refine((birthDate) => isAdult(birthDate, today), problem('under-age')),
  });
  const company = person.extend({ kind: z.literal('company'), company: companyInput });
  return role === 'borrower'
    ? company.extend({ requestedAmount: rublesBetweenInput(LOAN_LIMITS.amount.min, LOAN_LIMITS.amount.max) })
    : z.discriminatedUnion('kind', [person, company]);
}
