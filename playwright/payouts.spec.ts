import { rubles } from '@lepta/domain';
import { bankDetails } from '../dev/driver/fictional';
import { leaveMoneyBehind } from '../dev/driver/money';
import { addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import { importStatement, statementFile } from '../dev/driver/statements';
import { carryOut, openDesk } from './support/actions';
import { expect, test } from './support/test';

test('staff see that clients’ money is short, and pay out a closed wallet', async ({
  platform,
  backoffice,
}) => {
  const admin = await addStaff(platform);
  await setUpOperator(platform, admin);
  const owner = await addInvestor(platform, admin);
  await leaveMoneyBehind(platform, admin, owner, rubles(700));
  const charge = {
    payee: { ...bankDetails(), name: 'Банк', inn: '' },
    amount: rubles(90),
    purpose: 'Комиссия',
    number: '1',
  };
  await importStatement(platform, admin, await statementFile(platform, [charge]));

  const desk = await backoffice(admin);
  await expect(desk.getByText('Clients’ money is 90 ₽ short')).toBeVisible();
  await openDesk(desk, 'Payouts');
  await desk.getByRole('radio', { name: 'Closed wallets' }).click();
  await expect(desk.getByRole('row', { name: owner.name })).toContainText('700 ₽');
  await carryOut(desk, 'Pay the owner');
  await expect(desk.getByText('No closed wallet holds money')).toBeVisible();
  await desk.getByRole('radio', { name: 'Queue' }).click();
  await expect(desk.getByRole('button', { name: owner.name })).toContainText('New account');
});
