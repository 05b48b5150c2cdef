import { yearOf, type Day } from '../calendar';
import type { Refusal } from '../commands/refusal';
import type { InvestorType } from '../identity/model';
import { rubles, type Kopecks } from '../money';
import { portfolioValue } from '../portfolio/figures';
import { spendable } from '../wallet/debt';
import type { Wallet } from '../wallet/model';

export const MIN_INVESTMENT: Kopecks = rubles(100);
export const YEARLY_LIMIT: Kopecks = rubles(600_000);
const LOWEST_PER_LOAN_MAXIMUM: Kopecks = rubles(10_000);

/** What the limits need to know of an investor. */
export interface Buyer {
  investorType: InvestorType;
  wallet: Wallet;
}

export interface Purchase {
  /** The cash that leaves the wallet. */
  cost: Kopecks;
  principal: Kopecks;
  /** The principal of the same loan that the buyer already holds or has reserved. */
  held: Kopecks;
}

export type LimitRefusal = Extract<
  Refusal,
  { reason: 'yearly-limit' | 'insufficient-balance' | 'per-loan-maximum' }
>;

/** 1% of the portfolio value, or 10,000 ₽ if that is higher. */
export const perLoanMaximum = (wallet: Wallet): Kopecks =>
  Math.max(LOWEST_PER_LOAN_MAXIMUM, Math.floor(portfolioValue(wallet) / 100));

/** What counts toward this year's limit. `elsewhere` is null until the investor has answered, if only with 0. */
export const investedThisYear = (
  wallet: Wallet,
  today: Day,
): { here: Kopecks; elsewhere: Kopecks | null } => ({
  here: (wallet.investedByYear[yearOf(today)] ?? 0) + (wallet.carriedByYear?.[yearOf(today)] ?? 0),
  elsewhere: wallet.declaredByYear[yearOf(today)] ?? null,
});

/** Whether the investor has a limit, and has yet to say what they invested on other platforms this year. */
export const mustDeclare = ({ investorType, wallet }: Buyer, today: Day): boolean =>
  investorType !== 'qualified' && investedThisYear(wallet, today).elsewhere === null;

/** Null for a qualified investor, who has no limit. */
export function remainingYearlyLimit({ investorType, wallet }: Buyer, today: Day): Kopecks | null {
  const { here, elsewhere } = investedThisYear(wallet, today);
  return investorType === 'qualified' ? null : Math.max(0, YEARLY_LIMIT - here - (elsewhere ?? 0));
}

/** The limits on any purchase: manual, automatic or on the market. */
export function checkPurchase(
  buyer: Buyer,
  { cost, principal, held }: Purchase,
  today: Day,
): LimitRefusal | null {
  const remaining = remainingYearlyLimit(buyer, today);
  if (remaining !== null && cost > remaining) return { reason: 'yearly-limit', remaining };

  const available = spendable(buyer.wallet);
  if (cost > available) return { reason: 'insufficient-balance', available };

  const maximum = perLoanMaximum(buyer.wallet);
  if (held + principal <= maximum) return null;
  return { reason: 'per-loan-maximum', maximum, remaining: Math.max(0, maximum - held) };
}
