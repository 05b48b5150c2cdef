import {
  allowedMacros,
  costOfPart,
  holderId,
  isInArrears,
  isInstallmentDue,
  isNameWithheld,
  isPublished,
  isRaising,
  isSpotless,
  largestPart,
  LOAN_LIMITS,
  MIN_INVESTMENT,
  RATINGS,
  reservationId,
  reservedAmount,
  trimToRemainder,
  type LoanFilter,
  type MarketOffer,
  type PublishedLoan,
} from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Work } from '../core/store/work';
import { ownLoanIds } from '../investing/prospects';
import { principalHeld } from '../market/purchase';
import { scheduleKey } from '../portfolio/schedules';
import type { Candidate } from './spread';

/** Of loans, and of offers. */
const BEST = 300;

/** The best of all, which tell what the filter keeps out. If there are more, also the best that it lets in. */
async function readBest<Item extends { id: string }>(
  work: Work,
  all: Query<Item>,
  wanted: Query<Item>,
): Promise<Item[]> {
  const found = await work.list(all.limit(BEST));
  if (found.length === BEST) found.push(...(await work.list(wanted.limit(BEST))));
  return [...new Map(found.map((item) => [item.id, item])).values()];
}

async function readLoans(work: Work, filter: LoanFilter): Promise<PublishedLoan[]> {
  const all = work.collection('loans').where('status', '==', 'fundraising').orderBy('rate', 'desc');
  const wanted = all
    .where('rating', 'in', filter.ratings)
    .where('rate', '<=', filter.maxRate ?? LOAN_LIMITS.rate.max)
    .where('termMonths', '<=', filter.maxTermMonths ?? LOAN_LIMITS.termMonths.max);
  return (await readBest(work, all, wanted)).filter(isPublished).filter((loan) => isRaising(loan, work.now));
}

async function readOffers(work: Work, { ratings, maxRate }: LoanFilter): Promise<MarketOffer[]> {
  const all = work
    .collection('marketOffers')
    .where('status', '==', 'open')
    .where('yieldToMaturity', '>', 0)
    .orderBy('yieldToMaturity', 'desc');
  const rated = all.where('macroRating', 'in', allowedMacros(ratings));
  const wanted = maxRate === null ? rated : rated.where('yieldToMaturity', '<=', maxRate);
  return (await readBest(work, all, wanted)).filter((offer) => !isInstallmentDue(offer, work.today));
}

function borrowerOf(
  work: Work,
  { businessId, companyName, rating }: PublishedLoan | MarketOffer,
): Pick<Candidate['about'], 'businessId' | 'companyName' | 'rating'> {
  return { businessId, companyName: work.peek('businesses', businessId)?.name ?? companyName, rating };
}

function loanCandidate(work: Work, loan: PublishedLoan, investorId: string): Candidate {
  const { id: loanId, rate, termMonths } = loan;
  return {
    about: { loanId, offer: null, ...borrowerOf(work, loan), rate, termMonths, blemish: null },
    held: reservedAmount(work.peek('reservations', reservationId(loanId, investorId)) ?? null),
    largest({ cost, principal }) {
      const amount = trimToRemainder(loan, Math.min(cost, principal));
      return amount >= MIN_INVESTMENT ? { principal: amount, cost: amount, isPart: false } : null;
    },
  };
}

function blemishOf(work: Work, offer: MarketOffer): Candidate['about']['blemish'] {
  if (offer.restructured) return 'restructured';
  return isSpotless(work.peek('businesses', offer.businessId)?.loans[offer.loanId]) ? null : 'late';
}

function offerCandidate(work: Work, offer: MarketOffer, held: Candidate['held']): Candidate {
  const { id, loanId, pricePercent, yieldToMaturity: rate, monthsLeft: termMonths } = offer;
  const schedule = work.peek(...scheduleKey(offer));
  const blemish = blemishOf(work, offer);
  return {
    about: { loanId, offer: { id, pricePercent }, ...borrowerOf(work, offer), rate, termMonths, blemish },
    held,
    largest(ceilings) {
      const principal = schedule && largestPart(offer, schedule, ceilings, work.today);
      if (!principal) return null;
      const cost = costOfPart(offer, schedule, principal, work.today);
      return { principal, cost, isPart: principal < offer.principalOutstanding };
    },
  };
}

/** What an investor could buy now, less their own loans and offers, and borrowers in arrears. */
export async function readSupply(work: Work, investorId: string, filter: LoanFilter): Promise<Candidate[]> {
  const wanted = filter.ratings.length > 0 ? filter : { ...filter, ratings: [...RATINGS] };
  const [loans, offers, own] = await Promise.all([
    readLoans(work, wanted),
    readOffers(work, wanted),
    ownLoanIds(work, investorId),
  ]);
  const all = [...loans, ...offers];
  await work.load([
    ...all.map(({ businessId }) => ['businessMarks', businessId] as const),
    ...[...loans.filter(isNameWithheld), ...offers].map(
      ({ businessId }) => ['businesses', businessId] as const,
    ),
    ...loans.map(({ id }) => ['reservations', reservationId(id, investorId)] as const),
    ...offers.map(({ loanId }) => ['holders', holderId(loanId, investorId)] as const),
    ...offers.map(scheduleKey),
  ]);
  const traded = [...new Set(offers.map(({ loanId }) => loanId))];
  const held = new Map(
    await Promise.all(traded.map(async (id) => [id, await principalHeld(work, id, investorId)] as const)),
  );
  return [
    ...loans.map((loan) => loanCandidate(work, loan, investorId)),
    ...offers
      .filter(({ sellerId }) => sellerId !== investorId)
      .map((offer) => offerCandidate(work, offer, held.get(offer.loanId) ?? 0)),
  ].filter(
    ({ about: { loanId, businessId } }) =>
      !own.includes(loanId) && !isInArrears(work.peek('businessMarks', businessId), work.today),
  );
}
