import { DAY, positionRate, resultOf, rubles, scheduleId, signedAmount, sum } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { addPosition } from '../../apps/functions/src/portfolio/positions';
import { scheduleOf } from '../../apps/functions/src/portfolio/schedules';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { repay } from '../../dev/driver/money';
import { addInvestor, addStaff } from '../../dev/driver/people';
import { Platform, START, type Actor } from '../../dev/driver/platform';
import { payDue, payOff } from '../../dev/driver/servicing';
import { FUNDS, listed } from '../support/market';
import { outcomesOf, refusalOf, test, times } from '../support/platform';
import { seasonedPosition } from '../support/portfolio';
import { arrangeIssuedLoan, availableTo, noticesTo, passTo, positionIdOf } from '../support/servicing';

/** The first installment, on 1 April, and the seller's fifth of it, less 26.50 ₽ of tax. */
const INSTALLMENT = 6_019_18;
const SHARE = expect.toBeOneOf([1_177_33, 1_177_34]);

const resultFor = async ({ store }: Platform, { id }: Actor) => resultOf(await store.need('summaries', id));

describe('a trade', () => {
  test('costs the price plus accrued interest, and the buyer gets the whole next installment', async ({
    platform,
  }) => {
    const { staff, seller, loanId, offerId, addBuyer } = await listed(platform);
    const buyer = await addBuyer();
    await passTo(platform, '2027-03-16');
    const pending = await platform.begin(buyer, 'buyOffer', { offerId });
    expect(pending.quote).toMatchObject({ principal: 10_000_00, price: 9_500_00, interest: 98_63 });
    const [result] = await Promise.all(times(5, () => pending.confirm()));

    const position = await platform.store.need('positions', result!.positionId);
    expect(position).toMatchObject({
      source: 'secondary',
      purchasePrice: 9_598_63,
      principalOutstanding: 10_000_00,
    });
    expect(positionRate(position, await scheduleOf(platform.store, position))).toBe(
      pending.quote.yieldToMaturity,
    );
    expect((await noticesTo(platform, seller.id)).at(-1)).toMatchObject({
      kind: 'offer-sold',
      amount: 9_598_63,
    });

    await passTo(platform, '2027-04-01');
    await payDue(platform, staff, loanId);
    expect(await availableTo(platform, seller)).toBe(9_598_63);
    expect((await availableTo(platform, buyer)) - (FUNDS - 9_598_63)).toEqual(SHARE);
  });

  test('is charged the fee shown at listing, and the history sums to the wallet', async ({ platform }) => {
    const { staff, seller, offerId, addBuyer } = await listed(platform, 105, 1);
    await platform.call(staff, 'saveTariff', { originationFeePercent: 0, sellerFeePercent: 3 });
    await buyOffer(platform, await addBuyer(), offerId);
    expect(await resultFor(platform, seller)).toMatchObject({ trading: rubles(500), fees: rubles(105) });
    const rows = await platform.store.list(
      platform.store.collection('transactions').where('userId', '==', seller.id),
    );
    expect([sum(rows.map(signedAmount)), await availableTo(platform, seller)]).toEqual([
      10_395_00, 10_395_00,
    ]);
  });

  test('sold on three times, a position pays only its last owner', async ({ platform }) => {
    const { staff, seller, loanId, offerId, addBuyer } = await listed(platform, 100);
    const [first, second, last] = [await addBuyer(), await addBuyer(), await addBuyer()];
    const once = await buyOffer(platform, first, offerId);
    const twice = await buyOffer(platform, second, await listPosition(platform, first, once, 95));
    await buyOffer(platform, last, await listPosition(platform, second, twice, 100));
    await passTo(platform, '2027-04-01');
    await payDue(platform, staff, loanId);

    const results = await Promise.all([seller, first, second].map((owner) => resultFor(platform, owner)));
    expect(results.map(({ net }) => net)).toEqual([0, -rubles(500), rubles(500)]);
    expect((await availableTo(platform, last)) - rubles(20_000)).toEqual(SHARE);
  });

  test('is refused with the new total if midnight passes before the code', async ({ platform }) => {
    const { offerId, addBuyer } = await listed(platform);
    const buyer = await addBuyer();
    platform.now = Date.parse('2027-03-01T23:59:00+03:00');
    const pending = await platform.begin(buyer, 'buyOffer', { offerId });
    platform.now = Date.parse('2027-03-02T00:01:00+03:00');
    expect(await refusalOf(pending.confirm())).toMatchObject({
      reason: 'quote-changed',
      quote: { total: 9_506_58 },
    });
  });

  test('is under the same rules as any investment', async ({ platform }) => {
    const { seller, borrower, refusal, addBuyer } = await listed(platform);
    const limited = await addBuyer();
    await platform.call(limited, 'declareOtherInvestments', { amount: rubles(595_000) });
    expect(await refusal(seller)).toBe('own-offer');
    expect(await refusal(await addBuyer(FUNDS, { company: { inn: borrower.inn } }))).toBe('own-loan');
    expect(await refusal(limited)).toBe('yearly-limit');
    expect(await refusal(await addBuyer(rubles(9_499)))).toBe('insufficient-balance');
  });

  test('counts what the buyer already holds of the loan', async ({ platform }) => {
    const { staff, seller, addBuyer } = await listed(platform);
    const buyer = await addBuyer();
    const loan = await arrangeIssuedLoan(platform, staff, [
      [seller, rubles(6_000)],
      [buyer, rubles(5_000)],
    ]);
    const offerId = await listPosition(platform, seller, positionIdOf(loan, seller), 50);
    expect(await refusalOf(buyOffer(platform, buyer, offerId))).toMatchObject({
      reason: 'per-loan-maximum',
      remaining: rubles(5_000),
    });
  });
});

describe('an offer', () => {
  test('is listed with others under one code, all or none', async ({ platform }) => {
    const { seller, positionId, lend, addBuyer } = await listed(platform);
    const positionIds = [await lend(rubles(1_000)), await lend(rubles(1_000))].map((loan) =>
      positionIdOf(loan, seller),
    );
    const list = (actor: Actor, ids: string[], pricePercent = 97.5) =>
      platform.begin(actor, 'listOffer', { positionIds: ids, pricePercent });
    expect(await refusalOf(list(seller, [...positionIds, positionId]))).toMatchObject({
      reason: 'already-listed',
    });
    expect(await refusalOf(list(seller, positionIds, 150.01))).toMatchObject({ field: 'pricePercent' });
    expect(await refusalOf(list(await addBuyer(), positionIds))).toEqual({ reason: 'not-found' });

    const pending = await list(seller, [...positionIds, ...positionIds]);
    expect(pending.quote).toMatchObject({ count: 2, proceeds: rubles(1_950), gain: -rubles(50) });
    expect((await pending.confirm()).offerIds).toHaveLength(2);
  });

  test('is one of at most a hundred listed at once', async ({ metered: { connection } }) => {
    // These positions have no loans behind them, so this platform is not audited.
    const platform = new Platform({ connection }, START);
    const seller = await addInvestor(platform, await addStaff(platform));
    const { position, schedule } = seasonedPosition(seller.id, 0, platform.today);
    const ids = times(101, (index) => `position${index}`);
    await platform.store.guarded((work) =>
      ids.forEach((id) => {
        work.set('schedules', { ...schedule, id: scheduleId(id, 1) });
        addPosition(work, { position: { ...position, id, loanId: id }, schedule });
      }),
    );
    const list = (positionIds: string[]) =>
      platform.confirm(seller, 'listOffer', { positionIds, pricePercent: 99 });
    expect(await refusalOf(list(ids))).toMatchObject({ reason: 'invalid-input', field: 'positionIds' });
    expect((await list(ids.slice(1))).offerIds).toHaveLength(100);
  });

  test('pauses while an installment is due or being paid out, and survives it', async ({ platform }) => {
    const { staff, loanId, offer, refusal, addBuyer } = await listed(platform);
    const buyer = await addBuyer();
    const before = await offer();
    await passTo(platform, '2027-04-01');
    expect((await offer()).yieldToMaturity).toBeGreaterThan(before.yieldToMaturity);
    expect(await refusal(buyer)).toBe('installment-unpaid');
    await repay(platform, staff, loanId, INSTALLMENT);
    expect(await refusal(buyer)).toBe('payout-running');
    await platform.backend.finishJobs();
    expect(await offer()).toMatchObject({ status: 'open', principalOutstanding: rubles(9_000) });
    expect(await refusal(buyer)).toBeUndefined();

    await payOff(platform, staff, loanId);
    expect(await offer()).toMatchObject({ status: 'withdrawn', withdrawnBecause: 'repaid' });
  });

  test('is withdrawn when the loan goes overdue, and cannot be listed again', async ({ platform }) => {
    const { seller, positionId, offer } = await listed(platform);
    await passTo(platform, '2027-04-03');
    expect(await offer()).toMatchObject({ status: 'withdrawn', withdrawnBecause: 'overdue' });
    expect(await refusalOf(listPosition(platform, seller, positionId, 60))).toMatchObject({
      reason: 'position-not-active',
    });
  });

  test('is withdrawn by its seller alone', async ({ platform }) => {
    const { seller, positionId, offerId, refusal, addBuyer } = await listed(platform);
    const buyer = await addBuyer();
    expect(await refusalOf(platform.call(buyer, 'withdrawOffer', { offerId }))).toEqual({
      reason: 'not-found',
    });
    await platform.call(seller, 'withdrawOffer', { offerId });
    const relisted = await listPosition(platform, seller, positionId, 99);
    await platform.call(seller, 'withdrawOffer', { offerId });
    expect(await refusal(buyer)).toBe('offer-unavailable');
    expect((await platform.store.need('positions', positionId)).offer?.id).toBe(relisted);
  });

  test('leaves the market when its seller is frozen', async ({ platform }) => {
    const { staff, seller, offer, refusal, addBuyer } = await listed(platform);
    await platform.call(staff, 'freezeClient', { userId: seller.id, cause: 'Запрос суда' });
    expect(await refusal(await addBuyer())).toBe('offer-unavailable');
    await platform.backend.finishJobs();
    expect(await offer()).toMatchObject({ status: 'withdrawn', withdrawnBecause: 'frozen' });
  });
});

describe('races', () => {
  test('of twenty buyers on three instances one wins, and the others keep their money', async ({
    platform,
  }) => {
    const { offerId, addBuyer } = await listed(platform);
    const buyers: Actor[] = [];
    while (buyers.length < 20) buyers.push(await addBuyer());
    const pending = await Promise.all(buyers.map((buyer) => platform.begin(buyer, 'buyOffer', { offerId })));
    const instances = times(3, () => platform.instance());
    const calls = pending.map((each, index) => each.confirm({ backend: instances[index % 3] }));
    expect(await outcomesOf(calls)).toEqual({ done: 1, 'offer-unavailable': 19 });
    const balances = await Promise.all(buyers.map((buyer) => availableTo(platform, buyer)));
    expect(balances.filter((balance) => balance !== FUNDS)).toEqual([FUNDS - rubles(9_500)]);
  });

  test('a purchase and a withdrawal: exactly one happens', async ({ platform }) => {
    const { seller, offerId, addBuyer } = await listed(platform);
    const pending = await platform.begin(await addBuyer(), 'buyOffer', { offerId });
    const outcomes = await outcomesOf([
      pending.confirm(),
      platform.call(seller, 'withdrawOffer', { offerId }),
    ]);
    expect(outcomes).toBeOneOf([
      { done: 1, 'offer-unavailable': 1 },
      { done: 1, 'offer-sold': 1 },
    ]);
  });

  test('a purchase and a payoff: the principal is paid once', async ({ platform }) => {
    const { staff, seller, loanId, offerId, addBuyer } = await listed(platform);
    const buyer = await addBuyer();
    const pending = await platform.begin(buyer, 'buyOffer', { offerId });
    await Promise.all([refusalOf(pending.confirm()), payOff(platform, staff, loanId)]);
    expect((await availableTo(platform, seller)) + (await availableTo(platform, buyer))).toBe(
      FUNDS + rubles(10_000),
    );
  });

  test('a purchase on a server whose clock lags, and the loan going overdue', async ({ platform }) => {
    const { loanId, offerId, addBuyer } = await listed(platform);
    const pending = await platform.begin(await addBuyer(), 'buyOffer', { offerId });
    const ahead = platform.instance({ clock: () => platform.now + 33 * DAY });
    await Promise.all([
      refusalOf(pending.confirm()),
      ahead.sweeps.serviceLoans!.run().then(ahead.finishJobs),
    ]);
    const positions = await platform.store.list(
      platform.store.collection('positions').where('loanId', '==', loanId),
    );
    expect(positions.filter(({ sale }) => !sale).map(({ group }) => group)).toEqual(['overdue', 'overdue']);
  });
});
