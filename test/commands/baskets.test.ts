import { DAY, MAX_LEGS, MINUTE, rubles, signedAmount, startOfMoscowDay, sum } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { buyBasket, planBasket, receiptOf } from '../../dev/driver/baskets';
import { damage } from '../../dev/driver/damage';
import { bankDetails } from '../../dev/driver/fictional';
import { invest } from '../../dev/driver/investing';
import { buyOffer } from '../../dev/driver/market';
import { deposit, saveAccount } from '../../dev/driver/money';
import { addInvestor, changeOwnSignIn } from '../../dev/driver/people';
import { arrangeBaskets, endingsOf } from '../support/baskets';
import { refusalOf, test, times } from '../support/platform';

test('one code holds the sum, and the job buys loans and parts of offers', async ({ platform }) => {
  const { investor, seller, openLoan, openOffer, plan, walletOf } = await arrangeBaskets(platform);
  const [loan, offerId] = [await openLoan(), await openOffer(50_000, { price: 102 })];
  const { legs } = await plan(10_200, { maxPrice: 102 });
  const pending = await platform.begin(investor, 'buyBasket', { legs });
  expect(pending.quote).toEqual({ total: rubles(10_200), loans: 1, offers: 1, premium: rubles(100) });

  const started = await pending.confirm();
  expect(await walletOf(investor)).toMatchObject({
    available: rubles(89_800),
    held: rubles(10_200),
    ...started,
  });
  expect(await refusalOf(platform.begin(investor, 'buyBasket', { legs }))).toEqual({
    reason: 'basket-filling',
  });

  const receipt = await receiptOf(platform, started);
  expect(receipt).toMatchObject({ status: 'done', spent: rubles(10_200), returned: 0 });
  expect(endingsOf(receipt)).toEqual({ [loan.id]: rubles(5100), [offerId]: rubles(5100) });
  expect(await pending.confirm()).toEqual(started);
  expect(await walletOf(investor)).toMatchObject({
    available: rubles(89_800),
    held: 0,
    basketId: null,
    reserved: rubles(5100),
    principalByMacro: { B: rubles(5000) },
    investedByYear: { 2027: rubles(10_200) },
  });
  expect((await walletOf(seller)).available).toBe(rubles(5100));
});

test('legs that go or change while the code is typed are skipped or shrink', async ({ platform }) => {
  const { staff, investor, seller, investorWith, openLoan, openOffer, plan, walletOf } =
    await arrangeBaskets(platform);
  const [stopped, filling] = [await openLoan(), await openLoan({ amount: rubles(5000) })];
  const [sold, dearer, cheaper] = [await openOffer(5000), await openOffer(5000), await openOffer(5000)];
  const pending = await platform.begin(investor, 'buyBasket', await plan(25_000));

  const rival = await investorWith(10_000);
  await platform.call(staff, 'stopFundraising', { loanId: stopped.id, reason: 'Отзыв заявки' });
  await invest(platform, rival, filling.id, rubles(3000));
  await buyOffer(platform, rival, sold);
  await platform.confirm(seller, 'repriceOffers', { offerIds: [dearer], pricePercent: 100.01 });
  await platform.confirm(seller, 'repriceOffers', { offerIds: [cheaper], pricePercent: 90 });

  const receipt = await receiptOf(platform, await pending.confirm());
  expect(endingsOf(receipt)).toEqual({
    [stopped.id]: 'loan-not-open',
    [filling.id]: rubles(2000),
    [sold]: 'offer-unavailable',
    [dearer]: 'price-rose',
    [cheaper]: rubles(4500),
  });
  expect(receipt).toMatchObject({ spent: rubles(6500), returned: rubles(18_500) });

  const { store } = platform;
  const history = await store.list(store.collection('transactions').where('userId', '==', investor.id));
  expect(sum(history.map(signedAmount))).toBe((await walletOf(investor)).available);
  expect(history.sort((a, b) => a.createdAt - b.createdAt).slice(1)).toMatchObject([
    { type: 'hold', amount: rubles(25_000), id: receipt.id },
    { type: 'release', amount: rubles(18_500), linkedId: receipt.id },
  ]);
});

test('a cash-out that starts while the code is typed refuses the basket', async ({ platform }) => {
  const { investor, openLoan, openOffer, plan } = await arrangeBaskets(platform);
  await buyOffer(platform, investor, await openOffer(5000));
  await openLoan();
  await saveAccount(platform, investor, bankDetails('person', 77));
  const pending = await platform.begin(investor, 'buyBasket', await plan(1000));
  await platform.confirm(investor, 'startCashOut', { amount: null, floorPercent: 95 });
  expect(await refusalOf(pending.confirm())).toEqual({ reason: 'cashing-out' });
});

test('a cash-out waits for a basket to fill, and then takes what it bought', async ({ platform }) => {
  const { investor, openLoan, plan } = await arrangeBaskets(platform);
  await openLoan();
  await saveAccount(platform, investor, bankDetails('person', 77));
  const everything = { amount: null, floorPercent: 95 };
  const pending = await platform.begin(investor, 'startCashOut', everything);
  await platform.confirm(investor, 'buyBasket', await plan(1000));
  const planned = () => platform.call(investor, 'planCashOut', everything);
  for (const step of [pending.confirm, planned])
    expect(await refusalOf(step())).toEqual({ reason: 'basket-filling' });

  await platform.backend.finishJobs();
  expect(await planned()).toMatchObject({ total: rubles(100_000), reservations: { amount: rubles(1000) } });
});

test('past midnight, grown interest buys less and never costs more', async ({ platform }) => {
  const { investor, openOffer, plan } = await arrangeBaskets(platform);
  const [part, whole, indivisible] = [await openOffer(50_000), await openOffer(1000), await openOffer(150)];
  platform.now = startOfMoscowDay(platform.today) + DAY - MINUTE;
  const pending = await platform.begin(investor, 'buyBasket', await plan(6150));
  platform.now += 2 * MINUTE;

  const receipt = await receiptOf(platform, await pending.confirm());
  expect(endingsOf(receipt)).toEqual({
    [part]: rubles(5000),
    [whole]: rubles(900) + 59,
    [indivisible]: 'price-rose',
  });
  expect(receipt.legs.find(({ offer }) => offer.id === part).outcome.principal).toBe(499_671);
});

test('the whole sum and each leg meet the limits', async ({ platform }) => {
  const { investor, openLoan, openOffer, plan } = await arrangeBaskets(platform);
  const offerId = await openOffer(50_000, { rate: 20 });
  const loans = [];
  for (const rate of [30, 29, 28, 27]) loans.push(await openLoan({ rate }));
  const [topped, blocked, bought, last] = loans;
  const { legs } = await plan(50_000);
  const refusal = (changed) => refusalOf(platform.begin(investor, 'buyBasket', { legs: changed }));
  const sized = (amount) => [{ ...legs[0], principal: amount, cost: amount }];

  expect(await refusal(sized(rubles(100_001)))).toMatchObject({ reason: 'insufficient-balance' });
  expect(await refusal(sized(rubles(600_001)))).toMatchObject({ reason: 'yearly-limit' });
  expect(await refusal([{ ...legs[0], loanId: 'unknown' }])).toEqual({ reason: 'not-found' });
  const tooMany = times(MAX_LEGS + 1, (index) => ({ ...legs[0], loanId: `loan${index}` }));
  for (const invalid of [[], [legs[0], legs[0]], [{ ...legs[0], cost: 1 }], tooMany])
    expect(await refusal(invalid)).toMatchObject({ reason: 'invalid-input' });

  const started = await platform.confirm(investor, 'buyBasket', { legs });
  await invest(platform, investor, topped.id, rubles(100));
  await platform.call(investor, 'blockBorrower', { businessId: blocked.businessId });
  await platform.call(investor, 'declareOtherInvestments', { amount: rubles(585_000) });
  expect(endingsOf(await receiptOf(platform, started))).toEqual({
    [topped.id]: 'per-loan-maximum',
    [blocked.id]: 'blocked-by-investor',
    [bought.id]: rubles(10_000),
    [last.id]: 'yearly-limit',
    [offerId]: 'yearly-limit',
  });
});

test('an offer whose installment has fallen due is skipped, and is in no new plan', async ({ platform }) => {
  const { investor, openOffer, plan } = await arrangeBaskets(platform);
  const offerId = await openOffer(5000);
  platform.now = startOfMoscowDay('2027-04-01') - MINUTE;
  const pending = await platform.begin(investor, 'buyBasket', await plan(1000));
  platform.now += 2 * MINUTE;

  const receipt = await receiptOf(platform, await pending.confirm());
  expect(endingsOf(receipt)).toEqual({ [offerId]: 'installment-unpaid' });
  expect((await plan(1000)).legs).toEqual([]);
});

test('a freeze skips every leg and returns the money', async ({ platform }) => {
  const { staff, investor, openLoan, openOffer, plan, walletOf } = await arrangeBaskets(platform);
  await openLoan();
  await openOffer(5000);
  const started = await platform.confirm(investor, 'buyBasket', await plan(4000));
  await platform.call(staff, 'freezeClient', { userId: investor.id, cause: 'Украден телефон' });

  expect(Object.values(endingsOf(await receiptOf(platform, started)))).toEqual(
    times(2, () => 'account-frozen'),
  );
  expect(await walletOf(investor)).toMatchObject({ available: rubles(100_000), held: 0 });
});

test('a change of sign-in closes the market to a basket', async ({ platform }) => {
  const { investor, openLoan, openOffer, plan } = await arrangeBaskets(platform);
  const [loan, offerId] = [await openLoan(), await openOffer(5000)];
  const { legs } = await plan(4000);
  const started = await platform.confirm(investor, 'buyBasket', { legs });
  const moved = await changeOwnSignIn(platform, investor, 'moved@lepta.test');

  expect(endingsOf(await receiptOf(platform, started))).toEqual({
    [loan.id]: rubles(2000),
    [offerId]: 'money-held',
  });
  expect(await refusalOf(platform.begin(moved, 'buyBasket', { legs }))).toMatchObject({
    reason: 'money-held',
  });
  expect((await planBasket(platform, moved, rubles(4000))).legs).toMatchObject([{ loanId: loan.id }]);
});

test('held money is reconciled, blocks closing, and answers for a debt', async ({ platform }) => {
  const { staff, openLoan, openOffer, walletOf } = await arrangeBaskets(platform);
  const [first, second] = [await openLoan({ rate: 35 }), await openLoan()];
  const offerId = await openOffer(5000);
  const investor = await addInvestor(platform, staff);
  await deposit(platform, staff, investor, rubles(1000));
  const paymentId = await deposit(platform, staff, investor, rubles(2000));
  const bank = { date: platform.today, bankBalance: 0 };
  const { difference } = await platform.call(staff, 'reconcile', { bank });

  const started = await platform.confirm(
    investor,
    'buyBasket',
    await planBasket(platform, investor, rubles(3000)),
  );
  expect(await platform.call(staff, 'reconcile', { bank })).toMatchObject({ difference });
  expect(await platform.backend.audit()).toEqual([]);
  expect(await platform.call(investor, 'reviewClosing', {})).toEqual([
    { kind: 'reserved', amount: rubles(3000) },
  ]);

  await callSeconded(platform, staff, 'reversePayment', { paymentId, cause: 'Не поступало' });
  expect(endingsOf(await receiptOf(platform, started))).toEqual({
    [first.id]: rubles(1000),
    [offerId]: 'debt',
    [second.id]: 'debt',
  });
  await platform.sweep();
  expect(await walletOf(investor)).toMatchObject({ available: 0, held: 0, debt: 0 });
});

test('fifteen long positions of one seller are bought in one commit', async ({ platform, metered }) => {
  const { investor, openOffer, plan } = await arrangeBaskets(platform);
  for (let day = 0; day < 15; day++) {
    await openOffer(1000, { termMonths: 36 });
    platform.now += DAY;
  }
  await platform.backend.finishJobs();
  const { legs, total } = await plan(50_000);
  const started = await platform.confirm(investor, 'buyBasket', { legs });

  const { commits } = await metered.measure(() => platform.backend.finishJobs());
  expect(legs).toHaveLength(15);
  expect(await receiptOf(platform, started)).toMatchObject({ spent: total, returned: 0 });
  // The other one ends the job.
  expect(commits).toBe(2);
});

test('the audit finds a receipt that does not account for its money', async ({ platform }) => {
  const { investor, openLoan, plan } = await arrangeBaskets(platform);
  await openLoan();
  const { id } = await buyBasket(platform, investor, (await plan(1000)).legs);
  for (const [field, value] of Object.entries({ spent: 5, returned: 5, total: 5, status: 'filling' })) {
    const mend = await damage(platform, `baskets/${id}`, field, value);
    expect(await platform.backend.audit()).toContainEqual(expect.objectContaining({ figure: 'held' }));
    await mend();
  }
  await platform.sweep('auditNightly');
  expect(await platform.store.list(platform.store.collection('auditFindings'))).toEqual([]);
});
