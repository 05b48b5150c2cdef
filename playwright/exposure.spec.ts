import { rubles } from '@lepta/domain';
import { invest } from '../dev/driver/investing';
import { listPosition } from '../dev/driver/market';
import { addBorrower } from '../dev/driver/people';
import { arrangeInvesting } from '../test/support/investing';
import { arrangeLoan } from '../test/support/loans';
import { arrangeIssuedLoan, positionIdOf } from '../test/support/servicing';
import { LISTENS } from './support/devices';
import { expect, test } from './support/test';

test('an investor sees an exposure, caps it, and blocks and unblocks its borrower', async ({
  platform,
  phone,
  confirmByCode,
}) => {
  const { staff, investorWith } = await arrangeInvesting(platform);
  const [anna, seller] = [await investorWith(20_000), await investorWith(100)];
  const borrower = await addBorrower(platform, staff, { company: { name: 'ООО «Северная мельница»' } });
  const issued = await arrangeIssuedLoan(
    platform,
    staff,
    [
      [anna, rubles(2_500)],
      [seller, rubles(1_000)],
    ],
    { borrower },
  );
  await arrangeIssuedLoan(platform, staff, [[anna, rubles(1_000)]]);
  await listPosition(platform, seller, positionIdOf(issued, seller), 100);
  await invest(platform, anna, (await arrangeLoan(platform, staff, borrower)).id, rubles(500));
  const open = await arrangeLoan(platform, staff, borrower);

  const page = await phone(anna, { path: '/auto-invest' });
  const [preview, cap] = [page.getByTestId('auto-preview'), page.getByLabel('Maximum per borrower')];
  await page.getByLabel('Maximum share per macro rating').fill('100');
  await page.getByLabel('Amount per loan').fill('1 000');
  await cap.fill('4 000');
  await expect(preview).toContainText('1 purchase for 1 000 ₽');
  await cap.clear();
  await expect(page.getByText('Left empty, it is 2 000 ₽')).toBeVisible();
  await expect(preview).toContainText('It would pass your maximum per borrower');
  await confirmByCode(page, 'Save and switch on');

  await page.goto('/portfolio');
  const largest = page.getByTestId('largest-exposures').getByRole('button');
  await expect(largest).toHaveText([/Северная мельница.*75%.*3\s000/, /25%.*1\s000/]);
  await test.step('they keep their names after a restart with no connection', async () => {
    await page.waitForFunction(() =>
      /"positions".*"businessId","=="/.test(Object.values(localStorage).join()),
    );
    await page.route(LISTENS, () => {});
    await page.reload();
    await expect(largest.first()).toContainText('Северная мельница');
    await page.unroute(LISTENS);
    await page.reload();
  });
  await largest.first().click();
  await expect(page.getByTestId('exposure')).toContainText(/2\s500\s₽Reserved500\s₽Total3\s000\s₽/);
  await page.getByRole('switch', { name: 'Block this borrower' }).click();
  await expect(page.getByRole('switch', { name: 'Block this borrower' })).toBeChecked();

  await page.goto(`/loans/${open.id}`);
  await expect(page.getByTestId('loan-verdict')).toContainText('You have blocked its borrower');
  await expect(page.getByTestId('block-reminder')).toBeVisible();
  await page.goto('/market');
  await page.getByRole('button', { name: /Северная мельница/ }).click();
  await expect(page.getByTestId('block-reminder')).toBeVisible();

  await page.goto('/profile');
  await page.getByRole('button', { name: /Blocked borrowers/ }).click();
  await page.getByRole('button', { name: /Unblock .*Северная мельница/ }).click();
  await expect(page.getByText('No blocked borrowers')).toBeVisible();
  await page.goto(`/loans/${open.id}`);
  await expect(page.getByTestId('loan-verdict')).toContainText('It would pass your maximum per borrower');
});
