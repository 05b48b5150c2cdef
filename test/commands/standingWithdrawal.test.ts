import { DAY, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { receiptOf } from '../../dev/driver/baskets';
import { invest, switchOnAutoInvest } from '../../dev/driver/investing';
import { publishLoan } from '../../dev/driver/loans';
import { listPosition } from '../../dev/driver/market';
import { deposit, settlePayout } from '../../dev/driver/money';
import { addBorrower, addInvestor } from '../../dev/driver/people';
import { paidOut } from '../../dev/driver/statements';
import { arrangeInvesting } from '../support/investing';
import { FIRST_NET, SECOND } from '../support/liveLoan';
import { times } from '../support/platform';
import { arrangeIssuedLoan, passTo, positionIdOf } from '../support/servicing';
import { account, INTEREST, NEXT_INTEREST, PRINCIPAL, RECEIPT, test } from '../support/standingOrder';

test('repayments go to the bank once, however many sweeps run, and a deposit stays', async ({
  platform,
  desk,
  order,
}) => {
  await order.gather();
  await deposit(platform, desk.staff, desk.investor, rubles(5000));
  expect(await order.sentBy('2027-04-04')).toEqual([]);

  platform.now += DAY;
  await Promise.all(times(4, () => platform.instance().sweeps.sendStandingWithdrawals.run()));
  expect(await order.sentBy('2027-04-12')).toEqual([RECEIPT]);
  expect(await order.payouts()).toMatchObject([{ payee: account, status: 'queued' }]);
  expect(await desk.available()).toBe(rubles(5000));
  expect(await order.told()).toEqual([{ kind: 'standing-withdrawal-sent', amount: RECEIPT }]);
});

test('only income goes, as forecast, and dates that were missed make one transfer', async ({
  platform,
  desk,
  loan,
  order,
}) => {
  const expected = await platform.call(desk.investor, 'listExpectedReceipts', {});
  expect(expected.slice(0, 2)).toEqual([
    { payBy: '2027-04-01', principal: PRINCIPAL, income: INTEREST },
    { payBy: '2027-05-04', principal: PRINCIPAL, income: NEXT_INTEREST },
  ]);
  await order.gather('income');
  platform.now += 33 * DAY;
  await loan.pay(SECOND);
  expect(await order.sentBy('2027-05-05')).toEqual([INTEREST + NEXT_INTEREST]);
  expect(await order.stored()).toMatchObject({ nextOn: '2027-05-10' });
  expect(await desk.available()).toBe(2 * PRINCIPAL);
});

test('what a basket holds and does not spend still goes to the bank', async ({ platform, desk, order }) => {
  await order.gather();
  const { staff, investor } = desk;
  const { openLoan } = await arrangeInvesting(platform);
  const [open, stopped] = [await openLoan(), await openLoan()];
  const legOf = ({ id }, cost) => ({ loanId: id, offer: null, principal: cost, cost });
  const legs = [legOf(open, rubles(300)), legOf(stopped, rubles(500))];
  await platform.call(staff, 'stopFundraising', { loanId: stopped.id, reason: 'Отзыв заявки' });

  const started = await platform.confirm(investor, 'buyBasket', { legs });
  expect(await order.gathered()).toBe(RECEIPT - rubles(800));
  await receiptOf(platform, started);
  expect(await order.gathered()).toBe(RECEIPT - rubles(300));
  await order.place('income');
  expect(await order.gathered()).toBe(INTEREST);
});

test('what came before the start, or while it was stopped, stays', async ({
  platform,
  desk,
  loan,
  order,
}) => {
  await order.gather();
  await platform.call(desk.investor, 'stopStandingWithdrawal', {});
  expect(await order.sentBy('2027-05-01')).toEqual([]);
  await loan.pay(SECOND);
  await order.place();
  expect(await order.sentBy('2027-05-20')).toEqual([]);
  expect(await order.told()).toEqual([]);
});

test('a change keeps what both terms send, and a repeated code changes nothing', async ({
  platform,
  desk,
  order,
}) => {
  await order.gather();
  const pending = await platform.begin(desk.investor, 'placeStandingWithdrawal', {
    sends: 'income',
    every: 'week',
  });
  expect(pending.quote).toEqual({ sends: 'income', every: 'week', account, nextOn: '2027-04-05' });
  await pending.confirm();
  await order.place('repayments', 'month');
  await pending.confirm();
  expect(await order.sentBy('2027-04-30')).toEqual([]);
  expect(await order.sentBy('2027-05-01')).toEqual([INTEREST]);
});

test('money spent by hand is not made up from a deposit, and too little waits', async ({
  platform,
  desk,
  loan,
  order,
}) => {
  const { staff, investor } = desk;
  await order.gather();
  const open = await publishLoan(platform, staff, await addBorrower(platform, staff));
  await invest(platform, investor, open.id, rubles(500));
  await platform.confirm(investor, 'withdraw', { amount: rubles(300) });
  await deposit(platform, staff, investor, rubles(5000));

  expect(await order.sentBy('2027-04-05')).toEqual([]);
  expect(await order.sentBy('2027-05-01')).toEqual([]);
  expect(await order.told()).toEqual([
    { kind: 'standing-withdrawal-waits', because: 'too-small', nextOn: '2027-04-12' },
  ]);
  await loan.pay(SECOND);
  expect(await order.sentBy('2027-05-03')).toEqual([RECEIPT - rubles(800) + PRINCIPAL + NEXT_INTEREST]);
});

test('auto-invest leaves what has gathered, on loans and on the market, until the order stops', async ({
  platform,
  desk,
  order,
}) => {
  const { staff, investor } = desk;
  await order.gather();
  const seller = await addInvestor(platform, staff);
  const traded = await arrangeIssuedLoan(platform, staff, [[seller, rubles(400)]]);
  await switchOnAutoInvest(platform, investor, {
    amountPerLoan: rubles(400),
    market: { maxPrice: 100, minYield: 0 },
  });
  await listPosition(platform, seller, positionIdOf(traded, seller), 100);
  await publishLoan(platform, staff, await addBorrower(platform, staff));
  await passTo(platform, '2027-04-02');
  expect(await desk.available()).toBe(FIRST_NET.credited);

  await platform.call(investor, 'stopStandingWithdrawal', {});
  await passTo(platform, '2027-04-03');
  const { store } = platform;
  const spent = await store.list(store.collection('transactions').where('userId', '==', investor.id));
  expect(spent.flatMap(({ day, type }) => (day === platform.today ? type : [])).sort()).toEqual([
    'buy',
    'invest',
  ]);
});

test('a debt is repaid first', async ({ platform, desk, order }) => {
  const { staff, investor } = desk;
  const paymentId = await deposit(platform, staff, investor, rubles(600));
  const { payoutId } = await platform.confirm(investor, 'withdraw', { amount: rubles(600) });
  await settlePayout(platform, staff, payoutId);
  await callSeconded(platform, staff, 'reversePayment', { paymentId, cause: 'Ошибка ввода' });
  await order.gather();
  platform.now += 4 * DAY;
  await platform.sweep('sendStandingWithdrawals');
  await deposit(platform, staff, investor, rubles(5000));
  expect(await order.sentBy('2027-04-12')).toEqual([RECEIPT - rubles(600)]);
});

test('a transfer that the bank declined goes again, and one that the client recalled does not', async ({
  order,
}) => {
  await order.gather();
  await order.sentBy('2027-04-05');
  await order.fail('bank-declined');
  expect(await order.sentBy('2027-04-12')).toEqual([RECEIPT, RECEIPT]);
  await order.fail('client-asked');
  expect(await order.stored()).toMatchObject({
    status: 'running',
    turns: [{ outcome: 'returned' }, { outcome: 'returned' }],
  });
  expect(await order.sentBy('2027-04-19')).toHaveLength(2);
});

test('a failed transfer that the bank pays after all is not sent again from a deposit', async ({
  platform,
  desk,
  order,
}) => {
  await order.gather();
  await deposit(platform, desk.staff, desk.investor, rubles(5000));
  await order.sentBy('2027-04-05');
  await order.fail('other');
  await desk.import((await order.payouts()).map(paidOut));
  expect(await order.stored()).toMatchObject({ turns: [{ outcome: 'sent' }] });
  expect(await order.sentBy('2027-04-12')).toEqual([RECEIPT]);
});
