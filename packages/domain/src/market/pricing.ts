import { addDays, earlierDay, type Day } from '../calendar';
import { percentOf, proportion, sum, type Kopecks, type Percent } from '../money';
import { positionResult } from '../portfolio/figures';
import type { Claim, Position, Sale } from '../portfolio/model';
import {
  installmentsOf,
  principalRepaid,
  proceedsOf,
  sellPart,
  sellPosition,
  totalOfSales,
} from '../portfolio/position';
import { effectiveRate } from '../portfolio/rate';
import { interestBetween } from '../servicing/interest';
import { totalOf } from '../servicing/schedule';
import { shareOf } from '../servicing/slices';
import type { Schedule } from '../servicing/versions';
import type { MarketOffer } from './model';
import { lastThat, loanOutstanding, partRange, typicalPart } from './parts';

export type Asking = Pick<MarketOffer, 'pricePercent' | 'feePercent'>;

/** A position, with the version of the schedule that it stands on. */
export interface ScheduledPosition {
  position: Position;
  schedule: Schedule;
}

/**
 * A claim's share of the interest that is earned by a day and not yet given to holders. A part's share follows
 * its principal alone, so it is the same wherever in the slice the part is cut.
 */
function accruedInterest(claim: Claim, schedule: Schedule, date: Day, part?: Kopecks): Kopecks {
  const { terms, paidInstallments, ahead, lo, hi } = claim;
  const { plan, installments } = schedule;
  const share = (total: Kopecks): Kopecks =>
    part ? proportion(total, part, loanOutstanding(claim, schedule)) : shareOf(total, claim, terms.amount);
  const repaid = principalRepaid(claim, schedule);
  const lent = part ? share(terms.amount - repaid) : hi - lo - share(repaid);
  const earned = interestBetween(
    lent,
    terms.rate,
    installments[paidInstallments - 1]?.dueDate ?? plan.from,
    date,
  );
  const carried = paidInstallments === 0 ? share(plan.carried) : 0;
  return Math.max(0, earned + carried - share(ahead.interest));
}

/** The sale of a claim, or of `part` of its principal. The fee is on the price alone. */
export function saleOf(
  claim: Claim,
  schedule: Schedule,
  { pricePercent, feePercent }: Asking,
  date: Day,
  part?: Kopecks,
): Sale {
  const principal = part ?? claim.principalOutstanding;
  const price = percentOf(principal, pricePercent);
  const interest = accruedInterest(claim, schedule, date, part);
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

/** Nothing trades while an installment is due, so the figures stand as on the last day that it could. */
const pricingDay = ({ nextDueDate }: Claim, today: Day): Day =>
  nextDueDate ? earlierDay(today, addDays(nextDueDate, -1)) : today;

/** The quote for a claim, or for `part` of its principal. A part's quote does not change when others are sold. */
export function quotePurchase(
  claim: Claim,
  schedule: Schedule,
  pricePercent: Percent,
  today: Day,
  part?: Kopecks,
): PurchaseQuote {
  const date = pricingDay(claim, today);
  const { principal, price, interest } = saleOf(claim, schedule, { pricePercent, feePercent: 0 }, date, part);
  const total = price + interest;
  const bought = part ? typicalPart(claim, schedule, part) : claim;
  const payments = installmentsOf(bought, schedule).map((each) => ({
    date: each.dueDate,
    amount: totalOf(each),
  }));
  const yieldToMaturity = effectiveRate([{ date, amount: -total }, ...payments]) ?? 0;
  return { principal, pricePercent, price, interest, total, yieldToMaturity };
}

type Priced = Claim & Pick<MarketOffer, 'pricePercent'>;

/** The total of a part's quote, without the work of finding its yield. */
export function costOfPart(offer: Priced, schedule: Schedule, part: Kopecks, today: Day): Kopecks {
  return (
    percentOf(part, offer.pricePercent) + accruedInterest(offer, schedule, pricingDay(offer, today), part)
  );
}

/** The most principal of an offer that can be bought within both ceilings: all of it, a part, or 0. */
export function largestPart(
  offer: Priced,
  schedule: Schedule,
  ceilings: { cost: Kopecks; principal: Kopecks },
  today: Day,
): Kopecks {
  const fits = (part: Kopecks): boolean =>
    part <= ceilings.principal && costOfPart(offer, schedule, part, today) <= ceilings.cost;
  if (fits(offer.principalOutstanding)) return offer.principalOutstanding;
  const range = partRange(offer, schedule);
  return range && fits(range.min) ? lastThat(fits, range.min, Math.min(range.max, ceilings.principal)) : 0;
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

/** What a sale loses against the price that the seller paid, with its fee. A gain is negative. */
export function saleLoss(position: Position, sale: Sale): Kopecks {
  const isWhole = sale.principal === position.principalOutstanding;
  const kept = isWhole
    ? sellPosition(position, sale)
    : sellPart(position, sale, position.hi, position.scheduleVersion);
  return tradingResult(position) - tradingResult(kept);
}

export function quoteSale(positions: readonly ScheduledPosition[], asking: Asking, today: Day): SaleQuote {
  const sales = positions.map(({ position, schedule }) => {
    const sale = saleOf(position, schedule, asking, today);
    return { ...sale, gain: -saleLoss(position, sale) };
  });
  const whole = totalOfSales(sales);
  const { pricePercent } = asking;
  return {
    count: positions.length,
    pricePercent,
    ...whole,
    proceeds: proceedsOf(whole),
    gain: sum(sales.map(({ gain }) => gain)),
  };
}
