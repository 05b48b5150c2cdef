import { rubles, sum } from '@lepta/domain';
import { expect } from 'vitest';
import { buyBasket, planBasket, receiptOf } from '../../dev/driver/baskets';
import { damage, retryAll } from '../../dev/driver/damage';
import { invest } from '../../dev/driver/investing';
import { issueLoan } from '../../dev/driver/servicing';
import { arrangeBaskets, endingsOf } from '../support/baskets';
import { outcomesOf, test, times } from '../support/platform';
import { positionIdOf } from '../support/servicing';

/** An instance that fills two legs to a commit, and lets `around` run each commit. */
function worker(platform, around = (commit) => commit()) {
  const { connection, tuning } = platform.services;
  return platform.instance({
    tuning: { ...tuning, chunkSize: 2 },
    connection: { ...connection, transact: (decide) => around(() => connection.transact(decide)) },
  });
}

/** Five legs of 1,000 ₽ are confirmed, and one has gone. */
async function confirmed(platform) {
  const { investor, seller, openLoan, openOffer, plan, walletOf } = await arrangeBaskets(platform);
  const loans = [await openLoan(), await openLoan()];
  const offerIds = [await openOffer(5000), await openOffer(5000), await openOffer(5000)];
  await platform.backend.finishJobs();
  const started = await platform.confirm(investor, 'buyBasket', await plan(5000));
  await platform.call(seller, 'withdrawOffer', { offerId: offerIds[0] });
  async function expectSpent(inRubles) {
    const receipt = await receiptOf(platform, started);
    expect(receipt).toMatchObject({
      status: 'done',
      spent: rubles(inRubles),
      returned: rubles(5000 - inRubles),
    });
    expect(await walletOf(investor)).toMatchObject({ available: rubles(100_000 - inRubles), held: 0 });
    return receipt;
  }
  return { loans, offerIds, expectSpent };
}

test('a worker that dies after each commit buys every leg once', async ({ platform }) => {
  const { expectSpent } = await confirmed(platform);
  const dying = worker(platform, async (commit) => {
    await commit();
    throw new Error('The answer was lost');
  });
  for (let restart = 0; restart < 3; restart++) await expect(dying.finishJobs()).rejects.toThrow();
  await expectSpent(4000);
});

test('doubled workers spend and release once', async ({ platform }) => {
  const { expectSpent } = await confirmed(platform);
  await Promise.all(times(2, () => worker(platform).finishJobs()));
  await expectSpent(4000);
});

test('a stale worker changes nothing', async ({ platform, metered }) => {
  const { expectSpent } = await confirmed(platform);
  const late = [];
  await worker(platform, async (commit) => {
    await platform.backend.finishJobs();
    late.push(await metered.measure(commit));
  }).finishJobs();
  expect(late).toMatchObject([{ writes: 0 }]);
  await expectSpent(4000);
});

test('a damaged leg is skipped, and holds up no other', async ({ platform }) => {
  const { loans, offerIds, expectSpent } = await confirmed(platform);
  const { positionId } = await platform.store.need('marketOffers', offerIds[1]);
  const mends = [
    await damage(platform, `positions/${positionId}`, 'terms'),
    await damage(platform, `loans/${loans[0].id}`, 'investorsCount', 0.5),
  ];
  expect(endingsOf(await expectSpent(2000))).toMatchObject({
    [offerIds[1]]: 'failed',
    [loans[0].id]: 'failed',
  });
  for (const mend of mends) await mend();
});

test('of two baskets confirmed at once, one holds the money', async ({ platform }) => {
  const { investor, openLoan, plan, walletOf } = await arrangeBaskets(platform);
  await openLoan();
  const { legs } = await plan(3000);
  const first = await platform.begin(investor, 'buyBasket', { legs });
  const second = await platform.begin(investor, 'buyBasket', { legs });
  expect(await outcomesOf([first.confirm(), second.confirm()])).toEqual({ done: 1, 'basket-filling': 1 });
  expect((await walletOf(investor)).held).toBe(rubles(3000));
});

test('two investors’ baskets share a loan and an offer without overselling', async ({ platform }) => {
  const { investor, investorWith, openLoan, openOffer, latest } = await arrangeBaskets(platform);
  const loan = await openLoan({ amount: rubles(5000) });
  await openOffer(5000);
  const started = [];
  for (const each of [investor, await investorWith(8000)])
    started.push(await platform.confirm(each, 'buyBasket', await planBasket(platform, each, rubles(8000))));
  await platform.backend.finishJobs();

  const receipts = await Promise.all(started.map((each) => receiptOf(platform, each)));
  expect(sum(receipts.map(({ spent }) => spent))).toBe(rubles(10_000));
  expect(sum(receipts.map(({ returned }) => returned))).toBe(rubles(6000));
  expect(await latest(loan)).toMatchObject({ status: 'funded', raised: rubles(5000) });
});

test('a basket’s damaged reservation keeps its slice at issue', async ({ platform }) => {
  const { staff, investorWith, openLoan } = await arrangeBaskets(platform);
  const loan = await openLoan({ amount: rubles(5000) });
  const [first, second] = [await investorWith(5000), await investorWith(5000)].sort((a, b) =>
    a.id < b.id ? -1 : 1,
  );
  await buyBasket(platform, first, (await planBasket(platform, first, rubles(3000))).legs);
  await invest(platform, second, loan.id, rubles(2000));
  await platform.backend.finishJobs();

  const mend = await damage(platform, `reservations/${positionIdOf(loan, first)}`, 'amount');
  await issueLoan(platform, staff, loan.id);
  expect(await platform.store.need('positions', positionIdOf(loan, second))).toMatchObject({
    lo: rubles(3000),
  });
  await mend();
  expect(await retryAll(platform, staff)).toEqual([]);
});
