import type { Company } from './model';

const LEGAL_FORM = 'ИП ';

/** A sole proprietor trades under their own INN, which is longer than a company's. */
export const isProprietor = ({ inn }: Pick<Company, 'inn'>): boolean => inn.length === 12;

export const proprietorName = (fullName: string): string => LEGAL_FORM + fullName;

/** A proprietor's name is personal data. This is their `companyName` where an unapproved investor can read it. */
export const SOLE_PROPRIETOR = 'Индивидуальный предприниматель';

/** A borrower's name as loans and offers hold it. */
export const publicName = (name: string): string => (name.startsWith(LEGAL_FORM) ? SOLE_PROPRIETOR : name);

export const isNameWithheld = ({ companyName }: { companyName: string }): boolean =>
  companyName === SOLE_PROPRIETOR;
