import { rubles } from '@lepta/domain';
import { publishLoan } from '../dev/driver/loans';
import { addBorrower, addInvestor, addStaff } from '../dev/driver/people';
import { arrangeIssuedLoan, passTo } from '../test/support/servicing';
import { press } from './support/actions';
import { expect, test } from './support/test';

test('no default rate stands without its overdue share and warning, on any screen', async ({
  platform,
  phone,
}) => {
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  await platform.sweep('recomputeStats');
  const visitor = await phone(null, { path: '/statistics' });
  await expect(visitor.getByTestId('rating-figure')).toHaveText(Array(5).fill(/—$/));
  await press(visitor, 'Back');

  await arrangeIssuedLoan(platform, staff, [rubles(500_000)], { rating: 'BB' });
  await passTo(platform, '2028-11-10');
  await arrangeIssuedLoan(platform, staff, [[investor, rubles(500_000)]], { rating: 'BB' });
  await passTo(platform, '2028-12-25');
  await arrangeIssuedLoan(platform, staff, [rubles(1_500_000)], { rating: 'B' });
  await passTo(platform, '2029-01-08');

  const warning = 'The loans of 2028 are still young: the default rate may grow.';
  await expect(visitor.getByTestId('stats-card')).toContainText(warning);
  await expect(visitor.getByRole('radio', { name: '2027' })).toBeChecked();
  await visitor.getByRole('radio', { name: '2028' }).click();
  await expect(visitor.getByTestId('stats-default-rate')).toHaveText('0%');
  await expect(visitor.getByTestId('stats-overdue')).toHaveText('overdue 25%');

  await press(visitor, 'All statistics');
  const shares = visitor.getByTestId('cohort-shares');
  await shares.getByRole('radio', { name: '2028' }).click();
  await expect(shares.getByTestId('cohort-share')).toHaveText([
    /^Repaid0%/,
    /^Current75%1 loan/,
    /^Restructured0%/,
    /^Overdue25%1 loan/,
    /^In default0%/,
  ]);
  await expect(shares).toContainText(warning);
  await visitor.getByRole('radio', { name: '6', exact: true }).click();
  await expect(visitor.getByTestId('cohort-at-age')).toHaveText([
    /^2027100%1 of 1 loan/,
    /^2028—no loans are that old\soverdue now 25%/,
  ]);

  const open = await publishLoan(platform, staff, await addBorrower(platform, staff), { rating: 'BBB' });
  const app = await phone(investor, { path: `/loans/${open.id}` });
  const record = app.getByTestId('rating-record');
  await expect(record.getByTestId('rating-figure')).toHaveText([
    'Average rate24%across 3 loans',
    'Defaulted20%1 of 3 loans',
    'Overdue20%1 of 3 loans',
    'Recovered after default0%across 1 loan',
    'Left after losses−100%across 1 loan at 24%',
  ]);
  await expect(record).toContainText('These loans are still young');

  await press(app, 'Back');
  await app.getByRole('tab', { name: 'Portfolio' }).click();
  await expect(
    app.getByRole('img', { name: 'My portfolio. 2028: In default 0%, Overdue 100%' }),
  ).toBeVisible();
  await expect(app.getByRole('img', { name: 'Platform. 2028: In default 0%, Overdue 25%' })).toBeVisible();
  await expect(app.getByTestId('defaults-card')).toContainText(warning);
});
