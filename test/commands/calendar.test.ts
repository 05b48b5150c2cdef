import { BUILT_IN_CALENDAR, calendarYear, daysOfYear, missingYear, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { addStaff } from '../../dev/driver/people';
import { readIssuedLoan } from '../../dev/driver/servicing';
import { refusalOf, test } from '../support/platform';
import { arrangeIssuedLoan, passTo } from '../support/servicing';

const official = { year: 2027, ...calendarYear(BUILT_IN_CALENDAR, 2027) };
const alsoOff = (...days: string[]) => ({ ...official, off: [...official.off, ...days] });
const daysOf2028 = daysOfYear(2028).map((date) => date.slice(5));

test('a change of days ahead moves stored pay-by days, and lateness with them', async ({ platform }) => {
  const admin = await addStaff(platform);
  const { id } = await arrangeIssuedLoan(platform, admin, [rubles(100_000)]);
  async function payByAfter(entered) {
    await platform.call(admin, 'saveCalendarYear', entered);
    expect(await platform.backend.audit(), 'before the job').toEqual([]);
    await Promise.all([platform.backend.finishJobs(), platform.instance().finishJobs()]);
    expect(await platform.backend.audit()).toEqual([]);
    return (await readIssuedLoan(platform, id)).servicing.payBy;
  }

  expect(await payByAfter(alsoOff('04-01', '04-02', '04-05'))).toBe('2027-04-06');
  await passTo(platform, '2027-04-03');
  expect(await payByAfter(alsoOff('04-01', '04-02'))).toBe('2027-04-05');
  await passTo(platform, '2027-04-05');
  expect(await readIssuedLoan(platform, id)).toMatchObject({
    status: 'active',
    servicing: { lateCharge: 0 },
  });
  await passTo(platform, '2027-04-07');
  // Two days at 0.1% of 9,455.96 ₽.
  expect(await readIssuedLoan(platform, id)).toMatchObject({
    status: 'overdue',
    servicing: { lateCharge: 18_91 },
  });
});

test('a new year is asked for from December, and joins those already entered', async ({ platform }) => {
  const admin = await addStaff(platform);
  const asked = (calendar) =>
    ['2027-11-30', '2027-12-01', '2028-12-01'].map((day) => missingYear(calendar, day));
  expect(asked(BUILT_IN_CALENDAR)).toEqual([null, 2028, 2028]);

  await Promise.all(
    [alsoOff('04-01'), { year: 2028, off: ['01-03', '02-29'], working: [] }].map((entered) =>
      platform.call(admin, 'saveCalendarYear', entered),
    ),
  );
  const calendar = await platform.store.need('calendar', 'workingDays');
  expect(Object.keys(calendar.years)).toEqual(['2027', '2028']);
  expect(asked(calendar)).toEqual([null, null, 2029]);
});

test('a slip is refused, and saves nothing', async ({ platform }) => {
  const admin = await addStaff(platform);
  const in2028 = (off: string[], working = []) => ({ year: 2028, off, working });
  for (const [entered, refusal] of [
    [alsoOff('03-01'), { reason: 'calendar-day-not-ahead', day: '2027-03-01' }],
    [
      { ...official, working: [] },
      { reason: 'calendar-day-not-ahead', day: '2027-02-20' },
    ],
    [{ ...official, year: 2026 }, { reason: 'calendar-year-out-of-range' }],
    [{ ...official, year: 2029 }, { reason: 'calendar-year-out-of-range' }],
    [in2028(daysOf2028), { reason: 'calendar-too-many-exceptions' }],
    [in2028(daysOf2028.slice(0, 14)), { reason: 'calendar-break-too-long', from: '2027-12-31' }],
    [alsoOff('12-27', '12-28', '12-29', '12-30'), { reason: 'calendar-break-too-long', from: '2027-12-25' }],
    [in2028(['02-30']), { reason: 'invalid-input' }],
    [in2028(['03-04'], ['03-04']), { reason: 'invalid-input' }],
  ])
    expect(await refusalOf(platform.call(admin, 'saveCalendarYear', entered))).toMatchObject(refusal);
  expect(await platform.store.get('calendar', 'workingDays')).toBeNull();
});
