import { rubles } from '@lepta/domain';
import type { Page } from '@playwright/test';
import type { LoanOptions } from '../dev/driver/loans';
import { buyOffer, listPosition } from '../dev/driver/market';
import { deposit } from '../dev/driver/money';
import { addBorrower, addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import type { Platform } from '../dev/driver/platform';
import { payDue } from '../dev/driver/servicing';
import { arrangeIssuedLoan, availableTo, passTo, positionIdOf } from '../test/support/servicing';
import { press } from './support/actions';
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
    staff,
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
  await expect(page.getByRole('heading', { name: 'Purchase', exact: true })).toBeVisible();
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
  const pressLast = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
  const cards = page.getByTestId('offer-card').filter({ visible: true });

  await pressLast('My offers');
  await page.getByRole('radio', { name: 'Sold' }).click();
  await pressLast('Sell');
  await pressLast('Select all');
  await pressLast('Set a price');
  await page.getByLabel('Price, % of par').fill('97,5');
  await pressLast('Back');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await pressLast('Set a price');
  await expect(page.getByTestId('sale-proceeds')).toContainText('1 950 ₽');
  await expect(page.getByTestId('sale-gain')).toContainText('−50 ₽');
  await pressLast('Put on sale');
  await enterCode(page);
  await pressLast('Done');

  await expect(cards).toHaveCount(3);
  await press(cards.filter({ hasText: '97.5%' }).first(), 'Withdraw offer');
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw offer' }).click();
  await expect(cards).toHaveCount(2);

  await pressLast('Back');
  await expect(cards).toContainText(['101%', '97.5%']);
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await expect(cards).toContainText(['97.5%', '101%']);
  await pressLast('Filters');
  await page.getByRole('checkbox', { name: 'Over a year' }).click();
  await expect(cards).toHaveText([/101%/]);
  await page.getByRole('checkbox', { name: 'BBB–B' }).click();
  await pressLast('Done');
  await expect(page.getByText('No offers match filters')).toBeVisible();
});

test('an open offer follows the buyer’s balance and its loan’s payments, and goes when it is sold', async ({
  platform,
  phone,
}) => {
  const { staff, list, addBuyer } = await openMarket(platform);
  const offerId = await list(100, { termMonths: 10, scheduleType: 'equalPrincipal' });
  const { loanId } = await platform.store.need('marketOffers', offerId);
  const buyer = await addInvestor(platform, staff);
  await deposit(platform, staff, buyer, rubles(70));
  await passTo(platform, '2027-04-01');
  const page = await phone(buyer, { path: '/market', viewport: { width: 320, height: 568 } });
  const [sheet, buy] = [page.getByRole('dialog'), page.getByRole('button', { name: 'Buy for' })];
  await page.getByTestId('offer-card').click();
  await expect(sheet).toContainText('trading is paused');
  await expect(buy).toBeDisabled();

  await payDue(platform, staff, loanId);
  await expect(sheet).toContainText('Insufficient balance. You have 70 ₽ available.');
  await expect(sheet.getByRole('button', { name: 'Add money' })).toBeInViewport();
  await expect(buy).toBeHidden();

  await deposit(platform, staff, buyer, rubles(630));
  await expect(buy).toHaveText('Buy for 700 ₽');
  await deposit(platform, staff, buyer, rubles(300));
  await expect(page.getByTestId('buyer-available')).toContainText('1 000 ₽');
  await expect(page.getByTestId('buyer-limit')).toContainText('600 000 ₽');
  await expect(buy).toHaveText('Buy for 900 ₽');
  await expect(buy).toBeEnabled();

  await buyOffer(platform, await addBuyer(), offerId);
  await expect(sheet).toContainText('Offer no longer available');
  await expect(buy).toBeHidden();
  await press(sheet, 'See other offers');
  await expect(page.getByText('No offers on the market')).toBeVisible();
});

test('a buyer is proposed what their balance covers and takes a part, and the seller sees the sales', async ({
  platform,
  phone,
  enterCode,
}) => {
  const { staff, seller, lend, addBuyer } = await openMarket(platform);
  const positionId = await lend();
  const offerId = await listPosition(platform, seller, positionId, 95);
  const buyer = await addInvestor(platform, staff);
  await deposit(platform, staff, buyer, rubles(570));
  const page = await phone(buyer, { path: '/market' });
  const [sheet, amount] = [page.getByRole('dialog'), page.getByLabel('Principal to buy')];
  await page.getByTestId('offer-card').click();
  await expect(amount).toHaveValue('600');
  await expect(sheet).toContainText('1 000 ₽ is on offer. Your balance covers 600 ₽ of it.');

  await platform.store.guarded((work) => work.set('preferences', { id: buyer.id, hideBalances: true }));
  await expect(sheet).toContainText('Buy for •••• ₽');
  await expect(sheet).not.toContainText(/570|600/);

  await amount.focus();
  await amount.fill('950');
  await expect(sheet).toContainText('You can buy from 100 ₽ to 900 ₽, or all 1 000 ₽.');
  await amount.fill('700');
  await expect(sheet).toContainText('Insufficient balance');
  await sheet.getByText('Maximum').click();
  await expect(amount).toHaveValue('600');
  await amount.fill('200,0');
  await press(sheet, 'Buy for 190 ₽');
  await expect(page.getByRole('heading', { name: 'Purchase', exact: true })).toBeVisible();
  await buyOffer(platform, await addBuyer(), offerId, rubles(300));
  await enterCode(page);
  await press(page, 'Done');
  expect(await availableTo(platform, buyer)).toBe(rubles(380));

  const sellers = await phone(seller, { path: `/positions/${positionId}` });
  await expect(sellers.getByTestId('position-sales')).toContainText(/Principal sold500\s₽.*Credited475\s₽/);
  await press(sellers, 'My offers');
  await expect(sellers.getByText('500 ₽ of principal sold so far, for 475 ₽')).toBeVisible();
});

test('a seller’s forms follow what happens elsewhere, and sales are in their own order', async ({
  platform,
  phone,
}) => {
  const { seller, lend, list, addBuyer } = await openMarket(platform);
  const [first, second, buyer, unlisted] = [await list(95), await list(96), await addBuyer(), await lend()];
  const page = await phone(seller, { path: '/my-offers' });
  const dialog = page.getByRole('dialog');
  await press(page.getByTestId('offer-card').first(), 'Withdraw offer');
  await buyOffer(platform, buyer, second);
  await expect(dialog).toContainText('This offer has already been bought');
  await expect(dialog.getByRole('button', { name: 'Withdraw offer' })).toBeDisabled();
  await dialog.getByText('Close', { exact: true }).click();

  await platform.passDays(1);
  await buyOffer(platform, buyer, first);
  await page.getByRole('radio', { name: 'Sold' }).click();
  await expect(page.getByText(/ at 9\d%/)).toContainText(['95%', '96%']);

  for (const button of ['Sell', 'Select all', 'Set a price']) await press(page, button);
  await listPosition(platform, seller, unlisted, 99);
  await expect(page.getByText('this position is already on sale')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Put on sale' })).toBeDisabled();
});
