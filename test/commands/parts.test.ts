import { resultOf, rubles } from '@lepta/domain';
import { describe, expect } from 'vitest';
import type { Work } from '../../apps/functions/src/core/store/work';
import { preparePurchase } from '../../apps/functions/src/market/purchase';
import { draftTrade } from '../../apps/functions/src/market/trade';
import { damage } from '../../dev/driver/damage';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { repay } from '../../dev/driver/money';
import type { Actor } from '../../dev/driver/platform';
import { payDue, payOff } from '../../dev/driver/servicing';
import { FUNDS, listed } from '../support/market';
import { readPaper, textOfPdf } from '../support/papers';
import { outcomesOf, refusalOf, test, times } from '../support/platform';
import { prepayPart } from '../support/rescheduling';
import { arrangeIssuedLoan, availableTo, noticesTo, passTo, positionIdOf } from '../support/servicing';

test('the rest stays on offer, each holder is paid their share, and the seller has one notice', async ({
  platform,
}) => {
  const { staff, seller, loanId, positionId, offerId, offer, addBuyer } = await listed(platform, 95, 1);
  const [first, second] = [await addBuyer(), await addBuyer()];
  const notices = async () =>
    (await noticesTo(platform, seller.id)).filter(({ kind }) => kind === 'offer-sold');
  await passTo(platform, '2027-03-16');
  const pending = await platform.begin(first, 'buyOffer', { offerId, principal: rubles(4_000) });
  expect(pending.quote).toMatchObject({ principal: 4_000_00, price: 3_800_00, interest: 39_45 });
  await Promise.all(times(3, () => pending.confirm()));
  expect(await offer()).toMatchObject({
    status: 'open',
    principalOutstanding: 6_000_00,
    soldInParts: 4_000_00,
  });
  expect(await notices()).toMatchObject([{ amount: 3_801_45, left: 6_000_00 }]);

  await passTo(platform, '2027-04-01');
  await payDue(platform, staff, loanId);
  expect((await availableTo(platform, first)) - (FUNDS - 3_839_45)).toBeOneOf([
    481_53 - 10_60,
    481_54 - 10_60,
  ]);
  await buyOffer(platform, second, offerId);
  const proceeds = 3_801_45 + 5_078_70;
  expect(await offer()).toMatchObject({ status: 'sold', proceeds });
  expect((await notices()).map(({ amount, left }) => [amount, left])).toEqual([[proceeds, undefined]]);
  expect(await platform.store.need('positions', positionId)).toMatchObject({
    status: 'sold',
    partSales: [{ principal: 4_000_00 }],
    sale: { principal: 5_400_00 },
  });

  await payOff(platform, staff, loanId);
  for (const [owner, paidIn] of [
    [seller, rubles(10_000)],
    [first, FUNDS],
    [second, FUNDS],
  ] as const) {
    const { net } = resultOf(await platform.store.need('summaries', owner.id));
    const { available, tax = 0 } = await platform.store.need('wallets', owner.id);
    expect(net - tax).toBe(available - paidIn);
  }
});

test('of buyers who race, all whose parts fit pay what they were quoted, and the others nothing', async ({
  platform,
}) => {
  const { offerId, offer, addBuyer } = await listed(platform, 97.31);
  const buyers: Actor[] = [];
  while (buyers.length < 5) buyers.push(await addBuyer());
  await passTo(platform, '2027-03-14');
  const pending = await Promise.all(
    buyers.map((buyer) => platform.begin(buyer, 'buyOffer', { offerId, principal: rubles(2_500) })),
  );
  expect(await outcomesOf(pending.map((each) => each.confirm({ backend: platform.instance() })))).toEqual({
    done: 4,
    'offer-unavailable': 1,
  });
  const balances = await Promise.all(buyers.map((buyer) => availableTo(platform, buyer)));
  expect(balances.sort()).toEqual([...times(4, () => FUNDS - pending[0].quote.total), FUNDS]);
  expect(await offer()).toMatchObject({ status: 'sold' });
});

test('an amount must fit, and a buyer of the whole is quoted what is left', async ({ platform }) => {
  const { offerId, addBuyer } = await listed(platform);
  const [buyer, quicker] = [await addBuyer(), await addBuyer()];
  const whole = await platform.begin(buyer, 'buyOffer', { offerId });
  await buyOffer(platform, quicker, offerId, rubles(1_000));
  expect(await refusalOf(whole.confirm())).toMatchObject({
    reason: 'quote-changed',
    quote: { principal: 9_000_00, total: 8_550_00 },
  });

  const reasonFor = async (principal: number) =>
    (await refusalOf(platform.begin(buyer, 'buyOffer', { offerId, principal })))?.reason;
  expect(await Promise.all([0, 100_00.5, 99_99, 8_900_01, 9_000_01].map(reasonFor))).toEqual([
    'invalid-input',
    'invalid-input',
    'below-minimum',
    'offer-unavailable',
    'offer-unavailable',
  ]);
  expect(await availableTo(platform, buyer)).toBe(FUNDS);
});

test('a contract and its annexes stay as they were made, and a later annex has what was kept', async ({
  platform,
}) => {
  const { staff, seller, borrower, loanId, positionId, offerId, addBuyer } = await listed(platform);
  const buyer = await addBuyer();
  const contractOf = (owner: Actor, id: string) =>
    readPaper(platform, owner, { kind: 'position', positionId: id }, 'en');
  const totalsIn = (text: string) =>
    [...text.matchAll(/^Total (\d.\d{3}) ₽/gm)].map(([, total]) => total.replace(/\D/, ''));

  const signed = await contractOf(seller, positionId);
  const boughtId = await buyOffer(platform, buyer, offerId, rubles(4_000));
  expect(await contractOf(seller, positionId)).toBe(signed);

  await prepayPart(platform, staff, borrower, loanId, rubles(25_000));
  const annexed = await contractOf(buyer, boughtId);
  expect(totalsIn(annexed)).toEqual(['4000', '2000']);
  await buyOffer(platform, seller, await listPosition(platform, buyer, boughtId, 100), rubles(500));
  expect(await contractOf(buyer, boughtId)).toBe(annexed);

  await passTo(platform, '2027-03-02');
  await prepayPart(platform, staff, borrower, loanId, rubles(5_000) + 16_44);
  expect(totalsIn(await contractOf(buyer, boughtId))).toEqual(['4000', '2000', '1200']);
});

test('a split shows in both statements and the register, and changes no debt or statistic', async ({
  platform,
}) => {
  const { staff, seller, addBuyer } = await listed(platform, 95, 1);
  const [buyer, other] = [await addBuyer(), await addBuyer()];
  const { id: loanId } = await arrangeIssuedLoan(platform, staff, [
    [seller, rubles(10_000)],
    [other, rubles(40_000)],
  ]);
  const offerId = await listPosition(platform, seller, positionIdOf({ id: loanId }, seller), 95);
  async function statistics() {
    await platform.sweep('recomputeStats');
    const stats = await platform.store.need('platform', 'stats');
    return { ...stats, updatedAt: 0, history: { ...stats.history, readAt: 0 } };
  }
  const before = await statistics();
  await buyOffer(platform, buyer, offerId, rubles(4_000));
  expect(await statistics()).toEqual(before);

  const march = { kind: 'statement', from: '2027-03-01', to: '2027-03-01' } as const;
  expect(await readPaper(platform, seller, march)).toMatch(/\+3 800 ₽ 3 800 ₽.*−38 ₽ 3 762 ₽/s);
  expect(await readPaper(platform, buyer, march)).toContain('−3 800 ₽ 26 200 ₽');
  expect(await readPaper(platform, seller, { kind: 'year', year: 2027 })).toContain('Доход −238 ₽');

  await passTo(platform, '2027-04-05');
  const { base64 } = await platform.call(staff, 'exportLenders', { loanId });
  const [, ...rows] = Buffer.from(base64, 'base64').toString().trim().split(/\r?\n/);
  expect(rows.map((row) => row.split(';').slice(-2).join(' ')).sort()).toEqual([
    ' 50000,00',
    '12 6000,00',
    '8 4000,00',
    '80 40000,00',
  ]);
  expect(await textOfPdf(await platform.call(staff, 'printDemand', { loanId }))).toContain('1 019,18 ₽');
});

test('the audit finds slices that overlap, though their widths add up', async ({ platform }) => {
  const { positionId, offerId, addBuyer } = await listed(platform);
  const boughtId = await buyOffer(platform, await addBuyer(), offerId, rubles(4_000));
  const { lo, hi } = await platform.store.need('positions', boughtId);
  const mendLo = await damage(platform, `positions/${boughtId}`, 'lo', lo - rubles(100));
  const mendHi = await damage(platform, `positions/${boughtId}`, 'hi', hi - rubles(100));
  expect(JSON.stringify(await platform.backend.audit())).toContain(`positions/${positionId}.hi`);
  await mendHi();
  await mendLo();
});

describe('outside a transaction', () => {
  async function buyIn(work: Work, { id }: Actor, offerId: string, principal: number) {
    const purchase = await preparePurchase(work, { offerId, principal, buyer: await work.need('users', id) });
    if ('refusal' in purchase) return purchase.refusal.reason;
    await draftTrade(work, purchase);
    return 'bought';
  }

  test('each purchase in one commit counts those before it', async ({ platform }) => {
    const { seller, lend, addBuyer } = await listed(platform, 95, 1);
    const offerId = await listPosition(
      platform,
      seller,
      positionIdOf(await lend(rubles(20_000)), seller),
      100,
    );
    const [rich, poor, last] = [await addBuyer(), await addBuyer(rubles(5_000)), await addBuyer()];
    const orders = [
      [rich, 6_000, 'bought'],
      [rich, 4_001, 'per-loan-maximum'],
      [poor, 4_000, 'bought'],
      [poor, 1_001, 'insufficient-balance'],
      [last, 10_000, 'bought'],
      [rich, 100, 'offer-unavailable'],
    ] as const;
    await platform.store.guarded(async (work) => {
      for (const [buyer, amount, outcome] of orders)
        expect(await buyIn(work, buyer, offerId, rubles(amount))).toBe(outcome);
    });
    expect(await availableTo(platform, seller)).toBe(rubles(19_800));
  });

  test('a payout that begins between the checks and the commit stops the purchase', async ({ platform }) => {
    const { staff, seller, loanId, offerId, addBuyer } = await listed(platform);
    const buyer = await addBuyer();
    const outcomes: string[] = [];
    await platform.store.guarded(async (work) => {
      if (outcomes.push(await buyIn(work, buyer, offerId, rubles(1_000))) === 1)
        await repay(platform, staff, loanId, rubles(50_000));
    });
    await platform.backend.finishJobs();
    expect(outcomes).toEqual(['bought', 'payout-running']);
    expect([await availableTo(platform, seller), await availableTo(platform, buyer)]).toEqual([
      rubles(10_000),
      FUNDS,
    ]);
  });
});
