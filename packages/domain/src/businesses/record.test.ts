import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../calendar';
import { rubles } from '../money';
import { daysOverdue, dueNow } from '../servicing/debt';
import { issuedLoan, later, paying } from '../servicing/fixtures';
import { anyLife } from '../servicing/randomLives';
import { reviseLoan, type Revision } from '../servicing/revision';
import { conductOf, recordedLoan } from './conduct';
import { markBeside, markOf, trackRecord } from './record';
import { everyMonthOf, turnoverIn } from './turnover';

/** Due on Wednesday 10 February, Wednesday 10 March and Saturday 10 April. */
const issued = (terms = {}) => issuedLoan({ issuedAt: '2027-01-10', ...terms });

const recorded = ({ records, state }: Revision) =>
  recordedLoan(records.loan, conductOf(state, records.calendar));
const recordOf = (loan: Revision, today = loan.state.today) => trackRecord([recorded(loan)], today);
const payingDue = (loan: Revision, ...days: string[]) =>
  days.reduce((each, day) => paying(each, dueNow(later(each, day).state), day), loan);
const payingOff = (loan: Revision, day: string, less = 0) =>
  paying(loan, later(loan, day).state.payoff - less, day);

test('there is no share before the first installment', () => {
  expect(recordOf(issued(), '2027-02-10')).toMatchObject({
    onTimeShare: null,
    worstDelay: 0,
    debt: rubles(500_000),
    inArrears: false,
  });
});

test('an installment is on time through its pay-by day', () => {
  const twice = payingDue(issued(), '2027-02-10', '2027-03-10');
  expect(recordOf(payingDue(twice, '2027-04-12'))).toMatchObject({ onTime: 3, onTimeShare: 100, repaid: 1 });
  expect(recordOf(payingDue(twice, '2027-04-13'))).toMatchObject({ onTimeShare: 66, worstDelay: 1, debt: 0 });
});

test('a delay grows with no revision, and stays when it is paid', () => {
  const once = payingDue(issued(), '2027-02-10');
  expect(recordOf(once, '2027-03-11')).toMatchObject({ installments: 2, worstDelay: 1, inArrears: true });
  expect(recordOf(once, '2027-04-21')).toMatchObject({ installments: 3, onTime: 1, worstDelay: 42 });
  expect(recordOf(payingDue(once, '2027-04-21'), '2028-01-01')).toMatchObject({
    onTimeShare: 33,
    worstDelay: 42,
    currentDelay: 0,
    inArrears: false,
  });
});

test('a back-dated payment clears a default, and its reversal brings it back', () => {
  const silent = later(issued({ scheduleType: 'bullet', termMonths: 12 }), '2027-05-12');
  expect(recordOf(silent)).toMatchObject({ defaults: 1, worstDelay: 91, onTime: 0, installments: 4 });
  const found = later(silent, '2027-05-12', { kind: 'payment', date: '2027-02-09', amount: rubles(40_000) });
  expect(recordOf(found)).toMatchObject({ defaults: 0, worstDelay: 0, onTime: 4, inArrears: false });
  expect(recordOf(reviseLoan(found.records, { events: [] }, '2027-05-12'))).toEqual(recordOf(silent));
});

test('an early repayment neither adds installments nor hides a late one', () => {
  const once = payingDue(issued(), '2027-02-10');
  const amount = rubles(100_000);
  const asked = later(once, '2027-02-15', { kind: 'prepayment', date: '2027-02-15', amount, reduce: 'term' });
  expect(recordOf(paying(asked, amount, '2027-02-15'))).toMatchObject({ onTime: 1, installments: 1 });
  expect(recordOf(payingOff(once, '2027-02-15'), '2028-01-01')).toMatchObject({ onTime: 1, installments: 1 });
  expect(recordOf(payingOff(once, '2027-03-20'))).toMatchObject({ onTimeShare: 50, worstDelay: 10 });
});

test('a last installment that is paid in two parts counts once, by the second', () => {
  const short = payingOff(payingDue(issued(), '2027-02-10', '2027-03-10'), '2027-04-12', rubles(100));
  expect(short.state.schedule.plan.cause).toBe('short-payoff');
  expect(recordOf(short)).toMatchObject({ onTime: 2, installments: 2 });
  expect(recordOf(payingOff(short, '2027-04-15'))).toMatchObject({
    onTime: 2,
    installments: 3,
    worstDelay: 3,
  });
});

test('a restructuring ends the arrears, and keeps what was missed on record', () => {
  const agreed = (date: string) =>
    later(issued(), date, { kind: 'restructuring', date, months: 6, holidayMonths: 0 });
  const missedTwo = agreed('2027-03-15');
  expect(recordOf(missedTwo, '2027-04-01')).toMatchObject({
    installments: 2,
    worstDelay: 33,
    inArrears: false,
  });
  expect(recordOf(payingDue(missedTwo, '2027-04-10'))).toMatchObject({ onTimeShare: 33, restructured: 1 });
  expect(recordOf(agreed('2027-02-10'))).toMatchObject({ installments: 0, worstDelay: 0 });
});

test('a default is late until all of it is recovered', () => {
  const partly = paying(later(issued(), '2027-06-01'), rubles(400_000), '2027-06-01');
  expect(recordOf(partly, '2027-06-10')).toMatchObject({
    worstDelay: 120,
    debt: rubles(100_000),
    inArrears: true,
  });
  expect(recordOf(payingOff(partly, '2027-06-20'), '2028-01-01')).toMatchObject({
    defaults: 1,
    onTimeShare: 0,
    installments: 3,
    worstDelay: 130,
    inArrears: false,
  });
});

test('in any life, the delay is the loan’s own, and nothing late is forgotten', () => {
  fc.assert(
    fc.property(anyLife, fc.nat(200), ({ terms, events, today }, daysBefore) => {
      const on = (day: string) => later(issuedLoan(terms), day, ...events.filter(({ date }) => date <= day));
      const [before, now] = [recordOf(on(addDays(today, -daysBefore))), recordOf(on(today))];
      expect(now.currentDelay).toBe(daysOverdue(on(today).records.loan, today));
      expect(now.worstDelay).toBeGreaterThanOrEqual(before.worstDelay);
      expect(now.onTime).toBeGreaterThanOrEqual(before.onTime);
      expect(now.installments - now.onTime).toBeGreaterThanOrEqual(before.installments - before.onTime);
    }),
  );
});

test('a card’s mark is the gravest among the other loans', () => {
  const [current, lost] = [issued(), later(issued(), '2027-06-01')].map((loan) => markOf(recorded(loan)));
  const beside = (loans, today = '2027-02-10') => markBeside('this', { id: 'business', loans }, today);
  expect(beside({ this: lost })).toBeNull();
  expect(beside({ current })).toBe('repeat');
  expect(beside({ current }, '2027-02-11')).toBe('arrears');
  expect(beside({ current, lost }, '2027-06-01')).toBe('default');
});

test('turnover has whole months only, and shows the gaps between them', () => {
  const month = (month, coverage) => ({ month, coverage, inflow: 7, outflow: 5, taxes: 1 });
  const files = [{ addedAt: Date.parse('2027-03-04T22:00Z') }, { addedAt: 0 }];
  const months = [month('2026-11', 'whole'), month('2026-12', 'part'), month('2027-01', 'whole')];
  const turnover = turnoverIn({ files, months: [month('2026-10', 'missing'), ...months] });
  expect(turnover.suppliedOn).toBe('2027-03-05');
  expect(everyMonthOf(turnover)).toEqual([
    { month: '2026-11', inflow: 7, outflow: 5 },
    { month: '2026-12', inflow: null, outflow: null },
    { month: '2027-01', inflow: 7, outflow: 5 },
  ]);
  expect(turnoverIn({ files, months: [month('2027-01', 'part')] })).toBeNull();
});
