import { automaticPart, holdingsIn, MACRO_RATINGS, planAutoInvest, refuse, rubles } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { derivedId } from '../../apps/functions/src/core/store/ids';
import { findTopUps } from '../../apps/functions/src/migrations/format5/topUps';
import { BUY_ANYTHING, invest, switchOnAutoInvest } from '../../dev/driver/investing';
import { acceptTerms, applyForLoan, offerTerms } from '../../dev/driver/loans';
import { deposit } from '../../dev/driver/money';
import { addBorrower } from '../../dev/driver/people';
import { arrangeInvesting, beforePurchases } from '../support/investing';
import { arrangeInvestors } from '../support/investors';
import { refusalOf, test, times } from '../support/platform';

describe('when it runs', () => {
  test('on saving, it buys exactly what the preview showed', async ({ platform }) => {
    const { openLoan, investorWith, walletOf, reservationsOf } = await arrangeInvesting(platform);
    const anna = await investorWith(5_000);
    const cancelled = await openLoan({ lastDay: '2027-03-03' });
    await invest(platform, anna, cancelled.id, rubles(100));
    await platform.confirm(anna, 'cancelReservation', { loanId: cancelled.id });
    const loans = [
      { rating: 'C' },
      { rating: 'CC' },
      { rate: 15 },
      { rating: 'A', amount: rubles(700) },
      { rating: 'B' },
      { rating: 'D' },
    ] as const;
    for (const [index, terms] of loans.entries()) await openLoan({ ...terms, lastDay: `2027-03-1${index}` });
    await platform.backend.finishJobs();
    const strategy = { ...BUY_ANYTHING, minRate: 20, maxMacroShare: 40, reserve: rubles(2_000) };
    const prospects = await platform.call(anna, 'listProspects', {});
    const plan = planAutoInvest(
      strategy,
      { investorType: 'unqualified', wallet: await walletOf(anna) },
      prospects,
      platform.now,
    );

    await switchOnAutoInvest(platform, anna, strategy);
    await platform.backend.finishJobs();

    expect(plan.steps.map(({ amount, skip }) => skip ?? amount)).toEqual([
      'cancelled-by-investor',
      rubles(1_000),
      'macro-cap',
      'rate-filter',
      rubles(700),
      rubles(1_000),
      'reserve',
    ]);
    expect(await walletOf(anna)).toEqual(plan.wallet);
    expect((await reservationsOf(anna)).filter(({ source }) => source === 'auto')).toHaveLength(3);
  });

  test('on publication and after a deposit, one ticket a loan', async ({ platform }) => {
    const { staff, openLoan, investorWith, latest } = await arrangeInvesting(platform);
    const anna = await investorWith(1_500);
    await switchOnAutoInvest(platform, anna);
    await platform.backend.finishJobs();
    const loans = [await openLoan(), await openLoan()];
    const raised = async () => (await Promise.all(loans.map(latest))).map((loan) => loan.raised);

    await platform.backend.finishJobs();
    expect(await raised()).toEqual([rubles(1_000), 0]);

    await deposit(platform, staff, anna, rubles(9_000));
    await platform.backend.finishJobs();
    expect(await raised()).toEqual([rubles(1_000), rubles(1_000)]);
  });

  test('daily, for money that has come back', async ({ platform }) => {
    const { openLoan, latest } = await arrangeInvesting(platform);
    await arrangeInvestors(platform, 1, { balance: rubles(1_000), autoInvest: {} });
    await openLoan({ lastDay: '2027-03-03' });
    const later = await openLoan();
    await platform.backend.finishJobs();
    platform.now = Date.parse('2027-03-04T09:00:00+03:00');

    await platform.sweep('cancelUnfundedLoans');
    expect((await latest(later)).raised).toBe(0);
    await platform.sweep('reinvestDaily');
    expect((await latest(later)).raised).toBe(rubles(1_000));
  });

  test('the daily run reads nobody when no loan is open, and an investor with no money only once', async ({
    platform,
    metered,
  }) => {
    const { openLoan } = await arrangeInvesting(platform);
    await arrangeInvestors(platform, 50, { balance: rubles(50), autoInvest: {} });
    await arrangeInvestors(platform, 100);
    const daily = async (day: string) => {
      await platform.backend.finishJobs();
      platform.now = Date.parse(day);
      return metered.measure(() => platform.sweep('reinvestDaily'));
    };

    expect((await daily('2027-03-02')).reads).toBeLessThan(25);
    for (const rating of MACRO_RATINGS) await openLoan({ rating });
    const { reads, writes } = await daily('2027-03-03');
    expect(reads).toBeLessThan(50 * 3 + 35);
    expect(writes).toBeLessThan(15);
    expect((await daily('2027-03-03')).writes).toBe(0);
  });

  test('the daily run reads only the reservation of an investor who is in a loan already', async ({
    platform,
    metered,
  }) => {
    const { openLoan } = await arrangeInvesting(platform);
    await arrangeInvestors(platform, 20, { autoInvest: {} });
    for (const rating of MACRO_RATINGS) await openLoan({ rating });
    await platform.backend.finishJobs();

    const { reads } = await metered.measure(() => platform.sweep('reinvestDaily'));
    expect(reads).toBeLessThan(20 * (3 + MACRO_RATINGS.length) + 25);
  });

  test('not with settings that are out of bounds', async ({ platform }) => {
    const [anna] = await arrangeInvestors(platform, 1);
    for (const bad of [
      { amountPerLoan: rubles(99) },
      { ratings: [] },
      { maxMacroShare: 101 },
      { reserve: -1 },
    ]) {
      expect(await refusalOf(switchOnAutoInvest(platform, anna, bad))).toMatchObject({
        reason: 'invalid-input',
        field: Object.keys(bad)[0],
      });
    }
  });
});

describe('whom it serves', () => {
  test('candidates in the order of a hash of loan and investor, until the loan is full', async ({
    platform,
  }) => {
    const { openLoan, reservationsOf, latest } = await arrangeInvesting(platform);
    const investors = await arrangeInvestors(platform, 30, { autoInvest: {} });
    const loan = await openLoan({ amount: rubles(3_050) });
    await platform.backend.finishJobs();

    const inTurn = investors.sort((a, b) => (derivedId(loan.id, a.id) < derivedId(loan.id, b.id) ? -1 : 1));
    const bought = await Promise.all(inTurn.slice(0, 5).map(reservationsOf));
    expect(bought.map(([first]) => first?.amount)).toEqual([
      ...[1_000, 1_000, 950, 100].map(rubles),
      undefined,
    ]);
    expect(await latest(loan)).toMatchObject({ status: 'funded', investorsCount: 4 });
  });

  test('nobody who is frozen', async ({ platform }) => {
    const { openLoan, latest } = await arrangeInvesting(platform);
    const [frozen] = await arrangeInvestors(platform, 2, { autoInvest: {} });
    await platform.store.guarded((work) => work.update('users', frozen.id, { frozen: true }));
    const loan = await openLoan();
    await platform.backend.finishJobs();

    expect(await latest(loan)).toMatchObject({ investorsCount: 1 });
  });

  test('nobody who switches off while a purchase is being decided', async ({ platform }) => {
    const { openLoan, latest } = await arrangeInvesting(platform);
    const investors = await arrangeInvestors(platform, 25, { autoInvest: {} });
    const loan = await openLoan();

    await beforePurchases(platform, () =>
      platform.store.guarded((work) =>
        investors.forEach(({ id }) => work.update('autoInvestSettings', id, { enabled: false })),
      ),
    ).finishJobs();

    expect(await latest(loan)).toMatchObject({ investorsCount: 0 });
  });

  test('everyone once in each loan, when a run takes several steps', async ({ platform }) => {
    const { openLoan, latest } = await arrangeInvesting(platform);
    const loans = [await openLoan(), await openLoan(), await openLoan()];
    await platform.backend.finishJobs();
    await arrangeInvestors(platform, 70, { autoInvest: {} });
    const backend = platform.instance({ tuning: { chunkSize: 1, concurrency: 1 } });

    await backend.sweeps.reinvestDaily.run();
    await backend.finishJobs();

    expect(await Promise.all(loans.map(latest))).toMatchObject(times(3, () => ({ raised: rubles(70_000) })));
    expect(await platform.store.sum(platform.store.collection('jobs'), 'processed')).toBe(210);
  });

  test('everyone once, when it is killed part-way and resumed by two workers', async ({ platform }) => {
    const { openLoan, latest } = await arrangeInvesting(platform);
    await arrangeInvestors(platform, 45, { autoInvest: {} });
    const loan = await openLoan();
    let commits = 0;

    await expect(
      beforePurchases(platform, () => ++commits > 2 && Promise.reject(new Error('Killed'))).finishJobs(),
    ).rejects.toThrow();
    expect(await latest(loan)).toMatchObject({ investorsCount: 20 });

    await Promise.all(times(2, () => platform.instance().finishJobs()));
    expect(await latest(loan)).toMatchObject({ investorsCount: 45, raised: rubles(45_000) });
  });

  test('a run that a migration stops passes nobody over', async ({ platform }) => {
    const { openLoan, latest } = await arrangeInvesting(platform);
    await arrangeInvestors(platform, 3, { balance: rubles(5_000), autoInvest: {} });
    const loan = await openLoan();

    await Promise.allSettled([beforePurchases(platform, () => refuse({ reason: 'upgrading' })).finishJobs()]);
    await platform.backend.finishJobs();

    expect(await latest(loan)).toMatchObject({ investorsCount: 3, raised: rubles(3_000) });
  });
});

describe('its bounds', () => {
  test('an empty portfolio with a 40% cap starts and keeps buying', async ({ platform }) => {
    const { openLoan, reservationsOf } = await arrangeInvesting(platform);
    const [anna] = await arrangeInvestors(platform, 1, {
      balance: rubles(50_000),
      autoInvest: { maxMacroShare: 40 },
    });
    for (const rating of times(15, (index) => MACRO_RATINGS[index % 3])) await openLoan({ rating });
    await platform.backend.finishJobs();

    expect(await reservationsOf(anna)).toHaveLength(15);
  });

  test('twenty loans published at once never break the cap, the reserve or the yearly limit', async ({
    platform,
  }) => {
    const { staff, openLoan, investorWith, walletOf } = await arrangeInvesting(platform);
    const [capped, thrifty, limited] = [
      await investorWith(50_000),
      await investorWith(50_000),
      await investorWith(50_000),
    ];
    await invest(
      platform,
      capped,
      (await openLoan({ rating: 'A', amount: rubles(10_000) })).id,
      rubles(10_000),
    );
    await platform.call(limited, 'declareOtherInvestments', { amount: rubles(595_500) });
    await switchOnAutoInvest(platform, capped, { maxMacroShare: 40 });
    await switchOnAutoInvest(platform, thrifty, { reserve: rubles(46_500) });
    await switchOnAutoInvest(platform, limited);
    const loanIds: string[] = [];
    while (loanIds.length < 20) {
      const borrower = await addBorrower(platform, staff);
      const loanId = await applyForLoan(platform, borrower);
      await offerTerms(platform, staff, loanId, { rating: 'C' });
      await acceptTerms(platform, borrower, loanId);
      loanIds.push(loanId);
    }

    await Promise.all(loanIds.map((loanId) => platform.call(staff, 'publishLoan', { loanId })));
    await Promise.all(times(3, () => platform.instance().finishJobs()));

    expect(holdingsIn(await walletOf(capped), ['C'])).toBe(rubles(6_000));
    expect(await walletOf(thrifty)).toMatchObject({ available: rubles(47_000) });
    expect(await walletOf(limited)).toMatchObject({ investedByYear: { 2027: rubles(4_000) } });
  });
});

test('money added by hand stays apart from the ticket, also in a reservation that did not record it', async ({
  platform,
}) => {
  const { openLoan, investorWith, reservationsOf } = await arrangeInvesting(platform);
  const [loan, anna] = [await openLoan(), await investorWith(5_000)];
  await switchOnAutoInvest(platform, anna);
  await platform.backend.finishJobs();
  const parts = async () => (await reservationsOf(anna)).map((each) => [automaticPart(each), each.amount]);
  const [ticket] = await reservationsOf(anna);

  platform.now += 1;
  await invest(platform, anna, loan.id, rubles(500));
  await invest(platform, anna, loan.id, rubles(200));
  expect(await parts()).toEqual([[rubles(1_000), rubles(1_700)]]);

  const unrecorded = { ...ticket!, amount: rubles(1_700), chargedByYear: { 2027: rubles(1_700) } };
  await platform.store.guarded((work) => work.set('reservations', unrecorded));
  await platform.store.guarded((work) => findTopUps.upgrade(work, unrecorded));
  expect(await parts()).toEqual([[rubles(1_000), rubles(1_700)]]);

  await platform.confirm(anna, 'cancelReservation', { loanId: loan.id });
  await invest(platform, anna, loan.id, rubles(300));
  expect(await parts()).toEqual([[0, rubles(300)]]);
});
