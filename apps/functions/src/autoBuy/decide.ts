import assert from 'node:assert';
import {
  checkBounds,
  checkChoice,
  checkFilters,
  checkOtherPlatforms,
  checkPurchase,
  costOfPart,
  isInArrears,
  isSpotless,
  largestPart,
  ticketOf,
  type AutoInvestSettings,
  type Day,
  type Kopecks,
  type MarketOffer,
  type Purchase,
  type StrategyProspect,
  type User,
  type Wallet,
} from '@lepta/domain';
import { isSoundStrategy } from '../autoInvest/order';
import { needRefusal } from '../core/commands/authorise';
import type { Work } from '../core/store/work';
import { scheduleKey, scheduleOf } from '../portfolio/schedules';

type Part = Omit<Purchase, 'held'>;

/** An open offer of a loan that may be bought without a look at it. */
export interface CleanOffer {
  offer: MarketOffer;
  /** The borrower has no other unpaid loan, so whoever it owes holds this one. */
  isOnlyLoan: boolean;
  /** Neither its principal nor its cost is more than the ticket. */
  partFor(ticket: Kopecks): Part;
}

export interface Bidder extends Pick<StrategyProspect, 'reservation' | 'owed'> {
  settings: AutoInvestSettings;
  user: User;
  wallet: Wallet;
  /** What an investor has sold is not bought back for them. */
  hasHeld: boolean;
}

export const recordKeys = (offer: MarketOffer): Parameters<Work['load']>[0] => [
  ['businesses', offer.businessId],
  ['businessMarks', offer.businessId],
  scheduleKey(offer),
];

/** Null if the offer has closed, its loan was ever late or restructured, or its borrower is in arrears. */
export async function cleanOffer(work: Work, offer: MarketOffer): Promise<CleanOffer | null> {
  if (offer.status !== 'open') return null;
  assert(
    [offer.pricePercent, offer.yieldToMaturity, offer.principalOutstanding, offer.monthsLeft].every(
      Number.isFinite,
    ),
    'A figure of the offer is not a number',
  );
  await work.load(recordKeys(offer));
  const loans = work.peek('businesses', offer.businessId)?.loans ?? {};
  const marks = work.peek('businessMarks', offer.businessId);
  if (!isSpotless(loans[offer.loanId]) || isInArrears(marks, work.today)) return null;

  const schedule = await scheduleOf(work, offer);
  const parts = new Map<Kopecks, Part>();
  function partFor(ticket: Kopecks): Part {
    const known = parts.get(ticket);
    if (known) return known;
    const principal = largestPart(offer, schedule, { cost: ticket, principal: ticket }, work.today);
    const part = { principal, cost: principal && costOfPart(offer, schedule, principal, work.today) };
    parts.set(ticket, part);
    return part;
  }
  const unpaid = Object.values(loans).filter(({ issuedAt, status }) => issuedAt && status !== 'repaid');
  return { offer, isOnlyLoan: unpaid.length === 1, partFor };
}

/** The term is what is left of it. The lowest rate does not apply, since the lowest yield takes its place. */
const loanOf = ({ businessId, rating, macroRating, monthsLeft }: MarketOffer): StrategyProspect['loan'] => ({
  ...{ businessId, rating, macroRating },
  rate: Infinity,
  termMonths: monthsLeft,
});

/** Whether the settings alone allow the offer. */
export function isWilling(settings: AutoInvestSettings, offer: MarketOffer): boolean {
  const { enabled, market } = settings;
  if (!enabled || !market) return false;
  assert(
    isSoundStrategy(settings) && [market.maxPrice, market.minYield].every(Number.isFinite),
    'The auto-invest settings lack their ratings or a figure',
  );
  return (
    offer.pricePercent <= market.maxPrice &&
    offer.yieldToMaturity >= market.minYield &&
    !checkFilters(settings, loanOf(offer))
  );
}

/** The principal that an investor's auto-invest asks for: one ticket, what the offer allows of it, or 0. */
export function bidFor({ offer, partFor }: CleanOffer, bidder: Bidder, today: Day): Kopecks {
  const { settings, user, wallet, reservation, owed, hasHeld } = bidder;
  if (hasHeld || !isWilling(settings, offer) || needRefusal('legal-texts', user)) return 0;
  const prospect = { loan: loanOf(offer), reservation, owed, inArrears: false };
  const part = partFor(ticketOf(settings, wallet));
  const buyer = { investorType: user.investorType, wallet };
  const obstacle =
    checkChoice(settings, wallet, prospect) ??
    checkPurchase(buyer, { ...part, held: 0 }, today) ??
    checkOtherPlatforms(buyer, part.cost, today) ??
    checkBounds(settings, wallet, prospect, part);
  return obstacle ? 0 : part.principal;
}
