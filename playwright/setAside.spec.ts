import { rubles } from '@lepta/domain';
import { damage } from '../dev/driver/damage';
import { addInvestor, addStaff } from '../dev/driver/people';
import { payOff } from '../dev/driver/servicing';
import { arrangeIssuedLoan, availableTo, positionIdOf } from '../test/support/servicing';
import { carryOut } from './support/actions';
import { expect, test } from './support/test';

test('staff see a position that was set aside, and retry it once it is mended', async ({
  platform,
  backoffice,
}) => {
  const admin = await addStaff(platform);
  const investor = await addInvestor(platform, admin);
  const loan = await arrangeIssuedLoan(platform, admin, [[investor, rubles(1_000)], rubles(4_000)]);
  const mend = await damage(platform, `positions/${positionIdOf(loan, investor)}`, 'received');
  await payOff(platform, admin, loan.id);

  const desk = await backoffice(admin);
  const card = desk.getByTestId('set-aside');
  await expect(card).toContainText('Items: 1 · 1 000 ₽ held');
  await carryOut(desk, 'Retry');
  await expect(card).toContainText('Retry failed');

  await mend();
  await carryOut(desk, 'Retry');
  await expect(card).toBeHidden();
  expect(await availableTo(platform, investor)).toBe(rubles(1_000));
});
