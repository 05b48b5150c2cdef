import { rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { enterPayment } from '../../dev/driver/money';
import { payOff } from '../../dev/driver/servicing';
import { paidIn } from '../../dev/driver/statements';
import { stranger } from '../support/bank';
import { FIRST, FIRST_NET, test } from '../support/liveLoan';
import { outcomesOf, times } from '../support/platform';
import { passTo, storedRows } from '../support/servicing';

const transfer = async (platform, loan, amount) =>
  paidIn(stranger, amount, (await platform.store.need('loanFiles', loan.id)).reference);

test('a mistyped payoff is reversed: the debt is back, and later payments repay the operator', async ({
  platform,
  desk,
  loan,
}) => {
  await passTo(platform, '2027-04-01');
  const [state, rows] = [await loan.state(), await storedRows(platform, loan.id)];
  const wrong = await loan.pay(state.payoff);
  expect(await outcomesOf(times(3, () => loan.reverse(wrong)))).toEqual({
    done: 1,
    'payment-not-reversible': 2,
  });
  expect([await loan.state(), await storedRows(platform, loan.id)]).toEqual([state, rows]);
  expect(await loan.operatorLoss()).toBe(state.payoff);
  expect(await loan.position()).toMatchObject({ status: 'active', principalOutstanding: 0 });

  await loan.pay(FIRST);
  expect(await loan.operatorLoss()).toBe(state.payoff - FIRST);
  expect(await desk.available()).toBe(state.payoff / 5 - 19_34);

  await platform.passDays(10);
  await payOff(platform, desk.staff, loan.id);
  expect(await loan.operatorLoss()).toBe(0);
  expect(await loan.result()).toMatchObject({ net: (rubles(744) + rubles(216)) / 5 });
});

test('a transfer that is reversed and assigned to the same loan counts once', async ({
  platform,
  desk,
  loan,
}) => {
  await passTo(platform, '2027-04-01');
  await desk.import([await transfer(platform, loan, FIRST)]);
  await platform.passDays(5);
  const before = await loan.state();
  const [{ id: paymentId }] = await platform.store.list(
    platform.store.collection('bankPayments').where('status', '==', 'credited'),
  );
  await loan.reverse(paymentId);
  expect((await loan.stored()).status).toBe('overdue');

  await callSeconded(platform, desk.staff, 'assignPayment', { paymentId, to: 'loan', targetId: loan.id });
  await platform.backend.finishJobs();
  expect(await loan.state()).toEqual(before);
  expect([await desk.available(), await loan.operatorLoss()]).toEqual([FIRST_NET.credited, 0]);
});

test('the statement’s date replaces the one that staff typed', async ({ platform, desk, loan }) => {
  await passTo(platform, '2027-04-06');
  const line = await transfer(platform, loan, FIRST);
  const { amount, number, payer } = line;
  await enterPayment(platform, desk.staff, {
    to: 'loan',
    targetId: loan.id,
    amount,
    number,
    payerAccount: payer.account,
  });
  expect((await loan.state()).lateCharge).toBe(21_97);
  await desk.import([{ ...line, date: '2027-04-01' }]);
  expect(await loan.state()).toMatchObject({ lateCharge: 0, waiting: 0, applied: [{ date: '2027-04-01' }] });
});

test('a default lapses when an earlier payment comes to light, and holders lose nothing', async ({
  platform,
  desk,
  loan,
}) => {
  await passTo(platform, '2027-04-15');
  await platform.call(desk.staff, 'postDefault', { loanId: loan.id, reason: 'Не выходит на связь' });
  await loan.pay(FIRST, '2027-04-01');
  expect(await loan.position()).toMatchObject({ group: 'active', defaultedAt: null });
  expect(await loan.result()).toMatchObject({ losses: 0, interest: 148_80 });
});

test('a debt that comes back reopens its borrower’s closed account, and holders are told', async ({
  platform,
  desk,
  loan,
}) => {
  const { borrower } = loan.people;
  const wrong = await loan.pay((await loan.state()).payoff);
  await platform.call(borrower, 'closeAccount', {});
  await loan.reverse(wrong);
  expect((await platform.signIn(borrower.identifier)).id).toBe(borrower.id);
  expect(await loan.told('loan-resumed', desk.investor)).toHaveLength(1);
});
