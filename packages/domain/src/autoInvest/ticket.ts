import type { Day } from '../calendar';
import { MIN_INVESTMENT, perLoanMaximum, remainingYearlyLimit, type Buyer } from '../investing/limits';
import { rubles, type Kopecks } from '../money';
import { unearmarked } from '../standingWithdrawal/gathered';
import type { Strategy } from './model';

/** With so many, one default costs 2% of the money. */
const LOANS_TO_SPREAD_OVER = 50;
const TICKET_WITH_NO_MONEY: Kopecks = rubles(1_000);
const FAR_SMALLER = 3;

/** What auto-invest could spend now: the wallet above the reserve, within the yearly limit. */
export const moneyToPlace = (buyer: Buyer, reserve: Kopecks, today: Day): Kopecks =>
  Math.max(0, Math.min(unearmarked(buyer.wallet) - reserve, remainingYearlyLimit(buyer, today) ?? Infinity));

/** A fiftieth of the money to be placed, in round hundreds, between the least and the most for one loan. */
export function suggestedTicket(buyer: Buyer, reserve: Kopecks, today: Day): Kopecks {
  const money = moneyToPlace(buyer, reserve, today);
  if (money < MIN_INVESTMENT) return TICKET_WITH_NO_MONEY;
  const ticket = Math.min(money / LOANS_TO_SPREAD_OVER, perLoanMaximum(buyer.wallet));
  return Math.max(1, Math.floor(ticket / MIN_INVESTMENT)) * MIN_INVESTMENT;
}

/** The suggested ticket if the strategy's own is a third of it or less, and otherwise null. */
export function largerTicket(
  { amountPerLoan, reserve, maxPerBorrower }: Pick<Strategy, 'amountPerLoan' | 'reserve' | 'maxPerBorrower'>,
  buyer: Buyer,
  today: Day,
): Kopecks | null {
  if (moneyToPlace(buyer, reserve, today) < MIN_INVESTMENT) return null;
  const ticket = Math.min(suggestedTicket(buyer, reserve, today), maxPerBorrower ?? Infinity);
  return ticket >= FAR_SMALLER * amountPerLoan ? ticket : null;
}
