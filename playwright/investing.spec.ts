import { rubles } from '@lepta/domain';
import type { Page } from '@playwright/test';
import { invest } from '../dev/driver/investing';
import { addApplicant } from '../dev/driver/people';
import type { Platform } from '../dev/driver/platform';
import { PAGE_SIZE } from '../packages/client/src/specs';
import { arrangeInvesting } from '../test/support/investing';
import { arrangeInvestors } from '../test/support/investors';
import { arrangeIssuedLoan } from '../test/support/servicing';
import { press } from './support/actions';
import { expect, test } from './support/test';

const investButton = (page: Page) => page.getByRole('button', { name: 'Invest', exact: true });

async function tryToInvest(page: Page, amount: string) {
  await page.getByLabel('Amount', { exact: true }).fill(amount);
  await press(page, 'Invest');
}

/** A 500,000 ₽ loan in which fifty others have invested this much each. */
async function nearlyFullLoan(platform: Platform, eachInRubles: number) {
  const arranged = await arrangeInvesting(platform);
  await arrangeInvestors(platform, 50, { autoInvest: { amountPerLoan: rubles(eachInRubles) } });
  const loan = await arranged.openLoan();
  await platform.backend.finishJobs();
  return { ...arranged, loan };
}

test('acceptance 2: while the identity check is pending, Invest is disabled with the reason', async ({
  platform,
  phone,
}) => {
  await (await arrangeInvesting(platform)).openLoan();
  const page = await phone(await addApplicant(platform, 'investor'), { path: '/loans' });

  await page.getByTestId('loan-card').click();

  await expect(investButton(page)).toBeDisabled();
  await expect(page.getByTestId('money-block')).toContainText(/identity check/i);
});

test('acceptance 3: 6,000 ₽ from a balance of 5,000 ₽ is refused', async ({ platform, phone }) => {
  const { openLoan, investorWith } = await arrangeInvesting(platform);
  const page = await phone(await investorWith(5_000), { path: `/loans/${(await openLoan()).id}` });

  await tryToInvest(page, '6 000');

  await expect(page.getByRole('alert')).toContainText('Insufficient balance');
});

test('acceptance 4: 500 ₽ in a loan with 300 ₽ left is refused, with the maximum', async ({
  platform,
  phone,
}) => {
  const { loan, investorWith } = await nearlyFullLoan(platform, 9_994);
  const page = await phone(await investorWith(5_000), { path: `/loans/${loan.id}` });

  await tryToInvest(page, '500');

  await expect(page.getByRole('alert')).toContainText('The maximum is 300 ₽');
});

test('acceptance 5: after 599,900 ₽ this year, 200 ₽ is refused, with the remaining limit', async ({
  platform,
  phone,
}) => {
  const { staff, openLoan, investorWith } = await arrangeInvesting(platform);
  const anna = await investorWith(5_000);
  await arrangeIssuedLoan(platform, staff, [[anna, rubles(599_900)]]);
  const page = await phone(anna, { path: `/loans/${(await openLoan()).id}` });

  await tryToInvest(page, '200');

  await expect(page.getByRole('alert')).toContainText('The remaining limit is 100 ₽');
});

test('acceptance 6: the last 1% funds the loan, and shows as reserved in the wallet', async ({
  platform,
  phone,
  confirmByCode,
}) => {
  const { loan, investorWith } = await nearlyFullLoan(platform, 9_900);
  const page = await phone(await investorWith(8_000), { path: `/loans/${loan.id}` });
  await expect(page.getByTestId('funding-progress')).toContainText('99%');

  await press(page, 'Max');
  await confirmByCode(page, 'Invest');

  await expect(page.getByTestId('loan-status')).toContainText('Funded');
  await press(page, 'Back');
  await expect(page.getByTestId('wallet-reserved')).toContainText('5 000 ₽');
  await expect(page.getByTestId('wallet-available')).toContainText('3 000 ₽');
});

test('acceptance 7: a loan unfunded at its deadline is cancelled, and the refund appears', async ({
  platform,
  phone,
}) => {
  const { openLoan, investorWith } = await arrangeInvesting(platform);
  const [loan, anna] = [await openLoan(), await investorWith(5_000)];
  await invest(platform, anna, loan.id, rubles(1_200));
  const page = await phone(anna, { path: `/loans/${loan.id}` });
  await expect(page.getByTestId('loan-status')).toContainText('Fundraising');

  await platform.passDays(15);

  await expect(page.getByTestId('loan-status')).toContainText('Cancelled');
  await page.goto('/history');
  await expect(page.getByTestId('history-row').first()).toContainText(/Refund.*\+1\s200\s₽/);
});

test('acceptance 12: the rating badge is on the loan’s card and on its screen', async ({
  platform,
  phone,
}) => {
  const { openLoan, investorWith } = await arrangeInvesting(platform);
  await openLoan({ rating: 'BB' });
  const page = await phone(await investorWith(100), { path: '/loans' });
  const badge = page.getByRole('img', { name: 'Rating BB', exact: true });

  await page.getByTestId('loan-card').filter({ has: badge }).click();

  await expect(page.getByRole('heading', { name: 'About the loan' })).toBeVisible();
  await expect(badge).toBeVisible();
});

test('loans are filtered by rating, rate and term', async ({ platform, phone }) => {
  const { openLoan, investorWith } = await arrangeInvesting(platform);
  const wanted = { rating: 'BB', rate: 22.5, termMonths: 12 } as const;
  await openLoan({ ...wanted, name: 'ООО «Искомая»' });
  for (const other of [{ rating: 'A' }, { rate: 22.49 }, { rate: 31 }, { termMonths: 13 }] as const)
    await openLoan({ ...wanted, ...other });
  const page = await phone(await investorWith(100), { path: '/loans' });

  await press(page, 'Rating');
  await page.getByRole('checkbox', { name: 'BB', exact: true }).click();
  await page.getByLabel('Rate from').fill('22,5');
  await page.getByLabel('Rate to').fill('30');
  await page.getByRole('radio', { name: 'up to 12 mo' }).click();
  await press(page, 'Show loans');
  await expect(page.getByTestId('loan-card')).toHaveText([/Искомая/]);

  await press(page, 'up to 12 mo');
  await page.getByRole('radio', { name: 'up to 6 mo' }).click();
  await press(page, 'Show loans');
  await expect(page.getByText('No open loans match filters')).toBeVisible();
  await press(page, 'Reset filters');
  await expect(page.getByTestId('loan-card')).toHaveCount(5);
});

test('loans are searched and sorted across pages, together with the filters', async ({ platform, phone }) => {
  const { openLoan, investorWith } = await arrangeInvesting(platform);
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => openLoan({ lastDay: '2027-03-10' })));
  await openLoan({ name: 'ООО «Ёлки»', rate: 31, termMonths: 24, rating: 'C' });
  await openLoan({ name: 'ООО «Питомник»', purpose: 'Ёлки к празднику', rate: 28, termMonths: 3 });
  await openLoan({ name: 'ООО «Новая»', rate: 20 });
  const page = await phone(await investorWith(100), { path: '/loans' });
  const cards = page.getByTestId('loan-card');
  // The list recycles its views, so their order on the page is told by where they stand.
  const expectFirst = (name: string) =>
    expect
      .poll(() =>
        cards.evaluateAll(
          (all) =>
            all.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)[0]?.textContent,
        ),
      )
      .toContain(name);
  async function sortBy(name: string) {
    await press(page, 'Sort');
    await page.getByRole('radio', { name }).click();
  }

  await expectFirst('Тёплый хлеб');
  await page.getByLabel('Borrower or purpose').fill('ЕЛК');
  await expect(cards).toHaveCount(2);
  await sortBy('Shortest term');
  await expectFirst('Питомник');
  await sortBy('Highest rate');
  await expectFirst('ООО «Ёлки»');

  await press(page, 'Term');
  await page.getByRole('radio', { name: 'up to 12 mo' }).click();
  await press(page, 'Show loans');
  await expect(cards).toHaveText([/Питомник/]);
  await press(page, 'Clear the search');
  await sortBy('Newest');
  await expectFirst('Новая');
});

test('an investor declares other platforms, invests what the limit leaves, and cancels', async ({
  platform,
  phone,
  enterCode,
  confirmByCode,
}) => {
  const { openLoan, investorWith } = await arrangeInvesting(platform);
  const page = await phone(await investorWith(5_000), { path: `/loans/${(await openLoan()).id}` });

  await page.getByTestId('yearly-limit').click();
  await page.getByLabel('Invested there in 2027').fill('598 975,90');
  await press(page, 'Save');
  await expect(page.getByText('Saved, and counted')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByText('From 100 ₽ to 1 024.10 ₽')).toBeVisible();

  await tryToInvest(page, '1024,10');
  await enterCode(page);
  await press(page, 'Done');
  await expect(page.getByTestId('my-stake')).toContainText('1 024.10 ₽');
  await expect(investButton(page)).toBeDisabled();

  await confirmByCode(page, 'Cancel the reservation');
  await expect(page.getByTestId('yearly-limit')).toContainText('1 024.10 ₽ remaining');
});
