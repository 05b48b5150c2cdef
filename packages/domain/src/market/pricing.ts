import { addDays, type Day } from '../calendar';
import { percentOf, sum, type Kopecks, type Percent } from '../money';
import { contributionOf } from '../portfolio/contribution';
import { resultOf } from '../portfolio/figures';
import type { Claim, Position, Sale } from '../portfolio/model';
import { installmentsOf, proceedsOf, sellPosition } from '../portfolio/position';
import { effectiveRate } from '../portfolio/rate';
import { dueDateOf } from '../servicing/debt';
import { interestBetween } from '../servicing/interest';
import { totalOf } from '../servicing/schedule';
import type { MarketOffer } from './model';

export type Asking = Pick<MarketOffer, 'pricePercent' | 'feePercent'>;

export const monthsLeft = ({ terms, paidInstallments }: Claim): number => terms.termMonths - paidInstallments;

export const nextDueDateOf = ({ terms, paidInstallments }: Claim): Day =>
  dueDateOf(terms, paidInstallments + 1);

/** Interest accrues from the last paid due date, or issue. The fee is on the price alone. */
export function saleOf(claim: Claim, { pricePercent, feePercent }: Asking, date: Day): Sale {
  const { terms, paidInstallments, principalOutstanding: principal } = claim;
  const price = percentOf(principal, pricePercent);
  const interest = interestBetween(principal, terms.rate, dueDateOf(terms, paidInstallments), date);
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

export function quotePurchase(claim: Claim, pricePercent: Percent, today: Day): PurchaseQuote {
  // Nothing trades while an installment is due, so the figures stand as on the last day that it could.
  const lastDay = addDays(nextDueDateOf(claim), -1);
  const date = today < lastDay ? today : lastDay;
  const { principal, price, interest } = saleOf(claim, { pricePercent, feePercent: 0 }, date);
  const total = price + interest;
  const payments = installmentsOf(claim).map((each) => ({ date: each.dueDate, amount: totalOf(each) }));
  const yieldToMaturity = effectiveRate([{ date, amount: -total }, ...payments]) ?? 0;
  return { principal, pricePercent, price, interest, total, yieldToMaturity };
}

/** What a seller would get if every position were bought today. */
export interface SaleQuote extends Omit<Sale, 'date'> {
  count: number;
  pricePercent: Percent;
  proceeds: Kopecks;
  /** The gain or loss against what the seller paid for the principal, after the fee. */
  gain: Kopecks;
}

function tradingResult(position: Position): Kopecks {
  const { trading, fees } = resultOf(contributionOf(position));
  return trading - fees;
}

export function quoteSale(positions: readonly Position[], asking: Asking, today: Day): SaleQuote {
  const sales = positions.map((position) => {
    const sale = saleOf(position, asking, today);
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
