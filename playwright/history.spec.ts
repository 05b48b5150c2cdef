import { MINUTE, rubles, sum } from '@lepta/domain';
import Papa from 'papaparse';
import { buyBasket } from '../dev/driver/baskets';
import { deposit } from '../dev/driver/money';
import { addBorrower, addInvestor, addStaff } from '../dev/driver/people';
import { payDue } from '../dev/driver/servicing';
import { arrangeBaskets } from '../test/support/baskets';
import { arrangeIssuedLoan, availableTo, passTo } from '../test/support/servicing';
import { savedBy } from './support/actions';
import { expect, test } from './support/test';

test("History pages, filters, folds a day's repayments, and exports rows that sum to the wallet", async ({
  platform,
  phone,
}) => {
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  const borrower = await addBorrower(platform, staff, { company: { name: '=Луч; "Юг"' } });
  const lend = (amount: number) =>
    arrangeIssuedLoan(platform, staff, [[investor, rubles(amount)]], { borrower });
  const loans = [await lend(10_000), await lend(20_000)];
  await passTo(platform, '2027-04-01');
  for (const { id } of loans) await payDue(platform, staff, id);
  await passTo(platform, '2027-05-01');
  for (let each = 1; each <= 30; each++) await deposit(platform, staff, investor, rubles(each));

  const page = await phone(investor, { path: '/history' });
  const rows = page.getByTestId('history-row');
  await expect(rows.first()).toContainText('Deposit');

  await test.step('a new row comes first for a screen reader too', async () => {
    platform.now += MINUTE;
    await deposit(platform, staff, investor, rubles(777));
    await expect(rows.first()).toContainText('+777');
  });

  const { bytes } = await savedBy(page, () => page.getByRole('button', { name: 'Export as CSV' }).click());
  const { data } = Papa.parse<Record<string, string>>(bytes.toString(), { header: true });
  const amounts = data.map((row) => Number(row['Amount, ₽']?.replace(',', '')));
  expect(sum(amounts)).toBe(await availableTo(platform, investor));
  expect(data).toContainEqual(
    expect.objectContaining({
      'Amount, ₽': '203,84',
      'Tax on this amount, ₽': '26,50',
      'After tax, ₽': '177,34',
    }),
  );
  expect(data).toContainEqual(
    expect.objectContaining({ Transaction: 'Interest', Borrower: `'=Луч; "Юг"`, 'Amount, ₽': '203,84' }),
  );

  // The two annuities are 945.60 ₽ and 1,891.19 ₽, less 79.50 ₽ of tax, and they lie beyond the first page.
  const folded = rows.filter({ hasText: 'Repayments' });
  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 800);
    await expect(folded).toContainText('+2 757.29 ₽', { timeout: 300 });
  }).toPass();
  await folded.click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /Луч/ })).toHaveCount(4);
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('radio', { name: 'Investments' }).click();
  await expect(rows).toHaveText([/Investment/, /Investment/]);
  await page.getByRole('button', { name: 'All time' }).click();
  await page.getByLabel('First day').fill('2.4.2027');
  await page.getByLabel('Last day').fill('01042027');
  await page.getByRole('button', { name: 'Use these dates' }).click();
  await expect(page.getByText('The last day cannot come before the first')).toBeVisible();
  await page.getByRole('button', { name: 'Last month' }).click();
  await expect(page.getByText('No such transactions')).toBeVisible();
  await page.getByRole('radio', { name: 'Repayments' }).click();
  await expect(rows).toHaveText([/Repayments/]);
});

test("the Market filter lists a basket's trades, and not its new loans", async ({ platform, phone }) => {
  const { investor, openLoan, openOffer, plan } = await arrangeBaskets(platform);
  await openLoan({ rate: 30 });
  await openOffer(1000, { rate: 20 });
  await buyBasket(platform, investor, (await plan(5000)).legs);

  const page = await phone(investor, { path: '/history' });
  const rows = page.getByTestId('history-row');
  await page.getByRole('radio', { name: 'Market' }).click();
  await expect(rows).toHaveText([/−1\s000\s₽/]);
  await rows.click();
  await expect(page).toHaveURL(/position/);
});
