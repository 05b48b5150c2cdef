import { rubles } from '@lepta/domain';
import type { Page } from '@playwright/test';
import { invest, switchOnAutoInvest } from '../dev/driver/investing';
import { publishLoan } from '../dev/driver/loans';
import { buyOffer, listPosition } from '../dev/driver/market';
import { deposit, saveAccount } from '../dev/driver/money';
import { addBorrower, addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import type { Platform } from '../dev/driver/platform';
import { arrangeIssuedLoan, positionIdOf } from '../test/support/servicing';
import { carryOut, fill, press } from './support/actions';
import { expect, test } from './support/test';

/** Three positions of 5,000 ₽, 1,000 ₽ reserved and 2,000 ₽ free, with auto-invest on but buying nothing. */
async function arrangeSeller(platform: Platform) {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const [seller, borrower] = [await addInvestor(platform, staff), await addBorrower(platform, staff)];
  const positionIds: string[] = [];
  while (positionIds.length < 3) {
    const loan = await arrangeIssuedLoan(platform, staff, [[seller, rubles(5000)]], { borrower });
    positionIds.push(positionIdOf(loan, seller));
  }
  await deposit(platform, staff, seller, rubles(3000));
  await invest(platform, seller, (await publishLoan(platform, staff, borrower)).id, rubles(1000));
  await switchOnAutoInvest(platform, seller, { minRate: 40 });
  return { staff, seller, positionIds };
}

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

test('a sum that the wallet lacks is planned, started with one code, followed and stopped', async ({
  platform,
  phone,
  enterCode,
}) => {
  const { staff, seller } = await arrangeSeller(platform);
  const { account } = await saveAccount(platform, seller);
  const page = await phone(seller, { path: '/withdraw' });
  const dialog = page.getByRole('dialog');

  await fill(page, { Amount: '12 000' });
  await expect(shown(page, 'ways-out')).toContainText('The wallet holds less than that');
  await page.getByRole('button', { name: 'Cash out' }).click();
  await expect(page.getByLabel('Sum to receive')).toHaveValue('12 000');
  await press(page, 'Show the plan');
  await expect(shown(page, 'plan-total')).toContainText(/at 95%.*12\s000\s₽.*not guaranteed/);
  await expect(shown(page, 'plan-certain')).toContainText('3 000 ₽');
  await expect(shown(page, 'plan-now')).toContainText('No automatic buyer');
  await expect(shown(page, 'plan-worst')).toContainText('2 positions at 95%');

  await page.getByRole('radio', { name: '98%' }).click();
  await expect(shown(page, 'plan-worst')).toContainText('2 positions at 98%');
  await press(page, 'Back');
  await expect(page.getByLabel('Lowest price')).toHaveValue('98');
  await press(page, 'Show the plan');
  await press(page, 'Start the cash-out');
  for (const allowed of ['up to 12 000 ₽', account, 'Cancelling 1 reservation', '100% down to 98%', 'paused'])
    await expect(dialog).toContainText(allowed);
  await expect(dialog).not.toContainText('has changed');
  await enterCode(page);
  await press(page, 'Done');
  await expect(shown(page, 'cash-out-sent')).toContainText(/3\s000\s₽of 12\s000\s₽/);
  await expect(shown(page, 'cash-out-sale')).toContainText(
    /On sale: 2.*100%Steps down on 2\sMar\s2027to 99%/,
  );

  await test.step('a sale reaches the bank', async () => {
    const buyer = await addInvestor(platform, staff);
    await deposit(platform, staff, buyer, rubles(100_000));
    const offers = await platform.store.list(platform.store.collection('marketOffers'));
    await buyOffer(platform, buyer, offers.find((each) => each.principalOutstanding === rubles(5000))!.id);
    await platform.passDays(1);
    await expect(shown(page, 'cash-out-sold')).toContainText('Principal sold5 000 ₽');
    await expect(shown(page, 'cash-out-sale')).toContainText(/On sale: 1.*Price now99%/);
    const transfers = shown(page, 'cash-out-transfers').getByRole('button');
    await expect(transfers).toHaveCount(2);
    await transfers.last().click();
    await expect(dialog).toContainText(/Pending.*3\s000\s₽/);
  });

  await page.goto('/my-offers');
  await expect(shown(page, 'offer-card')).toContainText('Part of your cash-out');
  await page.goto('/auto-invest');
  await expect(page.getByText('Paused for your cash-out')).toBeVisible();
  await page.goto('/home');
  await expect(shown(page, 'running-cash-out')).toContainText('of 12 000 ₽');
  await shown(page, 'running-cash-out').click();

  await page.context().setOffline(true);
  await expect(page.getByText('Stopping it needs a connection')).toBeVisible();
  await page.context().setOffline(false);
  await carryOut(page, 'Stop the cash-out', {}, 'Stop');
  await expect(shown(page, 'cash-out-end')).toContainText('You stopped the cash-out');
  await expect(shown(page, 'cash-out-after')).toContainText('It is on now');
  await press(page, 'New cash-out');
  await expect(page.getByRole('button', { name: 'Your last cash-out' })).toBeVisible();
});

test('a cash-out gets through a missing account, a covered sum, a stale plan, a lost answer and a freeze', async ({
  platform,
  phone,
  backoffice,
  enterCode,
  confirmByCode,
}) => {
  const { staff, seller, positionIds } = await arrangeSeller(platform);
  const buyer = await addInvestor(platform, staff);
  await deposit(platform, staff, buyer, rubles(100_000));
  await switchOnAutoInvest(platform, buyer, { market: { maxPrice: 96, minYield: 0 } });
  const page = await phone(seller, { path: '/cash-out' });

  await expect(page.getByRole('button', { name: 'Add a bank account' })).toBeVisible();
  await saveAccount(platform, seller);
  await fill(page, { 'Sum to receive': '500' });
  await expect(page.getByText('Nothing needs selling')).toBeVisible();
  await confirmByCode(page, 'Withdraw from the wallet');
  await expect(shown(page, 'wallet-available')).toContainText('1 500 ₽');

  await page.goto('/profile');
  await page.getByRole('button', { name: 'Cash out' }).click();
  await page.getByRole('radio', { name: 'Everything' }).click();
  await press(page, 'Show the plan');
  await expect(shown(page, 'plan-worst')).toContainText('3 positions');
  await expect(shown(page, 'plan-now')).toContainText(/at 100%≈\s0\s₽.*at 95%≈\s[1-9]/);

  await listPosition(platform, seller, positionIds[0]!, 105);
  await press(page, 'Start the cash-out');
  await expect(page.getByRole('dialog')).toContainText(/The plan has changed.*Selling 2 positions/);
  await expect(shown(page, 'plan-left-out')).toContainText('Already on sale: 1');

  await page.route('**/client', async (route) => {
    if (!route.request().postData()?.includes('startCashOut')) return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await enterCode(page);
  await press(page, 'Done');
  await expect(shown(page, 'cash-out-sent')).toContainText('2 500 ₽');
  await expect(shown(page, 'cash-out-left')).toContainText('≈ 10 000 ₽');

  await page.goto('/auto-invest');
  await press(page, 'Keep it off');
  await expect(page.getByText('Paused for your cash-out')).toBeHidden();
  expect(await platform.store.need('autoInvestSettings', seller.id)).toMatchObject({ paused: false });
  await page.goto('/cash-out');
  await expect(shown(page, 'cash-out-sent')).toBeVisible();

  await platform.call(staff, 'freezeClient', { userId: seller.id, cause: 'A stolen phone' });
  await expect(shown(page, 'cash-out-end')).toContainText('were suspended');
  const desk = await backoffice(staff, { path: `/clients/${seller.id}` });
  await expect(desk.getByTestId('cash-out')).toContainText(/Ended.*the account was frozen/);
  await press(page, 'New cash-out');
  await expect(page.getByRole('button', { name: 'Show the plan' })).toBeDisabled();
});
