import { rubles, type Payout } from '@lepta/domain';
import { expect } from 'vitest';
import { emailOf } from '../../dev/demoLogins';
import { callSeconded } from '../../dev/driver/approvals';
import { DemoBank } from '../../dev/driver/demoBank';
import { deposit, settlePayout } from '../../dev/driver/money';
import { addBorrower, addInvestor, addStaff } from '../../dev/driver/people';
import { importStatement, paidIn } from '../../dev/driver/statements';
import { CROWD_EMAILS } from '../../dev/seed/cast';
import { stranger } from '../support/bank';
import { arrangeLoan } from '../support/loans';
import { openConsole, test as base } from './console';

/** A treasurer's steps, with the console's bank. A withdrawal waits, and today's statement is imported. */
async function openDay({ platform, desk }) {
  const { staff } = desk;
  const payout = await desk.withdrawal(rubles(1000));
  await desk.import([paidIn(stranger, rubles(50), 'Оплата')]);
  const ask = await openConsole(platform);
  const download = async () => Buffer.from(await (await ask('statement')).arrayBuffer());
  return {
    payout,
    download,
    import: async () => importStatement(platform, staff, await download()),
    passDays: (days: number) => ask('clock', { days }),
    fill: (loanId: string) => ask('fill', { loanId }),
    difference: async () => (await platform.call(staff, 'reconcile', {})).difference,
    async export({ id }: Payout) {
      const batch = await callSeconded(platform, staff, 'createBatch', { payoutIds: [id] });
      await platform.call(staff, 'exportBatch', batch);
    },
  };
}

const test = base.extend<{ day: Awaited<ReturnType<typeof openDay>> }>({
  day: async ({ platform, desk }, provide) => {
    const day = await openDay({ platform, desk });
    await new DemoBank(platform).openAtBooks();
    await provide(day);
  },
});

test('a made-up hand entry shows as a difference until it is reversed', async ({ platform, desk, day }) => {
  const paymentId = await deposit(platform, desk.staff, desk.investor, rubles(777));
  await day.import();
  expect(await day.difference()).toBe(-rubles(777));
  await day.passDays(1);
  await day.import();
  expect(await day.difference()).toBe(-rubles(777));

  await callSeconded(platform, desk.staff, 'reversePayment', { paymentId, cause: 'Банк его не видел' });
  expect(await day.difference()).toBe(0);
});

test('the money with which the console fills a loan is in the bank', async ({ platform, desk, day }) => {
  const borrower = await addBorrower(platform, desk.staff);
  await addStaff(platform, ['admin'], { identifier: emailOf('admin') });
  await addInvestor(platform, desk.staff, { identifier: CROWD_EMAILS[0] });
  const { id: loanId } = await arrangeLoan(platform, desk.staff, borrower, { amount: rubles(15_000) });
  await day.fill(loanId);
  expect(await platform.store.need('loans', loanId)).toMatchObject({ status: 'funded', investorsCount: 2 });
  await day.import();
  expect(await day.difference()).toBe(0);
});

test('a difference also shows for a payout that is settled by hand and never sent', async ({
  platform,
  desk,
  day,
}) => {
  await settlePayout(platform, desk.staff, day.payout.id);
  await day.import();
  expect(await day.difference()).toBe(rubles(1000));
});

test('an exported order is paid even if it is also settled by hand', async ({ platform, desk, day }) => {
  await day.export(day.payout);
  await settlePayout(platform, desk.staff, day.payout.id);
  await day.import();
  expect(await day.difference()).toBe(0);
});

test('downloads of one day repeat its payments, and pay an order once', async ({ day }) => {
  const [first, second] = await Promise.all([day.download(), day.download()]);
  expect(second.equals(first)).toBe(true);
  await day.import();
  await day.export(day.payout);
  await day.download();

  const known = { count: 3, amount: rubles(50 + 7_500 + 3_200) };
  expect((await day.import()).outcomes).toEqual({ known, payout: { count: 1, amount: rubles(1000) } });
  expect(await day.import()).toMatchObject({ outcomes: { known: { count: 4 } }, closing: known.amount });
  expect(await day.difference()).toBe(0);
});

test('a later statement covers the days of one that was never imported', async ({ platform, desk, day }) => {
  await day.import();
  await day.passDays(1);
  await day.download();
  await day.passDays(1);
  const exportedOn = platform.today;
  await day.export(day.payout);
  await day.passDays(30);

  expect(await day.import()).toMatchObject({ warnings: [] });
  expect(await desk.available()).toBe(rubles(3 * 7_500));
  expect(await platform.store.need('payouts', day.payout.id)).toMatchObject({ settledOn: exportedOn });
  expect(await day.import()).toMatchObject({ from: platform.today, outcomes: { known: { count: 2 } } });
  expect(await day.difference()).toBe(0);
});

base('data with no record of the bank goes on from its last statement', async ({ platform, desk }) => {
  const day = await openDay({ platform, desk });
  await day.export(day.payout);
  await day.passDays(3);
  await deposit(platform, desk.staff, desk.investor, rubles(777));

  expect(await day.import()).toMatchObject({ warnings: [], outcomes: { payout: { count: 1 } } });
  expect(await day.difference()).toBe(-rubles(777));
});
