import { rubles } from '@lepta/domain';
import { invest } from '../dev/driver/investing';
import { listPosition } from '../dev/driver/market';
import { arrangeInvesting } from '../test/support/investing';
import { arrangeIssuedLoan, positionIdOf } from '../test/support/servicing';
import { fill, press } from './support/actions';
import { expect, test } from './support/test';

test('the first purchase asks about other platforms, and the answer shapes the plan', async ({
  platform,
  phone,
  confirmByCode,
  inbox,
}) => {
  const { openLoan, investorWith } = await arrangeInvesting(platform);
  const anna = await investorWith(50_000);
  await invest(platform, anna, (await openLoan()).id, rubles(10_000));
  const page = await phone(anna, { unasked: true, path: `/loans/${(await openLoan()).id}` });

  await page.getByTestId('yearly-limit').click();
  await expect(page.getByText('On other platformsNot answered')).toBeVisible();
  await expect(page.getByTestId('limit-forecast')).toContainText(/An estimate.*to the year’s end/);
  await press(page, 'Back');

  const codes = async () => (await inbox.read(anna.identifier)).filter(({ code }) => code).length;
  const codesBefore = await codes();
  await fill(page, { Amount: '5 000' });
  await press(page, 'Invest');
  await press(page, 'Close');
  await press(page, 'Invest');
  await expect(page.getByTestId('other-platforms')).toContainText('on other platforms in 2027?');
  await press(page, 'Yes, enter the sum');
  await page.getByLabel('Invested there in 2027').fill('587 000');
  await press(page, 'Save and continue');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('alert').first()).toContainText('3 000 ₽');
  expect(await codes()).toBe(codesBefore);

  await fill(page, { Amount: '3 000' });
  await confirmByCode(page, 'Invest');

  await page.goto('/');
  await expect(page.getByTestId('limit-near')).toContainText('Your yearly limit is used up');
  await press(page, 'See what you can do');
  // 37,000 ₽, and nine payments of 1,229 ₽ on the 13,000 ₽, less about 200 ₽ of tax.
  await expect(page.getByTestId('limit-forecast')).toContainText('≈ 47 900 ₽');
  await page.getByText('Send repayments to the bank').click();
  await expect(page.getByRole('heading', { name: 'Regular withdrawal' })).toBeVisible();
});

test('the market and auto-invest ask too, until one tap says "nothing"', async ({
  platform,
  phone,
  confirmByCode,
}) => {
  const { staff, investorWith, walletOf } = await arrangeInvesting(platform);
  const [anna, seller] = [await investorWith(5_000), await investorWith(100)];
  const issued = await arrangeIssuedLoan(platform, staff, [[seller, rubles(1_000)]]);
  await listPosition(platform, seller, positionIdOf(issued, seller), 100);
  const page = await phone(anna, { unasked: true, path: '/market' });

  await page.getByTestId('offer-card').click();
  await page.getByRole('button', { name: 'Buy for' }).click();
  await expect(page.getByTestId('other-platforms')).toBeVisible();
  expect((await walletOf(anna)).declaredByYear).toEqual({});

  await page.goto('/auto-invest');
  await press(page, 'Save and switch on');
  await confirmByCode(page, 'No, only here');
  expect((await walletOf(anna)).declaredByYear).toEqual({ 2027: 0 });
});
