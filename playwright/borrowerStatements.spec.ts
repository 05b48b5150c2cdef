import { addDays, BORROWER_STATEMENT_LIMITS, firstDayAskedFor, wholeMonths } from '@lepta/domain';
import type { Page } from '@playwright/test';
import { businessStatement } from '../dev/driver/businessStatement';
import { companyInn } from '../dev/driver/fictional';
import { applyForLoan, offerTerms } from '../dev/driver/loans';
import { addBorrower, addStaff } from '../dev/driver/people';
import { fill, press } from './support/actions';
import { expect, test } from './support/test';

const DECLARED = {
  industry: 'retail',
  region: '16',
  yearsInBusiness: 6,
  annualRevenue: 3_600_000_000,
  annualProfit: 0,
  debt: 0,
};

async function pick(app: Page, button: string, files: Record<string, Buffer>) {
  const [chooser] = await Promise.all([app.waitForEvent('filechooser'), press(app, button)]);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'text/plain' })),
  );
}

test('a borrower adds statements to the form and under review, is told of wrong files, and removes one', async ({
  platform,
  phone,
}) => {
  const { store, today } = platform;
  const staff = await addStaff(platform);
  const borrower = await addBorrower(platform, staff);
  const company = await store.need('companies', borrower.id);
  const year = { from: firstDayAskedFor(today), to: today };
  // The form opens with the last application's answers.
  await platform.call(borrower, 'withdrawApplication', {
    loanId: await applyForLoan(platform, borrower, { declared: DECLARED }),
  });
  const app = await phone(borrower);
  const card = app.getByTestId('bank-statements');
  await press(app, 'New application');
  await fill(app, { 'Loan amount': '600 000', Purpose: 'A second oven' });
  await press(app, 'Continue');
  await expect(app.getByRole('button', { name: 'Region' })).toBeVisible();
  await press(app, 'Continue');
  await expect(card).toContainText('1C format');

  await pick(app, 'Add statements', {
    'scan.pdf': Buffer.from('%PDF-1.7'),
    'partner.txt': businessStatement({ ...company, inn: companyInn() }, year),
    'kl_to_1c.txt': businessStatement(company, { from: addDays(year.from, 105), to: today }),
  });
  await expect(card).toContainText('Whole months: 8 of 12');
  await expect(card.getByRole('img', { name: 'in part' })).toHaveCount(1);
  await expect(card.getByRole('alert')).toHaveText([
    /scan\.pdf.*Export the statement “for 1C”/,
    /partner\.txt.*another business/,
  ]);

  // The application is sent while these are on their way.
  let arrive;
  const held = new Promise((resolve) => (arrive = resolve));
  await app.route('**/addBorrowerStatement', (route) => held.then(() => route.fallback()));
  await pick(app, 'Add more', {
    'year.txt': businessStatement(company, year),
    'huge.txt': Buffer.alloc(BORROWER_STATEMENT_LIMITS.bytes + 1),
  });
  await press(app, 'Send the application');
  await expect(app.getByTestId('my-loan')).toContainText('In review');
  await expect(card).toContainText('Sending and reading');
  arrive();
  await expect(card).toContainText('Whole months: 12 of 12');
  await expect(card.getByRole('alert')).toHaveText([/huge\.txt.*15 MB/]);

  await card.getByRole('button', { name: 'Remove the statement year.txt' }).click();
  await press(app.getByRole('dialog'), 'Remove');
  await expect(card).toContainText('Whole months: 8 of 12');
  const [loan] = await store.list(
    store.collection('loans').where('borrowerId', '==', borrower.id).where('status', '==', 'review'),
  );
  expect(wholeMonths(await store.need('statementAnalyses', loan.id))).toHaveLength(8);

  await offerTerms(platform, staff, loan.id);
  await expect(card.getByRole('button', { name: 'Remove' })).toBeHidden();
});
