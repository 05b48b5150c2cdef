import { rubles } from '@lepta/domain';
import { saveAccount } from '../dev/driver/money';
import { addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import { payDue } from '../dev/driver/servicing';
import { arrangeIssuedLoan, passTo } from '../test/support/servicing';
import { press } from './support/actions';
import { expect, test } from './support/test';

test('an investor sends income to the bank each week, and staff see it', async ({
  platform,
  phone,
  backoffice,
  confirmByCode,
}) => {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const investor = await addInvestor(platform, staff);
  const loan = await arrangeIssuedLoan(platform, staff, [[investor, rubles(7300)]], {
    termMonths: 10,
    scheduleType: 'equalPrincipal',
  });
  const page = await phone(investor, { path: '/standing-withdrawal' });
  // Three installments of 2,587.44 ₽ bear 52 ₽ of tax, and the first one's 148.80 ₽ of interest 19 ₽.
  await expect(page.getByTestId('expected')).toContainText('2 535.44 ₽');
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeHidden();

  await saveAccount(platform, investor);
  await expect(page.getByTestId('forecast')).toContainText('859.80 ₽');
  await page.getByRole('radio', { name: 'Income only' }).click();
  await expect(page.getByTestId('forecast')).toContainText('129.80 ₽');
  await confirmByCode(page, 'Turn on');
  await expect(page.getByTestId('gathered')).toContainText('1 Apr 2027');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await confirmByCode(page, 'Save changes');
  await expect(page.getByTestId('gathered')).toContainText('8 Mar 2027');

  await passTo(platform, '2027-04-01');
  await payDue(platform, staff, loan.id);
  await expect(page.getByTestId('gathered')).toContainText('129.80 ₽');
  await passTo(platform, '2027-04-05');
  await expect(page.getByTestId('turns')).toContainText('129.80 ₽');

  const desk = await backoffice(staff, { path: `/clients/${investor.id}` });
  await expect(desk.getByTestId('standing-withdrawal')).toContainText('Income only, weekly');
  await desk.getByRole('link', { name: /^Payouts/ }).click();
  await expect(desk.getByRole('heading', { name: 'Regular withdrawal' })).toBeVisible();

  await saveAccount(platform, investor);
  await expect(page.getByText('Your bank account changed.')).toBeVisible();
  await confirmByCode(page, 'Turn on');
  await press(page, 'Stop withdrawing');
  await press(page, 'Stop');
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeVisible();
  await expect(page.getByText('Your regular withdrawal has stopped')).toBeHidden();
});
