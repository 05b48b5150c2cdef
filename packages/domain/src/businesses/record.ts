import { daysBetween, type Day } from '../calendar';
import type { Kopecks, Percent } from '../money';
import type { BusinessMarks, RecordedLoan } from './model';

export interface TrackRecord {
  issued: number;
  repaid: number;
  restructured: number;
  defaults: number;
  /** Installments that are paid or past their pay-by day, and those of them that were paid by it. */
  installments: number;
  onTime: number;
  /** Rounded down, so that 100% means all. Null before the first installment. */
  onTimeShare: Percent | null;
  /** In days from the pay-by day, as a loan's days overdue are. */
  worstDelay: number;
  currentDelay: number;
  /** Outstanding principal. */
  debt: Kopecks;
  inArrears: boolean;
}

type MarkedLoan = BusinessMarks['loans'][string];

export const markOf = ({ status, unpaid }: RecordedLoan): MarkedLoan => ({
  status,
  payBy: unpaid[0]?.payBy ?? null,
});

const isBehind = ({ status, payBy }: MarkedLoan, today: Day): boolean =>
  status === 'default' || (payBy !== null && payBy < today);

/** A loan is in default, or has an installment unpaid after its pay-by day. */
export const isInArrears = (marks: BusinessMarks | null | undefined, today: Day): boolean =>
  Object.values(marks?.loans ?? {}).some((loan) => isBehind(loan, today));

/** The record of any set of loans: a business's, or all of one representative's. */
export function trackRecord(loans: readonly RecordedLoan[], today: Day): TrackRecord {
  const total = (part: (loan: RecordedLoan) => number | boolean): number =>
    loans.reduce((sum, loan) => sum + Number(part(loan)), 0);
  const missed = loans.flatMap(({ unpaid }) => unpaid.filter(({ payBy }) => payBy < today));
  const currentDelay = Math.max(0, ...missed.map(({ payBy }) => daysBetween(payBy, today)));
  const onTime = total((loan) => loan.onTime);
  const installments = onTime + total(({ late }) => late) + missed.length;
  return {
    issued: total(({ issuedAt }) => issuedAt !== null),
    repaid: total(({ status }) => status === 'repaid'),
    restructured: total(({ restructured }) => restructured),
    defaults: total(({ defaulted }) => defaulted),
    installments,
    onTime,
    onTimeShare: installments === 0 ? null : Math.floor((100 * onTime) / installments),
    worstDelay: Math.max(currentDelay, ...loans.map(({ worstDelay }) => worstDelay)),
    currentDelay,
    debt: total(({ principalOutstanding }) => principalOutstanding),
    inArrears: loans.some((loan) => isBehind(markOf(loan), today)),
  };
}

export const newestLoansFirst = <Loan extends RecordedLoan>(loans: readonly Loan[]): Loan[] =>
  [...loans].sort((one, other) => other.publishedAt - one.publishedAt);

export type BorrowerMark = 'default' | 'arrears' | 'repeat';

/** The one thing to say beside a loan about its borrower's other loans: the gravest. */
export function markBeside(loanId: string, marks: BusinessMarks, today: Day): BorrowerMark | null {
  const others = Object.entries(marks.loans).flatMap(([id, loan]) => (id === loanId ? [] : [loan]));
  if (others.some(({ status }) => status === 'default')) return 'default';
  if (others.some((loan) => isBehind(loan, today))) return 'arrears';
  return others.length > 0 ? 'repeat' : null;
}
