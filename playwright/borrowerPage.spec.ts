import { rubles } from '@lepta/domain';
import type { Page } from '@playwright/test';
import { applyForLoan, publishApplication } from '../dev/driver/loans';
import { listPosition } from '../dev/driver/market';
import { addBorrower, register } from '../dev/driver/people';
import { payDue } from '../dev/driver/servicing';
import { arrangeAnalysis, DECLARED } from '../test/support/businesses';
import { arrangeInvesting } from '../test/support/investing';
import { arrangeIssuedLoan, passTo, positionIdOf } from '../test/support/servicing';
import { openTab } from './support/actions';
import { LISTENS } from './support/devices';
import { expect, test } from './support/test';

const openBorrower = (page: Page) => page.getByRole('button', { name: /^About the borrower/ }).click();

/** The collection of each document that the app asks for from now on. A query counts as `query`. */
function watchReads(page: Page) {
  const reads: string[] = [];
  page.on('request', (request) => {
    if (!request.url().match(LISTENS)) return;
    for (const json of new URLSearchParams(request.postData() ?? '').values())
      if (json.includes('addTarget')) reads.push(/\/documents\/(\w+)\//.exec(json)?.[1] ?? 'query');
  });
  return reads;
}

test('a borrower who is late on one loan is marked on the others, and its page says why', async ({
  platform,
  phone,
}) => {
  const { staff, investorWith } = await arrangeInvesting(platform);
  const [anna, seller] = [await investorWith(100), await investorWith(100)];
  const borrower = await addBorrower(platform, staff);
  const late = await arrangeIssuedLoan(platform, staff, [rubles(600_000)], { borrower });
  await passTo(platform, '2027-04-01');
  await payDue(platform, staff, late.id);
  await passTo(platform, '2027-04-29');
  const stakes = [anna, seller].map((holder) => [holder, rubles(10_000)] as const);
  const held = await arrangeIssuedLoan(platform, staff, stakes, { borrower, rating: 'A' });
  await listPosition(platform, seller, positionIdOf(held, seller), 100);
  const loanId = await applyForLoan(platform, borrower, { declared: DECLARED });
  await arrangeAnalysis(platform, loanId, borrower);
  await publishApplication(platform, staff, borrower, loanId, { rating: 'A', lastDay: '2027-05-20' });

  const page = await phone(anna, { path: '/loans' });
  await expect(page.getByTestId('loan-card')).toContainText('Repeat borrower');
  await passTo(platform, '2027-05-09');
  await expect(page.getByTestId('loan-card')).toContainText('Late on another loan');
  await page.getByTestId('loan-card').click();
  await expect(page.getByTestId('other-arrears')).toBeVisible();
  await expect(page.getByText('Low risk')).toBeHidden();

  const reads = watchReads(page);
  await openBorrower(page);
  await expect(page.getByTestId('track-record')).toContainText('In arrears now5 days');
  await expect(page.getByTestId('on-time')).toHaveText(/^On time: 1 of 2\s*50%$/);
  await expect(page.getByText(borrower.inn)).toBeVisible();
  await expect(page.getByText('Tatarstan')).toBeVisible();
  const turnover = page.getByTestId('turnover');
  await expect(turnover).toContainText('supplied by the borrower on 29 Apr 2027');
  await turnover.getByRole('radio', { name: 'Money out' }).click();
  await expect(turnover.getByRole('img', { name: /Jun: Money out 3\. Jul: Money out —/ })).toBeVisible();
  await expect(page.getByTestId('recorded-loan')).toHaveText([/500\s000/, /Active/, /5\sdays late/]);
  // No query, and no read for each loan: the cost does not grow with the record.
  const sharedByScreens = ['summaries', 'summaryArchives', 'wallets', 'calendar', 'platform'];
  expect(reads.filter((name) => !sharedByScreens.includes(name))).toEqual(['businesses']);

  await page.goBack();
  await page.goBack();
  await openTab(page, 'Market');
  await page.getByTestId('offer-card').filter({ hasText: 'Late on another loan' }).click();
  await openBorrower(page);
  await expect(page.getByTestId('worst-delay')).toContainText('5 days');

  const visitor = await phone(await register(platform, 'investor'), { path: `/loans/${loanId}` });
  await expect(visitor.getByTestId('other-arrears')).toBeVisible();
  await openBorrower(visitor);
  await expect(visitor.getByText('Opens after your identity check')).toBeVisible();

  const holder = await phone(seller, { path: `/positions/${positionIdOf(held, seller)}` });
  await expect(holder.getByTestId('other-arrears')).toBeVisible();
  await payDue(platform, staff, late.id);
  await expect(holder.getByTestId('other-arrears')).toBeHidden();
  await openBorrower(holder);
  await expect(holder.getByTestId('track-record')).toContainText('Paid on time50%');
  await holder.getByTestId('recorded-loan').filter({ hasText: 'Was 5 days late' }).click();
  await expect(holder).toHaveURL(new RegExp(`/loans/${late.id}$`));
});
