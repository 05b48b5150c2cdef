import { basisPoints, percentOf, sum, type Kopecks, type Percent } from '../money';
import {
  buildSchedule,
  regularPayment,
  totalOf,
  type Installment,
  type LoanTerms,
} from '../servicing/schedule';
import type { Tariff } from '../staff/model';
import type { Loan, RatedLoan } from './model';

/** What the borrower agrees to. */
export interface TermsQuote extends Pick<
  RatedLoan,
  'amount' | 'termMonths' | 'rate' | 'rating' | 'scheduleType' | 'collateralNote'
> {
  fee: Kopecks;
  lateChargeRate: Percent;
  /** What reaches the borrower's account. */
  payout: Kopecks;
}

export const originationFee = (amount: Kopecks, tariff: Tariff): Kopecks =>
  percentOf(amount, tariff.originationFeePercent);

/** The tariff applies until the borrower accepts; from then on the fee is fixed. */
export const feeOf = (loan: Loan, tariff: Tariff): Kopecks =>
  loan.termsAcceptedAt === null ? originationFee(loan.amount, tariff) : loan.fee;

/** As the fee, but never under a day's interest, or paying late would be the cheaper way to borrow. */
export function lateChargeRateOf(loan: RatedLoan, tariff: Tariff): Percent {
  if (loan.termsAcceptedAt !== null) return loan.lateChargeRate;
  const dailyInterest = Math.ceil(basisPoints(loan.rate) / 365) / 100;
  return tariff.lateChargeRate === 0 ? 0 : Math.max(tariff.lateChargeRate, dailyInterest);
}

export function quoteTerms(loan: RatedLoan, tariff: Tariff): TermsQuote {
  const { amount, termMonths, rate, rating, scheduleType, collateralNote } = loan;
  const fee = feeOf(loan, tariff);
  return {
    amount,
    termMonths,
    rate,
    rating,
    scheduleType,
    collateralNote,
    fee,
    lateChargeRate: lateChargeRateOf(loan, tariff),
    payout: amount - fee,
  };
}

interface LoanCost {
  schedule: Installment[];
  firstPayment: Kopecks;
  lastPayment: Kopecks;
  interest: Kopecks;
  total: Kopecks;
}

/** What a loan would cost if it were issued on `terms.issuedAt` and paid on time. */
export function loanCost(terms: LoanTerms): LoanCost {
  const schedule = buildSchedule(terms);
  const payments = schedule.map(totalOf);
  const total = sum(payments);
  return {
    schedule,
    firstPayment: payments[0] ?? 0,
    lastPayment: payments.at(-1) ?? 0,
    interest: total - terms.amount,
    total,
  };
}

type UndatedTerms = Omit<LoanTerms, 'issuedAt'>;

/** The day of issue is not known before the terms are accepted, so each month is a twelfth of a year. */
function evenMonthPayments(terms: UndatedTerms): number[] {
  const { amount, rate, termMonths, scheduleType } = terms;
  const regular = regularPayment(terms);
  let balance = amount;
  return Array.from({ length: termMonths }, (_, month) => {
    const interest = (balance * rate) / 1200;
    const planned = scheduleType === 'annuity' ? regular - interest : regular;
    const principal = month === termMonths - 1 ? balance : planned;
    balance -= principal;
    return principal + interest;
  });
}

/**
 * The yearly cost with the fee, to a tenth of a percent: twelve times the monthly rate at which the payments
 * are worth what the borrower receives. That is the formula of 353-FZ's full cost of credit.
 */
export function allInRate(terms: UndatedTerms & { fee: Kopecks }): Percent {
  if (terms.fee === 0) return terms.rate;
  const payments = evenMonthPayments(terms);
  const payout = terms.amount - terms.fee;
  const worthAt = (monthly: number): number =>
    payments.reduceRight((later, payment) => (later + payment) / (1 + monthly), 0);
  let [low, high] = [0, worthAt(0) / payout];
  while (high - low > 1e-9) {
    const middle = (low + high) / 2;
    if (worthAt(middle) > payout) low = middle;
    else high = middle;
  }
  return Math.max(terms.rate, Math.round(low * 12 * 1000) / 10);
}
