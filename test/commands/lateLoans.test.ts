import { HOUR, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { listPosition } from '../../dev/driver/market';
import { FIRST, FIRST_NET, SECOND, test } from '../support/liveLoan';
import { refusalOf } from '../support/platform';
import { passTo, storedRows } from '../support/servicing';

test('a payoff that comes a day late leaves a day’s interest, and the borrower is told', async ({
  platform,
  loan,
}) => {
  await platform.passDays(10);
  const { payoff } = await loan.state();
  await platform.passDays(1);
  await loan.pay(payoff);
  expect(await loan.stored()).toMatchObject({ status: 'active', principalOutstanding: rubles(24) });
  expect(await loan.told('repayment-received')).toMatchObject([
    { paid: payoff, waiting: 0, short: rubles(24) },
  ]);
  expect(await loan.position()).toMatchObject({
    principalOutstanding: 4_80,
    monthsLeft: 1,
    scheduleVersion: 2,
  });
});

test('a payoff on Friday stands, though Saturday’s installment went out before it was entered', async ({
  platform,
  loan,
}) => {
  await loan.pay(FIRST + SECOND);
  await passTo(platform, '2027-04-30');
  const { payoff } = await loan.state();
  await passTo(platform, '2027-05-04');
  await loan.pay(payoff, '2027-04-30');
  expect(await loan.stored()).toMatchObject({
    status: 'repaid',
    servicing: { repaidAt: '2027-04-30', waiting: 0 },
  });
  expect((await storedRows(platform, loan.id)).map(({ paidAt }) => paidAt)).toEqual([
    '2027-04-01',
    '2027-04-30',
  ]);
  // Holders keep Saturday's interest.
  expect(await loan.operatorLoss()).toBe(21_60);
});

test('an installment due on a day off alarms nobody until its pay-by day has passed', async ({
  platform,
  desk,
  loan,
}) => {
  await loan.pay(FIRST);
  await passTo(platform, '2027-04-20');
  await listPosition(platform, desk.investor, loan.positionId, 100);
  await passTo(platform, '2027-05-04');
  expect((await storedRows(platform, loan.id))[1].status).toBe('scheduled');
  expect((await loan.position()).offer).not.toBeNull();
  await loan.pay(SECOND);
  await platform.passDays(3);
  expect(await loan.state()).toMatchObject({ status: 'active', lateCharge: 0 });
  expect(await loan.told('loan-overdue', desk.investor)).toEqual([]);
});

test('a late charge goes to holders, as income on its own line', async ({ platform, desk, loan }) => {
  await passTo(platform, '2027-04-21');
  expect((await loan.state()).lateCharge).toBe(87_88);
  await loan.pay(FIRST + 87_88);
  expect(await loan.result()).toMatchObject({ interest: 148_80, lateCharges: 17_57, income: 166_37 });
  expect(await desk.available()).toBe(FIRST_NET.credited + 17_57 - 2_28);
});

test('a charge left after the loan is repaid can still be paid, and keeps the account open', async ({
  platform,
  loan,
}) => {
  await passTo(platform, '2027-04-21');
  await loan.pay((await loan.state()).payoff - 50_00);
  expect(await loan.stored()).toMatchObject({ status: 'repaid', servicing: { lateCharge: 50_00 } });
  const close = () => platform.call(loan.people.borrower, 'closeAccount', {});
  expect(await refusalOf(close())).toMatchObject({ reason: 'closing-blocked' });

  await platform.passDays(30);
  await loan.pay(50_00);
  expect(await loan.result()).toMatchObject({ lateCharges: 17_57 });
  expect(await refusalOf(loan.pay(1))).toEqual({ reason: 'loan-takes-no-payments' });
  expect(await refusalOf(close())).toBeNull();
});

test.for([
  ['in the morning', 0, 1],
  ['not at all if a payment comes to light by then', FIRST, 0],
])('word of arrears goes out %s', async ([, paid, sent], { platform, loan }) => {
  const told = () => platform.inbox.filter(({ text }) => text.includes('не зачислен'));
  platform.now = Date.parse('2027-04-03T00:01:00+03:00');
  await platform.sweep('serviceLoans', 'chaseArrears', 'deliverNotices');
  expect(told()).toEqual([]);
  if (paid) await loan.pay(paid, '2027-04-01');
  platform.now += 10 * HOUR;
  await platform.sweep('chaseArrears', 'deliverNotices');
  expect(told()).toHaveLength(sent);
});
