import { rubles } from '@lepta/domain';
import { deposit } from '../dev/driver/money';
import { addInvestor, addStaff } from '../dev/driver/people';
import { payDue } from '../dev/driver/servicing';
import { arrangeIssuedLoan, passTo, positionIdOf } from '../test/support/servicing';
import { expect, test } from './support/test';

const percentIn = (text: string) => Number(/[−+]?[\d.]+(?=%)/.exec(text)![0].replace('−', '-'));

test('the actual return starts in rubles, then explains its distance from the forecast', async ({
  platform,
  phone,
}) => {
  test.slow();
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  const lend = (amount: number) =>
    arrangeIssuedLoan(platform, staff, [[investor, rubles(amount)]], { scheduleType: 'bullet' });
  const [sound, late] = [await lend(30_000), await lend(2_000)];
  await deposit(platform, staff, investor, rubles(18_000));

  const page = await phone(investor);
  await expect(page.getByTestId('effective-rate')).toHaveText('Effective rate before tax26.8%forecast');
  await page.getByRole('button', { name: /^Actual result 0\s₽/ }).click();
  await expect(page.getByTestId('difference')).toContainText('There is no income and no loss');
  await expect(page.getByTestId('account-value')).toContainText('Value today50 000 ₽');

  for (const day of ['2027-04-01', '2027-05-01', '2027-06-01']) {
    await passTo(platform, day);
    await payDue(platform, staff, sound.id);
  }

  // 30,000 ₽ paid 1,814.80 ₽ in 92 days. The late 2,000 ₽ earned 40.77 ₽ in March, and counts at half.
  await page.reload();
  await expect(page.getByTestId('account-value')).toContainText('Result+619.57 ₽Value today50 619.57 ₽');
  await expect(page.getByTestId('return-figure')).toContainText('5%');
  const steps = page.getByTestId('chart-step');
  await expect(steps).toHaveText([
    /^Forecast before tax26\.8%/,
    /^Idle cash−/,
    /^Interest.*\+1\s855\.57/,
    /^Losses−.*−1\s000\s₽/,
    /^Tax−.*−236\s₽/,
    /^Actual5%/,
  ]);
  const figures = (await steps.allTextContents()).map(percentIn);
  expect(figures.slice(0, -1).reduce((total, each) => total + each)).toBeCloseTo(5);
  await expect(
    page.getByRole('img', { name: /June 2027: value 50\s619\.57\s₽, put in 50\s000/ }),
  ).toBeVisible();

  await page.goto('/portfolio');
  await expect(page.getByTestId('result-card')).toContainText(
    'Before tax+1 814.80 ₽Tax−236 ₽After tax+1 578.80 ₽',
  );
  await page.goto(`/positions/${positionIdOf(late, investor)}`);
  await expect(page.getByTestId('effective-rate').last()).toContainText('only if repaid');
  await expect(page.getByTestId('actual-return').last()).toContainText(/−[\d.]+%a year/);
  await expect(page.getByTestId('actual-gain')).toHaveText('Actual result: −959.23 ₽');
  await expect(page.getByTestId('written-down')).toContainText('1 000 ₽');

  await page.goto('/home');
  await page.getByRole('button', { name: /^Hide/ }).click();
  await page.getByTestId('actual-return').click();
  await expect(page.getByRole('img', { name: /June 2027: value ••••\s₽, put in ••••/ })).toBeVisible();
  await expect(page.getByTestId('account-value')).not.toContainText(/5|thousand/);
  await expect(page.getByText(/\d\s₽/).filter({ visible: true })).toHaveCount(0);
});
