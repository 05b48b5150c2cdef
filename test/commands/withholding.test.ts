import { rubles, spendable, TAX_SETTINGS_ID } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { damage, retryAll } from '../../dev/driver/damage';
import { invest, switchOnAutoInvest } from '../../dev/driver/investing';
import { publishLoan } from '../../dev/driver/loans';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { deposit, settlePayout } from '../../dev/driver/money';
import { addBorrower, addInvestor } from '../../dev/driver/people';
import { payDue, payLateCharge, payOff } from '../../dev/driver/servicing';
import { refusalOf, times } from '../support/platform';
import { arrangeIssuedLoan, noticesTo, passTo, positionIdOf } from '../support/servicing';
import { test } from '../support/withholding';

async function rowsOf({ store }, { id }, ...types) {
  const rows = await store.list(store.collection('transactions').where('userId', '==', id));
  return types.flatMap((type) => rows.filter((row) => row.type === type));
}

describe('at a credit', () => {
  test('the base rate is set aside from interest and late charges', async ({ platform, desk, tax }) => {
    const loan = await tax.lend();
    await passTo(platform, '2027-04-11');
    await payDue(platform, desk.staff, loan.id);
    await payLateCharge(platform, desk.staff, loan.id);

    expect(await rowsOf(platform, desk.investor, 'interest', 'lateCharge')).toMatchObject([
      { amount: 744_00, tax: 96_72 },
      { amount: 43_94, tax: 5_71 },
    ]);
    expect(await tax.wallet()).toMatchObject({
      available: 3_650_00 + 787_94 - 102_43,
      tax: 102_43,
      taxYears: { 2027: { base: 787_94, withheld: 102_43 } },
    });
    await tax.closeOn('2027-04-23');
    expect(await tax.records()).toMatchObject([
      { payers: [{ borrowerId: loan.borrowerId, interest: 744_00, lateCharges: 43_94, tax: 102_00 }] },
    ]);
  });

  test('a company pays none, whoever held the position before', async ({ platform, desk, tax }) => {
    const { staff, investor } = desk;
    const company = await addInvestor(platform, staff, { company: {} });
    const lend = (lender) => tax.lend(7_300, { lender });
    const [kept, sold, bought] = [await lend(company), await lend(company), await lend(investor)];
    for (const [loan, seller, buyer] of [
      [sold, company, investor],
      [bought, investor, company],
    ]) {
      await deposit(platform, staff, buyer, rubles(7_300));
      await buyOffer(platform, buyer, await listPosition(platform, seller, positionIdOf(loan, seller), 100));
    }
    for (const loan of [kept, sold, bought]) await tax.payOn('2027-04-01', loan);

    expect(await rowsOf(platform, company, 'tax')).toEqual([]);
    await tax.closeOn('2027-04-23');
    expect(await tax.period('2027-04-01')).toMatchObject({ investors: 1, base: 148_80, tax: 19_00 });
  });

  test('only days between the start and the end are taxed', async ({ platform, tax }) => {
    const loan = await tax.lend();
    const settings = { id: TAX_SETTINGS_ID, startsOn: '2027-04-02', endsOn: '2027-05-01', treasury: null };
    await platform.store.guarded((work) => work.set('taxSettings', settings));
    for (const day of ['2027-04-01', '2027-05-01', '2027-06-01']) await tax.payOn(day, loan);
    await tax.closeOn('2027-06-23');
    expect(await tax.records()).toMatchObject([{ periodId: '2027-05-01', yearBase: 648_00, tax: 84_00 }]);
  });

  test('a position that was set aside is taxed when it is paid', async ({ platform, desk, tax }) => {
    const loan = await tax.lend();
    const mend = await damage(platform, `positions/${positionIdOf(loan, desk.investor)}`, 'received');
    await tax.payOn('2027-04-01', loan);
    await tax.closeOn('2027-04-23');
    await mend();
    await retryAll(platform, desk.staff);
    await tax.closeOn('2027-05-01');
    expect(await tax.records()).toMatchObject([{ periodId: '2027-04-23', base: 744_00, tax: 97_00 }]);
  });

  test('a holder costs one read and six writes', async ({ platform, desk, tax, metered }) => {
    const loanOf = (count) =>
      arrangeIssuedLoan(
        platform,
        desk.staff,
        times(count, () => rubles(1_000)),
      );
    const loans = [await loanOf(2), await loanOf(2), await loanOf(12)];
    tax.goTo('2027-04-01');
    const costs = [];
    for (const { id } of loans) costs.push(await metered.measure(() => payDue(platform, desk.staff, id)));
    const [, few, many] = costs;
    expect([many.reads - few.reads, many.writes - few.writes]).toEqual([10, 60]);
  });
});

/** Ten days of 3,650 ₽ earn 24 ₽, of which 3.12 ₽ is set aside. */
describe.each([
  { who: 'a resident with an excess', resident: true, net: 3_671_00 },
  { who: 'a non-resident who owes more', resident: false, net: 3_667_00 },
])('$who', ({ resident, net }) => {
  const repaid = test.extend({
    repaid: [
      async ({ platform, desk, tax }, provide) => {
        await tax.setResident(resident);
        const loan = await tax.lend(3_650);
        tax.goTo('2027-03-11');
        await payOff(platform, desk.staff, loan.id);
        expect(await tax.wallet()).toMatchObject({ available: 3_670_88 });
        await provide(loan);
        await tax.closeOn('2027-03-23');
        expect(await desk.house('taxDue')).toBe(3_674_00 - net);
        expect(await tax.wallet()).toMatchObject({
          available: 0,
          taxYears: { 2027: { withheld: 3_674_00 - net } },
        });
      },
      { auto: true },
    ],
  });
  const tooMuch = { reason: 'insufficient-balance', available: net };
  const openLoan = async (platform, staff) =>
    publishLoan(platform, staff, await addBorrower(platform, staff));

  repaid('withdraws everything, and closes the account', async ({ platform, desk, tax }) => {
    const { investor, staff } = desk;
    expect(await refusalOf(platform.begin(investor, 'withdraw', { amount: net + 1 }))).toEqual(tooMuch);
    await settlePayout(platform, staff, (await tax.withdrawAll()).payoutId);
    await platform.call(investor, 'closeAccount', {});
    expect(await tax.wallet()).toMatchObject({ available: 0, closed: true });
  });

  repaid('withdraws everything while the period closes', async ({ platform, desk, tax }) => {
    tax.goTo('2027-03-23');
    const { confirm } = await platform.begin(desk.investor, 'withdraw', { amount: net });
    await Promise.all([confirm(), confirm(), platform.sweep('beginTaxClosing')]);
    expect(await desk.house('payouts')).toBe(net);
  });

  repaid('cashes everything out', async ({ platform, desk }) => {
    await platform.confirm(desk.investor, 'startCashOut', { amount: null, floorPercent: 95 });
    await platform.backend.finishJobs();
    expect(await desk.house('payouts')).toBe(net);
  });

  repaid('invests all that is theirs, and no more', async ({ platform, desk }) => {
    const { id } = await openLoan(platform, desk.staff);
    expect(await refusalOf(invest(platform, desk.investor, id, net + 1_00))).toMatchObject(tooMuch);
    await invest(platform, desk.investor, id, net);
  });

  repaid('auto-invests all that is theirs, and no more', async ({ platform, desk, tax }) => {
    await openLoan(platform, desk.staff);
    const reserved = [];
    for (const amountPerLoan of [net + 1_00, net]) {
      await switchOnAutoInvest(platform, desk.investor, { amountPerLoan });
      await platform.backend.finishJobs();
      reserved.push((await tax.wallet()).reserved);
    }
    expect(reserved).toEqual([0, net]);
  });

  repaid('buys on the market with all of it', async ({ platform, desk, tax }) => {
    const seller = await addInvestor(platform, desk.staff);
    const loan = await tax.lend(net / 100, { lender: seller });
    await buyOffer(
      platform,
      desk.investor,
      await listPosition(platform, seller, positionIdOf(loan, seller), 100),
    );
    expect(await desk.available(seller.id)).toBe(net);
  });

  repaid('fills a basket with all of it', async ({ platform, desk, tax }) => {
    const { id: loanId } = await openLoan(platform, desk.staff);
    const basketOf = (sum) => ({ legs: [{ loanId, offer: null, principal: sum, cost: sum }] });
    expect(await refusalOf(platform.begin(desk.investor, 'buyBasket', basketOf(net + 1_00)))).toEqual(
      tooMuch,
    );
    await platform.confirm(desk.investor, 'buyBasket', basketOf(net));
    await platform.backend.finishJobs();
    expect((await tax.wallet()).reserved).toBe(net);
  });
});

describe('a reversed deposit', () => {
  /** The deposit has been withdrawn. A loan is about to bring 3,670.88 ₽, with 3.12 ₽ more set aside. */
  async function arrange({ platform, desk: { staff, investor }, tax }, amount) {
    const paymentId = await deposit(platform, staff, investor, amount);
    await settlePayout(platform, staff, (await tax.withdrawAll()).payoutId);
    const loan = await tax.lend(3_650);
    tax.goTo('2027-03-11');
    return {
      earn: () => payOff(platform, staff, loan.id),
      reverse: () => callSeconded(platform, staff, 'reversePayment', { paymentId, cause: 'Ошибка' }),
    };
  }

  test('takes an excess of tax before it makes a debt', async ({ platform, desk, tax }) => {
    const { earn, reverse } = await arrange({ platform, desk, tax }, 3_671_00);
    await earn();
    await reverse();
    expect(await tax.wallet()).toMatchObject({ available: 0, tax: 3_00 });
    expect((await noticesTo(platform, desk.investor.id)).map(({ kind }) => kind)).not.toContain('debt-arose');
  });

  test('leaves a debt that waits for the exact tax', async ({ platform, desk, tax }) => {
    await tax.setResident(false);
    const { earn, reverse } = await arrange({ platform, desk, tax }, 5_000_00);
    await reverse();
    await earn();
    await platform.sweep('collectDebts');
    expect(await tax.wallet()).toMatchObject({ available: 0, tax: 7_00, debt: 5_000_00 - 3_667_00 });
  });
});

test('a standing withdrawal sends income net of the exact tax', async ({ platform, desk, tax }) => {
  const loan = await tax.lend();
  await tax.setResident(false);
  await platform.confirm(desk.investor, 'placeStandingWithdrawal', { sends: 'income', every: 'week' });
  const expected = await platform.call(desk.investor, 'listExpectedReceipts', {});
  expect(expected.slice(0, 2)).toMatchObject([{ income: 521_00 }, { income: 453_00 }]);

  await tax.payOn('2027-04-01', loan);
  await passTo(platform, '2027-04-05');
  expect(await desk.house('payouts')).toBe(521_00);
  await tax.payOn('2027-05-01', loan);
  await tax.closeOn('2027-05-23');
  await passTo(platform, '2027-05-24');
  expect([await desk.house('payouts'), spendable(await tax.wallet())]).toEqual([974_00, 7_300_00]);
});
