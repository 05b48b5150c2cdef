import { readFile } from 'node:fs/promises';
import type { BankDetails } from '@lepta/domain';
import { expect, type Locator, type Page } from '@playwright/test';
import { bankDetails } from '../../dev/driver/fictional';

export const press = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true }).click();

/** Two presses with no render between them. */
export const doubleTap = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true, disabled: false }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const openDesk = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('link', { name }).click();

export async function fill(within: Page | Locator, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) await within.getByRole('textbox', { name }).fill(text);
}

/** Opens a button's dialog, fills it in and confirms it. */
export async function carryOut(
  page: Page,
  button: string,
  fields: Record<string, string> = {},
  confirm = button,
) {
  await press(page, button);
  await fill(page.getByRole('dialog'), fields);
  await press(page.getByRole('dialog'), confirm);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function dismissOutdated(desk: Page, confirm: string) {
  const dialog = desk.getByRole('dialog');
  await expect(dialog).toContainText('The record changed while this dialog was open');
  await expect(dialog.getByRole('button', { name: confirm })).toBeDisabled();
  await press(dialog, 'Cancel');
}

/** The cells that follow a row's heading. */
export const cellsOf = (within: Page | Locator, name: string) =>
  within.getByRole('row', { name }).getByRole('cell');

/** The file that an action saves. */
export async function savedBy(page: Page, action: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** The lines of the CSV that the page's table gives. */
export const exportCsv = async (page: Page) =>
  (await savedBy(page, () => press(page, 'Export CSV'))).bytes.toString().split('\r\n');

export async function consentAndSend(page: Page) {
  await page.getByRole('checkbox', { name: /personal data/ }).check();
  await page.getByRole('checkbox', { name: /rules/ }).check();
  await press(page, 'Send for review');
}

const FINANCIALS = {
  'Years in business': '6',
  'Annual revenue': '48 000 000',
  'Annual profit': '5 200 000',
  'Current debt': '0',
};

/** Takes an application whose first step is filled in through the other two. */
export async function finishApplication(app: Page) {
  await press(app, 'Continue');
  await app.getByRole('button', { name: 'Industry' }).click();
  await app.getByRole('radio', { name: 'Manufacturing' }).click();
  await fill(app, FINANCIALS);
  await press(app, 'Continue');
  await press(app, 'Send the application');
}

export async function offerTerms(desk: Page, rating: string, fields: Record<string, string>) {
  await desk.getByRole('radio', { name: rating, exact: true }).click();
  await fill(desk, { ...FINANCIALS, ...fields });
  await press(desk, 'Offer the terms');
}

export const accountFields = ({ bik, account, bankName, corrAccount }: BankDetails) => ({
  BIK: bik,
  'Account number': account,
  'Bank name': bankName,
  'Correspondent account': corrAccount,
});

export const payment = (number: number, Amount: string) => ({
  'Payment number': String(number),
  'Payer’s account': bankDetails('company').account,
  Amount,
});

export async function confirmDeposit(desk: Page, search: string, name: string, amount: string) {
  await press(desk, 'Confirm a deposit');
  await desk.getByLabel('Investor').fill(search);
  await desk.getByRole('button', { name }).click();
  await fill(desk, payment(17, amount));
  await press(desk, 'Credit');
}
