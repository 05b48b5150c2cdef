import { rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { deposit, repay, settlePayout } from '../../dev/driver/money';
import { paidIn } from '../../dev/driver/statements';
import { catchUpWithBank } from '../../dev/seed/statements';
import { stranger, test } from '../support/bank';
import { arrangeIssuedLoan, passTo } from '../support/servicing';

test('the demo’s statements show its hand entries, so its months tie to the bank', async ({
  platform,
  desk,
}) => {
  const { staff, investor } = desk;
  const cast = { platform, treasurer: staff };
  await catchUpWithBank(cast);
  const loan = await arrangeIssuedLoan(platform, staff, [[investor, rubles(500_000)]]);
  await passTo(platform, '2027-03-31');
  await deposit(platform, staff, investor, rubles(500_020));
  await catchUpWithBank(cast, [paidIn(stranger, rubles(300), '')]);
  await repay(platform, staff, loan.id, rubles(4_000));
  await settlePayout(platform, staff, (await desk.withdrawal()).id);
  await catchUpWithBank(cast);

  const { bank } = await platform.call(staff, 'periodReport', { from: '2027-03-01', to: '2027-03-31' });
  const tied = { movedSince: 0, bookedLater: 0, unconfirmed: 0, unexplained: 0 };
  expect(bank).toEqual({ date: '2027-03-31', stated: rubles(4_320), ...tied });
});
