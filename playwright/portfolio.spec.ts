import { rubles } from '@lepta/domain';
import { invest } from '../dev/driver/investing';
import { publishLoan } from '../dev/driver/loans';
import { listPosition } from '../dev/driver/market';
import { deposit } from '../dev/driver/money';
import { addBorrower, addInvestor, addStaff } from '../dev/driver/people';
import { payDue } from '../dev/driver/servicing';
import { arrangeIssuedLoan, passTo, positionIdOf } from '../test/support/servicing';
import { openTab, press } from './support/actions';
import { expect, test } from './support/test';

test('acceptance 1: an approved investor with 0 ₽ sees the empty portfolio and no effective rate', async ({
  platform,
  phone,
}) => {
  const page = await phone(await addInvestor(platform, await addStaff(platform)));
  await expect(page.getByTestId('wallet-available')).toContainText(/\D0\s₽$/);
  await openTab(page, 'Portfolio');

  await expect(page.getByText('No investments yet — browse loans')).toBeVisible();
  await expect(page.getByTestId('effective-rate').last()).toHaveText('Effective rate before tax—forecast');
  await page.getByRole('button', { name: 'Browse loans' }).click();
  await expect(page).toHaveURL(/\/loans$/);
});

test('Home leads a newcomer to a first reservation, which Portfolio links to its loan', async ({
  platform,
  phone,
}) => {
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  const loan = await publishLoan(platform, staff, await addBorrower(platform, staff));
  const page = await phone(investor);
  await expect(page.getByTestId('next-step')).toContainText('Fund your wallet');

  await deposit(platform, staff, investor, rubles(5_000));
  await expect(page.getByTestId('next-step')).toContainText('Make your first investment');

  await invest(platform, investor, loan.id, 1_024_10);
  await expect(page.getByTestId('wallet-available')).toContainText('3 975.90 ₽');
  await expect(page.getByTestId('wallet-reserved')).toContainText('1 024.10 ₽');
  await expect(page.getByTestId('next-step')).toBeHidden();

  await openTab(page, 'Portfolio');
  await page.getByTestId('group-reserved').click();
  await page.getByTestId('holding-row').click();
  await expect(page).toHaveURL(new RegExp(`/loans/${loan.id}$`));
});

test('Portfolio follows one loan that pays and one that defaults', async ({ platform, phone }) => {
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  const lend = async (name: string, rating: 'AA' | 'C', amount: number) =>
    arrangeIssuedLoan(platform, staff, [[investor, rubles(amount)]], {
      borrower: await addBorrower(platform, staff, { company: { name } }),
      rating,
      scheduleType: 'bullet',
    });
  const sound = await lend('ООО «Тёплый хлеб»', 'AA', 30_000);
  const failing = await lend('ООО «Северный порт»', 'C', 10_000);
  await passTo(platform, '2027-04-01');
  await payDue(platform, staff, sound.id);
  await passTo(platform, '2027-04-03');

  // March's interest at 24% is 611.51 ₽ on 30,000 ₽, and 203.84 ₽ on 10,000 ₽.
  const page = await phone(investor, { path: '/portfolio' });
  await expect(page.getByTestId('portfolio-value')).toContainText('40 000 ₽');
  await expect(page.getByTestId('effective-rate')).toContainText('26.8%');
  await expect(page.getByTestId('overdue')).toContainText('203.84 ₽');
  await expect(page.getByTestId('macro-shares')).toContainText('A75%30 000 ₽C25%10 000 ₽');
  await expect(page.getByTestId('payments-card')).toContainText('Received611.51 ₽');

  await platform.call(staff, 'postDefault', { loanId: failing.id, reason: 'Банкротство' });
  await platform.call(staff, 'addCollectionNote', {
    loanId: failing.id,
    date: platform.today,
    text: 'Подан иск',
  });
  await platform.sweep('recomputeStats');
  await expect(page.getByTestId('result-card')).toContainText('Default losses−10 000 ₽Before tax−9 388.49 ₽');

  for (const whose of ['My portfolio', 'Platform'])
    await expect(page.getByRole('img', { name: `${whose}. 2027: In default 25%` })).toBeVisible();

  const raising = await addBorrower(platform, staff, { company: { name: 'ООО «Северный лес 24»' } });
  await deposit(platform, staff, investor, rubles(500));
  await invest(platform, investor, (await publishLoan(platform, staff, raising)).id, rubles(500));
  await page.getByRole('radio', { name: 'Positions' }).click();
  await expect(page.getByTestId('holding-row')).toHaveText([/Тёплый хлеб/]);
  await page.getByLabel('Search by borrower').pressSequentially('СЕВЕР');
  await expect(page.getByTestId('holding-row')).toHaveText([/Северный лес.*Reserved/, /Северный порт/]);
  await page.getByLabel('Search by borrower').fill('северный хлеб');
  await expect(page.getByText('No such positions')).toBeVisible();
  await page.getByLabel('Search by borrower').fill('порт, северный');
  await expect(page.getByTestId('holding-row')).toHaveText([/Северный порт/]);
  await page.getByTestId('holding-row').click();
  await expect(page.getByTestId('effective-rate')).toContainText('−100%');
  await expect(page.getByText('Подан иск')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sell' })).toBeHidden();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByLabel('Search by borrower').fill('теплый');
  await page.getByText('Тёплый хлеб').click();
  await expect(page.getByTestId('receipt-received')).toContainText('+532.01 ₽');
  await page.getByRole('button', { name: 'Show all (11)' }).click();
  await expect(page.getByTestId('receipt-scheduled')).toHaveCount(11);
  await page.getByRole('button', { name: 'Sell' }).click();
  await expect(page).toHaveURL(new RegExp(`/sell/${positionIdOf(sound, investor)}$`));
});

test("hidden balances leave no sum but in a confirmation, and another investor's position is not found", async ({
  platform,
  phone,
}) => {
  const staff = await addStaff(platform);
  const [investor, other] = [await addInvestor(platform, staff), await addInvestor(platform, staff)];
  const loan = await arrangeIssuedLoan(platform, staff, [
    [investor, rubles(7_000)],
    [other, rubles(1_000)],
  ]);
  const page = await phone(investor);
  await page.getByRole('button', { name: /^Hide/ }).click();
  await expect(page.getByTestId('portfolio-value')).toContainText('••••');
  await expect
    .poll(() => platform.store.get('preferences', investor.id))
    .toMatchObject({ hideBalances: true });

  const open = (path: string) => page.goto(new URL(path, page.url()).href);
  for (const path of ['/portfolio', '/history', `/positions/${positionIdOf(loan, investor)}`]) {
    await open(path);
    await expect(page.getByText('••••').filter({ visible: true }).first()).toBeVisible();
    await expect(page.getByText(/\d\w?\s₽/).filter({ visible: true })).toHaveCount(0);
  }

  await press(page, 'Sell');
  await expect(page.getByTestId('sale-proceeds')).toContainText('••••');
  await press(page, 'Put on sale');
  await expect(page.getByRole('dialog').getByTestId('sale-proceeds')).toContainText('7 000 ₽');

  await listPosition(platform, other, positionIdOf(loan, other), 100);
  await open('/market');
  await page.getByTestId('offer-card').click();
  await expect(page.getByRole('dialog')).toContainText(/Total1\s000\s₽.*You have ••••\s₽ available/);

  await open(`/positions/${positionIdOf(loan, other)}`);
  await expect(page.getByText('Position not found')).toBeVisible();
  await page.goto('/sell/missing');
  await expect(page.getByText('Position not found')).toBeVisible();
  await page.goto('/loans/missing');
  await expect(page.getByText('Loan not found')).toBeVisible();
  await page.goto('/loans/a%2Fb');
  await expect(page.getByTestId('wallet-available')).toBeVisible();
});
