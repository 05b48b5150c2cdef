import type { BankDetails } from '../bank/model';
import type { Day, Instant } from '../calendar';
import type { Kopecks, Percent } from '../money';
import type { Servicing } from '../servicing/model';
import type { Declared } from './declared';

export const RATINGS = ['AAA', 'AA', 'A', 'BBB', 'BB', 'B', 'CCC', 'CC', 'C', 'D'] as const;
export type Rating = (typeof RATINGS)[number];

export const MACRO_RATINGS = ['A', 'B', 'C', 'D'] as const;
export type MacroRating = (typeof MACRO_RATINGS)[number];

export const macroOf = (rating: Rating): MacroRating => rating.charAt(0) as MacroRating;

export const SCHEDULE_TYPES = ['annuity', 'equalPrincipal', 'bullet'] as const;
export type ScheduleType = (typeof SCHEDULE_TYPES)[number];

export const LOAN_STATUSES = [
  'draft',
  'review',
  'rejected',
  'fundraising',
  'funded',
  'active',
  'overdue',
  'default',
  'repaid',
  'cancelled',
] as const;
export type LoanStatus = (typeof LOAN_STATUSES)[number];

interface Financials {
  annualRevenue: Kopecks;
  annualProfit: Kopecks;
  debt: Kopecks;
  yearsInBusiness: number;
}

/** Investors read it once it is published, so it carries no personal data. */
export interface Loan {
  id: string;
  companyId: string;
  borrowerId: string;
  businessId: string;
  companyName: string;
  /** With the term: as asked, until staff offer another. */
  amount: Kopecks;
  termMonths: number;
  purpose: string;
  status: LoanStatus;
  rate: Percent | null;
  rating: Rating | null;
  macroRating: MacroRating | null;
  scheduleType: ScheduleType | null;
  collateralNote: string | null;
  financials: Financials | null;
  /** The origination fee that the borrower accepted. */
  fee: Kopecks;
  /** The late charge that the borrower accepted, in percent a day. */
  lateChargeRate: Percent;
  raised: Kopecks;
  investorsCount: number;
  /** When the application was sent. */
  createdAt: Instant;
  termsOfferedAt: Instant | null;
  /** Cleared when staff change the terms. */
  termsAcceptedAt: Instant | null;
  rejectReason: string | null;
  publishedAt: Instant | null;
  fundraisingEndsAt: Instant | null;
  fundedAt: Instant | null;
  cancelledBecause: 'withdrawn' | 'deadline' | 'not-issued' | 'staff' | null;
  /** The payout to the borrower that is in flight, or that issued the loan. */
  payoutId: string | null;
  issuedAt: Day | null;
  cohortYear: number | null;
  principalOutstanding: Kopecks;
  /** The due date of the oldest unpaid installment. */
  nextDueDate: Day | null;
  servicing: Servicing | null;
}

type Having<Base, Keys extends keyof Base> = Base & { [Key in Keys]: NonNullable<Base[Key]> };

export type RatedLoan = Having<Loan, 'rate' | 'rating' | 'macroRating' | 'scheduleType' | 'financials'>;
export type PublishedLoan = Having<RatedLoan, 'publishedAt' | 'fundraisingEndsAt'>;
export type IssuedLoan = Having<PublishedLoan, 'issuedAt' | 'cohortYear' | 'servicing'>;

export const isRated = (loan: Loan): loan is RatedLoan => loan.rate !== null;
export const isPublished = (loan: Loan): loan is PublishedLoan => loan.publishedAt !== null;
export const isIssued = (loan: Loan): loan is IssuedLoan => loan.issuedAt !== null;

/** What credit staff asked the borrower about an application. */
export interface Question {
  id: string;
  text: string;
  askedAt: Instant;
  answer: { text: string; sentAt: Instant } | null;
}

/** What credit staff note for each other about an application. Only they read it. By loan id. */
export interface CreditMemo {
  id: string;
  text: string;
  savedAt: Instant;
  savedByName: string;
}

/** The part of a loan that only its borrower and staff read. By loan id. */
export interface LoanFile {
  id: string;
  borrowerId: string;
  companyInn: string;
  representativeInn: string;
  /** The borrower quotes it in every repayment. */
  reference: string;
  /** What the borrower applied for, whatever staff have offered since. */
  asked: Pick<Loan, 'amount' | 'termMonths'>;
  declared: Declared | null;
  /** Oldest first. */
  questions: Question[];
  payoutAccount: BankDetails | null;
  /** When the borrower last replaced the account that they named with the terms. */
  payoutAccountChangedAt?: Instant;
  /** Why the last payout failed, until the account is corrected or the next is ordered. */
  payoutFailure: string | null;
  /** When the loan's own payout last failed, which can put off its cancellation. */
  payoutFailedOn: Day | null;
  /** Why staff stopped the fundraising or cancelled the loan. */
  cancelReason: string | null;
}
