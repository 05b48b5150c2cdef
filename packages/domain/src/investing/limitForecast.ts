import { addDays, addMonths, laterDay, yearOf, type Day } from '../calendar';
import { rubles, sum, type Kopecks } from '../money';
import { portfolioValue } from '../portfolio/figures';
import type { Flow } from '../portfolio/xirr';
import { partSent, unearmarked } from '../standingWithdrawal/gathered';
import { isTaxResident } from '../tax/owed';
import { baseTaxRate, taxScaleOf } from '../tax/scale';
import { reservedOrHeld, stillOwed } from '../wallet/debt';
import { MIN_INVESTMENT, remainingYearlyLimit, type Buyer } from './limits';

/** What a forecast takes every new loan to be: repaid in equal monthly payments. */
export const TYPICAL_LOAN = { termMonths: 12, rate: 24 };

const MONTHLY_RATE = TYPICAL_LOAN.rate / 1200;
const MONTHLY_PAYMENT = MONTHLY_RATE / (1 - (1 + MONTHLY_RATE) ** -TYPICAL_LOAN.termMonths);

const roughly = (amount: number): Kopecks =>
  rubles(Math.round(Number((Math.max(0, amount) / 100).toPrecision(3))));

export interface LimitOutlook {
  /** The installments to come, without those that are late. */
  receipts: readonly Flow[];
  /** What auto-invest leaves in the wallet. It is neither invested nor idle. */
  reserve: Kopecks;
  isTaxed: boolean;
}

/** Its sums have three significant digits. */
export interface LimitForecast extends Pick<LimitOutlook, 'isTaxed'> {
  isUsedUp: boolean;
  /** The day on which the limit is used up, or null if it lasts the year. */
  usedUpOn: Day | null;
  /** What is left of the limit on 31 December. */
  left: Kopecks;
  /** The money that the limit keeps from being invested by then. */
  idle: Kopecks;
}

/**
 * An estimate for an investor who invests all free money at once, and each repayment as it comes, those of the new
 * loans too. Null for one who has no limit.
 */
export function forecastLimit(
  buyer: Buyer,
  { receipts, reserve, isTaxed }: LimitOutlook,
  today: Day,
): LimitForecast | null {
  const { wallet } = buyer;
  let left = remainingYearlyLimit(buyer, today);
  if (left === null) return null;
  const isUsedUp = left < MIN_INVESTMENT;
  const year = yearOf(today);
  const taxRate = isTaxResident(wallet, year) ? baseTaxRate(year) : taxScaleOf(year).nonResident;
  const keptOfInterest = isTaxed ? 1 - taxRate / 100 : 1;

  const arriving: Record<Day, number> = {};
  const expect = (date: Day, amount: number): number => (arriving[date] = (arriving[date] ?? 0) + amount);
  for (const { date, amount } of receipts) expect(laterDay(date, today), amount);

  // A summary does not say which part of an installment is interest, so that accrues here at the typical rate.
  let lent = Math.min(portfolioValue(wallet), sum(receipts.map(({ amount }) => amount)));
  let accrued = 0;
  function lend(amount: number, date: Day): void {
    lent += amount;
    for (let month = 1; month <= TYPICAL_LOAN.termMonths; month++) {
      const dueDate = addMonths(date, month);
      if (yearOf(dueDate) > year) return;
      expect(dueDate, amount * MONTHLY_PAYMENT);
    }
  }
  lend(reservedOrHeld(wallet), today);

  let cash = unearmarked(wallet) - stillOwed(wallet) - reserve;
  let usedUpOn: Day | null = null;
  for (let date = today; yearOf(date) === year; date = addDays(date, 1)) {
    const paid = arriving[date] ?? 0;
    const interest = Math.min(paid, Math.max(accrued, paid - lent));
    const net = { principal: paid - interest, income: interest * keptOfInterest };
    lent -= net.principal;
    cash += net.principal + net.income - (wallet.standing ? partSent(wallet.standing, net) : 0);

    const placed = Math.min(cash, left);
    if (placed >= MIN_INVESTMENT) {
      lend(placed, date);
      cash -= placed;
      left -= placed;
    }
    if (left < MIN_INVESTMENT) usedUpOn ??= date;
    accrued = Math.max(0, accrued - interest) + (lent * TYPICAL_LOAN.rate) / 36_500;
  }
  return { isTaxed, isUsedUp, usedUpOn, left: roughly(left), idle: usedUpOn ? roughly(cash) : 0 };
}
