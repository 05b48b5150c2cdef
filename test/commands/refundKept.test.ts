import { autoInvestObstacle, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { BUY_ANYTHING, invest, switchOnAutoInvest } from '../../dev/driver/investing';
import { publishLoan } from '../../dev/driver/loans';
import { deposit } from '../../dev/driver/money';
import { addBorrower } from '../../dev/driver/people';
import { paidIn, paidOut } from '../../dev/driver/statements';
import { test as base } from '../support/bank';

const amount = BUY_ANYTHING.amountPerLoan;

/** An investor with auto-invest on has asked for all their money, which is one ticket. */
async function arrange(platform, desk) {
  const { staff, investor } = desk;
  const payout = await desk.withdrawal();
  expect([payout.amount, await desk.available()]).toEqual([amount, 0]);
  await switchOnAutoInvest(platform, investor);
  const loan = await publishLoan(platform, staff, await addBorrower(platform, staff));
  await platform.backend.finishJobs();
  const wallet = () => platform.store.need('wallets', investor.id);
  return {
    payout,
    loan,
    wallet,
    fail: (failure) => platform.call(staff, 'failPayout', { payoutId: payout.id, cause: 'Отказ', failure }),
    async reservedNextDay() {
      await platform.passDays(1);
      return (await wallet()).reserved;
    },
  };
}

const test = base.extend({
  leaving: async ({ platform, desk }, provide) => provide(await arrange(platform, desk)),
});

test('auto-invest leaves a failed withdrawal’s refund, and says so, until it is switched on anew', async ({
  platform,
  desk,
  leaving,
}) => {
  await leaving.fail('bank-declined');
  expect(await leaving.reservedNextDay()).toBe(0);
  const buyer = { investorType: 'unqualified', wallet: await leaving.wallet() };
  expect(autoInvestObstacle(BUY_ANYTHING, buyer, platform.today)).toBe('failed-withdrawal');

  await switchOnAutoInvest(platform, desk.investor);
  expect(await leaving.reservedNextDay()).toBe(amount);
});

test('it leaves one that the investor’s bank sends back', async ({ platform, desk, leaving }) => {
  const { staff, investor } = desk;
  const { payout } = leaving;
  await desk.import([paidOut(payout), paidIn(investor, amount, `Возврат ${payout.reference}`)]);
  const [{ id: paymentId }] = await desk.unmatched();
  await callSeconded(platform, staff, 'assignPayment', { paymentId, to: 'investor', targetId: investor.id });
  expect(await leaving.reservedNextDay()).toBe(0);
  expect(await desk.available()).toBe(amount);
});

test('it lends one that the investor recalled', async ({ leaving }) => {
  await leaving.fail('client-asked');
  expect(await leaving.reservedNextDay()).toBe(amount);
});

const GONE = {
  'withdrawn again': ({ platform, desk }) => platform.confirm(desk.investor, 'withdraw', { amount }),
  'paid after all': ({ desk, leaving }) => desk.import([paidOut(leaving.payout)]),
};

test.for(Object.keys(GONE))(
  'a deposit is lent once the refund is %s',
  async (how, { platform, desk, leaving }) => {
    await leaving.fail('other');
    await deposit(platform, desk.staff, desk.investor, amount);
    await GONE[how]({ platform, desk, leaving });
    expect(await leaving.reservedNextDay()).toBe(amount);
    expect(await leaving.wallet()).toMatchObject({ cameBack: 0 });
  },
);

test('what is spent of it by hand is not made up from a deposit', async ({ platform, desk, leaving }) => {
  await leaving.fail('other');
  await invest(platform, desk.investor, leaving.loan.id, rubles(700));
  await deposit(platform, desk.staff, desk.investor, amount);
  expect(await leaving.wallet()).toMatchObject({ cameBack: amount - rubles(700) });
});
