import assert from 'node:assert';
import {
  canBuyPart,
  checkInvestment,
  hasBlocked,
  heldOf,
  isInArrears,
  isPublished,
  largestPart,
  LEG_SKIPS,
  trimToRemainder,
  type Kopecks,
  type LegOrder,
  type LegOutcome,
  type LegSkip,
  type PublishedLoan,
  type Refusal,
  type User,
  type Wallet,
} from '@lepta/domain';
import { needRefusal } from '../core/commands/authorise';
import type { Work } from '../core/store/work';
import { investmentKeys } from '../investing/allocation';
import { loadOwnership, prospectOf } from '../investing/prospects';
import { reserve } from '../investing/reservations';
import { loadPurchases, preparePurchase } from '../market/purchase';
import { draftTrade } from '../market/trade';
import { scheduleOf } from '../portfolio/schedules';

export const skipped = (because: LegSkip): LegOutcome => ({ status: 'skipped', because });

function refused({ reason }: Refusal): LegOutcome {
  // The money is held, so only a debt can leave too little of it.
  if (reason === 'insufficient-balance') return skipped('debt');
  if (reason === 'below-minimum') return skipped('does-not-fit');
  if (reason === 'position-set-aside') return skipped('failed');
  const because = LEG_SKIPS.find((each) => each === reason);
  assert(because, `A leg was refused as ${reason}`);
  return skipped(because);
}

/** A debt has the first call on held money too. */
const fundsIn = ({ available, held = 0 }: Wallet): Kopecks => available + held;

/** Fetches what these legs will read, in two round trips. */
export async function loadLegs(work: Work, legs: readonly LegOrder[], buyerId: string): Promise<void> {
  await work.load([
    ['users', buyerId],
    ...legs.flatMap(({ loanId, offer }) =>
      offer
        ? ([
            ['marketOffers', offer.id],
            ['loans', loanId],
            ['loanFiles', loanId],
          ] as const)
        : investmentKeys(loanId, buyerId),
    ),
  ]);
  const loans = legs.flatMap(({ loanId }) => work.peek('loans', loanId) ?? []);
  const purchases = legs
    .flatMap(({ offer }) => (offer && work.peek('marketOffers', offer.id)) ?? [])
    .filter(({ status }) => status === 'open')
    .map((offer) => ({ offer, buyerId }));
  await Promise.all([
    work.load(loans.map(({ businessId }) => ['businessMarks', businessId])),
    loadOwnership(work, loans),
    purchases.length > 0 && loadPurchases(work, purchases),
  ]);
}

async function lend(work: Work, leg: LegOrder, loan: PublishedLoan, buyer: User): Promise<LegOutcome> {
  const { id: investorId, investorType } = buyer;
  const wallet = await work.need('wallets', investorId);
  const prospect = await prospectOf(work, loan, buyer);
  const amount = trimToRemainder(loan, leg.cost);
  const funded = { investorType, wallet: { ...wallet, available: fundsIn(wallet) } };
  const refusal = checkInvestment(funded, prospect, amount, work.now);
  if (refusal) return refused(refusal);

  await reserve(work, prospect, { investorId, amount, source: 'primary', from: heldOf(investorId) });
  const { rate } = loan;
  return { status: 'bought', cost: amount, principal: amount, rate, day: work.today, positionId: null };
}

/** Interest that has accrued since the quote makes the part smaller. A higher price ends the leg. */
async function trade(
  work: Work,
  leg: LegOrder,
  quoted: NonNullable<LegOrder['offer']>,
  buyer: User,
): Promise<LegOutcome> {
  const offer = await work.get('marketOffers', quoted.id);
  if (offer?.status !== 'open' || offer.loanId !== leg.loanId) return skipped('offer-unavailable');
  if (offer.pricePercent > quoted.pricePercent) return skipped('price-rose');
  const schedule = await scheduleOf(work, offer);
  const principal = largestPart(offer, schedule, leg, work.today);
  if (principal === 0)
    return skipped(canBuyPart(offer, schedule, leg.principal) ? 'price-rose' : 'does-not-fit');

  const paying = { account: heldOf(buyer.id), balance: fundsIn(await work.need('wallets', buyer.id)) };
  const purchase = await preparePurchase(work, { offerId: offer.id, buyer, principal, paying });
  if ('refusal' in purchase) return refused(purchase.refusal);
  const { total: cost, yieldToMaturity: rate } = purchase.quote;
  assert(cost <= leg.cost, 'The offer and its position disagree on the cost');
  const positionId = await draftTrade(work, purchase);
  return { status: 'bought', cost, principal, rate, day: work.today, positionId };
}

/** Drafts one purchase out of held money, or drafts nothing and says why. */
export async function buyLeg(work: Work, leg: LegOrder, buyerId: string): Promise<LegOutcome> {
  const buyer = await work.need('users', buyerId);
  const refusal = needRefusal('legal-texts', buyer);
  if (refusal) return refused(refusal);
  const loan = await work.need('loans', leg.loanId);
  assert(isPublished(loan), 'The loan has lost its terms');
  if (hasBlocked(await work.need('wallets', buyerId), loan.businessId)) return skipped('blocked-by-investor');
  if (isInArrears(await work.get('businessMarks', loan.businessId), work.today))
    return skipped('borrower-in-arrears');
  return leg.offer ? trade(work, leg, leg.offer, buyer) : lend(work, leg, loan, buyer);
}
