import { rubles } from '@lepta/domain';
import type { Page } from '@playwright/test';
import {
  bankDetails,
  companyInn,
  fictionalPassport,
  fictionalPhone,
  ogrn,
  personInn,
} from '../dev/driver/fictional';
import { addBorrower, addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import type { Platform } from '../dev/driver/platform';
import { arrangeFundedLoan } from '../test/support/servicing';
import {
  accountFields,
  carryOut,
  confirmDeposit,
  consentAndSend,
  fill,
  finishApplication,
  offerTerms,
  openDesk,
  openTab,
  payment,
  press,
} from './support/actions';
import { settleByHand } from './support/payouts';
import { expect, test } from './support/test';

async function chooseRole(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
  await press(page, 'Continue');
}

async function sendIdentityCheck(page: Page, fields: Record<string, string>) {
  await fill(page, {
    ...fields,
    'Date of birth': '12.04.1988',
    Passport: fictionalPassport(),
    Phone: fictionalPhone(),
  });
  await page.getByRole('textbox', { name: 'INN', exact: true }).fill(personInn());
  await consentAndSend(page);
}

test('a new investor lends to a new borrower', async ({ platform, phone, backoffice, confirmByCode }) => {
  const admin = await addStaff(platform);
  await setUpOperator(platform, admin);
  const desk = await backoffice(admin);
  const borrower = await phone('bakery@lepta.test');
  const investor = await phone('anna@lepta.test');

  async function approve(client: Page) {
    await openDesk(desk, 'Identity checks');
    await carryOut(desk, 'Approve');
    await expect(client.getByText('Identity check approved')).toBeVisible();
    await press(client, 'Back');
  }

  await test.step('the borrower registers and applies', async () => {
    await chooseRole(borrower, 'Borrower');
    await press(borrower, 'Start the identity check');
    await sendIdentityCheck(borrower, {
      'Company name': 'ООО «Тёплый хлеб»',
      'Company INN': companyInn(),
      OGRN: ogrn(),
      'Requested loan amount': '500 000',
      'Full name': 'Образцов Денис Викторович',
    });
    await approve(borrower);
    await press(borrower, 'Apply for a loan');
    await fill(borrower, { 'Term, months': '12', Purpose: 'A second oven' });
    await finishApplication(borrower);
  });

  await test.step('staff set terms and, once the borrower accepts, publish', async () => {
    await openDesk(desk, 'Applications');
    await offerTerms(desk, 'BBB', { 'Yearly rate': '24' });
    await press(borrower, 'See the terms');
    await fill(borrower, accountFields(bankDetails('company')));
    await confirmByCode(borrower, 'Accept the terms');
    await carryOut(desk, 'Publish');
  });

  await test.step('the investor registers and has a transfer confirmed', async () => {
    await chooseRole(investor, 'Investor');
    await investor.getByTestId('next-step').getByRole('button').click();
    await sendIdentityCheck(investor, { 'Full name': 'Примерова Анна Сергеевна' });
    await approve(investor);
    await press(investor, 'Deposit');
    const reference = await investor.getByText(/^KM-\d{4}-\d{4}$/).innerText();
    await press(investor, 'Back');

    await openDesk(desk, 'Payments');
    await confirmDeposit(desk, reference, 'Примерова Анна', '25 000');
    await expect(investor.getByTestId('wallet-available')).toContainText('25 000 ₽');
  });

  await test.step('the investment shows live on both phones', async () => {
    await openTab(investor, 'Loans');
    await investor.getByTestId('loan-card').click();
    await fill(investor, { Amount: '10 000' });
    await press(investor, 'Invest');
    await confirmByCode(investor, 'No, only here');
    await expect(investor.getByTestId('funding-progress').last()).toContainText('2%');
    await expect(borrower.getByTestId('funding')).toContainText('490 000 ₽');

    await press(investor, 'Back');
    await openTab(investor, 'Home');
    await expect(investor.getByTestId('wallet-available')).toContainText('15 000 ₽');
    await expect(investor.getByTestId('wallet-reserved')).toContainText('10 000 ₽');
  });
});

/** 500,000 ₽ at 24% for three months, interest monthly. The investor has put in a fiftieth. */
async function fundedLoan(platform: Platform) {
  const admin = await addStaff(platform);
  await setUpOperator(platform, admin);
  const [anna, bakery] = [await addInvestor(platform, admin), await addBorrower(platform, admin)];
  const { id } = await arrangeFundedLoan(platform, admin, [[anna, rubles(10_000)], rubles(490_000)], {
    borrower: bakery,
    termMonths: 3,
    scheduleType: 'bullet',
  });
  return { admin, anna, bakery, path: `/loans/${id}` };
}

async function issue(platform: Platform, desk: Page, investor: Page) {
  await carryOut(desk, 'Order the payout');
  await settleByHand(desk, platform);
  await expect(investor.getByTestId('portfolio-value')).toContainText('10 000 ₽');
}

const post = (desk: Page, button: string, date: string, amount: string) =>
  carryOut(desk, button, { 'Bank date': date, ...payment(1, amount) }, 'Credit');

test('a loan is issued, misses a payment and is repaid, and the investor withdraws', async ({
  platform,
  phone,
  backoffice,
  enterCode,
  confirmByCode,
}) => {
  const { admin, anna, bakery, path } = await fundedLoan(platform);
  const [desk, investor, borrower] = [
    await backoffice(admin, { path }),
    await phone(anna),
    await phone(bakery),
  ];
  const available = investor.getByTestId('wallet-available');
  await issue(platform, desk, investor);

  // 500,000 × 24% × 31/365, due on 1 April, with four days' late charge.
  await openTab(borrower, 'Schedule');
  await platform.passDays(35);
  await expect(borrower.getByTestId('dues')).toContainText(/Overdue.*10\s232.55\s₽/);
  await openTab(investor, 'Portfolio');
  await expect(investor.getByTestId('group-overdue')).toContainText('10 000 ₽');

  await post(desk, 'Post a repayment', '05.04.2027', '10 191,78');
  await expect(borrower.getByTestId('dues')).toContainText(/Next payment.*9\s863.01\s₽/);
  await expect(investor.getByTestId('group-active')).toContainText('10 000 ₽');
  await openTab(investor, 'Home');
  // Interest adds up to 203.83 ₽, 401.09 ₽ and 604.92 ₽, and its tax to 26 ₽, 52 ₽ and 79 ₽.
  await expect(available).toContainText('177.83 ₽');

  await platform.passDays(26);
  await post(desk, 'Post a repayment', '01.05.2027', '9 863,01');
  await expect(available).toContainText('349.09 ₽');
  await platform.passDays(31);
  await post(desk, 'Post a repayment', '01.06.2027', '510 191,78');
  await expect(borrower.getByTestId('dues')).toContainText('Loan repaid');
  await expect(available).toContainText('10 525.92 ₽');

  await press(investor, 'Withdraw');
  await press(investor, 'Add a bank account');
  await fill(investor, accountFields(bankDetails()));
  await confirmByCode(investor, 'Save');
  await press(investor, 'Withdraw all');
  await press(investor, 'Withdraw');
  await enterCode(investor);
  await expect(investor.getByTestId('money-done')).toContainText('10 525.92 ₽');
  await press(investor, 'Done');
  await openDesk(desk, 'Payouts');
  await settleByHand(desk, platform);
  await expect(desk.getByText('No payouts are waiting')).toBeVisible();
  await expect(available).toHaveText(/^\D*0\s₽/);
});

test('an unpaid loan defaults, and the statistics follow it and its recovery', async ({
  platform,
  phone,
  backoffice,
}) => {
  const { admin, anna, path } = await fundedLoan(platform);
  const [desk, investor, visitor] = [await backoffice(admin, { path }), await phone(anna), await phone(null)];
  const defaultRate = visitor.getByTestId('stats-default-rate');
  await issue(platform, desk, investor);
  await openTab(investor, 'Portfolio');

  await platform.passDays(31 + 89);
  await expect(investor.getByTestId('group-overdue')).toContainText('10 000 ₽');
  await expect(defaultRate).toHaveText('0%');

  await platform.passDays(1);
  await expect(desk.getByText('In default since 30 Jun')).toBeVisible();
  await expect(investor.getByTestId('group-default')).toContainText('1 position');
  await expect(defaultRate).toHaveText('100%');

  await post(desk, 'Post a recovery', '30.06.2027', '200 000');
  await openTab(investor, 'Home');
  await expect(investor.getByTestId('wallet-available')).toContainText('4 000 ₽');
  await platform.passDays(1);
  await expect(defaultRate).toHaveText('60%');
});
