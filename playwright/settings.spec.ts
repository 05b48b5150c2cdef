import { addStaff, setUpOperator } from '../dev/driver/people';
import { passTo } from '../test/support/servicing';
import { carryOut, openDesk, press } from './support/actions';
import { expect, test } from './support/test';

test('in December an admin enters next year’s calendar, and sets the late charge', async ({
  platform,
  backoffice,
}) => {
  const admin = await addStaff(platform);
  await setUpOperator(platform, admin);
  await passTo(platform, '2027-12-01');
  const desk = await backoffice(admin);
  const day = (date: string) => desk.getByRole('button', { name: `${date}: day off`, exact: true });

  await desk.getByRole('link', { name: 'Enter the calendar' }).click();
  await expect(desk.getByText('The calendar for 2028 has not been entered')).toBeVisible();
  for (const date of [10, 11, 12, 13, 14]) await day(`${date} January 2028`).click();
  await expect(desk.getByRole('alert')).toContainText('more than 14 days off in a row');
  await expect(desk.getByRole('button', { name: 'Save 2028' })).toBeDisabled();
  await press(desk, 'Discard changes');

  await day('6 March 2028').click();
  await desk.keyboard.press('ArrowRight');
  await desk.keyboard.press('Space');
  await day('4 March 2028').click();
  await desk.getByRole('radio', { name: '2027' }).click();
  await expect(day('1 December 2027')).toBeDisabled();
  await expect(day('2 December 2027')).toBeEnabled();
  await desk.getByRole('radio', { name: '2028' }).click();
  await carryOut(desk, 'Save 2028', {}, 'Save');
  const { years } = await platform.store.need('calendar', 'workingDays');
  expect(years[2028]).toEqual({
    off: expect.arrayContaining(['01-03', '03-06', '03-07', '03-08']),
    working: ['03-04'],
  });

  await carryOut(desk, 'Edit the tariff', { 'Late charge': '0,25' }, 'Save');
  await expect(desk.getByText('0.25%')).toBeVisible();
  await openDesk(desk, 'Overview');
  await expect(desk.getByText('Arrears by age')).toBeVisible();
  await expect(desk.getByRole('link', { name: 'Enter the calendar' })).toBeHidden();
});
