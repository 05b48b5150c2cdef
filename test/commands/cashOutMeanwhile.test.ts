import { cashedOut, DAY, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { preparePurchase } from '../../apps/functions/src/market/purchase';
import { draftTrade } from '../../apps/functions/src/market/trade';
import { endCashOutOf } from '../../apps/functions/src/transfers/cashOuts';
import { callSeconded } from '../../dev/driver/approvals';
import { bankDetails } from '../../dev/driver/fictional';
import { switchOnAutoInvest } from '../../dev/driver/investing';
import { saveAccount } from '../../dev/driver/money';
import { addBorrower } from '../../dev/driver/people';
import { payDue, prepay } from '../../dev/driver/servicing';
import { importStatement, paidIn, paidOut, statementFile } from '../../dev/driver/statements';
import { arrangeSeller } from '../support/cashOut';
import { arrangeLoan } from '../support/loans';
import { refusalOf, test } from '../support/platform';
import { fundLoan, passTo } from '../support/servicing';

const cause = 'По заявлению клиента';

const STOPS = {
  frozen: (platform, { staff, seller }) => platform.call(staff, 'freezeClient', { userId: seller.id, cause }),
  'new-sign-in': (platform, { staff, seller }) =>
    callSeconded(platform, staff, 'changeIdentifier', {
      userId: seller.id,
      identifier: 'new@lepta.test',
      cause,
    }),
  'new-bank-account': (platform, { seller }) => saveAccount(platform, seller, bankDetails('person', 5)),
};

test.for(Object.keys(STOPS))('%s stops it, and nothing more is sent', async (because, { platform }) => {
  const it = await arrangeSeller(platform);
  await it.lend(10_000);
  await switchOnAutoInvest(platform, it.seller);
  await it.start(null);
  await it.sell(5000);
  await STOPS[because](platform, it);
  await it.tick();
  expect(await it.state()).toMatchObject({ status: 'ended', endedBecause: because, transfers: [] });
  expect(await it.market()).toEqual([]);
  expect(await it.notices()).toMatchObject([{ kind: 'cash-out-ended', because, amount: 0 }]);
  const settings = await platform.store.need('autoInvestSettings', it.seller.id);
  expect(settings).toMatchObject({ enabled: false, paused: false });
});

async function arrangePurchase(platform) {
  const it = await arrangeSeller(platform);
  await it.lend(10_000);
  await it.start(null);
  const buyer = await platform.store.need('users', (await it.addBuyer()).id);
  return { it, order: { offerId: (await it.offers())[0].id, buyer } };
}

const UNAVAILABLE = { refusal: { reason: 'offer-unavailable' } };

test('an ending refuses a purchase that is under way, though the offer is still open', async ({
  platform,
}) => {
  const { store } = platform;
  const { it, order } = await arrangePurchase(platform);
  const outcome = await store.guarded(async (work) => {
    const purchase = await preparePurchase(work, order);
    if ('refusal' in purchase) return purchase;
    await store.guarded((other) => endCashOutOf(other, it.seller.id, 'new-bank-account'));
    return draftTrade(work, purchase);
  });
  expect(outcome).toEqual(UNAVAILABLE);
  expect(await it.market()).toEqual([[10_000, 100]]);
  await platform.backend.finishJobs();
});

test('nothing sells after its last day, though no sweep has ended it yet', async ({ platform }) => {
  const { it, order } = await arrangePurchase(platform);
  platform.now += 31 * DAY;
  expect(await preparePurchase(platform.store.scratch(), order)).toEqual(UNAVAILABLE);
  expect((await it.state()).status).toBe('running');
  platform.now -= 31 * DAY;
});

async function arrangeReached(platform) {
  const it = await arrangeSeller(platform);
  await it.deposit(2000);
  await it.start(2000);
  return {
    it,
    payout: await platform.store.need('payouts', (await it.state()).transfers[0].payoutId),
    bankShows: async (lines) => importStatement(platform, it.staff, await statementFile(platform, lines)),
    async told() {
      await platform.sweep('deliverNotices');
      return platform.inbox.findLast(({ text }) => text.includes('На ваш счёт отправлено')).text;
    },
  };
}

test('a paid transfer that the bank sends back reopens nothing, and the investor is told', async ({
  platform,
}) => {
  const { store } = platform;
  const { it, payout, bankShows, told } = await arrangeReached(platform);
  expect(await told()).toMatch(/завершён.*2\s000/);
  await bankShows([paidOut(payout), paidIn(it.seller, 2000_00, `Возврат ${payout.reference}`)]);
  const [{ id: paymentId }] = await store.list(
    store.collection('bankPayments').where('status', '==', 'unmatched'),
  );
  await callSeconded(platform, it.staff, 'assignPayment', {
    paymentId,
    to: 'investor',
    targetId: it.seller.id,
  });
  await it.tick();
  expect(await it.state()).toMatchObject({ endedBecause: 'payout-failed', transfers: [{ returned: true }] });
  expect((await it.wallet()).available).toBe(2000_00);
  expect(await told()).toMatch(/остановлен.*отправлено 0/);
});

test('a failed transfer that the bank pays after all counts again', async ({ platform }) => {
  const { it, payout, bankShows, told } = await arrangeReached(platform);
  await told();
  await platform.call(it.staff, 'failPayout', { payoutId: payout.id, cause });
  expect(await told()).toMatch(/остановлен/);
  await bankShows([paidOut(payout)]);
  expect(await it.state()).toMatchObject({ endedBecause: 'reached', transfers: [{ returned: false }] });
  expect((await it.wallet()).available).toBe(0);
  expect(await told()).toMatch(/завершён.*2\s000/);
});

test('a transfer that fails ends it, also after it had reached the sum', async ({ platform }) => {
  const it = await arrangeSeller(platform);
  await it.lend(10_000);
  await it.deposit(2000);
  for (const [sum, failure] of [
    [2000, 'other'],
    [5000, 'account-closed'],
  ] as const) {
    await it.start(sum);
    const [{ payoutId }] = (await it.state()).transfers;
    await platform.call(it.staff, 'failPayout', { payoutId, cause, failure });
    await it.tick();
    expect(await it.state()).toMatchObject({
      endedBecause: 'payout-failed',
      transfers: [{ returned: true }],
    });
    expect((await it.wallet()).available).toBe(2000_00);
    expect(await it.market()).toEqual([]);
  }
});

test.for([2000, 2500])(
  'a transfer that comes back after a cash-out of %i ₽ has ended is not lent by auto-invest',
  async (asked, { platform }) => {
    const it = await arrangeSeller(platform);
    await switchOnAutoInvest(platform, it.seller);
    await it.deposit(2000);
    await it.start(asked);
    const settings = () => platform.store.need('autoInvestSettings', it.seller.id);
    expect((await settings()).enabled).toBe(true);

    const [{ payoutId }] = (await it.state()).transfers;
    await platform.call(it.staff, 'failPayout', { payoutId, cause });
    await arrangeLoan(platform, it.staff, await addBorrower(platform, it.staff));
    await platform.sweep('reinvestDaily');
    expect(await it.wallet()).toMatchObject({ available: 2000_00, reserved: 0 });
    expect((await settings()).enabled).toBe(false);
    expect(await it.notices()).toContainEqual(
      expect.objectContaining({ because: 'payout-failed', amount: 0, autoInvestOff: true }),
    );
  },
);

test('a deposit and a withdrawal by hand count towards the sum', async ({ platform }) => {
  const it = await arrangeSeller(platform);
  await it.lend(10_000);
  await it.start(5000);
  await it.deposit(900);
  await platform.confirm(it.seller, 'withdraw', { amount: 600_00 });
  await it.tick();
  expect(await it.market()).toEqual([[4100, 100]]);
  await it.deposit(7000);
  await it.tick();
  expect(await it.state()).toMatchObject({ endedBecause: 'reached', transfers: [{ amount: 4400_00 }] });
  expect(await it.market()).toEqual([]);
});

test('proceeds that are invested again are not raised a second time', async ({ platform }) => {
  const it = await arrangeSeller(platform);
  await it.lend(10_000);
  const loan = await arrangeLoan(platform, it.staff, await addBorrower(platform, it.staff));
  await it.start(3000);
  await it.sell();
  await platform.confirm(it.seller, 'invest', { loanId: loan.id, amount: 2500_00 });
  await it.tick();
  expect(await it.state()).toMatchObject({ endedBecause: 'loss-limit', transfers: [{ amount: 500_00 }] });
  expect(await it.wallet()).toMatchObject({ reserved: 2500_00 });
});

test('a debt is covered first', async ({ platform }) => {
  const it = await arrangeSeller(platform);
  await it.lend(10_000);
  const paymentId = await it.deposit(1000);
  const { payoutId } = await platform.confirm(it.seller, 'withdraw', { amount: 1000_00 });
  await callSeconded(platform, it.staff, 'settlePayout', { payoutId, date: platform.today });
  await callSeconded(platform, it.staff, 'reversePayment', { paymentId, cause });
  expect(await it.plan(2800)).toMatchObject({
    debt: 1000_00,
    worstCase: { principal: 4000_00 },
    total: 2800_00,
  });
  await it.start(2800);
  await it.sell();
  await it.tick();
  await platform.sweep('collectDebts');
  expect(cashedOut(await it.state())).toBe(2800_00);
  expect(await it.wallet()).toMatchObject({ available: 0, debt: 0 });
});

test('a reservation that is funded before the code comes changes the quote', async ({ platform }) => {
  const it = await arrangeSeller(platform);
  await it.lend(10_000);
  const loanId = await it.reserve(1900);
  const pending = await platform.begin(it.seller, 'startCashOut', it.order(1900));
  await fundLoan(platform, loanId, [{ investorId: 'other', amount: rubles(48_100), isNew: true }]);
  expect(await refusalOf(pending.confirm())).toMatchObject({
    reason: 'quote-changed',
    quote: { reservations: { count: 0 }, worstCase: { loss: 100_00 } },
  });
});

test('it lets go of an offer that its owner withdraws or reprices', async ({ platform }) => {
  const it = await arrangeSeller(platform);
  for (const sum of [3000, 2000, 1000]) await it.lend(sum);
  await it.start(null);
  const [first, second] = await it.offers();
  await platform.call(it.seller, 'withdrawOffer', { offerId: first.id });
  await platform.confirm(it.seller, 'repriceOffers', { offerIds: [second.id], pricePercent: 105 });
  await it.tick();
  expect((await it.state()).listed).toEqual({ count: 1, amount: 1000_00 });
  await platform.passDays(1);
  expect(await it.market()).toEqual([
    [2000, 105],
    [1000, 99],
  ]);
  await it.stop();
  expect(await it.market()).toEqual([[2000, 105]]);
});

test('a position waits while an installment is due or late, and is listed again on a new schedule', async ({
  platform,
}) => {
  const it = await arrangeSeller(platform);
  const { loanId, borrower } = await it.lend(10_000);
  await passTo(platform, '2027-04-01');
  await it.lend(2000);
  expect((await it.plan(null)).waiting).toEqual({ count: 1, amount: 10_000_00 });
  await it.start(null);
  expect(await it.state()).toMatchObject({ listed: { count: 1 }, waiting: { count: 1 } });

  await passTo(platform, '2027-04-06');
  await it.tick();
  expect(await it.state()).toMatchObject({ listed: { count: 1 }, waiting: { count: 0 } });
  await payDue(platform, it.staff, loanId);
  await it.tick();
  expect(await it.market()).toEqual([
    [9000, 95],
    [2000, 95],
  ]);

  await prepay(platform, { staff: it.staff, borrower }, { loanId, amount: 10_000_00, reduce: 'payment' });
  await it.tick();
  expect(await it.offers()).toMatchObject([{ loanId, scheduleVersion: 2, pricePercent: 95 }, {}]);
});

test('an offer of a part follows an installment, and one that goes overdue is replaced', async ({
  platform,
}) => {
  const it = await arrangeSeller(platform);
  const [paying, late] = [await it.lend(10_000), await it.lend(2000, { rate: 40 })];
  await passTo(platform, '2027-03-31');
  await it.start(11_000);
  await passTo(platform, '2027-04-01');
  await payDue(platform, it.staff, paying.loanId);
  expect(await platform.backend.audit()).toEqual([]);
  await passTo(platform, '2027-04-06');
  await it.tick();
  expect(await it.offers()).toMatchObject([{ loanId: paying.loanId, principalOutstanding: 9000_00 }]);
  expect(await platform.store.need('positions', late.positionId)).toMatchObject({ group: 'overdue' });
});

test('it ends after its last day, and sends what little has gathered', async ({ platform }) => {
  const it = await arrangeSeller(platform);
  await it.lend(10_000);
  await it.deposit(40);
  await it.start(null, 50);
  await passTo(platform, '2027-03-31');
  expect(await it.state()).toMatchObject({ status: 'running', pricePercent: 50, transfers: [] });
  await platform.passDays(1);
  expect((await it.notices()).at(-1)).toMatchObject({ because: 'expired', amount: 40_00 });
  expect(await it.market()).toEqual([]);
});
