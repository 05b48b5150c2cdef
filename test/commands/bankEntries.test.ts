import { DAY, rubles, SOLE_ENTRY_LIMIT } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { bankDetails } from '../../dev/driver/fictional';
import { switchOnAutoInvest } from '../../dev/driver/investing';
import { publishLoan } from '../../dev/driver/loans';
import { deposit, repay, settlePayout } from '../../dev/driver/money';
import { addApplicant, addBorrower, addInvestor } from '../../dev/driver/people';
import { paidIn, paidOut } from '../../dev/driver/statements';
import { test } from '../support/bank';
import { outcomesOf, refusalOf, times } from '../support/platform';
import { arrangeIssuedLoan, passTo } from '../support/servicing';

const payerAccount = bankDetails().account;
const entry = (investor, changes = {}) =>
  ({
    to: 'investor',
    targetId: investor.id,
    date: '01.03.2027',
    number: '17',
    payerAccount,
    amount: 500,
    ...changes,
  }) as const;
const reverse = (platform, { staff }, paymentId) =>
  callSeconded(platform, staff, 'reversePayment', { paymentId, cause: 'Ошибка ввода' });

test('one payment is credited once, however often and however it is typed', async ({ platform, desk }) => {
  const record = (changes) => platform.call(desk.staff, 'recordPayment', entry(desk.investor, changes));

  expect(await outcomesOf(times(3, () => record({ requestId: 'same' })))).toEqual({ done: 3 });
  expect(await refusalOf(record({ date: '2027-03-01', number: '№ 000017' }))).toEqual({
    reason: 'payment-already-recorded',
  });
  expect(await outcomesOf(times(2, () => record({ number: '18' })))).toEqual({
    done: 1,
    'payment-already-recorded': 1,
  });
  expect(await desk.available()).toBe(1000);
});

test('a deposit needs an open wallet and a recent date', async ({ platform, desk: { staff, investor } }) => {
  const record = (input) => refusalOf(platform.call(staff, 'recordPayment', input));
  expect(await record(entry(await addApplicant(platform, 'investor')))).toEqual({
    reason: 'wallet-takes-no-deposits',
  });
  expect(await record(entry(investor, { date: '02.03.2027' }))).toEqual({ reason: 'bank-date-in-future' });
  expect(await record(entry(investor, { date: '01.03.1927' }))).toEqual({
    reason: 'bank-date-too-early',
    earliest: '2026-12-01',
  });
});

test('a deposit starts auto-invest, by hand and from a statement', async ({ platform, desk }) => {
  const { staff, investor } = desk;
  const other = await addInvestor(platform, staff);
  const loan = await publishLoan(platform, staff, await addBorrower(platform, staff));
  for (const each of [investor, other])
    await switchOnAutoInvest(platform, each, { amountPerLoan: rubles(1000) });
  await platform.backend.finishJobs();

  await deposit(platform, staff, investor, rubles(5000));
  await desk.import([paidIn(other, rubles(5000), other.reference)]);
  expect(await platform.store.need('loans', loan.id)).toMatchObject({ raised: rubles(2000) });
});

test('a sum over a million waits for a second member of staff', async ({ platform, desk }) => {
  const { staff, colleague, investor } = desk;
  const propose = () =>
    platform.call(staff, 'recordPayment', entry(investor, { amount: SOLE_ENTRY_LIMIT + 1 }));
  const approve = (who, proposal) => refusalOf(platform.call(who, 'approveProposal', proposal));
  const declined = await propose();
  await platform.call(staff, 'declineProposal', declined);
  expect(await approve(colleague, declined)).toEqual({ reason: 'already-decided' });

  const proposal = await propose();
  expect(await refusalOf(propose())).toEqual({ reason: 'already-proposed' });
  expect(await approve(staff, proposal)).toEqual({ reason: 'own-proposal' });
  expect(await desk.available()).toBe(0);

  expect(await approve(colleague, proposal)).toBeNull();
  expect(await refusalOf(propose())).toEqual({ reason: 'payment-already-recorded' });
  expect(await desk.available()).toBe(SOLE_ENTRY_LIMIT + 1);
});

test('so do one member’s credits that pass a million in a day, whoever receives them', async ({
  platform,
  desk,
}) => {
  const { staff, colleague, investor } = desk;
  const other = await addInvestor(platform, staff);
  const record = async (who, client, number, amount) =>
    (await platform.call(who, 'recordPayment', entry(client, { number, amount }))).status;

  const halves = [record(staff, investor, '1', rubles(600_000)), record(staff, other, '2', rubles(600_000))];
  expect((await Promise.all(halves)).sort()).toEqual(['awaits-approval', 'credited']);
  const { sample } = await desk.import([paidIn(other, rubles(400_000), 'Перевод')]);
  const assignment = { paymentId: sample[0].id, to: 'investor', targetId: other.id };
  expect(await platform.call(staff, 'assignPayment', assignment)).toBeNull();
  expect(await record(staff, investor, '4', 1)).toBe('awaits-approval');

  expect(await record(colleague, investor, '5', 1)).toBe('credited');
  platform.now += DAY;
  expect(await record(staff, investor, '6', 1)).toBe('credited');
});

test('a reversed entry can be made again, for the right client', async ({ platform, desk }) => {
  const right = await addInvestor(platform, desk.staff);
  const { paymentId } = await platform.call(desk.staff, 'recordPayment', entry(desk.investor));
  await reverse(platform, desk, paymentId);
  await platform.call(desk.staff, 'recordPayment', entry(right));

  expect([await desk.available(), await desk.available(right.id)]).toEqual([0, 500]);
});

test('a reversed payment that the bank has shown waits unmatched', async ({ platform, desk }) => {
  const transfer = paidIn(desk.investor, 500, desk.investor.reference);
  const { sample } = await desk.import([transfer]);
  await reverse(platform, desk, sample[0].id);
  await desk.import([transfer], 0);

  expect(await desk.unmatched()).toMatchObject([{ amount: 500, cause: 'reversed' }]);
  expect(await desk.available()).toBe(0);
});

test('holders keep what a reversed repayment paid them, and an issue stands', async ({ platform, desk }) => {
  const loan = await arrangeIssuedLoan(platform, desk.staff, [[desk.investor, rubles(10_000)]]);
  await passTo(platform, loan.nextDueDate);
  const paymentId = await repay(platform, desk.staff, loan.id, rubles(1500));
  await platform.backend.finishJobs();
  const paidToHolder = await desk.available();

  // The operator also covers the 26.50 ₽ that was withheld.
  expect(paidToHolder).toBe(919_10);
  expect(await reverse(platform, desk, paymentId)).toEqual({ operatorLoss: 945_60 });
  expect(await desk.available()).toBe(paidToHolder);
  expect(await refusalOf(reverse(platform, desk, loan.payoutId))).toEqual({
    reason: 'payment-not-reversible',
  });
});

test('a withdrawal settled in error is reversed, unless the bank has shown it', async ({
  platform,
  desk,
}) => {
  const [mistaken, real] = [await desk.withdrawal(300), await desk.withdrawal(400)];
  await settlePayout(platform, desk.staff, mistaken.id);
  await desk.import([paidOut(real)]);

  await reverse(platform, desk, mistaken.id);
  expect(await desk.available()).toBe(300);
  expect(await refusalOf(reverse(platform, desk, real.id))).toEqual({ reason: 'payment-not-reversible' });
});
