import {
  replayLoan,
  sum,
  type Day,
  type IssuedLoan,
  type LoanJournal,
  type OpeningEvent,
  type Transaction,
} from '@lepta/domain';
import { differences } from '../../apps/functions/src/core/ledger/differences';
import { dayByDay } from './dayByDay/loan';
import { replayed } from './dayByDay/replayed';
import { leastShared } from './dayByDay/schedule';
import type { Mirror } from './mirror';

const openingOf = (mirror: Mirror, loanId: string) =>
  mirror.get('loanJournals', loanId).events.find((event) => event.kind === 'opening');

export const isMigrated = (mirror: Mirror, loanId: string) => openingOf(mirror, loanId) !== undefined;

/** What a migrated loan had been paid by the upgrade. A later reversal takes away the last of it. */
function earlierPayments({ applied, unapplied, lastPaidAt, date, reversed }: OpeningEvent) {
  const sums = [
    ...applied.map((each) => ({ date: each.date, amount: each.principal + each.interest })),
    { date: lastPaidAt ?? date, amount: unapplied },
  ];
  let left = sum(sums.map(({ amount }) => amount)) - reversed;
  return sums.map((each) => {
    const amount = Math.min(each.amount, left);
    left -= amount;
    return { kind: 'payment' as const, date: each.date, amount };
  });
}

/**
 * An issued loan by the day-by-day calculation. By default, as of its last revision. A loan that had left its
 * schedule before the upgrade did so under earlier rules, so there the product's own replay stands in.
 */
export function calculated(mirror: Mirror, loanId: string, day?: Day): ReturnType<typeof dayByDay> {
  const { events, revisedOn } = mirror.get('loanJournals', loanId);
  const opening = openingOf(mirror, loanId);
  const loan = mirror.get('loans', loanId) as IssuedLoan;
  const [today, calendar] = [day ?? revisedOn ?? opening.date, mirror.get('calendar', 'workingDays')];
  const repaidBefore = sum(opening?.applied.map(({ principal }) => principal) ?? []) === loan.amount;
  if (!opening?.defaulted && !repaidBefore)
    return dayByDay(loan, [...(opening ? earlierPayments(opening) : []), ...events], today, calendar);
  return replayed(replayLoan(loan, events, today, calendar));
}

/** What a revision has written of the borrower's debt, against the calculation. */
export function debtDifferences(mirror: Mirror, loanId: string) {
  const { status, principalOutstanding, servicing } = mirror.get('loans', loanId) as IssuedLoan;
  const { returned, revisedOn } = mirror.get('loanJournals', loanId);
  if (!revisedOn) return [];
  const unpaid = mirror
    .all('repayments')
    .filter((row) => row.loanId === loanId && ['scheduled', 'late'].includes(row.status))
    .sort((a, b) => a.number - b.number)
    .map(({ dueDate, principal, interest }) => ({ dueDate, principal, interest }));
  const own = calculated(mirror, loanId);
  return differences(
    `loan ${loanId}`,
    {
      status,
      principal: principalOutstanding,
      charge: servicing.lateCharge,
      waiting: servicing.waiting,
      unpaid,
    },
    {
      status: own.status,
      principal: own.principal,
      charge: own.charge,
      waiting: own.status === 'repaid' ? Math.max(0, own.waiting - returned) : own.waiting,
      unpaid: own.unpaid,
    },
  );
}

const moved = (mirror: Mirror, loanId: string, suits: (row: Transaction) => boolean) =>
  sum(mirror.all('transactions').map((row) => (row.loanId === loanId && suits(row) ? row.amount : 0)));

const givenToHolders = (mirror: Mirror, loanId: string) => ({
  principal: moved(mirror, loanId, ({ type }) => type === 'principal'),
  interest: moved(mirror, loanId, ({ type }) => type === 'interest'),
  charge: moved(mirror, loanId, ({ type }) => type === 'lateCharge'),
});

/** What a loan's holders are still to get on each due date: its installments, less what they have had ahead. */
export function expectedByHolders(mirror: Mirror, loanId: string) {
  const { amount } = mirror.get('loans', loanId);
  const { paid, unpaid } = calculated(mirror, loanId);
  const given = givenToHolders(mirror, loanId);
  return unpaid.map(({ dueDate, principal, interest }) => {
    const before = given.principal + given.interest;
    paid.principal += principal;
    paid.interest += interest;
    if (paid.principal === amount || paid.principal - given.principal >= leastShared(amount))
      given.principal = paid.principal;
    given.interest = Math.max(given.interest, paid.interest);
    return { dueDate, amount: given.principal + given.interest - before };
  });
}

const listed = (payments: { date: Day; amount: number }[]) =>
  payments
    .map(({ date, amount }) => `${date} ${amount}`)
    .sort()
    .join();

/** Each transfer counts once, holders have all that was paid, and the operator bears only what others are ahead by. */
export function moneyDifferences(mirror: Mirror, { id, events, returned, covered }: LoanJournal) {
  const { status, paid, waiting } = calculated(mirror, id);
  const given = givenToHolders(mirror, id);
  const upgradedOn = openingOf(mirror, id)?.date ?? '';
  const credited = mirror
    .all('bankPayments')
    .filter((each) => each.status === 'credited' && each.target.id === id)
    .filter(({ rowId }) => mirror.get('transactions', rowId).day >= upgradedOn);
  const sentBack = sum(
    mirror
      .all('payouts')
      .map((each) =>
        each.loanId === id && each.kind === 'excess' && each.status !== 'failed' ? each.amount : 0,
      ),
  );
  const ahead = {
    principal: given.principal - paid.principal,
    interest: given.interest - paid.interest,
    charge: given.charge - paid.charge,
    excess: sentBack - (status === 'repaid' ? waiting : 0),
  };
  const mayBeHeldBack = status === 'repaid' ? 0 : leastShared(mirror.get('loans', id).amount) - 1;
  return differences(
    `money of loan ${id}`,
    {
      payments: listed(events.filter(({ kind }) => kind === 'payment')),
      returned,
      covered,
      holdersAreShort: ahead.principal < -mayBeHeldBack || ahead.interest < 0 || ahead.charge < 0,
    },
    {
      payments: listed(credited),
      returned: sentBack,
      covered: sum(Object.values(ahead).filter((amount) => amount > 0)),
      holdersAreShort: false,
    },
  );
}
