import { rubles } from '@lepta/domain';
import { invest, switchOnAutoInvest } from '../dev/driver/investing';
import { arrangeInvesting } from '../test/support/investing';
import { arrangeIssuedLoan } from '../test/support/servicing';
import { press } from './support/actions';
import { arrangeSelling } from './support/selling';
import { expect, test } from './support/test';

test('acceptance 8: with a 40% cap and C at 39%, a C loan is skipped and an A loan is bought', async ({
  platform,
  phone,
  confirmByCode,
}) => {
  const { staff, openLoan, investorWith, latest } = await arrangeInvesting(platform);
  const anna = await investorWith(20_000);
  await arrangeIssuedLoan(platform, staff, [[anna, rubles(22_620)]], { rating: 'C' });
  await arrangeIssuedLoan(platform, staff, [[anna, rubles(35_380)]], { rating: 'B' });
  const page = await phone(anna, { path: '/auto-invest' });
  await page.getByLabel('Amount per loan').fill('3 000');
  await page.getByLabel('Maximum share per macro rating').fill('40');
  await confirmByCode(page, 'Save and switch on');
  await expect(page).toHaveURL(/\/profile$/);

  const risky = await openLoan({ rating: 'CCC', name: 'ООО «Риск»' });
  await openLoan({ rating: 'A', name: 'ООО «Опора»' });
  await platform.backend.finishJobs();
  await page.getByRole('button', { name: /Auto-invest/ }).click();

  await expect(page.getByTestId('auto-purchases').getByRole('button')).toHaveText([/Опора.*3\s000\s₽/]);
  await expect(page.getByTestId('auto-verdict').filter({ hasText: 'Риск' })).toContainText(
    'would pass your cap',
  );
  expect((await latest(risky)).raised).toBe(0);
});

test('the preview follows the open loans, presets and typing, and warns of a cap that can stall', async ({
  platform,
  phone,
}) => {
  const { openLoan, investorWith } = await arrangeInvesting(platform);
  for (const rating of ['AA', 'B', 'D'] as const) await openLoan({ rating });
  const page = await phone(await investorWith(50_000), { path: '/auto-invest' });
  const preview = page.getByTestId('auto-preview');
  await expect(preview).toContainText('2 purchases for 2 000 ₽');

  const published = await openLoan({ rating: 'BB', amount: rubles(1_500) });
  await expect(preview).toContainText('3 purchases for 3 000 ₽');
  await invest(platform, await investorWith(1_000), published.id, rubles(900));
  await expect(preview).toContainText('3 purchases for 2 600 ₽');

  await page.getByLabel('Amount per loan').fill('700');
  await page.getByRole('radio', { name: 'Careful' }).click();
  await expect(preview).toContainText('1 purchase for 700 ₽');
  await expect(page.getByTestId('auto-shares')).toContainText('100%');

  await page.getByLabel('Maximum share per macro rating').fill('50');
  await expect(page.getByTestId('stall-warning')).toContainText('Set 55% or more');
  await expect(page.getByRole('radio', { name: 'Careful' })).not.toBeChecked();
});

test('a loan’s page says what auto-invest makes of it, and keeps a top-up apart', async ({
  platform,
  phone,
  confirmByCode,
}) => {
  const { openLoan, investorWith } = await arrangeInvesting(platform);
  const anna = await investorWith(2_000);
  const [cheap, wanted] = [await openLoan({ rate: 15 }), await openLoan()];
  await invest(platform, anna, cheap.id, rubles(1_500));
  await switchOnAutoInvest(platform, anna, { minRate: 20 });
  await platform.backend.finishJobs();
  const page = await phone(anna, { path: `/loans/${wanted.id}` });
  const verdict = page.getByTestId('loan-verdict');
  await expect(verdict).toContainText('Auto-invest skips this loanToo little money is available');

  await platform.confirm(anna, 'cancelReservation', { loanId: cheap.id });
  await expect(verdict).toContainText('Auto-invest will put in 1 000 ₽');
  await platform.sweep('reinvestDaily');
  await expect(page.getByTestId('my-stake')).toContainText('Made by auto-invest');
  await expect(verdict).toBeHidden();

  await page.getByLabel('Amount', { exact: true }).fill('400');
  await confirmByCode(page, 'Invest');
  await expect(page.getByTestId('my-stake')).toContainText(
    '1 400 ₽Auto-invest put in 1 000 ₽, and you added 400 ₽',
  );
  await page.goto('/auto-invest');
  await expect(page.getByTestId('auto-purchases')).toContainText('1 000 ₽You added 400 ₽ more by hand');
});

test('Home says when auto-invest cannot buy, and it is switched off without a code', async ({
  platform,
  phone,
}) => {
  const anna = await (await arrangeInvesting(platform)).investorWith(1_500);
  await switchOnAutoInvest(platform, anna, { reserve: rubles(1_000) });
  const page = await phone(anna, { path: '/home' });
  await expect(page.getByTestId('auto-invest-notice')).toContainText('reserve');

  await press(page, 'Open the settings');
  await page.getByRole('switch', { name: 'Invest automatically' }).click();

  await expect(page.getByTestId('auto-invest-notice')).toHaveCount(0);
  expect(await platform.store.get('autoInvestSettings', anna.id)).toMatchObject({ enabled: false });
});

test('a ticket that is far too small is raised, and auto-invest then buys on the market', async ({
  platform,
  phone,
  enterCode,
}) => {
  const anna = await (await arrangeSelling(platform)).investorWith(600_000);
  await switchOnAutoInvest(platform, anna);
  const page = await phone(anna, { path: '/auto-invest' });
  await press(page, 'Use 10 000 ₽ a loan');
  await expect(page.getByLabel('Amount per loan')).toHaveValue(/^10\s?000$/);
  await page.reload();
  await page.getByRole('radio', { name: 'Balanced' }).click();
  await expect(page.getByTestId('ticket-offer')).toContainText('raised to 10 000 ₽');

  await page.getByRole('switch', { name: 'Buy on the market' }).click();
  await expect(page.getByLabel('Highest price')).toHaveValue('100');
  await page.getByLabel('Lowest yield').fill('20,5');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('Price up to 100%, yield from 20.5%');
  await enterCode(page);
  await press(page, 'Done');
  await platform.backend.finishJobs();
  await page.getByRole('button', { name: /Auto-invest/ }).click();
  await expect(page.getByLabel('Lowest yield')).toHaveValue('20.5');
  await expect(page.getByTestId('ticket-offer')).toBeHidden();
  await expect(page.getByTestId('auto-purchases')).toContainText('on the market9 500 ₽');
});
