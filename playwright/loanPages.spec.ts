import { addDays, rubles } from '@lepta/domain';
import type { Locator, Page } from '@playwright/test';
import { addBorrower, addStaff } from '../dev/driver/people';
import { offerRestructuring, payDue, payOff, readIssuedLoan } from '../dev/driver/servicing';
import { arrangeInvesting } from '../test/support/investing';
import { arrangeLoan } from '../test/support/loans';
import { arrangeIssuedLoan, passTo } from '../test/support/servicing';
import { press } from './support/actions';
import { expect, test } from './support/test';

test('a loan’s page leads with what has become of it', async ({ platform, phone }) => {
  const { staff, investorWith } = await arrangeInvesting(platform);
  const [anna, borrower] = [await investorWith(100), await addBorrower(platform, staff)];
  const { id: loanId } = await arrangeIssuedLoan(platform, staff, [[anna, rubles(10_000)]], {
    borrower,
    rating: 'A',
  });
  const page = await phone(anna, { path: `/loans/${loanId}` });
  const headline = page.getByTestId('loan-status');
  await expect(headline).toContainText('Active24%');
  await expect(page.getByText('Low risk')).toBeVisible();
  await expect(page.getByTestId('rating-badge')).toBeVisible();

  await passTo(platform, '2027-03-16');
  await offerRestructuring(
    platform,
    { staff, colleague: await addStaff(platform) },
    { loanId, months: 24, holidayMonths: 0 },
  );
  await platform.confirm(borrower, 'acceptRestructuring', { loanId });
  await expect(headline).toContainText('RestructuredThe borrower was given a new schedule');

  await passTo(platform, addDays((await readIssuedLoan(platform, loanId)).servicing.payBy!, 5));
  await expect(headline).toContainText('OverdueA payment is 5 days late');
  await expect(headline).not.toContainText('%');
  await expect(page.getByText('Low risk')).toBeHidden();
  await expect(page.getByTestId('rating-badge')).toBeHidden();
  await expect(page.getByText('24% a year, for 12 months')).toBeVisible();

  await platform.call(staff, 'postDefault', { loanId, reason: 'Банкротство' });
  await expect(headline).toContainText(/DefaultDeclared on .* may not come back/);

  await platform.passDays(1);
  await payOff(platform, staff, loanId);
  await expect(headline).toContainText('RepaidThe debt was repaid on');
  await expect(page.getByText('you can lose the whole amount')).toBeHidden();
});

test('a day’s second repayment is unread, though its first was read', async ({ platform, phone }) => {
  const { staff, investorWith } = await arrangeInvesting(platform);
  const anna = await investorWith(100);
  const lend = () => arrangeIssuedLoan(platform, staff, [[anna, rubles(10_000)]]);
  const [first, second] = [await lend(), await lend()];
  await passTo(platform, '2027-04-01');
  await payDue(platform, staff, first.id);
  const page = await phone(anna, { path: '/notifications' });
  const unread = page.getByRole('img', { name: 'Unread' });
  await expect(page.getByRole('button').filter({ has: unread }).first()).toContainText('919.10 ₽');
  await press(page, 'Mark all as read');
  await expect(unread).toHaveCount(0);
  await expect
    .poll(() => platform.store.get('preferences', anna.id))
    .toMatchObject({ repaymentsReadSum: 919_10 });

  await payDue(platform, staff, second.id);

  await expect(page.getByRole('button').filter({ has: unread })).toContainText('1 838.20 ₽');
});

const doubleText = (page: Page) =>
  page.locator('[dir=auto]').evaluateAll((texts) => {
    for (const text of texts) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      Object.assign(text.style, { fontSize: `calc(2 * ${fontSize})`, lineHeight: `calc(2 * ${lineHeight})` });
    }
  });

/** Whether all of a text is drawn on one line, inside its parent. */
const isWhole = (text: Locator) =>
  text.evaluate((element) => {
    const letters = new Range();
    letters.selectNodeContents(element);
    const [line, ...more] = letters.getClientRects();
    return more.length === 0 && line!.right <= element.parentElement!.getBoundingClientRect().right + 1;
  });

test('a small phone keeps a long name, the progress and enlarged figures in view', async ({
  platform,
  phone,
}) => {
  const viewport = { width: 320, height: 568 };
  const name = 'Общество с ограниченной ответственностью «Северное сияние»';
  const { staff, investorWith } = await arrangeInvesting(platform);
  const page = await phone(await investorWith(1_234_567.89), { path: '/loans', viewport });
  await expect(page.getByText('No open loans right now')).toBeVisible();

  const borrower = await addBorrower(platform, staff, { company: { name } });
  await arrangeLoan(platform, staff, borrower, {
    amount: rubles(29_999_999),
    purpose: 'Закупка оборудования для нового цеха. '.repeat(13),
  });
  await page.getByText('ООО «Северное сияние»').click();
  await expect(page.getByRole('heading', { name: 'ООО «Северное сияние»' })).toBeVisible();
  await expect(page.getByText(name)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Funding progress' })).toBeInViewport();
  const own = await phone(borrower, { viewport });
  await expect(own.getByTestId('funding').getByRole('progressbar')).toBeInViewport();

  await page.goto('/home');
  for (const figure of [
    page.getByTestId('wallet-available').getByText('1 234 567.89 ₽'),
    own.getByTestId('my-loan').getByText('29 999 999 ₽'),
  ]) {
    await expect(figure).toBeVisible();
    await doubleText(figure.page());
    await expect.poll(() => isWhole(figure)).toBe(true);
  }
});
