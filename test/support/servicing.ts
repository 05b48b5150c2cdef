import {
  availableOf,
  daysBetween,
  emptyWallet,
  reservationId,
  sum,
  type Day,
  type Kopecks,
  type PublishedLoan,
} from '@lepta/domain';
import { reserve } from '../../apps/functions/src/investing/reservations';
import { inChunks } from '../../apps/functions/src/core/jobs/chunks';
import { post } from '../../apps/functions/src/core/ledger/post';
import { newId } from '../../apps/functions/src/core/store/ids';
import type { LoanOptions } from '../../dev/driver/loans';
import { addBorrower } from '../../dev/driver/people';
import type { Actor, Platform } from '../../dev/driver/platform';
import { issueLoan } from '../../dev/driver/servicing';
import { profileOf } from './investors';
import { arrangeLoan } from './loans';

/**
 * An investor and what they lend. A bare amount is lent by someone who has only a wallet and a profile, and
 * whose id sorts last, so that a lone named investor always gets the first slice and the same rounding.
 */
export type Stake = Kopecks | readonly [Actor, Kopecks];

type Options = LoanOptions & { borrower?: Actor };

/** Reserves these sums in a loan, past every limit. The operator gives the lenders the money. */
export async function fundLoan(
  platform: Platform,
  id: string,
  lenders: { investorId: string; amount: Kopecks; isNew?: boolean }[],
) {
  for (const chunk of inChunks(lenders, 250)) {
    await platform.store.guarded(async (work) => {
      await work.load(chunk.filter(({ isNew }) => !isNew).map(({ investorId }) => ['wallets', investorId]));
      for (const { investorId, amount, isNew } of chunk) {
        if (isNew) {
          work.create('wallets', emptyWallet(investorId));
          work.create('profiles', profileOf(investorId));
        }
        post(work, { type: 'deposit', amount, from: 'operator', to: availableOf(investorId) });
        const loan = (await work.need('loans', id)) as PublishedLoan;
        await reserve(
          work,
          { loan, own: false, reservation: null },
          { investorId, amount, source: 'primary' },
        );
      }
    });
  }
}

/** A funded loan of any size, with any number of investors. */
export async function arrangeFundedLoan(
  platform: Platform,
  staff: Actor,
  stakes: Stake[],
  options: Options = {},
) {
  const lenders = stakes.map((stake) =>
    typeof stake === 'number'
      ? { investorId: `z${newId()}`, amount: stake, isNew: true }
      : { investorId: stake[0].id, amount: stake[1], isNew: false },
  );
  const { borrower = await addBorrower(platform, staff), ...terms } = options;
  const { id } = await arrangeLoan(platform, staff, borrower, {
    ...terms,
    amount: sum(lenders.map(({ amount }) => amount)),
  });
  await fundLoan(platform, id, lenders);
  return platform.store.need('loans', id);
}

export const arrangeIssuedLoan = async (
  platform: Platform,
  staff: Actor,
  stakes: Stake[],
  options: Options = {},
) => issueLoan(platform, staff, (await arrangeFundedLoan(platform, staff, stakes, options)).id);

/** The id of the position that an investor got at issue. */
export const positionIdOf = (loan: { id: string }, investor: Actor) => reservationId(loan.id, investor.id);

export const passTo = (platform: Platform, day: Day) => platform.passDays(daysBetween(platform.today, day));

export const availableTo = async (platform: Platform, investor: Actor) =>
  (await platform.store.need('wallets', investor.id)).available;

export async function noticesTo({ store }: Platform, userId: string) {
  const all = await store.list(store.collection('notifications').where('userId', '==', userId));
  return all.sort((a, b) => a.createdAt - b.createdAt).map(({ notice }) => notice);
}

export async function storedRows({ store }: Platform, loanId: string) {
  const rows = await store.list(store.collection('repayments').where('loanId', '==', loanId));
  return rows.sort((a, b) => a.number - b.number);
}
