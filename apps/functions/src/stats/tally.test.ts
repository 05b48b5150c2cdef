import { dueNow, ratingFigures, rubles, type Revision } from '@lepta/domain';
import { expect, test } from 'vitest';
import { issuedLoan, later, paying } from '../../../../packages/domain/src/servicing/fixtures';
import { historyOf, isTroubled, joinHistories, soundOutcome, troubledOutcome } from './tally';

const bullet = (issuedAt: string, termMonths: number) =>
  issuedLoan({ issuedAt, termMonths, amount: rubles(1_000_000), scheduleType: 'bullet' });

function paidThrough(life: Revision, day: string): Revision {
  const date = life.state.unpaid[0]?.dueDate;
  return date && date <= day ? paidThrough(paying(life, dueNow(later(life, date).state), date), day) : life;
}

const historyOn = (today: string, ...lives: Revision[]) =>
  joinHistories(
    lives.map((life) => {
      const { records } = later(life, today);
      const { loan, journal } = records;
      return historyOf(
        loan,
        isTroubled(loan) ? troubledOutcome(records, today) : soundOutcome(loan, journal),
        today,
      );
    }),
  );

const figuresOn = (today: string, ...lives: Revision[]) =>
  ratingFigures(historyOn(today, ...lives).byRating.B!);

test('a loan paid on time leaves exactly its rate, but not before it is a year old or past its term', () => {
  const long = bullet('2027-01-15', 24);
  expect(figuresOn('2028-01-14', paidThrough(long, '2028-01-14'))).toMatchObject({
    afterLosses: null,
    young: true,
  });
  expect(figuresOn('2028-01-15', paidThrough(long, '2028-01-15')).afterLosses).toBeCloseTo(24, 5);

  const short = bullet('2027-01-15', 6);
  const paidOff = paying(short, later(short, '2027-02-01').state.payoff, '2027-02-01');
  expect(figuresOn('2027-07-14', paidOff)).toMatchObject({
    afterLosses: null,
    recovered: null,
    defaulted: 0,
  });
  expect(figuresOn('2027-07-15', paidOff).afterLosses).toBeCloseTo(24, 5);
});

test('what was left stands beside the rate of its own loans, since rates may have fallen', () => {
  const cheap = issuedLoan({ issuedAt: '2028-01-10', amount: rubles(1_000_000), rate: 16 });
  expect(figuresOn('2028-01-15', paidThrough(bullet('2027-01-15', 24), '2028-01-15'), cheap)).toMatchObject({
    rate: 20,
    beforeLosses: expect.closeTo(24, 5),
    afterLosses: expect.closeTo(24, 5),
  });
});

test('half of a loan is lost once it is over 30 days late, and a total loss is −100%', () => {
  const stopped = paidThrough(bullet('2027-01-15', 24), '2028-01-15');
  const lossesOn = (day: string) => historyOn(day, stopped).byRating.B!.seasoned.losses;
  expect(['2028-03-16', '2028-03-17', '2028-05-15'].map(lossesOn)).toEqual(
    [0, 500_000, 1_000_000].map(rubles),
  );
  expect(figuresOn('2028-01-15', bullet('2027-01-15', 24)).afterLosses).toBe(-100);
});

test('an age counts only the loans that have reached it, and a recovered default still counts', () => {
  const failed = later(bullet('2027-01-15', 12), '2027-08-02');
  const recovered = paying(failed, failed.state.payoff, '2027-08-02');
  const younger = paidThrough(bullet('2027-05-15', 12), '2027-09-01');

  expect(recovered.state.status).toBe('repaid');
  expect(historyOn('2027-09-01', recovered, younger).byAge[2027]).toEqual({
    3: { loansCount: 2, issued: rubles(2_000_000), defaultsCount: 0, defaulted: 0 },
    6: { loansCount: 1, issued: rubles(1_000_000), defaultsCount: 1, defaulted: rubles(1_000_000) },
  });
  expect(figuresOn('2027-09-01', recovered, younger)).toMatchObject({ defaulted: 50, recovered: 100 });
});
