import { rubles } from '@lepta/domain';
import type { Page } from '@playwright/test';
import { invest, switchOnAutoInvest } from '../dev/driver/investing';
import { buyOffer, listPosition } from '../dev/driver/market';
import { deposit } from '../dev/driver/money';
import { setUpOperator } from '../dev/driver/people';
import type { Platform } from '../dev/driver/platform';
import { arrangeInvesting } from '../test/support/investing';
import { arrangeIssuedLoan, positionIdOf } from '../test/support/servicing';
import { fill, press, savedBy } from './support/actions';
import { ports } from './support/devices';
import { expect, test } from './support/test';

/** Two open loans and an offer of 1,000 ₽ at 98%. */
async function arrangeSupply(platform: Platform) {
  const arranged = await arrangeInvesting(platform);
  const { staff, openLoan, investorWith } = arranged;
  await setUpOperator(platform, staff);
  const seller = await investorWith(100);
  const issued = await arrangeIssuedLoan(platform, staff, [[seller, rubles(1_000)]], {
    rating: 'BB',
    rate: 26,
  });
  const offerId = await listPosition(platform, seller, positionIdOf(issued, seller), 98);
  const loan = await openLoan({ name: 'ООО «Опора»', rating: 'BBB', rate: 25 });
  await openLoan({ name: 'ООО «Риск»', rating: 'CCC', rate: 30 });
  return { ...arranged, offerId, loan };
}

async function countTaps(page: Page) {
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate(`addEventListener('pointerdown', () => countTap(), true)`);
  return () => taps;
}

test('a strategy can be chosen before the sum, which is asked for only with the plan', async ({
  platform,
  phone,
}) => {
  const { investorWith } = await arrangeInvesting(platform);
  const page = await phone(await investorWith(20_000), { path: '/invest' });
  const amount = page.getByRole('textbox', { name: 'Amount' });
  await expect(amount).toBeFocused();
  await page.getByRole('radio', { name: 'Your own filters' }).click();
  await expect(page.getByRole('button', { name: 'Rating' })).toBeVisible();
  await expect(page.getByText('Fill in this field')).toBeHidden();
  await press(page, 'Show the plan');
  await expect(page.getByText('Fill in this field')).toBeVisible();
});

test('a sum is shown in groups once it is typed, unless it is ambiguous', async ({ platform, phone }) => {
  const { investorWith } = await arrangeInvesting(platform);
  const page = await phone(await investorWith(20_000), { path: '/invest' });
  const amount = page.getByRole('textbox', { name: 'Amount' });
  for (const [typed, shownAs] of [
    ['1200000,5', '1\u00a0200\u00a0000,5'],
    ['1500,000', '1500,000'],
  ]) {
    await amount.clear();
    await amount.pressSequentially(typed);
    await expect(amount).toHaveValue(typed);
    await amount.blur();
    await expect(amount).toHaveValue(shownAs);
  }

  await amount.fill('1200');
  await amount.blur();
  await amount.press('End');
  await amount.press('0');
  await expect(amount).toHaveValue('1\u00a02000');
  await amount.blur();
  await expect(amount).toHaveValue('12\u00a0000');
});

test('from Home a sum is invested in five taps and one code, and the receipt can be found again', async ({
  platform,
  phone,
  enterCode,
  inbox,
}) => {
  const { investorWith, offerId } = await arrangeSupply(platform);
  const anna = await investorWith(20_000);
  const page = await phone(anna, { unasked: true });
  const codes = async () => (await inbox.read(anna.identifier)).filter(({ code }) => code).length;
  const codesBefore = await codes();
  const taps = await countTaps(page);

  await press(page, 'Invest a sum');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
  await page.keyboard.type('10 000');
  await page.getByRole('radio', { name: 'Bold' }).click();
  await press(page, 'Show the plan');
  await expect(page.getByTestId('plan-total')).toContainText('9 000 ₽of 10 000 ₽');
  await expect(page.getByTestId('plan-count')).toContainText('3');
  await expect(page.getByTestId('plan-rate')).toContainText(/28(\.\d)?%/);
  await expect(page.getByTestId('plan-spread')).toContainText(/B50%C50%.*Риск.*50%/);
  await expect(page.getByTestId('plan-unplaced')).toContainText(
    '1 000 ₽ is left overOver the strategy’s cap',
  );
  await press(page, 'Invest 9 000 ₽');
  await press(page, 'No, only here');
  await expect(page.getByRole('dialog')).toContainText('New loans2Market purchases1');

  await buyOffer(platform, await investorWith(2_000), offerId);
  await enterCode(page);
  await expect(page).toHaveURL(/\/baskets\//);
  await platform.backend.finishJobs();
  await expect(page.getByTestId('receipt-returned')).toContainText('980 ₽');
  await expect(page.getByTestId('receipt-spent')).toContainText('8 020 ₽of 9 000 ₽');
  expect({ taps: taps(), codes: (await codes()) - codesBefore }).toEqual({ taps: 5, codes: 1 });

  await page.getByRole('radio', { name: 'Skipped' }).click();
  await expect(page.getByTestId('receipt-leg')).toHaveText([/980\s₽Skipped: the offer was sold/]);

  const receipt = page.url();
  await press(page, 'Back');
  await expect(page.getByTestId('wallet-reserved')).toContainText('8 020 ₽');
  await expect(page.getByTestId('idle-cash')).toContainText('11 980 ₽ stands idle');
  for (const [list, entry] of [
    [/Notifications/, /8\s020\s₽/],
    [/Transaction history/, /Investing a sum/],
  ]) {
    await page.getByRole('button', { name: list }).click();
    await page.getByRole('button', { name: entry }).click();
    await expect(page).toHaveURL(receipt);
    await press(page, 'Back');
    await press(page, 'Back');
  }

  await page.getByRole('button', { name: /Transaction history/ }).click();
  const { bytes } = await savedBy(page, () => press(page, 'Export as CSV'));
  expect(bytes.toString()).toContain(';;Investment;ООО «Риск»;;Done;4500,00');
});

test('a plan follows dropped legs and filters, waits offline, and goes stale with the wallet', async ({
  platform,
  phone,
}) => {
  const { investorWith, loan } = await arrangeSupply(platform);
  const anna = await investorWith(15_000);
  const page = await phone(anna, { path: '/invest' });
  const unplaced = page.getByTestId('plan-unplaced');
  const confirm = (amount: string) => page.getByRole('button', { name: `Invest ${amount} ₽` });

  await fill(page, { Amount: '99' });
  await press(page, 'Show the plan');
  await expect(page.getByText('The minimum is 100 ₽')).toBeVisible();

  await test.step('filters that nothing passes say so, and lead back to what was typed', async () => {
    await press(page, 'Maximum');
    await page.getByRole('radio', { name: 'Your own filters' }).click();
    await press(page, 'Rating');
    await page.getByRole('checkbox', { name: 'AAA' }).click();
    await press(page, 'Show loans');
    await press(page, 'Show the plan');
    await expect(page.getByText('Nothing to buy just now')).toBeVisible();
    await unplaced.getByRole('button', { name: 'Change the terms' }).click();
    await page.getByRole('button', { name: 'AAA' }).click();
    await press(page, 'Reset filters');
    await press(page, 'Show the plan');
    await expect(confirm('15 000')).toBeEnabled();
  });

  await test.step('a dropped leg’s money goes to the others as far as it fits', async () => {
    await page.getByRole('checkbox', { name: 'Риск' }).uncheck();
    await expect(confirm('10 980')).toBeEnabled();
    await unplaced.getByRole('button').click();
    await expect(unplaced).toContainText('Dropped by you4 020 ₽');
    await unplaced.getByRole('button', { name: 'Bring them all back' }).click();
    await expect(confirm('15 000')).toBeEnabled();
  });

  await test.step('offline, a plan that lacks the last change cannot be confirmed', async () => {
    await page.context().setOffline(true);
    await page.getByRole('checkbox', { name: 'Опора' }).uncheck();
    await expect(page.getByRole('button', { name: 'Update the plan' })).toBeDisabled();
    await expect(page.getByTestId('money-block').last()).toContainText('offline');
    await page.context().setOffline(false);
    await expect(confirm('10 980')).toBeEnabled();
    await page.getByRole('checkbox', { name: 'Опора' }).check();
    await expect(confirm('15 000')).toBeEnabled();
  });

  await invest(platform, anna, loan.id, rubles(1_000));
  await expect(page.getByTestId('plan-stale')).toContainText('your balance has changed');
  await press(page, 'Update the plan');
  await expect(confirm('14 000')).toBeEnabled();
  await expect(unplaced).toContainText('Not enough money1 000 ₽');
});

test('after a lost answer and a restart the sum is invested once, and Home advises on the rest', async ({
  platform,
  phone,
  enterCode,
}) => {
  const { staff, investorWith } = await arrangeSupply(platform);
  const anna = await investorWith(6_000);
  const page = await phone(anna, { path: '/invest' });
  await press(page, 'Maximum');
  await press(page, 'Show the plan');
  await press(page, 'Invest 6 000 ₽');
  await page.getByTestId('otp-input-hidden').waitFor({ state: 'attached' });
  await page.route(new RegExp(`:${ports.functions}/`), async (route) => {
    if (route.request().postData()?.includes('"legs"')) await route.fetch();
    await route.abort();
  });
  await enterCode(page);
  await expect(page.getByRole('dialog')).toContainText('Checking what happened');

  await page.goto('/home');
  await page.unrouteAll();
  await expect(page.getByTestId('lost-answer')).toContainText('Your action went through');
  await platform.backend.finishJobs();
  // The other 980 ₽ bought the offer.
  await expect(page.getByTestId('wallet-reserved')).toContainText('5 020 ₽');
  await expect(page.getByTestId('basket-filling')).toBeHidden();
  await expect(page.getByTestId('idle-cash')).toBeHidden();

  await deposit(platform, staff, anna, rubles(300_000));
  await switchOnAutoInvest(platform, anna);
  await expect(page.getByTestId('idle-cash')).toContainText(/per loan to 6\s000\s₽.*Buy on the market too/);
  await switchOnAutoInvest(platform, anna, { reserve: rubles(300_000) });
  await expect(page.getByTestId('idle-cash')).toBeHidden();
});
