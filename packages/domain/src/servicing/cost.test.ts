import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, addMonths, daysBetween } from '../calendar';
import { rubles } from '../money';
import { eventsOfKind } from './events';
import { paidByBorrower } from './holders';
import { outlookOf } from './outlook';
import { anyLife, anyTerms } from './randomLives';
import { replayLoan } from './replay';
import { buildSchedule, totalOf } from './schedule';

const RUNS = { seed: 2027, numRuns: 150 };

const pay = (date, amount) => ({ kind: 'payment', date, amount });
const anyDay = (any, first, last) => addDays(first, any(fc.nat, daysBetween(first, last)));

/** The interest and late charges so far, paid or not. */
function costOf(state) {
  const { interest, charge } = paidByBorrower(state);
  return interest + charge + state.interest + state.lateCharge;
}

/** A waiver is a gift, which one who has already paid the charge does not get. */
const anyUnwaivedLife = anyLife.map((life) => ({
  ...life,
  events: life.events.filter(({ kind }) => kind !== 'waiver'),
}));

test('each kopeck paid takes a kopeck off that day’s closing price', () => {
  fc.assert(
    fc.property(anyUnwaivedLife, fc.gen(), ({ terms, events, today }, any) => {
      const { payoff } = replayLoan(terms, events, today);
      const amount = any(fc.nat, payoff);
      expect(replayLoan(terms, [...events, pay(today, amount)], today).payoff).toBe(payoff - amount);
    }),
    RUNS,
  );
});

test('closing a loan earlier never costs more', () => {
  fc.assert(
    fc.property(anyUnwaivedLife, fc.gen(), ({ terms, events, today }, any) => {
      const date = anyDay(any, terms.issuedAt, today);
      const closed = replayLoan(terms, [...events, pay(date, replayLoan(terms, events, date).payoff)], today);
      expect(closed).toMatchObject({ status: 'repaid', payoff: 0 });
      expect(costOf(closed)).toBeLessThanOrEqual(costOf(replayLoan(terms, events, today)));
    }),
    RUNS,
  );
});

describe('a borrower who pays on time, and sends more with or without a request,', () => {
  function interestSaved(terms, date, amount, reduce) {
    const onTime = buildSchedule(terms).map((each) => pay(each.dueDate, totalOf(each)));
    const request = reduce ? [{ kind: 'prepayment', date, amount, reduce }] : [];
    const interestWith = (...more) => outlookOf(replayLoan(terms, [...onTime, ...more], date)).totalInterest;
    return interestWith() - interestWith(...request, pay(date, amount));
  }

  test('never pays more interest, but for an annuity above 50%', () => {
    fc.assert(
      fc.property(anyTerms, fc.constantFrom('payment', 'term', null), fc.gen(), (terms, reduce, any) => {
        fc.pre(terms.scheduleType !== 'annuity' || terms.rate <= 50);
        const date = anyDay(any, terms.issuedAt, addMonths(terms.issuedAt, terms.termMonths));
        const amount = Math.ceil(any(fc.nat, terms.amount) / any(fc.constantFrom, 1, 20));
        expect(interestSaved(terms, date, amount, reduce)).toBeGreaterThanOrEqual(0);
      }),
      { ...RUNS, numRuns: 500 },
    );
  });

  test('can on such an annuity, where a short first month had put it ahead of a new loan’s schedule', () => {
    const terms = {
      amount: rubles(1_000_000),
      rate: 60,
      termMonths: 36,
      issuedAt: '2027-02-15',
      scheduleType: 'annuity',
    };
    expect(interestSaved(terms, '2027-03-15', rubles(10_000), 'payment')).toBe(-1_995_04);
  });
});

describe('paying more or earlier', () => {
  const isRepaidInPart = ({ applied }) => applied.some(({ kind }) => kind === 'prepayment');
  const hasPaidCharge = ({ applied, repaidAt }) =>
    applied.some(({ kind, date }) => kind === 'charge' && !(date >= repaidAt));
  const hasDefaulted = ({ terms, events, today }) =>
    [today, ...eventsOfKind(events, 'restructuring').map(({ date }) => addDays(date, -1))].some(
      (date) => replayLoan(terms, events, date).defaulted,
    );

  test('never costs more, unless one of the three rules below comes into play', () => {
    fc.assert(
      fc.property(anyUnwaivedLife, fc.gen(), (life, any) => {
        const { terms, events, today } = life;
        const asItWas = replayLoan(terms, events, today);
        fc.pre(!isRepaidInPart(asItWas) && !hasDefaulted(life));

        const more = [...events, pay(anyDay(any, terms.issuedAt, today), any(fc.nat, terms.amount))];
        const earlier = eventsOfKind(events, 'payment').map((moved) =>
          events.with(events.indexOf(moved), { ...moved, date: anyDay(any, terms.issuedAt, moved.date) }),
        );
        for (const changed of [more, ...earlier]) {
          const state = replayLoan(terms, changed, today);
          if (!isRepaidInPart(state) && !hasPaidCharge(state))
            expect(costOf(state)).toBeLessThanOrEqual(costOf(asItWas));
        }
      }),
      { ...RUNS, numRuns: 100 },
    );
  });

  const terms = {
    amount: rubles(1_000_000),
    rate: 24,
    termMonths: 10,
    issuedAt: '2027-03-10',
    scheduleType: 'equalPrincipal',
    lateChargeRate: 0.1,
  };
  const [FIRST, SECOND] = buildSchedule(terms).map(totalOf);
  const costOn = (today, ...events) => costOf(replayLoan(terms, events, today));

  test('can put off a default, which would have stopped the late charge', () => {
    expect(costOn('2027-07-14', pay('2027-07-10', FIRST)) - costOn('2027-07-14')).toBe(20_38);
  });

  test('can pay the late charge, so that the same total leaves the next installment short', () => {
    const earlier = costOn(
      '2027-05-12',
      pay('2027-04-22', FIRST + rubles(1000)),
      pay('2027-05-10', SECOND - rubles(1000)),
    );
    expect(earlier - costOn('2027-05-12', pay('2027-04-22', FIRST), pay('2027-05-10', SECOND))).toBe(
      rubles(1),
    );
  });

  test('can repay a part by itself, so that money which would have joined it waits', () => {
    const rest = pay('2027-03-12', rubles(60_000));
    const costIfPaidOn = (date) => costOn('2027-04-09', pay(date, rubles(910_000)), rest);
    expect(costIfPaidOn('2027-03-11') - costIfPaidOn('2027-03-12')).toBe(494_62);
  });
});
