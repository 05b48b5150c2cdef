import { addDays, sum, wholeSummary, type Day } from '@lepta/domain';
import { differences, Tally } from '../../apps/functions/src/core/ledger/differences';
import { heldMoney, ownerOf } from './heldMoney';
import { debtDifferences, expectedByHolders, moneyDifferences } from './loans';
import type { Mirror } from './mirror';
import { taxRegister } from './taxRules';
import { sliceBreaches } from './tradeRules';

// Unlike the product's audit, these rebuilds call none of its rules: they start from ledger rows and loans' events.

function summaries(mirror: Mirror) {
  const whole = mirror
    .all('summaries')
    .map((each) => wholeSummary(each, mirror.get('summaryArchives', each.id))!);
  const [stored, rebuilt] = [new Tally(), new Tally()];
  for (const { id, traded = {}, received = {}, expected = {}, earned = {}, groups = {} } of whole) {
    for (const [day, amount] of Object.entries(traded)) stored.add(`${id} traded ${day}`, amount);
    for (const [day, amount] of Object.entries(received)) stored.add(`${id} received ${day}`, amount);
    for (const [day, amount] of Object.entries(expected)) stored.add(`everyone expects ${day}`, amount);
    for (const [group, { count = 0 }] of Object.entries(groups)) stored.add(`${id} has ${group}`, count);
    // Once nothing is held, the result so far is the cash that came back less the cash paid.
    if (groups.active?.count || groups.overdue?.count) continue;
    stored.add(
      `${id} result`,
      sum(
        Object.values(earned).map(
          ({ interest = 0, lateCharges = 0, trading = 0, fees = 0, losses = 0 }) =>
            interest + lateCharges + trading - fees - losses,
        ),
      ),
    );
    rebuilt.add(`${id} result`, sum([...Object.values(traded), ...Object.values(received)]));
  }

  for (const row of mirror.all('transactions')) {
    const { userId, type, day, amount } = row;
    if (['principal', 'interest', 'lateCharge'].includes(type))
      rebuilt.add(`${userId} received ${day}`, amount);
    if (['buy', 'sell', 'fee'].includes(type))
      rebuilt.add(`${ownerOf(row)} traded ${day}`, type === 'sell' ? amount : -amount);
  }
  for (const { investorId, loanId, amount, status } of mirror.all('reservations')) {
    if (status === 'issued')
      rebuilt.add(`${investorId} traded ${mirror.get('loans', loanId).issuedAt}`, -amount);
  }
  for (const { id } of mirror.all('loanJournals')) {
    for (const { dueDate, amount } of expectedByHolders(mirror, id))
      rebuilt.add(`everyone expects ${dueDate}`, amount);
  }
  for (const { investorId, loanId, status } of mirror.all('positions')) {
    rebuilt.add(`${investorId} has ${status === 'sold' ? status : mirror.get('loans', loanId).status}`, 1);
  }
  return differences('summaries', Object.fromEntries(stored), Object.fromEntries(rebuilt));
}

function principals(mirror: Mirror) {
  const [held, unpaid] = [new Tally(), new Tally()];
  for (const { loanId, principalOutstanding } of mirror.all('positions'))
    held.add(loanId, principalOutstanding);
  for (const { loanId, type, amount } of mirror.all('transactions')) {
    if (type === 'issue' || type === 'principal') unpaid.add(loanId, type === 'issue' ? amount : -amount);
  }
  return differences('principal of positions', Object.fromEntries(held), Object.fromEntries(unpaid));
}

function statistics(mirror: Mirror, today: Day) {
  const issued = mirror.all('loans').filter(({ issuedAt }) => issuedAt);
  const total = (loans: typeof issued) => sum(loans.map(({ amount }) => amount));
  const recent = issued.filter(({ issuedAt }) => issuedAt > addDays(today, -30));
  const defaultRate = (year: string) => {
    const cohort = issued.filter(({ issuedAt }) => issuedAt.startsWith(year));
    return (
      sum(cohort.map((loan) => (loan.status === 'default' ? loan.principalOutstanding : 0))) / total(cohort)
    );
  };
  const { weightedRate30d, loansIssuedTotal, investorsCount, defaultRateByCohort } = mirror.get(
    'platform',
    'stats',
  );
  return differences(
    'statistics',
    { weightedRate30d, loansIssuedTotal, investorsCount, defaultRateByCohort },
    {
      weightedRate30d:
        recent.length > 0
          ? Math.round(
              sum(recent.map(({ rate, amount }) => Math.round(rate * 100) * amount)) / total(recent),
            ) / 100
          : null,
      loansIssuedTotal: total(issued),
      investorsCount: mirror
        .all('users')
        .filter((user) => user.role === 'investor' && user.kycStatus === 'approved' && !user.closedAt).length,
      defaultRateByCohort: Object.fromEntries(
        issued.map(({ issuedAt }) => issuedAt.slice(0, 4)).map((year) => [year, defaultRate(year)]),
      ),
    },
  );
}

export function money(mirror: Mirror, inBank: number) {
  const accounts = [
    ...mirror.all('houseAccounts').filter(({ id }) => id !== 'bank'),
    ...mirror.all('loanAccounts'),
  ];
  const books = sum([
    ...mirror
      .all('wallets')
      .flatMap(({ available, reserved, held = 0, debt = 0, tax = 0 }) => [
        available,
        reserved,
        held,
        debt,
        tax,
      ]),
    ...accounts.map(({ balance }) => balance),
  ]);
  return differences('money against the bank', books, inBank);
}

export const rebuild = (mirror: Mirror, today: Day, inBank: number) => [
  ...money(mirror, inBank),
  ...mirror
    .all('loanJournals')
    .flatMap((journal) => [
      ...debtDifferences(mirror, journal.id),
      ...moneyDifferences(mirror, journal),
      ...sliceBreaches(mirror, journal.id),
    ]),
  ...heldMoney(mirror),
  ...principals(mirror),
  ...summaries(mirror),
  ...taxRegister(mirror, today),
  ...statistics(mirror, today),
];
