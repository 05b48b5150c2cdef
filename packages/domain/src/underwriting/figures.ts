import { addMonths, monthOf, type Day, type Month } from '../calendar';
import { proportion, sum, type Kopecks } from '../money';
import type { Installment } from '../servicing/schedule';
import type { CashFlow, MonthFigures } from './model';

export const ANALYSED_MONTHS = 12;
export const LEAST_COVER = 1.25;
/** Of the declared revenue, which the statements are expected to show. */
export const LEAST_REVENUE_SHOWN = 0.8;

/** A quarter takes in a quarterly payment and a new loan, and leaves out one that was repaid long ago. */
const RECENT_MONTHS = 3;

type Months = Pick<CashFlow, 'months'>;

/** The twelve months before this one, oldest first. */
export const monthsAskedFor = (today: Day): Month[] =>
  Array.from({ length: ANALYSED_MONTHS }, (_, index) => monthOf(addMonths(today, index - ANALYSED_MONTHS)));

export const firstDayAskedFor = (today: Day): Day => `${monthOf(addMonths(today, -ANALYSED_MONTHS))}-01`;

export const wholeMonths = ({ months }: Months): MonthFigures[] =>
  months.filter(({ coverage }) => coverage === 'whole');

export const missingMonths = ({ months }: Months): Month[] =>
  months.filter(({ coverage }) => coverage === 'missing').map(({ month }) => month);

const mean = (amounts: readonly Kopecks[]): Kopecks => proportion(sum(amounts), 1, amounts.length);

function median(amounts: readonly Kopecks[]): Kopecks {
  const middle = (amounts.length - 1) / 2;
  return mean([...amounts].sort((a, b) => a - b).slice(Math.floor(middle), Math.ceil(middle) + 1));
}

/** What a loan takes a month: its next installment or, if that puts off the principal, the average one. */
export function monthlyService(unpaid: readonly Pick<Installment, 'principal' | 'interest'>[]): Kopecks {
  const payments = unpaid.map(({ principal, interest }) => principal + interest);
  return unpaid[0]?.principal === 0 ? mean(payments) : (payments[0] ?? 0);
}

/** Each by `monthlyService`. */
export interface LeptaService {
  /** Of the loan that is being offered. */
  newLoan: Kopecks;
  /** Of the borrower's other loans here, those that are still raising money too. */
  leptaLoans: Kopecks;
}

export interface Cover extends LeptaService {
  /** The median of the whole months' operating inflow less outflow. */
  netInflow: Kopecks;
  /** How many months that is the median of. */
  months: number;
  /** A month's payments to other lenders, on the average of the last three whole months. */
  otherLenders: Kopecks;
  debtService: Kopecks;
  /** Rounded down to hundredths, so a flagged cover never reads as 1.25. */
  ratio: number;
  flagged: boolean;
}

/** Null without a whole month, or with nothing to pay. A Lepta loan counts by its schedule alone. */
export function debtCover(analysis: Months, service: LeptaService): Cover | null {
  const months = wholeMonths(analysis);
  if (months.length === 0) return null;
  const netInflow = median(months.map(({ inflow, outflow }) => inflow - outflow));
  const otherLenders = mean(
    months.slice(-RECENT_MONTHS).map(({ loanPayments, leptaPayments }) => loanPayments - leptaPayments),
  );
  const debtService = otherLenders + service.leptaLoans + service.newLoan;
  if (debtService === 0) return null;
  const ratio = Math.floor((100 * netInflow) / debtService) / 100;
  const flagged = ratio < LEAST_COVER;
  return { ...service, netInflow, months: months.length, otherLenders, debtService, ratio, flagged };
}

export interface RevenueCheck {
  /** The whole months' operating inflow, scaled to a year. */
  yearlyInflow: Kopecks;
  months: number;
  /** That as a fraction of the declared revenue, unless none was declared. */
  shown: number | null;
  flagged: boolean;
}

/** Null without a whole month. */
export function checkRevenue(analysis: Months, declared: Kopecks): RevenueCheck | null {
  const inflows = wholeMonths(analysis).map(({ inflow }) => inflow);
  if (inflows.length === 0) return null;
  const yearlyInflow = proportion(sum(inflows), 12, inflows.length);
  const shown = declared > 0 ? yearlyInflow / declared : null;
  const flagged = shown !== null && shown < LEAST_REVENUE_SHOWN;
  return { yearlyInflow, months: inflows.length, shown, flagged };
}
