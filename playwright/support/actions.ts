import { readFile } from 'node:fs/promises';
import type { BankDetails } from '@lepta/domain';
import { expect, type Locator, type Page } from '@playwright/test';
import { bankDetails } from '../../dev/driver/fictional';

export const press = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true }).click();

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

/** The lines of the CSV that the page's table gives. */
export async function exportCsv(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  return (await readFile(await download.path(), 'utf8')).split('\r\n');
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
