import { addDays, earlierDay, type Day } from '../calendar';
import { percentOf, sum, type Kopecks, type Percent } from '../money';
import { positionResult } from '../portfolio/figures';
import type { Claim, Position, Sale } from '../portfolio/model';
import { installmentsOf, principalRepaid, proceedsOf, sellPosition } from '../portfolio/position';
import { effectiveRate } from '../portfolio/rate';
import { interestBetween } from '../servicing/interest';
import { totalOf } from '../servicing/schedule';
import { shareOf } from '../servicing/slices';
import type { Schedule } from '../servicing/versions';
import type { MarketOffer } from './model';

export type Asking = Pick<MarketOffer, 'pricePercent' | 'feePercent'>;

/** A position, with the version of the schedule that it stands on. */
export interface ScheduledPosition {
  position: Position;
  schedule: Schedule;
}

/** A claim's share of the interest that is earned by a day and not yet given to holders. */
function accruedInterest(claim: Claim, schedule: Schedule, date: Day): Kopecks {
  const { terms, paidInstallments, ahead, lo, hi } = claim;
  const { plan, installments } = schedule;
  const share = (total: Kopecks): Kopecks => shareOf(total, claim, terms.amount);
  const lent = hi - lo - share(principalRepaid(claim, schedule));
  const earned = interestBetween(
    lent,
    terms.rate,
    installments[paidInstallments - 1]?.dueDate ?? plan.from,
    date,
  );
  const carried = paidInstallments === 0 ? share(plan.carried) : 0;
  return Math.max(0, earned + carried - share(ahead.interest));
}

/** The fee is on the price alone. */
export function saleOf(
  claim: Claim,
  schedule: Schedule,
  { pricePercent, feePercent }: Asking,
  date: Day,
): Sale {
  const principal = claim.principalOutstanding;
  const price = percentOf(principal, pricePercent);
  const interest = accruedInterest(claim, schedule, date);
  return { date, principal, price, interest, fee: percentOf(price, feePercent) };
}

export interface PurchaseQuote {
  principal: Kopecks;
  pricePercent: Percent;
  price: Kopecks;
  interest: Kopecks;
  total: Kopecks;
  yieldToMaturity: Percent;
}

export function quotePurchase(
  claim: Claim,
  schedule: Schedule,
  pricePercent: Percent,
  today: Day,
): PurchaseQuote {
  // Nothing trades while an installment is due, so the figures stand as on the last day that it could.
  const date = claim.nextDueDate ? earlierDay(today, addDays(claim.nextDueDate, -1)) : today;
  const { principal, price, interest } = saleOf(claim, schedule, { pricePercent, feePercent: 0 }, date);
  const total = price + interest;
  const payments = installmentsOf(claim, schedule).map((each) => ({
    date: each.dueDate,
    amount: totalOf(each),
  }));
  const yieldToMaturity = effectiveRate([{ date, amount: -total }, ...payments]) ?? 0;
  return { principal, pricePercent, price, interest, total, yieldToMaturity };
}

/** The most that an early repayment can cost a buyer. It returns the principal and the interest bought. */
export const earlyRepaymentLoss = ({ price, principal }: PurchaseQuote): Kopecks =>
  Math.max(0, price - principal);

/** What a seller would get if every position were bought today. */
export interface SaleQuote extends Omit<Sale, 'date'> {
  count: number;
  pricePercent: Percent;
  proceeds: Kopecks;
  /** The gain or loss against what the seller paid for the principal, after the fee. */
  gain: Kopecks;
}

function tradingResult(position: Position): Kopecks {
  const { trading, fees } = positionResult(position);
  return trading - fees;
}

export function quoteSale(positions: readonly ScheduledPosition[], asking: Asking, today: Day): SaleQuote {
  const sales = positions.map(({ position, schedule }) => {
    const sale = saleOf(position, schedule, asking, today);
    return { ...sale, gain: tradingResult(sellPosition(position, sale)) - tradingResult(position) };
  });
  const total = (part: Exclude<keyof Sale, 'date'> | 'gain'): Kopecks => sum(sales.map((sale) => sale[part]));
  const whole = {
    principal: total('principal'),
    price: total('price'),
    interest: total('interest'),
    fee: total('fee'),
  };
  const { pricePercent } = asking;
  return {
    count: positions.length,
    pricePercent,
    ...whole,
    proceeds: proceedsOf(whole),
    gain: total('gain'),
  };
}
