import { rubles } from '@lepta/domain';
import type { Page } from '@playwright/test';
import type { LoanOptions } from '../dev/driver/loans';
import { listPosition } from '../dev/driver/market';
import { deposit } from '../dev/driver/money';
import { addBorrower, addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import type { Platform } from '../dev/driver/platform';
import { arrangeIssuedLoan, availableTo, positionIdOf } from '../test/support/servicing';
import { expect, test } from './support/test';

async function openMarket(platform: Platform) {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const [seller, borrower] = [await addInvestor(platform, staff), await addBorrower(platform, staff)];
  const lend = async (options?: LoanOptions) =>
    positionIdOf(
      await arrangeIssuedLoan(platform, staff, [[seller, rubles(1_000)]], { borrower, ...options }),
      seller,
    );
  return {
    seller,
    lend,
    list: async (price: number, options?: LoanOptions) =>
      listPosition(platform, seller, await lend(options), price),
    async addBuyer() {
      const buyer = await addInvestor(platform, staff);
      await deposit(platform, staff, buyer, rubles(3_000));
      return buyer;
    },
  };
}

async function startBuying(page: Page, price: number) {
  await page
    .getByTestId('offer-card')
    .filter({ hasText: `${price}%` })
    .click();
  await page.getByRole('button', { name: 'Buy for' }).click();
  await expect(page.getByRole('heading', { name: 'Confirm the purchase' })).toBeVisible();
}

test('acceptance 9: a position bought at 95% earns more than the loan’s rate, and more than at par or 105%', async ({
  platform,
  phone,
  enterCode,
}) => {
  const { list, addBuyer } = await openMarket(platform);
  for (const price of [95, 100, 105]) await list(price);
  const page = await phone(await addBuyer(), { path: '/market' });

  async function rateBoughtAt(price: number) {
    await startBuying(page, price);
    await expect(page.getByText('If the borrower repays early, you lose up to 50 ₽')).toBeVisible({
      visible: price > 100,
    });
    await enterCode(page);
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByTestId('nominal-rate')).toContainText('24%');
    const text = await page.getByTestId('effective-rate').filter({ visible: true }).innerText();
    await page.getByRole('button', { name: 'Back' }).click();
    return Number(/([\d.]+)%/.exec(text)![1]);
  }

  const [discount, par, premium] = [await rateBoughtAt(95), await rateBoughtAt(100), await rateBoughtAt(105)];
  expect(discount).toBeGreaterThan(Math.max(24, par));
  expect(par).toBeGreaterThan(premium);
  await expect(page.getByText('No offers on the market')).toBeVisible();
});

test('acceptance 10: of two devices buying one offer, the second is told it is gone', async ({
  platform,
  phone,
  enterCode,
}) => {
  const { list, addBuyer } = await openMarket(platform);
  await list(95);
  const buyers = [await addBuyer(), await addBuyer()];
  const pages = await Promise.all(buyers.map((buyer) => phone(buyer, { path: '/market' })));
  await Promise.all(pages.map((page) => startBuying(page, 95)));
  await Promise.all(pages.map(enterCode));

  const told = pages.map((page) =>
    page.getByText(/The position is yours|Offer no longer available/).innerText(),
  );
  expect((await Promise.all(told)).sort()).toEqual(['Offer no longer available', 'The position is yours']);
  const balances = await Promise.all(buyers.map((buyer) => availableTo(platform, buyer)));
  expect(balances.sort()).toEqual([rubles(2_050), rubles(3_000)]);
});

test('an investor lists two positions under one code, finds them on the market, and withdraws one', async ({
  platform,
  phone,
  enterCode,
}) => {
  const { seller, lend, list } = await openMarket(platform);
  await list(101, { rating: 'C', rate: 45, termMonths: 24 });
  await lend();
  await lend();
  const page = await phone(seller, { path: '/market' });
  const press = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
  const cards = page.getByTestId('offer-card').filter({ visible: true });

  await press('Sell');
  await press('Select all');
  await press('Set a price');
  await press('Back');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await press('Set a price');
  await page.getByLabel('Price, % of par').fill('97,5');
  await expect(page.getByTestId('sale-proceeds')).toContainText('1 950 ₽');
  await expect(page.getByTestId('sale-gain')).toContainText('−50 ₽');
  await press('Put on sale');
  await enterCode(page);
  await press('Done');

  await expect(cards).toHaveCount(3);
  await cards.first().getByRole('button', { name: 'Withdraw offer' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw offer' }).click();
  await expect(cards).toHaveCount(2);

  await press('Back');
  await expect(cards).toContainText(['101%', '97.5%']);
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await expect(cards).toContainText(['97.5%', '101%']);
  await press('Filters');
  await page.getByRole('checkbox', { name: 'Over a year' }).click();
  await expect(cards).toHaveText([/101%/]);
  await page.getByRole('checkbox', { name: 'BBB–B' }).click();
  await press('Done');
  await expect(page.getByText('No offers match filters')).toBeVisible();
});
