import { DAY, rubles, unearmarked } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { directoryFile, loadDirectory } from '../../dev/driver/directory';
import { FICTIONAL_BANKS } from '../../dev/driver/fictional';
import { saveAccount } from '../../dev/driver/money';
import { changeOwnSignIn } from '../../dev/driver/people';
import { payOff } from '../../dev/driver/servicing';
import { paidIn, paidOut } from '../../dev/driver/statements';
import { refusalOf } from '../support/platform';
import { passTo } from '../support/servicing';
import { account, INTEREST, RECEIPT, test } from '../support/standingOrder';

const STOPS = {
  frozen: ({ platform, desk }) =>
    platform.call(desk.staff, 'freezeClient', { userId: desk.investor.id, cause: 'Проверка' }),
  'new-sign-in': ({ platform, desk }) => changeOwnSignIn(platform, desk.investor, 'moved@lepta.test'),
  'new-bank-account': ({ platform, desk }) => saveAccount(platform, desk.investor),
  'account-refused': async ({ platform, desk }) => {
    const { payoutId } = await platform.confirm(desk.investor, 'withdraw', { amount: rubles(100) });
    await platform.call(desk.staff, 'failPayout', { payoutId, cause: 'Закрыт', failure: 'account-closed' });
  },
};

test.for(Object.keys(STOPS))(
  'it stops at once, and says why: %s',
  async (because, { platform, desk, order }) => {
    await order.gather();
    await STOPS[because]({ platform, desk });
    expect(await order.stored()).toMatchObject({ status: 'stopped', stoppedBecause: because });
    expect(await order.gathered()).toBe(0);
    expect(await order.sentBy('2027-04-12')).toEqual([]);
    expect(await order.told()).toEqual([{ kind: 'standing-withdrawal-stopped', because }]);
  },
);

test('saving the same account keeps it, and a bank that has closed stops it', async ({
  platform,
  desk,
  order,
}) => {
  await order.gather();
  await saveAccount(platform, desk.investor, account);
  expect(await order.gathered()).toBe(RECEIPT);
  await loadDirectory(
    platform,
    desk.staff,
    directoryFile(platform.today, [{ ...FICTIONAL_BANKS.usual, closed: true }]),
  );
  expect(await order.sentBy('2027-04-05')).toEqual([]);
  expect(await order.stored()).toMatchObject({ stoppedBecause: 'account-refused' });
  expect(await refusalOf(order.place())).toEqual({ reason: 'bank-closed' });
});

test('a transfer that the investor’s bank sends back stops it', async ({ platform, desk, order }) => {
  const { staff, investor } = desk;
  await order.gather();
  await order.sentBy('2027-04-05');
  const [payout] = await order.payouts();
  await desk.import([paidOut(payout), paidIn(investor, RECEIPT, `Возврат ${payout.reference}`)]);
  const [{ id: paymentId }] = await desk.unmatched();
  await callSeconded(platform, staff, 'assignPayment', { paymentId, to: 'investor', targetId: investor.id });
  expect(await order.stored()).toMatchObject({
    stoppedBecause: 'account-refused',
    turns: [{ outcome: 'returned' }],
  });
});

test('it waits while a cash-out runs, and carries on afterwards', async ({ platform, desk, order }) => {
  await order.place();
  await passTo(platform, '2027-03-30');
  const cashOut = await platform.confirm(desk.investor, 'startCashOut', { amount: null, floorPercent: 95 });
  await order.gather();
  expect(await order.sentBy('2027-04-05')).toEqual([]);
  expect(await order.told()).toEqual([
    { kind: 'standing-withdrawal-waits', because: 'cash-out', nextOn: '2027-04-12' },
  ]);
  await platform.call(desk.investor, 'stopCashOut', cashOut);
  expect(await order.sentBy('2027-04-12')).toEqual([RECEIPT]);
});

test('a stop that races with the sweep leaves a true record', async ({ platform, desk, order }) => {
  await order.gather();
  platform.now += 4 * DAY;
  await Promise.all([
    platform.instance().sweeps.sendStandingWithdrawals.run(),
    platform.call(desk.investor, 'stopStandingWithdrawal', {}),
  ]);
  const { status, nextOn, turns } = await order.stored();
  expect({ status, nextOn }).toEqual({ status: 'stopped', nextOn: null });
  const recorded = turns.flatMap(({ payoutId, amount }) => (payoutId ? amount : []));
  expect(await order.sentBy('2027-04-12')).toEqual(recorded);
});

test('closing the account ends it', async ({ platform, desk, loan, order }) => {
  await order.gather();
  await payOff(platform, desk.staff, loan.id);
  expect(await order.sentBy('2027-04-05')).toEqual([rubles(7300) + INTEREST]);
  await desk.import((await order.payouts()).map(paidOut));
  await platform.call(desk.investor, 'closeAccount', {});
  expect(await order.stored()).toMatchObject({ status: 'stopped', stoppedBecause: 'owner' });
});

test.for([
  ['account-closed', RECEIPT],
  ['bank-declined', undefined],
])(
  'a refund is kept from auto-invest unless it goes again: %s',
  async ([failure, kept], { platform, desk, order }) => {
    await order.gather();
    await order.sentBy('2027-04-05');
    await order.fail(failure);
    const wallet = await platform.store.need('wallets', desk.investor.id);
    expect([wallet.cameBack, unearmarked(wallet)]).toEqual([kept, 0]);
  },
);
