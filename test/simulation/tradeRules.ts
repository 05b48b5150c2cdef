import { sum, type Position } from '@lepta/domain';
import type { Write } from '@lepta/functions';
import { differences } from '../../apps/functions/src/core/ledger/differences';
import { halfUp } from './dayByDay/schedule';
import type { Mirror } from './mirror';

const NARROWEST_SLICE = 100_00;

/** The offer that a position was bought from. A commit may trade several. */
export const offerSoldIn = (mirror: Mirror, { loanId, hi }: Position, writes: Write[]) =>
  writes
    .flatMap(({ path }) =>
      path.startsWith('marketOffers/') ? mirror.get('marketOffers', path.split('/')[1]) : [],
    )
    .filter((offer) => offer.loanId === loanId && offer.lo < hi)
    .sort((a, b) => a.lo - b.lo)
    .at(-1);

/** A loan's slices lie end to end, and each holds its share of the principal that holders have still to get. */
export function* sliceBreaches(mirror: Mirror, loanId: string) {
  const { amount } = mirror.get('loans', loanId);
  const { given } = mirror.get('loanJournals', loanId);
  const slices = mirror
    .all('positions')
    .filter((each) => each.loanId === loanId && each.status !== 'sold')
    .sort((a, b) => a.lo - b.lo);
  const repaid = BigInt(amount - sum(slices.map(({ principalOutstanding }) => principalOutstanding)));
  const outstandingTo = (edge: number) => edge - Number((repaid * BigInt(edge)) / BigInt(amount));

  let end = 0;
  for (const { id, lo, hi, principalOutstanding } of slices) {
    if (lo !== end || hi - lo < NARROWEST_SLICE) yield `${id} holds ${lo} to ${hi}, after a slice to ${end}`;
    // Remnants were each rounded by themselves.
    if (given.remnants.length === 0)
      yield* differences(`share of ${id}`, principalOutstanding, outstandingTo(hi) - outstandingTo(lo));
    end = hi;
  }
  if (end !== amount) yield `the slices of ${loanId} end at ${end}`;
}

/** What must hold of a position that has just been bought on the market. */
export function* tradeBreaches(mirror: Mirror, bought: Position, writes: Write[]) {
  const { id, loanId, principalBought, purchasePrice, interestBought } = bought;
  const { pricePercent } = offerSoldIn(mirror, bought, writes);
  const price = halfUp(BigInt(principalBought) * BigInt(Math.round(pricePercent * 100)), 10_000n);
  yield* differences(`price of ${id}`, purchasePrice - interestBought, price);
  yield* sliceBreaches(mirror, loanId);
}

/** For the coverage report: who bought, from whom, and how much of the offer. */
export function kindsOfTrade(mirror: Mirror, bought: Position, writes: Write[]) {
  const offer = offerSoldIn(mirror, bought, writes);
  const isLeg = writes.some(({ path }) => path.startsWith('baskets/'));
  return [
    offer.status === 'sold' ? 'whole' : 'part',
    bought.automatic ? 'automatic' : isLeg ? 'basket' : 'by hand',
    ...(offer.cashOutId ? ['cash-out'] : []),
  ];
}
