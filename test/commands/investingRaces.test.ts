import { rubles } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { invest } from '../../dev/driver/investing';
import { saveAccount } from '../../dev/driver/money';
import { credentialsOf, type Actor, type Platform } from '../../dev/driver/platform';
import { arrangeInvesting, beforePurchases } from '../support/investing';
import { arrangeInvestors } from '../support/investors';
import { otherThan, outcomesOf, refusalOf, test, times } from '../support/platform';

/** Anna has 1,000 ₽, and the code for investing 600 ₽ of it. */
async function awaitingCode(platform: Platform) {
  const arranged = await arrangeInvesting(platform);
  const [loan, anna] = [await arranged.openLoan(), await arranged.investorWith(1_000)];
  const investing = await platform.begin(anna, 'invest', { loanId: loan.id, amount: rubles(600) });
  return { ...arranged, loan, anna, investing };
}

const beginAll = (platform: Platform, investors: Actor[], loanId: string) =>
  Promise.all(investors.map((each) => platform.begin(each, 'invest', { loanId, amount: rubles(1_000) })));

function inTurns(platform: Platform, instances: number) {
  const backends = times(instances, () => platform.instance());
  return (index: number) => backends[index % instances];
}

test.for([1, 3])(
  'the same request sent five times at once to %i instances moves money once',
  async (instances, { platform }) => {
    const { anna, investing, walletOf } = await awaitingCode(platform);
    const backend = inTurns(platform, instances);

    const results = await Promise.all(times(5, (index) => investing.confirm({ backend: backend(index) })));

    expect(results).toEqual(times(5, () => ({ reserved: rubles(600), funded: false })));
    expect(await walletOf(anna)).toMatchObject({ available: rubles(400) });
  },
);

test.for([1, 3])(
  'twenty wrong codes sent at once to %i instances get five attempts',
  async (instances, { platform }) => {
    const { investing } = await awaitingCode(platform);
    const backend = inTurns(platform, instances);
    const guesses = times(20, (index) =>
      investing.confirm({ code: otherThan(investing.code), backend: backend(index) }),
    );

    expect(await outcomesOf(guesses)).toEqual({ 'wrong-code': 5, 'too-many-attempts': 15 });
    expect(await refusalOf(investing.confirm())).toEqual({ reason: 'too-many-attempts' });
  },
);

test('a request id serves no other parameters, before or after it is done', async ({ platform }) => {
  const { loan, anna, investing } = await awaitingCode(platform);
  const { requestId, code } = investing;
  const altered = () =>
    refusalOf(
      platform.backend.call('invest', credentialsOf(anna), {
        requestId,
        code,
        loanId: loan.id,
        amount: rubles(100),
      }),
    );

  expect(await altered()).toEqual({ reason: 'request-reused' });
  await investing.confirm();
  expect(await altered()).toEqual({ reason: 'request-reused' });
});

test('after a lost answer, resolveRequest and a retry both report the one investment', async ({
  platform,
}) => {
  const { anna, investing, walletOf } = await awaitingCode(platform);
  const { connection } = platform.services;
  const backend = platform.instance({
    connection: {
      ...connection,
      commit: (writes) => connection.commit(writes).then(() => Promise.reject(new Error('Lost'))),
    },
  });

  await expect(investing.confirm({ backend })).rejects.toThrow('Lost');

  const result = { reserved: rubles(600), funded: false };
  expect(await platform.call(anna, 'resolveRequest', { requestId: investing.requestId })).toEqual({
    status: 'done',
    result,
  });
  expect(await investing.confirm({ backend })).toEqual(result);
  expect(await walletOf(anna)).toMatchObject({ available: rubles(400) });
});

test('resolveRequest’s "not done" stops an investment that is about to commit', async ({ platform }) => {
  const { anna, investing, walletOf } = await awaitingCode(platform);
  const { connection } = platform.services;
  const backend = platform.instance({
    connection: {
      ...connection,
      async commit(writes) {
        expect(await platform.call(anna, 'resolveRequest', { requestId: investing.requestId })).toEqual({
          status: 'not-done',
        });
        return connection.commit(writes);
      },
    },
  });

  expect(await refusalOf(investing.confirm({ backend }))).toEqual({ reason: 'code-expired' });
  expect(await walletOf(anna)).toMatchObject({ available: rubles(1_000) });
});

test('investing in two loans and withdrawing at once never overdraws', async ({ platform }) => {
  const { anna, investing, openLoan, walletOf } = await awaitingCode(platform);
  await saveAccount(platform, anna);
  const elsewhere = await platform.begin(anna, 'invest', {
    loanId: (await openLoan()).id,
    amount: rubles(600),
  });
  const withdrawing = await platform.begin(anna, 'withdraw', { amount: rubles(600) });

  expect(await outcomesOf([investing.confirm(), elsewhere.confirm(), withdrawing.confirm()])).toEqual({
    done: 1,
    'insufficient-balance': 2,
  });
  expect(await walletOf(anna)).toMatchObject({ available: rubles(400) });
});

test('orders of one investor in one group share a running wallet', async ({ platform }) => {
  const { loan, anna } = await awaitingCode(platform);
  const orders = [];
  while (orders.length < 5)
    orders.push(await platform.begin(anna, 'invest', { loanId: loan.id, amount: rubles(300) }));

  expect(await outcomesOf(orders.map((order) => order.confirm()))).toEqual({
    done: 3,
    'insufficient-balance': 2,
  });
});

test('three instances never oversubscribe a loan, and commit in groups', async ({ platform, metered }) => {
  const { openLoan, latest } = await arrangeInvesting(platform);
  const loan = await openLoan({ amount: rubles(60_000) });
  const orders = await beginAll(platform, await arrangeInvestors(platform, 90), loan.id);
  const backend = inTurns(platform, 3);

  const { commits } = await metered.measure(async () => {
    const outcomes = await outcomesOf(
      orders.map((order, index) => order.confirm({ backend: backend(index) })),
    );
    expect(outcomes).toEqual({ done: 60, 'loan-not-open': 30 });
  });

  expect(await latest(loan)).toMatchObject({ status: 'funded', raised: rubles(60_000), investorsCount: 60 });
  expect(commits).toBeLessThan(30);
});

describe('a group that is decided while the one ahead commits', () => {
  async function arrange(platform: Platform, amount: number) {
    const { openLoan, latest } = await arrangeInvesting(platform);
    const loan = await openLoan({ amount: rubles(amount) });
    const investors = await arrangeInvestors(platform, 30);
    return { loan, latest, investors, orders: await beginAll(platform, investors, loan.id) };
  }

  test('reads each order once, and commits once', async ({ platform, metered }) => {
    const { loan, latest, orders } = await arrange(platform, 30_000);
    const backend = beforePurchases(platform, () => {});
    const usage = await metered.measure(() => Promise.all(orders.map((each) => each.confirm({ backend }))));

    expect(await latest(loan)).toMatchObject({ status: 'funded', raised: loan.amount, investorsCount: 30 });
    expect(usage.commits).toBe(3);
    expect(usage.reads).toBeLessThan(30 * 4 + 20);
  });

  test('is decided afresh if that commit fails', async ({ platform }) => {
    const { loan, latest, orders } = await arrange(platform, 30_000);
    let commits = 0;
    const backend = beforePurchases(platform, () => commits++ === 0 && Promise.reject(new Error('Lost')));
    await Promise.allSettled(orders.map((each) => each.confirm({ backend })));

    expect(await latest(loan)).toMatchObject({ raised: rubles(20_000), investorsCount: 20 });
  });

  test('never oversubscribes a loan that another instance adds to', async ({ platform }) => {
    const { loan, latest, orders } = await arrange(platform, 29_000);
    const [other, ...rest] = orders;
    const backend = beforePurchases(platform, () => other.confirm());

    expect(await outcomesOf(rest.map((each) => each.confirm({ backend })))).toEqual({
      done: 28,
      'loan-not-open': 1,
    });
    expect(await latest(loan)).toMatchObject({ status: 'funded', raised: loan.amount, investorsCount: 29 });
  });

  test('does not repeat an order of the group ahead', async ({ platform }) => {
    const { loan, latest, orders } = await arrange(platform, 30_000);
    const backend = beforePurchases(platform, () => {});
    const twice = [...orders.slice(0, 10), ...orders.slice(0, 10)];

    expect(await outcomesOf(twice.map((each) => each.confirm({ backend })))).toEqual({ done: 20 });
    expect(await latest(loan)).toMatchObject({ raised: rubles(10_000), investorsCount: 10 });
  });
});

test('an order that breaks fails alone', async ({ platform }) => {
  const loan = await (await arrangeInvesting(platform)).openLoan();
  const investors = await arrangeInvestors(platform, 10);
  const orders = await beginAll(platform, investors, loan.id);
  const setReserved = (reserved: number) =>
    platform.store.guarded((work) => work.update('wallets', investors[7].id, { reserved }));
  await setReserved(0.5);

  const endings = await Promise.allSettled(orders.map((order) => order.confirm()));

  expect(endings.map(({ status }) => status)).toEqual(
    times(10, (index) => (index === 7 ? 'rejected' : 'fulfilled')),
  );
  await setReserved(0);
});

test('a cancellation, repeated and racing the last investment, never leaves a funded loan short', async ({
  platform,
}) => {
  const { openLoan, investorWith, latest } = await arrangeInvesting(platform);
  const loan = await openLoan({ amount: rubles(1_500) });
  const [anna, boris] = [await investorWith(500), await investorWith(1_000)];
  await invest(platform, anna, loan.id, rubles(500));
  const cancelling = await platform.begin(anna, 'cancelReservation', { loanId: loan.id });
  const [filling] = await beginAll(platform, [boris], loan.id);

  const [cancelled] = await Promise.all([
    outcomesOf(times(3, () => cancelling.confirm())),
    filling.confirm(),
  ]);

  const { status, raised } = await latest(loan);
  expect([
    { cancelled: { done: 3 }, status: 'fundraising', raised: rubles(1_000) },
    { cancelled: { 'loan-not-open': 3 }, status: 'funded', raised: rubles(1_500) },
  ]).toContainEqual({ cancelled, status, raised });
});
