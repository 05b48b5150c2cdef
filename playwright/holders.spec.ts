import { BUILT_IN_CALENDAR, calendarYear, rubles } from '@lepta/domain';
import { callSeconded } from '../dev/driver/approvals';
import { buyOffer, listPosition } from '../dev/driver/market';
import { deposit, repay } from '../dev/driver/money';
import { addBorrower, addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import type { Platform } from '../dev/driver/platform';
import { offerRestructuring, payDue, prepay, readLoanState } from '../dev/driver/servicing';
import { arrangeIssuedLoan, passTo, positionIdOf } from '../test/support/servicing';
import { press, savedBy } from './support/actions';
import { expect, test } from './support/test';

/** 10,000 ₽ at 24% for a year from 1 March, all one investor's. An installment is 945.60 ₽. */
async function lend(platform: Platform) {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const [investor, borrower] = [await addInvestor(platform, staff), await addBorrower(platform, staff)];
  const loan = await arrangeIssuedLoan(platform, staff, [[investor, rubles(10_000)]], { borrower });
  return { staff, investor, borrower, loanId: loan.id, positionId: positionIdOf(loan, investor) };
}

test('an installment is expected through its pay-by day, then overdue, and its late charge is income', async ({
  platform,
  phone,
}) => {
  const { staff, investor, loanId, positionId } = await lend(platform);
  const { off, working } = calendarYear(BUILT_IN_CALENDAR, 2027);
  await platform.call(staff, 'saveCalendarYear', { year: 2027, off: [...off, '04-01', '04-02'], working });
  await platform.backend.finishJobs();
  await passTo(platform, '2027-04-05');

  const page = await phone(investor);
  await expect(page.getByTestId('upcoming')).toContainText('A day off: expected by 5 Apr 2027');
  await expect(page.getByTestId('overdue')).toBeHidden();
  await page.goto(`/positions/${positionId}`);
  await expect(page.getByTestId('receipt-scheduled').first()).toContainText('expected by 5 Apr 2027');
  await expect(page.getByTestId('receipt-late')).toBeHidden();

  await passTo(platform, '2027-04-15');
  await page.goto('/portfolio');
  await expect(page.getByTestId('payments-card')).toContainText('Overdue945.60 ₽Expected2 836.80 ₽');

  // Ten days at 0.1%.
  await repay(platform, staff, loanId, 945_60 + 9_46);
  await expect(page.getByTestId('result-card')).toContainText('Interest+203.84 ₽Late charges+9.46 ₽');
  await expect(page.getByTestId('payments-card')).not.toContainText('Overdue');
  await page.goto('/history');
  const { bytes } = await savedBy(page, () => press(page, 'Export as CSV'));
  expect(bytes.toString()).toMatch(/;Late charge;[^;]+;9,46;/);
  await page.getByTestId('history-row').filter({ hasText: 'Repayments' }).click();
  await page.getByRole('button', { name: /^Late charge.*9\.46/ }).click();
  await expect(page.getByTestId('receipt-received')).toContainText('Late charge 9.46 ₽');
  await expect(page.getByTestId('result-card')).toContainText('Late charges+9.46 ₽Before tax+213.30 ₽');
});

test('a default shows its reason, what was recovered and what is left, and the end of collection', async ({
  platform,
  phone,
}) => {
  const { staff, investor, loanId, positionId } = await lend(platform);
  await passTo(platform, '2027-04-05');
  await platform.call(staff, 'postDefault', { loanId, reason: 'Банкротство' });
  await passTo(platform, '2027-04-06');
  await repay(platform, staff, loanId, rubles(6_000));

  const page = await phone(investor, { path: `/positions/${positionId}` });
  await expect(page.getByTestId('recovery')).toContainText(
    'Principal at default10 000 ₽Recovered6 000 ₽Left to recover4 000 ₽',
  );
  await expect(page.getByText('Банкротство')).toBeVisible();
  await expect(page.getByText('The debt stands')).toBeVisible();
  await expect(page.getByTestId(/^receipt-/)).toHaveText([/\+6\s000\s₽/]);

  await platform.call(staff, 'endCollection', { loanId });
  await expect(page.getByTestId('collection-ended')).toContainText('Collection ended on 6 Apr 2027');
  await expect(page.getByTestId('recovery')).toContainText('Not recovered4 000 ₽');
  await expect(page.getByText('The debt stands')).toBeHidden();
  await page.goto('/notifications');
  await page.getByRole('button', { name: /Collection has ended/ }).click();
  await expect(page.getByTestId('my-positions')).toContainText('4 000 ₽');
  await expect(page.getByText('Collection ended on 6 Apr 2027')).toBeVisible();
  await expect(page.getByText('Банкротство')).toBeHidden();
});

test('once collection has ended, a position promises no news', async ({ platform, phone }) => {
  const { staff, investor, loanId, positionId } = await lend(platform);
  await passTo(platform, '2027-07-01');
  const page = await phone(investor, { path: `/positions/${positionId}` });
  await expect(page.getByText('No news yet')).toBeVisible();
  await platform.call(staff, 'endCollection', { loanId });
  await expect(page.getByTestId('collection-ended')).toBeVisible();
  await expect(page.getByText('No news yet')).toBeHidden();
});

test('a prepayment changes the forecast and withdraws the offer, and a sale ends the investment', async ({
  platform,
  phone,
}) => {
  const { staff, investor, borrower, loanId, positionId } = await lend(platform);
  await listPosition(platform, investor, positionId, 101);
  await passTo(platform, '2027-03-16');
  const page = await phone(investor, { path: `/positions/${positionId}` });
  await expect(page.getByTestId('installments-left')).toContainText('12');

  // Fifteen days' interest is 98.63 ₽.
  await prepay(platform, { staff, borrower }, { loanId, amount: 5_098_63, reduce: 'term' });
  await expect(page.getByTestId('position-value')).toContainText('5 000 ₽');
  await expect(page.getByTestId('installments-left')).toContainText('6');
  await expect(page.getByTestId('effective-rate').last()).toContainText(/26\.[89]%/);
  await expect(page.getByText('The schedule changed on 16 Mar 2027')).toBeVisible();
  await expect(page.getByText('Restructured')).toBeHidden();

  await page.goto('/my-offers');
  await page.getByRole('radio', { name: 'Withdrawn' }).click();
  await expect(page.getByText('Withdrawn on 16 Mar 2027: the schedule changed')).toBeVisible();
  await page.goto('/notifications');
  await page.getByRole('button', { name: /The schedule has changed/ }).click();
  await expect(page.getByTestId('my-positions')).toContainText(/Your investment.*5\s000\s₽/);

  const buyer = await addInvestor(platform, staff);
  await deposit(platform, staff, buyer, rubles(6_000));
  await platform.backend.finishJobs();
  await buyOffer(platform, buyer, await listPosition(platform, investor, positionId, 100));
  await expect(page.getByTestId('my-positions')).toContainText(/You sold your share.*10\s098\.63\s₽/);
  await expect(page.getByText('Your investment')).toBeHidden();
});

test('a restructured loan is marked wherever it shows, and trades on its new schedule', async ({
  platform,
  phone,
  enterCode,
}) => {
  const { staff, investor, borrower, loanId, positionId } = await lend(platform);
  await passTo(platform, '2027-03-16');
  const colleague = await addStaff(platform);
  await offerRestructuring(platform, { staff, colleague }, { loanId, months: 24, holidayMonths: 3 });
  await platform.confirm(borrower, 'acceptRestructuring', { loanId });
  await platform.backend.finishJobs();
  await platform.sweep('recomputeStats');
  await listPosition(platform, investor, positionId, 105);
  const buyer = await addInvestor(platform, staff);
  await deposit(platform, staff, buyer, rubles(11_000));

  const page = await phone(buyer);
  const mark = page.getByText('Restructured', { exact: true }).filter({ visible: true });
  await expect(page.getByTestId('stats-card')).toContainText(/1 loan for .* was restructured/);
  await page.goto('/market');
  await expect(page.getByTestId('offer-card')).toContainText(/24 mo left.*Restructured/);
  await page.getByTestId('offer-card').click();
  // March's interest, with the 98.63 ₽ that the restructuring carried.
  await expect(page.getByRole('dialog')).toContainText('Payment on 1 Apr 2027203.84 ₽');
  await press(page, 'Buy for 10 598.63 ₽');
  await expect(page.getByRole('heading', { name: 'Purchase', exact: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText(/Restructured.*you lose up to 500\s₽/);
  await enterCode(page);
  await press(page, 'Done');

  await expect(page.getByText('the loan was restructured, at the same rate')).toBeVisible();
  await expect(mark).toBeVisible();
  await press(page, 'More about the loan');
  await expect(page.getByTestId('my-positions')).toContainText('Your investment');
  await expect(mark).toBeVisible();
  await page.goto('/portfolio');
  await page.getByTestId('group-active').click();
  await expect(page.getByTestId('holding-row')).toContainText('Restructured');
});

test('a position that a reversed payoff paid ahead says so, and has nothing to sell', async ({
  platform,
  phone,
}) => {
  const { staff, investor, loanId, positionId } = await lend(platform);
  await passTo(platform, '2027-04-01');
  const paymentId = await repay(platform, staff, loanId, (await readLoanState(platform, loanId)).payoff);
  await platform.backend.finishJobs();
  await callSeconded(platform, staff, 'reversePayment', { paymentId, cause: 'Ошибка в сумме' });
  await payDue(platform, staff, loanId);

  const page = await phone(investor, { path: `/positions/${positionId}` });
  await expect(page.getByTestId('paid-ahead')).toBeVisible();
  await expect(page.getByTestId('position-value')).toContainText(/\D0\s₽/);
  await expect(page.getByTestId('receipt-received')).toContainText('+10 177.34 ₽');
  await expect(page.getByTestId('receipt-received')).toContainText('Tax withheld 26.50 ₽');
  await expect(page.getByTestId('receipt-scheduled').first()).toContainText(/1\sMay.*Principal 0\s₽/);
  await expect(page.getByRole('button', { name: 'Sell' })).toBeHidden();
});

test('a borrower’s notifications say what each payment did, and open the schedule', async ({
  platform,
  phone,
}) => {
  const { staff, borrower, loanId } = await lend(platform);
  await passTo(platform, '2027-04-01');
  await repay(platform, staff, loanId, rubles(900));
  await repay(platform, staff, loanId, rubles(9_400));

  const page = await phone(borrower, { path: '/notifications' });
  const short = page.getByRole('button', { name: /fell short/ });
  await expect(short).toContainText('Waiting on the account: 900 ₽Still to pay: 45.60 ₽');
  await expect(page.getByRole('button', { name: /Debt paid/ })).toContainText(
    'Debt paid: 9 303.84 ₽Coming back to you: 96.16 ₽',
  );
  await expect(page.getByRole('button', { name: /Loan repaid/ })).toBeVisible();
  await short.click();
  await expect(page).toHaveURL(new RegExp(`/schedule\\?loanId=${loanId}`));
});
