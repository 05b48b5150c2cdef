import type { Day, Month } from '../calendar';
import type { Company } from '../identity/model';
import type { Industry, Region } from '../loans/declared';
import type { PublishedLoan } from '../loans/model';
import type { Kopecks } from '../money';

/** A business is one INN across its accounts, and goes by the id of the first. */
export const businessIdOf = ({ id, firstAccountId }: Pick<Company, 'id' | 'firstAccountId'>): string =>
  firstAccountId ?? id;

/** How a loan's installments have been paid. It changes only when the loan does, not as days pass. */
export interface Conduct {
  /** Paid by their pay-by day. */
  onTime: number;
  /** Paid after it, or past it when a restructuring replaced them. */
  late: number;
  /** The longest delay among those, in days from the pay-by day. */
  worstDelay: number;
  /** Oldest first. */
  unpaid: { dueDate: Day; payBy: Day }[];
}

type LoanFacts = 'id' | 'status' | 'amount' | 'rate' | 'rating' | 'termMonths' | 'publishedAt' | 'issuedAt';

/** A published loan, as its borrower's record keeps it. */
export interface RecordedLoan extends Pick<PublishedLoan, LoanFacts | 'principalOutstanding'>, Conduct {
  restructured: boolean;
  /** It stays so when the default has been repaid. */
  defaulted: boolean;
}

/** A loan that its borrower's record lacks is not known to be spotless. */
export const isSpotless = (loan: RecordedLoan | undefined): boolean =>
  loan?.status === 'active' && loan.late === 0 && !loan.restructured && !loan.defaulted;

/** Operating inflow and outflow by the borrower's own bank statements. No customer is named. */
export interface Turnover {
  suppliedOn: Day;
  /** Whole months only, oldest first. */
  months: { month: Month; inflow: Kopecks; outflow: Kopecks }[];
}

/** The borrower's page, from its first published loan on. Approved investors, staff and its owner read it. */
export interface Business {
  id: string;
  /** The account that had the latest loan published. */
  ownerId: string;
  kind: 'company' | 'proprietor';
  name: string;
  inn: string;
  ogrn: string;
  /** When the latest loan was published, which last changed all but `loans`. */
  describedOn: Day;
  industry: Industry | null;
  region: Region | null;
  yearsInBusiness: number;
  turnover: Turnover | null;
  /** By loan id. */
  loans: Record<string, RecordedLoan>;
}

/** What a card says of a borrower. By business id. It names nobody, so any investor reads it. */
export interface BusinessMarks {
  id: string;
  /** Each issued loan, by its id, with the pay-by day of its oldest unpaid installment. */
  loans: Record<string, { status: RecordedLoan['status']; payBy: Day | null }>;
}
