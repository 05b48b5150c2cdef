import { BUILT_IN_CALENDAR, rubles, stateOn } from '@lepta/domain';
import { expect, test } from 'vitest';
import { eventRows } from './eventRows';

/** Its first 10,191.78 ₽ of interest falls due on 1 April. */
const loan = {
  amount: rubles(500_000),
  rate: 24,
  termMonths: 12,
  scheduleType: 'bullet',
  issuedAt: '2027-03-01',
};

/** The rows after the loan's issue, with keys in the place of words. */
function rowsOn(today: string, ...events) {
  const journal = { events: events.map((event, index) => ({ ...event, id: `event${index}` })) };
  const records = { loan, journal, schedules: [], calendar: BUILT_IN_CALENDAR };
  const t = (key, values = {}) => [key, ...Object.values(values)].join(' ');
  return eventRows(records, stateOn(records, today), t).slice(1);
}

test('a back-dated repayment stands before the default that it makes lapse', () => {
  expect(
    rowsOn(
      '2027-04-20',
      { kind: 'default', date: '2027-04-10' },
      { kind: 'payment', date: '2027-04-01', amount: 10_191_78 },
    ),
  ).toMatchObject([
    { title: 'event.payment', interest: 10_191_78, principal: 0 },
    { title: 'event.default', note: 'lapsed' },
  ]);
});

test('a default by the calendar and the closing are listed, though neither is an event', () => {
  expect(
    rowsOn('2027-08-01', { kind: 'payment', date: '2027-07-05', amount: rubles(600_000) }),
  ).toMatchObject([
    { date: '2027-06-30', title: 'event.defaultByCalendar' },
    { date: '2027-07-05', title: 'event.payment', principal: rubles(500_000) },
    { date: '2027-07-05', title: 'event.repaid' },
  ]);
});

test('a prepayment request says what became of it', () => {
  const request = { kind: 'prepayment', date: '2027-03-02', amount: rubles(50_000), reduce: 'payment' };
  const money = { kind: 'payment', date: '2027-03-04', amount: rubles(50_000) };
  const fateOn = (today, ...events) => rowsOn(today, ...events)[0].note.split(' · ')[1];
  expect(fateOn('2027-03-16', request)).toBe('request.open 2027-03-16');
  expect(fateOn('2027-03-17', request)).toBe('request.unused');
  expect(fateOn('2027-03-17', request, money)).toBe('request.applied 2027-03-04');
  expect(fateOn('2027-03-17', { ...request, withdrawnOn: '2027-03-03' }, money)).toBe(
    'request.withdrawn 2027-03-03',
  );
});
