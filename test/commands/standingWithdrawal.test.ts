import { DAY, earmarked, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { receiptOf } from '../../dev/driver/baskets';
import { directoryFile, loadDirectory } from '../../dev/driver/directory';
import { bankDetails, FICTIONAL_BANKS } from '../../dev/driver/fictional';
import { invest, switchOnAutoInvest } from '../../dev/driver/investing';
import { publishLoan } from '../../dev/driver/loans';
import { listPosition } from '../../dev/driver/market';
import { deposit, saveAccount, settlePayout } from '../../dev/driver/money';
import { addBorrower, addInvestor, changeOwnSignIn } from '../../dev/driver/people';
import { payOff } from '../../dev/driver/servicing';
import { paidIn, paidOut } from '../../dev/driver/statements';
import { arrangeInvesting } from '../support/investing';
import { FIRST, FIRST_NET, SECOND, test as base } from '../support/liveLoan';
import { refusalOf, times } from '../support/platform';
import { arrangeIssuedLoan, noticesTo, passTo, positionIdOf } from '../support/servicing';

/** The investor's fifth of the first two installments. Interest is net of the year's tax: 19 ₽, then 36 ₽ in all. */
const [PRINCIPAL, INTEREST, NEXT_INTEREST] = [730_00, 148_80 - 19_00, 129_60 - 17_00];
const RECEIPT = PRINCIPAL + INTEREST;
const account = bankDetails('person', 77);

async function openOrder(platform, { investor, staff }, loan) {
  const { store } = platform;
  await saveAccount(platform, investor, account);
  const place = (sends = 'repayments', every = 'week') =>
    platform.confirm(investor, 'placeStandingWithdrawal', { sends, every });
  const payouts = async () =>
    (await store.list(store.collection('payouts').where('userId', '==', investor.id)))
      .filter(({ origin }) => origin === 'standing')
      .sort((a, b) => a.createdAt - b.createdAt);
  return {
    place,
    payouts,
    /** A weekly order of Monday 1 March, and the first installment, which goes on 5 April. */
    async gather(sends?) {
      await place(sends);
      await passTo(platform, '2027-04-01');
      await loan.pay(FIRST);
    },
    stored: () => store.need('standingWithdrawals', investor.id),
    gathered: async () => earmarked(await store.need('wallets', investor.id)),
    async sentBy(day) {
      await passTo(platform, day);
      return (await payouts()).map(({ amount }) => amount);
    },
    fail: async (failure) =>
      platform.call(staff, 'failPayout', { payoutId: (await payouts()).at(-1).id, cause: 'Отказ', failure }),
    told: async () =>
      (await noticesTo(platform, investor.id)).filter(({ kind }) => kind.startsWith('standing-withdrawal')),
  };
}

const test = base.extend<{ order: Awaited<ReturnType<typeof openOrder>> }>({
  order: async ({ platform, desk, loan }, provide) => provide(await openOrder(platform, desk, loan)),
});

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

const STOPS = {
  frozen: ({ platform, desk }) =>
    platform.call(desk.staff, 'freezeClient', { userId: desk.investor.id, cause: 'Проверка' }),
  'new-sign-in': ({ platform, desk }) => changeOwnSignIn(platform, desk.investor, 'moved@lepta.test'),
  'new-bank-account': ({ platform, desk }) => saveAccount(platform, desk.investor),
  'account-refused': async ({ platform, desk }) => {
    const { payoutId } = await platform.confirm(desk.investor, 'withdraw', { amount: rubles(100) });
    await platform.call(desk.staff, 'failPayout', { payoutId, cause: 'Закрыт', failure: 'account-closed' });
  },
};

test.for(Object.keys(STOPS))(
  'it stops at once, and says why: %s',
  async (because, { platform, desk, order }) => {
    await order.gather();
    await STOPS[because]({ platform, desk });
    expect(await order.stored()).toMatchObject({ status: 'stopped', stoppedBecause: because });
    expect(await order.gathered()).toBe(0);
    expect(await order.sentBy('2027-04-12')).toEqual([]);
    expect(await order.told()).toEqual([{ kind: 'standing-withdrawal-stopped', because }]);
  },
);

test('saving the same account keeps it, and a bank that has closed stops it', async ({
  platform,
  desk,
  order,
}) => {
  await order.gather();
  await saveAccount(platform, desk.investor, account);
  expect(await order.gathered()).toBe(RECEIPT);
  await loadDirectory(
    platform,
    desk.staff,
    directoryFile(platform.today, [{ ...FICTIONAL_BANKS.usual, closed: true }]),
  );
  expect(await order.sentBy('2027-04-05')).toEqual([]);
  expect(await order.stored()).toMatchObject({ stoppedBecause: 'account-refused' });
  expect(await refusalOf(order.place())).toEqual({ reason: 'bank-closed' });
});

test('a transfer that the investor’s bank sends back stops it', async ({ platform, desk, order }) => {
  const { staff, investor } = desk;
  await order.gather();
  await order.sentBy('2027-04-05');
  const [payout] = await order.payouts();
  await desk.import([paidOut(payout), paidIn(investor, RECEIPT, `Возврат ${payout.reference}`)]);
  const [{ id: paymentId }] = await desk.unmatched();
  await callSeconded(platform, staff, 'assignPayment', { paymentId, to: 'investor', targetId: investor.id });
  expect(await order.stored()).toMatchObject({
    stoppedBecause: 'account-refused',
    turns: [{ outcome: 'returned' }],
  });
});

test('it waits while a cash-out runs, and carries on afterwards', async ({ platform, desk, order }) => {
  await order.place();
  await passTo(platform, '2027-03-30');
  const cashOut = await platform.confirm(desk.investor, 'startCashOut', { amount: null, floorPercent: 95 });
  await order.gather();
  expect(await order.sentBy('2027-04-05')).toEqual([]);
  expect(await order.told()).toEqual([
    { kind: 'standing-withdrawal-waits', because: 'cash-out', nextOn: '2027-04-12' },
  ]);
  await platform.call(desk.investor, 'stopCashOut', cashOut);
  expect(await order.sentBy('2027-04-12')).toEqual([RECEIPT]);
});

test('a stop that races with the sweep leaves a true record', async ({ platform, desk, order }) => {
  await order.gather();
  platform.now += 4 * DAY;
  await Promise.all([
    platform.instance().sweeps.sendStandingWithdrawals.run(),
    platform.call(desk.investor, 'stopStandingWithdrawal', {}),
  ]);
  const { status, nextOn, turns } = await order.stored();
  expect({ status, nextOn }).toEqual({ status: 'stopped', nextOn: null });
  const recorded = turns.flatMap(({ payoutId, amount }) => (payoutId ? amount : []));
  expect(await order.sentBy('2027-04-12')).toEqual(recorded);
});

test('closing the account ends it', async ({ platform, desk, loan, order }) => {
  await order.gather();
  await payOff(platform, desk.staff, loan.id);
  expect(await order.sentBy('2027-04-05')).toEqual([rubles(7300) + INTEREST]);
  await desk.import((await order.payouts()).map(paidOut));
  await platform.call(desk.investor, 'closeAccount', {});
  expect(await order.stored()).toMatchObject({ status: 'stopped', stoppedBecause: 'owner' });
});
