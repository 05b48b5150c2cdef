import assert from 'node:assert';
import {
  emptyWallet,
  isPublished,
  largestInvestment,
  leftToRaise,
  perLoanMaximum,
  RATINGS,
  reservationId,
  rubles,
  trimToRemainder,
  type Kopecks,
  type ResultOf,
  type Strategy,
} from '@lepta/domain';
import { deposit } from './money';
import { addInvestor } from './people';
import type { Actor, Platform } from './platform';

export const invest = (
  platform: Platform,
  investor: Actor,
  loanId: string,
  amount: Kopecks,
): Promise<ResultOf<'invest'>> => platform.confirm(investor, 'invest', { loanId, amount });

/**
 * Raises all of a loan but `leave`. The given investors put in the most that they can, in their order.
 * Newcomers are registered and funded for the rest, and are returned.
 */
export async function fillLoan(
  platform: Platform,
  staff: Actor,
  loanId: string,
  { investors = [], leave = 0 }: { investors?: readonly Actor[]; leave?: Kopecks } = {},
): Promise<Actor[]> {
  const work = platform.store.scratch();
  const stored = await work.need('loans', loanId);
  assert(isPublished(stored), 'Only a published loan can be filled');
  const loan = { ...stored, amount: stored.amount - leave };
  await work.load(
    investors.flatMap(
      ({ id }) =>
        [
          ['users', id],
          ['wallets', id],
          ['reservations', reservationId(loanId, id)],
        ] as const,
    ),
  );

  const shares: { investor: Actor; amount: Kopecks }[] = [];
  for (const investor of investors) {
    const { investorType } = await work.need('users', investor.id);
    const wallet = await work.need('wallets', investor.id);
    const reservation = await work.get('reservations', reservationId(loanId, investor.id));
    const amount = largestInvestment(
      { investorType, wallet },
      { loan, own: false, reservation },
      platform.now,
    );
    if (amount > 0) shares.push({ investor, amount });
    loan.raised += amount;
  }

  const newcomers: Actor[] = [];
  while (leftToRaise(loan) > 0) {
    const investor = await addInvestor(platform, staff);
    const amount = trimToRemainder(loan, perLoanMaximum(emptyWallet(investor.id)));
    await deposit(platform, staff, investor, amount);
    shares.push({ investor, amount });
    newcomers.push(investor);
    loan.raised += amount;
  }

  await Promise.all(shares.map(({ investor, amount }) => invest(platform, investor, loanId, amount)));
  return newcomers;
}

export const BUY_ANYTHING: Strategy = {
  amountPerLoan: rubles(1_000),
  minRate: 0,
  ratings: [...RATINGS],
  maxMacroShare: 100,
  maxTermMonths: 36,
  reserve: 0,
};

/** The run that this starts waits for the jobs to be run. */
export const switchOnAutoInvest = (
  platform: Platform,
  investor: Actor,
  changes: Partial<Strategy> = {},
): Promise<null> => platform.confirm(investor, 'placeAutoInvest', { ...BUY_ANYTHING, ...changes });
