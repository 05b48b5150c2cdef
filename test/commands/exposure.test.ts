import { exposureTo, MAX_BLOCKED_BORROWERS, planAutoInvest, rubles } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { readWholeSummary } from '../../apps/functions/src/portfolio/archive';
import { BUY_ANYTHING, invest, switchOnAutoInvest } from '../../dev/driver/investing';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { addBorrower } from '../../dev/driver/people';
import type { Actor, Platform } from '../../dev/driver/platform';
import { issueLoan, payDue, payOff } from '../../dev/driver/servicing';
import { archiveTonight } from '../support/archive';
import { arrangeInvesting, beforePurchases } from '../support/investing';
import { arrangeInvestors } from '../support/investors';
import { arrangeLoan } from '../support/loans';
import { refusalOf, test, times } from '../support/platform';
import { arrangeIssuedLoan, passTo, positionIdOf, type Stake } from '../support/servicing';

const TERMS = { termMonths: 10, scheduleType: 'equalPrincipal' } as const;

async function arrange(platform: Platform) {
  const investing = await arrangeInvesting(platform);
  const { staff, walletOf } = investing;
  const borrower = await addBorrower(platform, staff);
  const businessId = borrower.id;
  return {
    ...investing,
    businessId,
    anna: await investing.investorWith(20_000),
    publish: (options = {}) => arrangeLoan(platform, staff, borrower, { ...TERMS, ...options }),
    lend: (...stakes: Stake[]) => arrangeIssuedLoan(platform, staff, stakes, { ...TERMS, borrower }),
    /** Principal and reservations, in rubles. */
    async exposureOf(investor: Actor) {
      const totals = (await readWholeSummary(platform.store.scratch(), investor.id)) ?? {};
      const { principal, reserved } = exposureTo(await walletOf(investor), totals, businessId);
      return [principal / 100, reserved / 100];
    },
  };
}

function once(act: () => Promise<unknown>) {
  let done: Promise<unknown>;
  return () => (done ??= act());
}

test('an exposure follows reservations, the issue, a payment, a trade, a default and its recovery', async ({
  platform,
}) => {
  const { staff, anna, investorWith, publish, exposureOf } = await arrange(platform);
  const boris = await investorWith(20_000);
  const loan = await publish({ amount: rubles(5_000) });
  const [cancelled, unfunded] = [await publish(), await publish({ lastDay: '2027-03-03' })];
  await invest(platform, anna, loan.id, rubles(4_000));
  await invest(platform, anna, loan.id, rubles(1_000));
  await invest(platform, anna, cancelled.id, rubles(300));
  await invest(platform, anna, unfunded.id, rubles(200));
  expect(await exposureOf(anna)).toEqual([0, 5_500]);

  await platform.confirm(anna, 'cancelReservation', { loanId: cancelled.id });
  await issueLoan(platform, staff, loan.id);
  expect(await exposureOf(anna)).toEqual([5_000, 200]);

  await passTo(platform, '2027-04-01');
  await payDue(platform, staff, loan.id);
  expect(await exposureOf(anna)).toEqual([4_500, 0]);

  await buyOffer(platform, boris, await listPosition(platform, anna, positionIdOf(loan, anna), 95));
  expect([await exposureOf(anna), await exposureOf(boris)]).toEqual([
    [0, 0],
    [4_500, 0],
  ]);

  await passTo(platform, '2027-08-20');
  expect(await platform.store.need('loans', loan.id)).toMatchObject({ status: 'default' });
  expect(await exposureOf(boris)).toEqual([4_500, 0]);
  await payOff(platform, staff, loan.id);
  expect(await exposureOf(boris)).toEqual([0, 0]);
});

test('the audit finds a wrong sum by borrower', async ({ platform }) => {
  const { anna, businessId, lend } = await arrange(platform);
  await lend([anna, rubles(1_000)]);
  const shift = (by: number) =>
    platform.store.transact((work) => {
      work.add('wallets', anna.id, { reservedByBusiness: { [businessId]: by } });
      work.add('summaries', anna.id, { principalByBusiness: { [businessId]: by } });
    });

  await shift(1);
  const found = JSON.stringify(await platform.backend.audit());
  expect(found).toContain(`reservedByBusiness.${businessId}`);
  expect(found).toContain(`principalByBusiness.${businessId}`);
  await shift(-1);
});

describe('auto-invest’s cap per borrower', () => {
  test('holds across the loans of one run, as the preview showed, until the investor raises it', async ({
    platform,
  }) => {
    const { anna, publish, lend, exposureOf, walletOf } = await arrange(platform);
    await lend([anna, rubles(900)]);
    for (const day of [10, 11, 12]) await publish({ lastDay: `2027-03-${day}` });
    await platform.backend.finishJobs();
    const buyer = { investorType: 'unqualified', wallet: await walletOf(anna) } as const;
    const plan = planAutoInvest(
      BUY_ANYTHING,
      buyer,
      await platform.call(anna, 'listProspects', {}),
      platform.now,
    );

    await switchOnAutoInvest(platform, anna);
    await platform.backend.finishJobs();
    expect(plan.steps.map(({ skip }) => skip)).toEqual([null, 'borrower-cap', 'borrower-cap']);
    expect(await walletOf(anna)).toEqual(plan.wallet);

    await switchOnAutoInvest(platform, anna, { maxPerBorrower: rubles(2_900) });
    await platform.backend.finishJobs();
    expect(await exposureOf(anna)).toEqual([900, 2_000]);
  });

  test('is left out of a request that does not name it, and cannot be under the ticket', async ({
    platform,
  }) => {
    const [anna] = await arrangeInvestors(platform, 1);
    await switchOnAutoInvest(platform, anna, { maxPerBorrower: rubles(5_000) });
    const { quote, confirm } = await platform.begin(anna, 'placeAutoInvest', BUY_ANYTHING);
    await confirm();

    expect(quote).toStrictEqual(BUY_ANYTHING);
    expect(await platform.store.need('autoInvestSettings', anna.id)).not.toHaveProperty('maxPerBorrower');
    expect(await refusalOf(switchOnAutoInvest(platform, anna, { maxPerBorrower: rubles(999) }))).toEqual({
      reason: 'invalid-input',
      field: 'maxPerBorrower',
      problem: 'too_small',
    });
  });

  test('holds against an investment by hand that lands while a purchase is being decided', async ({
    platform,
  }) => {
    const { anna, publish, exposureOf } = await arrange(platform);
    await switchOnAutoInvest(platform, anna, { minRate: 20 });
    const cheap = await publish({ rate: 15 });
    await publish();

    await beforePurchases(
      platform,
      once(() => invest(platform, anna, cheap.id, rubles(1_500))),
    ).finishJobs();
    expect(await exposureOf(anna)).toEqual([0, 1_500]);
  });

  test('holds against a purchase on the market that does the same', async ({ platform }) => {
    const { anna, investorWith, publish, lend, exposureOf } = await arrange(platform);
    const seller = await investorWith(100);
    const offerId = await listPosition(
      platform,
      seller,
      positionIdOf(await lend([seller, rubles(1_500)]), seller),
      100,
    );
    await switchOnAutoInvest(platform, anna);
    await publish();

    await beforePurchases(
      platform,
      once(() => buyOffer(platform, anna, offerId)),
    ).finishJobs();
    expect(await exposureOf(anna)).toEqual([1_500, 0]);
  });

  test('costs no read a candidate for a new borrower, one for a borrower with a debt, and no write', async ({
    platform,
    metered,
  }) => {
    const { openLoan, publish, lend, latest } = await arrange(platform);
    await lend(rubles(1_000));
    await arrangeInvestors(platform, 40, { autoInvest: {} });
    const loans = [await openLoan()];
    const first = await metered.measure(() => platform.backend.finishJobs());
    loans.push(await publish());
    const repeat = await metered.measure(() => platform.backend.finishJobs());

    expect(await Promise.all(loans.map(latest))).toMatchObject(times(2, () => ({ investorsCount: 40 })));
    expect(first.reads).toBeLessThan(40 * 5 + 25);
    expect(repeat.reads).toBe(first.reads + 40);
    expect(repeat.writes).toBe(first.writes);
  });

  test('counts principal that has gone into the archive', async ({ platform }) => {
    const { anna, lend, publish, exposureOf } = await arrange(platform);
    await lend([anna, rubles(2_000)]);
    await archiveTonight(platform, anna);
    await switchOnAutoInvest(platform, anna, { amountPerLoan: rubles(1_000), maxPerBorrower: rubles(3_000) });
    await publish();
    await publish();
    await platform.backend.finishJobs();

    expect(await exposureOf(anna)).toEqual([2_000, 1_000]);
    expect(await platform.call(anna, 'listProspects', {})).toMatchObject(
      times(2, () => ({ owed: rubles(2_000) })),
    );
  });
});

test('auto-invest skips an open loan while its borrower is in arrears on another', async ({ platform }) => {
  const { staff, anna, publish, lend, exposureOf } = await arrange(platform);
  const late = await lend(rubles(5_000));
  await passTo(platform, '2027-03-30');
  await publish();
  await passTo(platform, '2027-04-02');

  await switchOnAutoInvest(platform, anna);
  await platform.backend.finishJobs();
  expect(await platform.call(anna, 'listProspects', {})).toMatchObject([{ inArrears: true }]);
  expect(await exposureOf(anna)).toEqual([0, 0]);

  await payDue(platform, staff, late.id);
  await passTo(platform, '2027-04-03');
  await platform.sweep('reinvestDaily');
  expect(await exposureOf(anna)).toEqual([0, 1_000]);
});

describe('a block', () => {
  test('stops a purchase that is being decided, leaves investing by hand, and can be lifted', async ({
    platform,
  }) => {
    const { anna, businessId, publish, exposureOf, walletOf } = await arrange(platform);
    await switchOnAutoInvest(platform, anna);
    const [byHand] = [await publish(), await publish()];
    const blockTwice = () =>
      Promise.all(times(2, () => platform.call(anna, 'blockBorrower', { businessId })));

    await beforePurchases(platform, blockTwice).finishJobs();
    await invest(platform, anna, byHand.id, rubles(300));
    expect(await walletOf(anna)).toMatchObject({ blockedBusinessIds: [businessId] });
    expect(await exposureOf(anna)).toEqual([0, 300]);

    await Promise.all(times(2, () => platform.call(anna, 'unblockBorrower', { businessId })));
    await platform.sweep('reinvestDaily');
    expect(await exposureOf(anna)).toEqual([0, 1_300]);
  });

  test('is refused for an unknown borrower, and past the limit', async ({ platform }) => {
    const { anna, businessId, publish } = await arrange(platform);
    await publish();
    const block = (id: string) => refusalOf(platform.call(anna, 'blockBorrower', { businessId: id }));
    expect(await block('unknown')).toEqual({ reason: 'not-found' });

    const blockedBusinessIds = times(MAX_BLOCKED_BORROWERS, (index) => `other${index}`);
    await platform.store.guarded((work) => work.update('wallets', anna.id, { blockedBusinessIds }));
    expect(await block(businessId)).toEqual({ reason: 'too-many-blocked-borrowers', maximum: 200 });
    await platform.call(anna, 'unblockBorrower', { businessId: 'other7' });
    expect(await block(businessId)).toBeNull();
    expect(await block(businessId)).toBeNull();
  });
});
