import { DAY, MACRO_RATINGS, MINUTE, ratingFigures, type PlatformStats, type Revision } from '@lepta/domain';
import { addMonths, differenceInCalendarDays, getDaysInYear, parseISO } from 'date-fns';
import { expect } from 'vitest';
import { LOANS_A_RUN } from '../../apps/functions/src/stats/history';
import { Platform, START } from '../../dev/driver/platform';
import { keepBook, randomBook } from '../support/loanBook';
import { test as withDatabase, times } from '../support/platform';

/** These loans have no ledger behind them, so the platform is not audited. */
const test = withDatabase.extend<{ book: Platform; errors: string[] }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern
  errors: ({}, provide) => provide([]),
  book: ({ metered: { connection }, errors }, provide) =>
    provide(new Platform({ connection, log: { info() {}, error: (line) => errors.push(line) } }, START)),
});

async function recomputed(book: Platform) {
  await book.sweep('recomputeStats');
  return book.store.need('platform', 'stats');
}

const DAYS = times(1500, (index) => {
  const day = new Date(START - (1499 - index) * DAY).toISOString().slice(0, 10);
  return { day, daysInYear: getDaysInYear(parseISO(day)) };
});

/** A loan's facts from its payments alone, with its balance added up a day at a time. */
function factsOf({ records: { loan }, state }: Revision) {
  const { applied, defaulted, today, status, payBy } = state;
  const paid = (part: string, counts = (_) => true) =>
    applied.filter(counts).reduce((all, each) => all + each[part], 0);
  const left = loan.amount - paid('principal');
  let kopeckYears = 0;
  for (const { day, daysInYear } of DAYS.filter(({ day }) => day > loan.issuedAt)) {
    // A sound loan has earned nothing yet for the days since it last paid.
    if (status === 'active' && day > (applied.at(-1)?.dueDate ?? '')) break;
    const writtenOff = defaulted && day > defaulted.date ? left : 0;
    const balance = loan.amount - writtenOff - paid('principal', ({ date }) => date < day);
    if (balance === 0) break;
    kopeckYears += balance / daysInYear;
  }
  const by = (day: string, months: number) =>
    differenceInCalendarDays(addMonths(parseISO(loan.issuedAt), months), parseISO(day));
  const daysLate = payBy ? differenceInCalendarDays(parseISO(today), parseISO(payBy)) : 0;
  const onSchedule = state.restructuredAt ? 'restructured' : 'current';
  return {
    ...loan,
    part: { active: onSchedule, default: 'defaulted' }[status] ?? status,
    left,
    kopeckYears,
    promised: (kopeckYears * loan.rate) / 100,
    atDefault: defaulted ? loan.amount - paid('principal', ({ date }) => date < defaulted.date) : 0,
    net: paid('interest') - left * (status === 'default' ? 1 : daysLate > 30 ? 0.5 : 0),
    reached: (months: number) => by(today, months) <= 0,
    defaultedWithin: (months: number) => !!defaulted && by(defaulted.date, months) >= 0,
  };
}

function expectFiguresOf(loans: Revision[], { cohorts, history }: PlatformStats) {
  const all = loans.map(factsOf);
  const total = (some: typeof all, field: string) => some.reduce((sum, loan) => sum + loan[field], 0);
  expect(new Set(all.map(({ part }) => part)).size).toBe(5);
  expect(all.some(({ part, atDefault }) => part === 'repaid' && atDefault > 0)).toBe(true);

  for (const year of new Set(all.map(({ issuedAt }) => issuedAt.slice(0, 4)))) {
    const cohort = all.filter(({ issuedAt }) => issuedAt.startsWith(year));
    for (const name of ['repaid', 'current', 'restructured', 'overdue', 'defaulted']) {
      const some = cohort.filter(({ part }) => part === name);
      const principal =
        name === 'repaid' ? total(cohort, 'amount') - total(cohort, 'left') : total(some, 'left');
      expect(cohorts[year].parts[name], `${year} ${name}`).toEqual({ loansCount: some.length, principal });
    }
    for (const months of [3, 6, 9, 12, 18, 24, 30, 36, 42]) {
      const old = cohort.filter((loan) => loan.reached(months));
      const bad = old.filter((loan) => loan.defaultedWithin(months));
      const sums = { issued: total(old, 'amount'), defaulted: total(bad, 'atDefault') };
      expect(history.byAge[year][months], `${year} at ${months}`).toEqual(
        old.length > 0 ? { ...sums, loansCount: old.length, defaultsCount: bad.length } : undefined,
      );
    }
  }

  for (const macro of MACRO_RATINGS) {
    const rated = all.filter(({ rating }) => rating.startsWith(macro));
    const [late, lost] = ['overdue', 'defaulted'].map((name) => rated.filter(({ part }) => part === name));
    const seasoned = rated.filter((loan) => loan.reached(12) || loan.reached(loan.termMonths));
    const issued = total(rated, 'amount');
    const near = (fraction: number) => expect.closeTo(100 * fraction, 4);
    expect(ratingFigures(history.byRating[macro]), macro).toEqual({
      rate: near(rated.reduce((sum, { rate, amount }) => sum + rate * amount, 0) / issued / 100),
      defaulted: near(total(rated, 'atDefault') / issued),
      overdue: near(total(late, 'left') / issued),
      young: (total(rated, 'left') - total(lost, 'left')) / issued > 0.2,
      recovered: near(1 - total(lost, 'left') / total(rated, 'atDefault')),
      afterLosses: near(total(seasoned, 'net') / total(seasoned, 'kopeckYears')),
      beforeLosses: near(total(seasoned, 'promised') / total(seasoned, 'kopeckYears')),
    });
    expect(history.byRating[macro]).toMatchObject({
      loansCount: rated.length,
      overdue: { loansCount: late.length },
      defaulted: { loansCount: rated.filter(({ atDefault }) => atDefault > 0).length },
      seasoned: { loansCount: seasoned.length },
    });
  }
}

test('a small book is read whole, and its figures equal an independent calculation', async ({
  book,
  errors,
}) => {
  const loans = randomBook(200, book.today);
  await keepBook(book, loans);
  const stats = await recomputed(book);
  expect(errors).toEqual([]);
  expectFiguresOf(loans, stats);
  expect(stats.history.readAt).toBe(stats.updatedAt);
});

test('a large book is read a part at a time, and each loan once a day', async ({ book, metered, errors }) => {
  const loans = randomBook(LOANS_A_RUN + 150, book.today);
  await keepBook(book, loans);
  const first = await recomputed(book);
  expect(first).not.toHaveProperty('history');

  book.now += 15 * MINUTE;
  const stats = await recomputed(book);
  expect(errors).toEqual([]);
  expectFiguresOf(loans, stats);
  expect(stats.history.readAt).toBe(first.updatedAt);

  book.now += 15 * MINUTE;
  const resting = await metered.measure(() => recomputed(book));
  expect(resting.reads).toBeLessThan(150);
  expect(resting.writes).toBe(1);

  book.now += DAY;
  const { updatedAt } = await recomputed(book);
  expect((await recomputed(book)).history.readAt).toBe(updatedAt);
});

test('a damaged loan leaves the last history in place, and stops no other figure', async ({
  book,
  errors,
}) => {
  const loans = randomBook(10, book.today);
  await keepBook(book, loans);
  const before = await recomputed(book);
  await book.store.guarded((work) =>
    loans.forEach(({ records }) => work.delete('loanJournals', records.loan.id)),
  );

  const after = await recomputed(book);
  expect(after.history).toEqual(before.history);
  expect(after.updatedAt).toBeGreaterThan(before.updatedAt);
  expect(errors).toEqual(['Lending history failed']);
});
