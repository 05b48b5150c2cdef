import { addDays, newUser, rubles, scheduleId, type Loan, type User } from '@lepta/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { Platform, START } from '../../dev/driver/platform';
import { issuedLoan } from '../../packages/domain/src/servicing/fixtures';
import { test as withDatabase, times } from '../support/platform';

/** These loans are bare records with no ledger behind them, so the platform is not audited. */
const test = withDatabase.extend<{ book: Platform }>({
  book: ({ metered }, provide) => provide(new Platform({ connection: metered.connection }, START)),
});

const issued = (issuedAt: string, fields: Partial<Loan> = {}): Partial<Loan> => ({
  status: 'active',
  rate: 20,
  issuedAt,
  cohortYear: Number(issuedAt.slice(0, 4)),
  ...fields,
});

async function keep({ store }: Platform, loans: Partial<Loan>[]) {
  const { loan, journal, schedules } = issuedLoan({ amount: rubles(1_000_000) }).records;
  const whole = loans.map((fields) => ({
    ...loan,
    id: crypto.randomUUID(),
    issuedAt: null,
    cohortYear: null,
    ...fields,
  }));
  await store.guarded((work) => {
    for (const each of whole) {
      work.create('loans', each);
      work.create('loanJournals', { ...journal, id: each.id });
      work.create('schedules', { ...schedules[0], id: scheduleId(each.id, 1) });
    }
  });
  return whole;
}

async function recomputed(book: Platform) {
  await book.sweep('recomputeStats');
  return book.store.need('platform', 'stats');
}

test('an empty platform claims no rates', async ({ book }) => {
  expect(await recomputed(book)).toEqual({
    id: 'stats',
    weightedRate30d: null,
    loansIssuedTotal: 0,
    investorsCount: 0,
    defaultRateByCohort: {},
    cohorts: {},
    history: { byAge: {}, byRating: {}, readAt: START + 1 },
    updatedAt: START + 1,
  });
});

test('a loan counts toward the rate for 30 Moscow days, the day of issue included', async ({ book }) => {
  await keep(book, [
    issued('2027-01-30', { rate: 90 }),
    issued('2027-01-31', { rate: 30 }),
    issued('2027-03-01', { rate: 20 }),
  ]);
  const rateAt = async (moscowTime: string) => {
    book.now = Date.parse(`${moscowTime}+03:00`);
    return (await recomputed(book)).weightedRate30d;
  };
  expect(await rateAt('2027-03-01T23:59:59')).toBe(25);
  expect(await rateAt('2027-03-02T00:00:00')).toBe(20);
  expect(await rateAt('2027-03-30T23:59:59')).toBe(20);
  expect(await rateAt('2027-03-31T00:00:00')).toBeNull();
});

test('a cohort’s default rate counts unpaid principal in default, over all that the year issued', async ({
  book,
}) => {
  await keep(book, [
    issued('2024-12-31', { status: 'default', principalOutstanding: rubles(300_000) }),
    issued('2024-01-01', { status: 'overdue', principalOutstanding: rubles(900_000) }),
    issued('2024-06-01', { status: 'repaid' }),
    issued('2026-01-01'),
    { status: 'funded', rate: 50 },
    { status: 'cancelled', rate: 50 },
  ]);
  const stats = await recomputed(book);
  expect(stats.defaultRateByCohort).toEqual({ 2024: 0.1, 2026: 0 });
  expect(stats.cohorts[2024]).toMatchObject({
    loansCount: 3,
    issued: rubles(3_000_000),
    defaulted: rubles(300_000),
  });
  expect(stats.loansIssuedTotal).toBe(rubles(4_000_000));
});

test('investors are those with an approved check and an open account', async ({ book }) => {
  const others: Partial<User>[] = [
    { kycStatus: 'pending' },
    { kycStatus: 'rejected' },
    { role: 'borrower' },
    { closedAt: START },
  ];
  await book.store.guarded((work) =>
    [{}, { frozen: true }, ...others].forEach((fields, index) =>
      work.create('users', {
        ...newUser(`u${index}`, `u${index}@lepta.test`, START),
        role: 'investor',
        kycStatus: 'approved',
        ...fields,
      }),
    ),
  );
  expect((await recomputed(book)).investorsCount).toBe(2);
});

test('a random book gives the same figures as a rebuild from every loan', async ({ book }) => {
  const samples = fc.record({
    age: fc.oneof(fc.nat(40), fc.nat(1500)),
    amount: fc.integer({ min: rubles(500_000), max: rubles(30_000_000) }),
    principalOutstanding: fc.nat(rubles(500_000)),
    rate: fc.integer({ min: 100, max: 9900 }).map((points) => points / 100),
    status: fc.constantFrom('active', 'overdue', 'default', 'repaid'),
  });
  const loans = await keep(
    book,
    fc
      .sample(samples, { seed: 7, numRuns: 300 })
      .map(({ age, ...fields }) => issued(addDays(book.today, -age), fields)),
  );
  const total = (some: Loan[], of = (loan: Loan) => loan.amount) =>
    some.reduce((sum, loan) => sum + of(loan), 0);
  const recent = loans.filter((loan) => loan.issuedAt! >= '2027-01-31');
  const defaultRate = (year: number) => {
    const cohort = loans.filter((loan) => loan.issuedAt!.startsWith(String(year)));
    return (
      total(cohort, (loan) => (loan.status === 'default' ? loan.principalOutstanding : 0)) / total(cohort)
    );
  };

  const stats = await recomputed(book);

  expect(stats.loansIssuedTotal).toBe(total(loans));
  expect(stats.weightedRate30d).toBeCloseTo(
    total(recent, (loan) => loan.rate! * loan.amount) / total(recent),
    2,
  );
  expect(stats.defaultRateByCohort).toEqual(
    Object.fromEntries(times(5, (index) => [2023 + index, defaultRate(2023 + index)])),
  );
});

test('a restructured loan counts in its cohort for good', async ({ book }) => {
  const usual = issuedLoan().records.loan.servicing;
  const servicing = { ...usual, standing: { ...usual.standing, restructured: true } };
  await keep(book, [
    issued('2026-02-01', { servicing }),
    issued('2026-03-01', { servicing, status: 'repaid', amount: rubles(500_000) }),
    issued('2026-04-01'),
    issued('2027-01-01'),
  ]);
  const { cohorts } = await recomputed(book);
  expect(cohorts[2026].restructured).toEqual({ loansCount: 2, issued: rubles(1_500_000) });
  expect(cohorts[2027]).not.toHaveProperty('restructured');
});
