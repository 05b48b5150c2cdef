import { z } from 'zod';
import { addMonths, type Day } from '../calendar';
import {
  blankAsNull,
  companyInnInput,
  dateInput,
  emailInput,
  fullNameInput,
  ogrnInput,
  passportInput,
  personInnInput,
  phoneInput,
  problem,
  textInput,
} from '../inputs';

const ADULT_AGE = 18;

export const isAdult = (birthDate: Day, today: Day): boolean =>
  birthDate < today && addMonths(birthDate, ADULT_AGE * 12) <= today;

const consent = z.boolean(problem('consent')).refine(Boolean, problem('consent'));

export const companyInput = z.object({ name: textInput(160), inn: companyInnInput, ogrn: ogrnInput });

/** What every identity check asks of the client, or of a company's representative. */
export const applicantInput = z.object({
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
