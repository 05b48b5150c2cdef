import assert from 'node:assert';
import {
  automaticPart,
  availableOf,
  leftToRaise,
  reservationId,
  reservedOf,
  sum,
  withReservedFor,
  yearOf,
  type Account,
  type Kopecks,
  type Prospect,
  type Reservation,
  type ResultOf,
} from '@lepta/domain';
import { borrowerName } from '../core/borrowerName';
import { post } from '../core/ledger/post';
import type { Work } from '../core/store/work';
import { freeExcessTax } from '../tax/settle';
import { markFunded } from './funding';

interface Investment {
  investorId: string;
  amount: Kopecks;
  source: Reservation['source'];
  /** The account that pays. It is the wallet's available part, unless given. */
  from?: Account;
}

/** Drafts an investment that has passed the rules: a new reservation, or a top-up of the one held. */
export async function reserve(
  work: Work,
  { loan, reservation }: Prospect,
  { investorId, amount, source, from = availableOf(investorId) }: Investment,
): Promise<ResultOf<'invest'>> {
  const { id: loanId, businessId, rating, macroRating, rate, termMonths } = loan;
  const companyName = await borrowerName(work, loan);
  const held = reservation?.status === 'held' ? reservation : null;
  const year = yearOf(work.today);
  const reserved = (held?.amount ?? 0) + amount;
  const { heldByCompany } = await work.need('wallets', investorId);
  if (from === availableOf(investorId)) await freeExcessTax(work, investorId, amount);
  work.set('reservations', {
    id: reservationId(loanId, investorId),
    investorId,
    ...(heldByCompany && { heldByCompany }),
    loanId,
    businessId,
    companyName,
    rating,
    macroRating,
    rate,
    termMonths,
    source,
    status: 'held',
    createdAt: work.now,
    ...held,
    ...(held?.source === 'auto' && { addedByHand: reserved - automaticPart(held) }),
    amount: reserved,
    chargedByYear: { ...held?.chargedByYear, [year]: (held?.chargedByYear[year] ?? 0) + amount },
  });
  post(work, {
    type: 'invest',
    amount,
    from,
    to: reservedOf(investorId),
    loanId,
    companyName,
  });
  work.add('wallets', investorId, {
    reservedByMacro: { [macroRating]: amount },
    investedByYear: { [year]: amount },
  });
  const reservedByBusiness = withReservedFor(await work.need('wallets', investorId), businessId, amount);
  work.update('wallets', investorId, { reservedByBusiness });
  work.add('loans', loanId, { raised: amount, investorsCount: held ? 0 : 1 });

  const funded = amount === leftToRaise(loan);
  if (funded) await markFunded(work, loanId);
  return { reserved, funded };
}

/** A reservation states its owner and its amount twice. No wallet is read to vouch for them, so they must agree. */
export const isSound = ({ id, loanId, investorId, amount, chargedByYear }: Reservation): boolean =>
  id === reservationId(loanId, investorId) && amount === sum(Object.values(chargedByYear ?? {}));

/** Drafts the end of a held reservation, and takes it out of its wallet's totals. The caller moves the money. */
export function endReservation(
  work: Work,
  { id, investorId, businessId, macroRating, amount }: Reservation,
  status: Exclude<Reservation['status'], 'held'>,
): void {
  assert(businessId, 'The reservation names no borrower');
  work.update('reservations', id, { status });
  work.add('wallets', investorId, {
    reservedByMacro: { [macroRating]: -amount },
    reservedByBusiness: { [businessId]: -amount },
  });
}

/** Gives a held reservation's money back, and restores the limit of each year that it was charged to. */
export function release(work: Work, reservation: Reservation, status: 'cancelled' | 'refunded'): void {
  const { investorId, loanId, companyName, amount, chargedByYear } = reservation;
  assert(isSound(reservation), 'The reservation contradicts itself');
  endReservation(work, reservation, status);
  post(work, {
    type: 'refund',
    amount,
    from: reservedOf(investorId),
    to: availableOf(investorId),
    loanId,
    companyName,
  });
  for (const [year, charged] of Object.entries(chargedByYear))
    work.add('wallets', investorId, { investedByYear: { [year]: -charged } });
}

/** For an investor who changes their mind. The caller has read the loan, and found that it is still raising. */
export function cancelHeld(work: Work, reservation: Reservation): void {
  release(work, reservation, 'cancelled');
  work.add('loans', reservation.loanId, { raised: -reservation.amount, investorsCount: -1 });
}
