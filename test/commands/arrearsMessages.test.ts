import { daysBetween, formatRubles, HOUR, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { paidIn } from '../../dev/driver/statements';
import { FIRST, test as base } from '../support/liveLoan';
import { passTo } from '../support/servicing';

const test = base.extend({
  /** What has been sent about arrears since the last look. */
  sent: async ({ platform, loan }, provide) => {
    const { id, identifier } = loan.people.borrower;
    await platform.store.guarded((work) => work.set('preferences', { id, language: 'en' }));
    await provide(async (about = 'not been credited') => {
      await platform.sweep('deliverNotices');
      const mine = platform.inbox.splice(0).filter(({ to }) => to === identifier);
      return mine.map(({ text }) => text).filter((text) => text.includes(about));
    });
  },
});

async function nextDay(platform, days = 1) {
  platform.now += days * 24 * HOUR;
  await platform.sweep('serviceLoans', 'chaseArrears', 'chaseArrears');
}

const saying = (text) => [expect.stringContaining(text)];
const owing = (days, amount) => [
  expect.stringMatching(`due ${days} days? ago.*${formatRubles(amount, 'en')}`),
];

test('the borrower is messaged on days 1, 3, 7, 30, 60 and 83, and on no others', async ({
  platform,
  sent,
}) => {
  await passTo(platform, '2027-04-01');
  const messages = [];
  for (const day of [1, 2, 3, 4, 6, 7, 8, 29, 30, 31, 34, 59, 60, 61, 82, 83, 84, 89, 90]) {
    await nextDay(platform, day - daysBetween('2027-04-01', platform.today));
    for (const text of await sent()) messages.push([day, text]);
  }
  expect(messages.map(([day]) => day)).toEqual([1, 3, 7, 30, 60, 83]);
  expect(messages[0][1]).toBe(
    `Lepta: a payment due 1 day ago has not been credited. If you have paid, it counts from the day it arrived. If not, there is ${formatRubles(FIRST + 4_39, 'en')} to pay today. Payment details are in the app. Loan: ${formatRubles(rubles(36_500), 'en')} of 01.03.2027.`,
  );
  expect(messages[5][1]).toContain('in default on 30.06.2027');
  expect(platform.today).toBe('2027-06-30');
});

test('the next installment’s reminder does not read as more time for the late one', async ({
  platform,
  sent,
}) => {
  await passTo(platform, '2027-03-30');
  expect(await sent('must reach us')).toEqual(saying('by 01.04.2027. Payment details'));
  await passTo(platform, '2027-04-29');
  expect(await sent('must reach us')).toEqual(saying('on top of the arrears, which are due now'));
});

test('missed days make one message, with that day’s figures', async ({ platform, sent }) => {
  await passTo(platform, '2027-04-11');
  expect(await sent()).toEqual(owing(10, FIRST + 43_94));
});

test('a message that waits overnight takes the morning’s figures, or is dropped once paid', async ({
  platform,
  loan,
  sent,
}) => {
  await passTo(platform, '2027-04-01');
  await nextDay(platform);
  platform.now += 10 * HOUR;
  expect(await sent()).toEqual([]);
  platform.now += 11 * HOUR;
  expect(await sent()).toEqual(owing(2, FIRST + 8_79));

  await nextDay(platform);
  await loan.pay(FIRST, '2027-04-01');
  expect(await sent()).toEqual([]);
});

test('paying the oldest installment moves the count to the next, with no burst of messages', async ({
  platform,
  loan,
  sent,
}) => {
  await passTo(platform, '2027-05-08');
  await sent();
  const paymentId = await loan.pay(FIRST + rubles(1_000));
  await nextDay(platform);
  expect(await sent()).toEqual([]);
  await nextDay(platform, 2);
  const { owed } = await platform.store.need('collectionCases', loan.id);
  expect(await sent()).toEqual(owing(7, owed));

  await loan.reverse(paymentId);
  await nextDay(platform);
  expect(await sent()).toEqual([]);
});

test.for([
  ['until the statement shows the payment', FIRST, 13, []],
  ['until the statement shows none', 0, 13, owing(1, FIRST + 4_39)],
  ['only until the evening', null, 19, owing(1, FIRST + 4_39)],
])('a message waits %s', async ([, paid, hour, messages], { platform, desk, loan, sent }) => {
  const chaseAt = (time) => {
    platform.now = Date.parse(`2027-04-02T${time}:01:00+03:00`);
    return platform.sweep('serviceLoans', 'chaseArrears');
  };
  const deposit = (amount) => paidIn(desk.investor, amount, desk.investor.reference);
  await passTo(platform, '2027-04-01');
  // Taken on the pay-by day, it cannot show what arrived later that day.
  await desk.import([deposit(rubles(100))]);
  await chaseAt(10);
  expect(await sent()).toEqual([]);

  if (paid) await loan.pay(paid, '2027-04-01');
  if (paid !== null) await desk.import([{ ...deposit(rubles(200)), date: '2027-04-01' }]);
  await chaseAt(hour);
  expect(await sent()).toEqual(messages);
});

test('nothing goes out over a weekend, whose statement comes on Monday', async ({ platform, desk, sent }) => {
  const sentAt = async (time) => {
    platform.now = Date.parse(`2027-04-${time}:01:00+03:00`);
    await platform.sweep('serviceLoans', 'chaseArrears');
    return sent();
  };
  const importToday = (amount) => desk.import([paidIn(desk.investor, amount, desk.investor.reference)]);
  await passTo(platform, '2027-04-01');
  await importToday(rubles(100));
  expect(await sentAt('03T19')).toEqual([]);
  expect(await sentAt('05T10')).toEqual([]);
  // A file of Monday alone shows nothing of Friday.
  await importToday(rubles(200));
  expect(await sentAt('05T13')).toEqual([]);
  expect(await sentAt('05T19')).toEqual(saying('due 4 days ago'));
});
