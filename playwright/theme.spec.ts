import type { Page } from '@playwright/test';
import { addBorrower, addStaff } from '../dev/driver/people';
import { press } from './support/actions';
import { expect, test } from './support/test';

const LIGHT = { page: 'rgb(244, 247, 245)', text: 'rgb(19, 33, 29)' };
const DARK = { page: 'rgb(13, 16, 12)', text: 'rgb(255, 253, 242)' };

const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();

async function expectColors(page: Page, colors: typeof LIGHT) {
  await expect(page.locator('body')).toHaveCSS('background-color', colors.page);
  await expect(page.getByRole('heading').last()).toHaveCSS('color', colors.text);
}

/** Starts on a light system, and leaves the dark theme chosen on one. */
async function tryEachTheme(page: Page) {
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await expectColors(page, LIGHT);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectColors(page, DARK);
  await choose(page, 'Light');
  await expectColors(page, LIGHT);
  await choose(page, 'System');
  await expectColors(page, DARK);
  await page.emulateMedia({ colorScheme: 'light' });
  await expectColors(page, LIGHT);
  await choose(page, 'Dark');
  await expectColors(page, DARK);
}

test('the phone keeps the chosen theme over a restart and a sign-out', async ({ platform, phone }) => {
  const page = await phone(await addBorrower(platform, await addStaff(platform)), { path: '/profile' });
  await tryEachTheme(page);

  await page.addInitScript(() => {
    const seen = (window['headingColors'] = new Set());
    new MutationObserver(() => {
      for (const heading of document.querySelectorAll('h1')) seen.add(getComputedStyle(heading).color);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(await page.evaluate(() => [...window['headingColors']])).toEqual([DARK.text]);

  await press(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign out?' })).toHaveCSS('color', DARK.text);
  await press(page.getByRole('dialog'), 'Sign out');
  await expect(page).toHaveURL(/welcome/);
  await page.reload();
  await expectColors(page, DARK);
});

test('the back-office keeps the chosen theme over a sign-out and a reload', async ({
  platform,
  backoffice,
}) => {
  const page = await backoffice(await addStaff(platform));
  await tryEachTheme(page);

  await press(page, 'Sign out');
  await expect(page.getByTestId('identifier')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expectColors(page, DARK);
});
