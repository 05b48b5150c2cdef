import { moscowDay, type Day, type Instant } from '../calendar';
import { checkInvestment, trimToRemainder, type InvestmentRefusal } from '../investing/investment';
import {
  checkPurchase,
  mustDeclare,
  perLoanMaximum,
  remainingYearlyLimit,
  type Buyer,
  type Purchase,
} from '../investing/limits';
import { MACRO_RATINGS, type MacroRating, type PublishedLoan } from '../loans/model';
import { basisPoints, sum, type Kopecks } from '../money';
import { reservedFor } from '../portfolio/exposure';
import { unearmarked } from '../standingWithdrawal/gathered';
import { spendable } from '../wallet/debt';
import type { Wallet } from '../wallet/model';
import { hasBlocked } from './blocks';
import type { AutoProspect, Strategy } from './model';
import { allowedMacros } from './strategy';

/** Holdings of fewer tickets than this are too coarse for the cap to hold exactly. */
export const STARTING_TICKETS = 10;

const TICKETS_PER_BORROWER = 2;

/** Why auto-invest passes a loan over. */
type Skip =
  | 'already-reserved'
  | 'cancelled-by-investor'
  | 'blocked-by-investor'
  | 'borrower-in-arrears'
  | 'rating-filter'
  | 'rate-filter'
  | 'term-filter'
  | 'loan-not-open'
  | 'own-loan'
  | 'does-not-fit'
  | 'yearly-limit'
  | 'other-platforms'
  | 'insufficient-balance'
  | 'reserve'
  | 'standing-withdrawal'
  | 'failed-withdrawal'
  | 'borrower-cap'
  | 'macro-cap';

export type Verdict = { amount: Kopecks; skip: null } | { amount: 0; skip: Skip };

/** Reservations count with positions, or one busy day would pass the cap. */
export const holdingsIn = (wallet: Wallet, macros: readonly MacroRating[]): Kopecks =>
  sum(macros.map((macro) => wallet.principalByMacro[macro] + wallet.reservedByMacro[macro]));

/** What a strategy looks at, in a new loan or in one on the market. */
export interface StrategyProspect extends Pick<AutoProspect, 'reservation' | 'inArrears' | 'owed'> {
  loan: Pick<PublishedLoan, 'businessId' | 'rating' | 'macroRating' | 'rate' | 'termMonths'>;
}

export function checkFilters(
  strategy: Strategy,
  loan: Pick<PublishedLoan, 'rating' | 'rate' | 'termMonths'>,
): Skip | null {
  if (!strategy.ratings.includes(loan.rating)) return 'rating-filter';
  if (loan.rate < strategy.minRate) return 'rate-filter';
  return loan.termMonths > strategy.maxTermMonths ? 'term-filter' : null;
}

const checkFirstTicket = ({ reservation }: StrategyProspect): Skip | null =>
  reservation && (reservation.status === 'cancelled' ? 'cancelled-by-investor' : 'already-reserved');

function checkBorrower(wallet: Wallet, { loan, inArrears }: StrategyProspect): Skip | null {
  if (hasBlocked(wallet, loan.businessId)) return 'blocked-by-investor';
  return inArrears ? 'borrower-in-arrears' : null;
}

function checkReserve({ reserve }: Strategy, wallet: Wallet, amount: Kopecks): Skip | null {
  if (spendable(wallet) - amount < reserve) return 'reserve';
  if (unearmarked(wallet) - amount >= reserve) return null;
  return wallet.cameBack ? 'failed-withdrawal' : 'standing-withdrawal';
}

/** Nobody is there to ask at an automatic purchase, so the last answer about other platforms stands for this year's. */
export function checkOtherPlatforms(buyer: Buyer, cost: Kopecks, today: Day): Skip | null {
  if (!mustDeclare(buyer, today)) return null;
  const { declaredByYear } = buyer.wallet;
  const lastDeclared = declaredByYear[Math.max(...Object.keys(declaredByYear).map(Number))] ?? 0;
  return cost + lastDeclared > (remainingYearlyLimit(buyer, today) ?? Infinity) ? 'other-platforms' : null;
}

function checkCap(
  { maxMacroShare: cap }: Strategy,
  wallet: Wallet,
  macro: MacroRating,
  amount: Kopecks,
): Skip | null {
  const total = holdingsIn(wallet, MACRO_RATINGS);
  // Any first purchase is 100% of a portfolio, so a small one is tested on the share before the purchase.
  const counted = total < STARTING_TICKETS * amount ? 0 : amount;
  const part = BigInt(holdingsIn(wallet, [macro]) + counted);
  return part * 10_000n > BigInt(total + counted) * BigInt(basisPoints(cap)) ? 'macro-cap' : null;
}

function asSkip(refusal: InvestmentRefusal | null): Skip | null {
  switch (refusal?.reason) {
    case 'below-minimum':
    case 'exceeds-remainder':
    case 'remainder-too-small':
    case 'per-loan-maximum':
      return 'does-not-fit';
    default:
      return refusal?.reason ?? null;
  }
}

export const ticketOf = (strategy: Strategy, wallet: Wallet): Kopecks =>
  Math.min(strategy.amountPerLoan, perLoanMaximum(wallet));

export const borrowerCap = (strategy: Strategy, wallet: Wallet): Kopecks =>
  strategy.maxPerBorrower ?? TICKETS_PER_BORROWER * ticketOf(strategy, wallet);

const checkBorrowerCap = (
  strategy: Strategy,
  wallet: Wallet,
  { loan, owed }: StrategyProspect,
  amount: Kopecks,
): Skip | null =>
  owed + reservedFor(wallet, loan.businessId) + amount > borrowerCap(strategy, wallet)
    ? 'borrower-cap'
    : null;

/** Why a strategy wants none of a loan, whatever the amount. */
export const checkChoice = (strategy: Strategy, wallet: Wallet, prospect: StrategyProspect): Skip | null =>
  checkFirstTicket(prospect) ?? checkBorrower(wallet, prospect) ?? checkFilters(strategy, prospect.loan);

/** Which of a strategy's own bounds a purchase would pass. */
export const checkBounds = (
  strategy: Strategy,
  wallet: Wallet,
  prospect: StrategyProspect,
  { cost, principal }: Omit<Purchase, 'held'>,
): Skip | null =>
  checkReserve(strategy, wallet, cost) ??
  checkBorrowerCap(strategy, wallet, prospect, principal) ??
  checkCap(strategy, wallet, prospect.loan.macroRating, principal);

/** What auto-invest does with one loan. The server buys by it, and the app explains by it. */
export function decideAutoPurchase(
  strategy: Strategy,
  buyer: Buyer,
  prospect: AutoProspect,
  now: Instant,
): Verdict {
  const { loan } = prospect;
  const amount = trimToRemainder(loan, ticketOf(strategy, buyer.wallet));
  const skip =
    checkChoice(strategy, buyer.wallet, prospect) ??
    asSkip(checkInvestment(buyer, prospect, amount, now)) ??
    checkOtherPlatforms(buyer, amount, moscowDay(now)) ??
    checkBounds(strategy, buyer.wallet, prospect, { cost: amount, principal: amount });
  return skip ? { amount: 0, skip } : { amount, skip };
}

/** What keeps a whole ticket from being bought, whichever loan comes next. */
export function autoInvestObstacle(strategy: Strategy, buyer: Buyer, today: Day): Skip | null {
  const ticket = ticketOf(strategy, buyer.wallet);
  const caps = allowedMacros(strategy.ratings).map((macro) =>
    checkCap(strategy, buyer.wallet, macro, ticket),
  );
  return (
    asSkip(checkPurchase(buyer, { cost: ticket, principal: ticket, held: 0 }, today)) ??
    checkOtherPlatforms(buyer, ticket, today) ??
    checkReserve(strategy, buyer.wallet, ticket) ??
    (caps.includes(null) ? null : 'macro-cap')
  );
}
